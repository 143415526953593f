import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { Down } from './Flow';

interface Props {
  label: string;
  /** Whether each step is done. */
  steps: readonly boolean[];
  current?: number;
}

export function ProgressTrack({ label, steps, current }: Props): ReactElement {
  const skin = useSkin();
  return (
    <Down>
      <Words as="strong">{label}</Words>
      <View aria-hidden style={styles.track}>
        {steps.map((done, index) => (
          <View
            key={index}
            style={[
              styles.step,
              { backgroundColor: done ? skin.accent : index === current ? skin.ink : skin.hairline },
            ]}
          />
        ))}
      </View>
    </Down>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2 },
  step: { flex: 1, height: 8, borderRadius: 2 },
});
