import * as fc from 'fast-check';

/** A seeded, quick property test: the arbitraries, then the predicate. */
export const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: 20270106, numRuns: 200 });
