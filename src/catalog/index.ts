import type { Catalog } from '@/types/catalog';
import youngBallMastery from '../../assets/catalog/exercises/benjamins-u7/ball-mastery.json';
import youngCoolDowns from '../../assets/catalog/exercises/benjamins-u7/cool-downs.json';
import youngDribbling from '../../assets/catalog/exercises/benjamins-u7/dribbling.json';
import youngFinishing from '../../assets/catalog/exercises/benjamins-u7/finishing.json';
import youngGames from '../../assets/catalog/exercises/benjamins-u7/games.json';
import youngOneAgainstOne from '../../assets/catalog/exercises/benjamins-u7/one-against-one.json';
import youngWarmUps from '../../assets/catalog/exercises/benjamins-u7/warm-ups.json';
import middleCoolDowns from '../../assets/catalog/exercises/u8-u11/cool-downs.json';
import middleDefending from '../../assets/catalog/exercises/u8-u11/defending.json';
import middleDribbling from '../../assets/catalog/exercises/u8-u11/dribbling.json';
import middleFinishing from '../../assets/catalog/exercises/u8-u11/finishing.json';
import middleGames from '../../assets/catalog/exercises/u8-u11/games.json';
import middleOneAgainstOne from '../../assets/catalog/exercises/u8-u11/one-against-one.json';
import middlePassingAndReceiving from '../../assets/catalog/exercises/u8-u11/passing-and-receiving.json';
import middlePlayingTogether from '../../assets/catalog/exercises/u8-u11/playing-together.json';
import middleWarmUps from '../../assets/catalog/exercises/u8-u11/warm-ups.json';
import olderBuildingUp from '../../assets/catalog/exercises/u12-u15/building-up.json';
import olderCoolDowns from '../../assets/catalog/exercises/u12-u15/cool-downs.json';
import olderCreatingChances from '../../assets/catalog/exercises/u12-u15/creating-chances.json';
import olderDefending from '../../assets/catalog/exercises/u12-u15/defending.json';
import olderFinishing from '../../assets/catalog/exercises/u12-u15/finishing.json';
import olderGames from '../../assets/catalog/exercises/u12-u15/games.json';
import olderPassingAndReceiving from '../../assets/catalog/exercises/u12-u15/passing-and-receiving.json';
import olderTransition from '../../assets/catalog/exercises/u12-u15/transition.json';
import olderWarmUps from '../../assets/catalog/exercises/u12-u15/warm-ups.json';
import juniorKeeperExercises from '../../assets/catalog/keeper/u10-u12-exercises.json';
import juniorKeeperProgramme from '../../assets/catalog/keeper/u10-u12-programme.json';
import seniorKeeperExercises from '../../assets/catalog/keeper/u13-u15-exercises.json';
import seniorKeeperProgramme from '../../assets/catalog/keeper/u13-u15-programme.json';
import benjamins from '../../assets/catalog/seasons/benjamins.json';
import u7 from '../../assets/catalog/seasons/u7.json';
import u8 from '../../assets/catalog/seasons/u8.json';
import u9 from '../../assets/catalog/seasons/u9.json';
import u10 from '../../assets/catalog/seasons/u10.json';
import u11 from '../../assets/catalog/seasons/u11.json';
import u12 from '../../assets/catalog/seasons/u12.json';
import u13 from '../../assets/catalog/seasons/u13.json';
import u14 from '../../assets/catalog/seasons/u14.json';
import u15 from '../../assets/catalog/seasons/u15.json';

/** The tests hold the bundled files to their schemas, so a phone does not check them again. */
export const catalog = {
  exercises: [
    youngBallMastery,
    youngCoolDowns,
    youngDribbling,
    youngFinishing,
    youngGames,
    youngOneAgainstOne,
    youngWarmUps,
    middleCoolDowns,
    middleDefending,
    middleDribbling,
    middleFinishing,
    middleGames,
    middleOneAgainstOne,
    middlePassingAndReceiving,
    middlePlayingTogether,
    middleWarmUps,
    olderBuildingUp,
    olderCoolDowns,
    olderCreatingChances,
    olderDefending,
    olderFinishing,
    olderGames,
    olderPassingAndReceiving,
    olderTransition,
    olderWarmUps,
    juniorKeeperExercises,
    seniorKeeperExercises,
  ].flat(),
  seasonPlans: [benjamins, u7, u8, u9, u10, u11, u12, u13, u14, u15],
  keeperProgrammes: [juniorKeeperProgramme, seniorKeeperProgramme],
} as Catalog;
