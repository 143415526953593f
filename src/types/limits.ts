export const LIMITS = {
  nameLength: 40,
  noteLength: 500,
  players: { min: 4, max: 30 },
  keepers: { min: 1, max: 4 },
  durations: [30, 45, 60, 75, 90, 105, 120],
  blockMinutes: { min: 5, max: 60, step: 5 },
  blocks: 60,
  /** Levels run from minus this to plus this. */
  level: 2,
} as const;
