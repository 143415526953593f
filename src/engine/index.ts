export { generateSession } from './generator/generateSession';
export { splitIntoGrids } from './grids';
export { packingList } from './packing';
export { seasonWeek } from './season';
