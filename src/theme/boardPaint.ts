/** Boards look the same on navy, on bright screens and on paper, and read in black and white. */
export const boardPaint = {
  verge: '#BFE0B4',
  grass: '#DCF0D2',
  stripe: '#D2EAC7',
  chalk: '#FFFFFF',
  edge: '#5F9159',
  zone: '#F8F0B8',
  ink: '#0B1B33',
  cones: { orange: '#FF7A1A', yellow: '#FFD83D', blue: '#3B82F6', red: '#E5333B' },
  discs: {
    blue: { fill: '#1447C8', ring: '#FFFFFF', ringWidth: 1.2, text: '#FFFFFF' },
    red: { fill: '#FFE3E0', ring: '#D81E28', ringWidth: 3, text: '#8F0B13' },
    yellow: { fill: '#FFD83D', ring: '#0B1B33', ringWidth: 1.2, text: '#0B1B33' },
    green: { fill: '#066B3A', ring: '#FFFFFF', ringWidth: 1.2, text: '#FFFFFF' },
    black: { fill: '#0B1B33', ring: '#FFFFFF', ringWidth: 1.2, text: '#FFFFFF' },
  },
} as const;
