// Lists what is measurably wrong with the given exercise files, or with the whole catalogue.
import { readFileSync } from 'node:fs';
import { catalog } from '@/catalog';
import { AGE_GROUPS } from '@/types/ageGroup';
import type { Exercise } from '@/types/catalog';
import {
  coverageFaults,
  likenessFaults,
  programmeFaults,
  seasonFaults,
  waitingShare,
} from './catalogStandards';
import { exerciseFaults } from './exerciseStandards';

const files = process.argv.slice(2);
const exercises: Exercise[] = files.length
  ? files.flatMap((file) => JSON.parse(readFileSync(file, 'utf8')))
  : catalog.exercises;

const faults = [
  ...exercises.flatMap((exercise) => exerciseFaults(exercise).map((fault) => `${exercise.id}: ${fault}`)),
  ...likenessFaults(catalog).filter((fault) => exercises.some(({ id }) => fault.includes(id))),
];
if (files.length === 0) {
  faults.push(
    ...AGE_GROUPS.flatMap((age) => coverageFaults(catalog, age)),
    ...catalog.seasonPlans.flatMap(seasonFaults),
    ...catalog.keeperProgrammes.flatMap((programme) => programmeFaults(catalog, programme)),
  );
}

for (const exercise of exercises.filter((each) => !each.keeper && waitingShare(each) > 0)) {
  console.log(
    `note: ${exercise.id} has somebody waiting at ${Math.round(100 * waitingShare(exercise))}% of head counts`,
  );
}
console.log([...faults, `${exercises.length} exercises, ${faults.length} faults`].join('\n'));
process.exitCode = faults.length ? 1 : 0;
