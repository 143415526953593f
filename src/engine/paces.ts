import type { BoardJson } from '@/types/board';

/** The pace that the catalogue measures in, and a coach's pace until they set their own. */
export const STANDARD_PACE_METRES = 0.8;

export const inOwnPaces = (storedPaces: number, paceMetres: number): number =>
  Math.round((storedPaces * STANDARD_PACE_METRES) / paceMetres);

/** "30 × 20 paces" */
export const sizeLine = ({ lengthPaces, widthPaces }: BoardJson, paceMetres: number): string =>
  `${inOwnPaces(lengthPaces, paceMetres)} × ${inOwnPaces(widthPaces, paceMetres)} paces`;
