import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tapBuzz } from '@/device/haptics';
import { signedLevel } from '@/engine/session/phrases';
import { LIMITS } from '@/types/limits';
import { ActionButton } from '../kit/ActionButton';
import { Across } from '../kit/Flow';
import { Words } from '../typography/Words';

interface Props {
  level: number;
  onShift: (by: number) => void;
  big?: boolean;
}

/** Easier and Harder, with the level between them. */
export function LevelControl({ level, onShift, big }: Props): ReactElement {
  const shift = (by: number) => (): void => {
    tapBuzz();
    onShift(by);
  };
  return (
    <Across>
      <ActionButton label="Easier" grow big={big} disabled={level <= -LIMITS.level} onPress={shift(-1)} />
      <View style={styles.level}>
        <Words as="figure" tone={level ? 'accent' : 'soft'} centred aria-live="polite">
          {`Level ${signedLevel(level)}`}
        </Words>
      </View>
      <ActionButton label="Harder" grow big={big} disabled={level >= LIMITS.level} onPress={shift(1)} />
    </Across>
  );
}

const styles = StyleSheet.create({ level: { minWidth: 76 } });
