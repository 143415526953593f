import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/skins';
import { Words } from '../typography/Words';

interface Props {
  /** m:ss */
  time: string;
  size: number;
  tone?: Tone;
}

export function ClockFace({ time, size, tone }: Props): ReactElement {
  // A tighter line would clip the digits on iOS, so the margins take back its spare room.
  const scale = { fontSize: size, lineHeight: size * 1.2, marginVertical: -size * 0.14 };
  return (
    <Words
      as="bigFigure"
      role="timer"
      tone={tone}
      centred
      allowFontScaling={false}
      style={[styles.face, scale]}
    >
      {time}
    </Words>
  );
}

const styles = StyleSheet.create({
  face: { flexShrink: 0, fontVariant: ['tabular-nums'], pointerEvents: 'none' },
});
