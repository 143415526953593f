import type { Phase } from '@/types/catalog';

export type Tone = 'ink' | 'soft' | 'accent' | 'onAccent' | 'caution' | 'danger';

export interface Skin extends Record<Tone, string> {
  page: string;
  card: string;
  raised: string;
  hairline: string;
  /** The border of a field or another control. */
  outline: string;
  phases: Record<Phase, string>;
}

/** Planning screens. Every tone has 4.5:1 contrast on every ground. */
export const navySkin: Skin = {
  page: '#0A1424',
  card: '#13213A',
  raised: '#1C2E4D',
  hairline: '#2A3E61',
  outline: '#64799F',
  ink: '#F4F7FC',
  soft: '#AFBDD4',
  accent: '#3DDC84',
  onAccent: '#04210F',
  caution: '#FFC857',
  danger: '#FF9494',
  phases: { WARMUP: '#FFB84D', CORE: '#6DB4FF', KEEPER: '#FF9BC0', GAME: '#3DDC84', COOLDOWN: '#C0A8FF' },
};

/** Screens held up on the pitch. Every tone has 7:1 contrast on every ground. */
export const brightSkin: Skin = {
  page: '#FFFFFF',
  card: '#F1F5FA',
  raised: '#E3EAF4',
  hairline: '#C3CEDE',
  outline: '#55678A',
  ink: '#0B1B33',
  soft: '#33445F',
  accent: '#04552D',
  onAccent: '#FFFFFF',
  caution: '#664000',
  danger: '#930F17',
  phases: { WARMUP: '#6E3D00', CORE: '#0F4399', KEEPER: '#8A1549', GAME: '#04552D', COOLDOWN: '#512BA3' },
};

/** Behind a dialog. */
export const BACKDROP = 'rgba(3, 8, 18, 0.72)';
