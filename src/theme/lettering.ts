import { faces } from './faces';

/** The type scale. Body text is 16 px and nothing is under 13 px. */
export const lettering = {
  hero: { fontFamily: faces.wordsBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: faces.wordsBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  /** Read at arm's length. */
  large: { fontFamily: faces.words, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: faces.wordsBold, fontSize: 16, lineHeight: 22 },
  plain: { fontFamily: faces.words, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: faces.words, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: faces.wordsBold, fontSize: 14, lineHeight: 20 },
  overline: {
    fontFamily: faces.wordsBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: faces.numbers, fontSize: 22, lineHeight: 28 },
  bigFigure: { fontFamily: faces.numbers, fontSize: 36, lineHeight: 44 },
} as const;

export type Lettering = keyof typeof lettering;

/** System text grows to this multiple, which every screen fits. */
export const LARGEST_TEXT_SCALE = 1.5;
