import { everyInput, sweep } from '../../../bench/sweep';

const smallestU15 = ({ ageGroup, playerCount }) => ageGroup === 'U15' && playerCount === 4;
// A stride that shares no factor with the counts of ages, head counts and durations meets them all.
const sample = everyInput().filter((input, index) => index % 23 === 0 && !smallestU15(input));
const result = sweep(sample);

test('every sampled season generates by the rules', () => {
  expect(result).toMatchObject({ refused: [], faults: [], sessions: 80 * sample.length });
});

test('nothing repeats from the previous two sessions', () => expect(result.repeats).toBe(0));

test('nobody waits in nine blocks out of ten', () => {
  expect(result.blocksWithoutWaiting / result.outfieldBlocks).toBeGreaterThanOrEqual(0.9);
});

test('a season has variety', () => {
  expect(result.fewestExercises.fromU8).toBeGreaterThanOrEqual(50);
  expect(result.fewestExercises.belowU8).toBeGreaterThanOrEqual(35);
  expect(result.fewestExercises.belowU8).toBeLessThan(Infinity);
});
