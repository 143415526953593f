/** The whistle's flash: seen in the sun, and the clock still reads through it. */
export const FLASH = { wash: 'rgba(255, 214, 0, 0.55)', rim: '#FF7A00' } as const;

/** Pocket mode. An OLED screen spends nothing on it. */
export const POCKET_GROUND = '#000000';
