import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { LARGEST_TEXT_SCALE, lettering } from '@/theme/lettering';
import { corners, gaps, reach } from '@/theme/measures';
import { useSkin } from '../typography/skin';
import { Labelled, type FieldText } from './Labelled';

type Props = FieldText & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, style, ...input }: Props): ReactElement {
  const skin = useSkin();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={skin.soft}
        selectionColor={skin.accent}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.tall,
          { color: skin.ink, backgroundColor: skin.card, borderColor: error ? skin.danger : skin.outline },
          style,
        ]}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: lettering.plain.fontFamily,
    fontSize: lettering.plain.fontSize,
    minHeight: reach.normal,
    padding: gaps.snug,
    borderRadius: corners.control,
    borderWidth: 1,
  },
  tall: { minHeight: 2 * reach.normal, textAlignVertical: 'top' },
});
