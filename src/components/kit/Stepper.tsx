import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Words } from '../typography/Words';
import { GlyphButton } from './ActionButton';
import { Across } from './Flow';

interface Props {
  /** The plural of what is counted. The buttons are "Fewer players" and "More players". */
  unit: string;
  value: number;
  range: { min: number; max: number; step?: number };
  /** Gets the change, not the new value, so that quick taps add up. */
  onStep: (by: number) => void;
  big?: boolean;
}

export function Stepper({ unit, value, range: { min, max, step = 1 }, onStep, big }: Props): ReactElement {
  return (
    <Across>
      <GlyphButton
        label={`Fewer ${unit}`}
        glyph={Minus}
        big={big}
        disabled={value <= min}
        onPress={() => onStep(-step)}
      />
      <Words as="bigFigure" centred aria-live="polite" style={styles.value}>
        {value}
        <Words tone="soft"> {unit}</Words>
      </Words>
      <GlyphButton
        label={`More ${unit}`}
        glyph={Plus}
        big={big}
        disabled={value >= max}
        onPress={() => onStep(step)}
      />
    </Across>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
