import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corners, gaps, reach } from '@/theme/measures';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { Across } from './Flow';
import { Labelled, type FieldText } from './Labelled';
import { Tappable } from './Tappable';

interface Props<Value> extends FieldText {
  options: readonly Value[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  nameOf?: (value: Value) => string;
}

/** One choice among a few, as radio pills. */
export function PillGroup<Value>({
  options,
  value,
  onChange,
  nameOf = String,
  ...text
}: Props<Value>): ReactElement {
  const skin = useSkin();
  return (
    <Labelled {...text}>
      <Across wrap role="radiogroup" aria-label={text.label}>
        {options.map((option, index) => {
          const chosen = option === value;
          const paint = chosen
            ? { backgroundColor: skin.accent, borderColor: skin.accent }
            : { borderColor: skin.outline };
          return (
            <Tappable
              key={index}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option)}
              style={[styles.pill, paint]}
            >
              <Words as="strong" tone={chosen ? 'onAccent' : 'ink'} centred>
                {nameOf(option)}
              </Words>
            </Tappable>
          );
        })}
      </Across>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: reach.normal,
    minWidth: reach.normal + gaps.hair,
    maxWidth: '100%',
    paddingHorizontal: gaps.snug + 2,
    borderRadius: corners.pill,
    borderWidth: 1,
    justifyContent: 'center',
  },
});
