export const gaps = { hair: 4, tight: 8, snug: 12, normal: 16, wide: 24 } as const;
export const corners = { control: 10, card: 12, pill: 999 } as const;

/** The smallest side of something to tap: while planning, and with wet fingers on the pitch. */
export const reach = { normal: 48, pitch: 64 } as const;

/** On a tablet, content stops growing at this width. */
export const COLUMN_WIDTH = 720;
