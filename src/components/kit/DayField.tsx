import CalendarDays from '@lucide/icons/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { longDay } from '@/engine/days';
import { corners, gaps, reach } from '@/theme/measures';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { Glyph } from './Glyph';
import { Labelled, type FieldText } from './Labelled';
import { MonthGrid } from './MonthGrid';
import { SlideUp } from './SlideUp';
import { Tappable } from './Tappable';

interface Props extends FieldText {
  /** YYYY-MM-DD */
  value: string;
  onChange: (day: string) => void;
  /** Later days cannot be picked. */
  latest?: string;
}

export function DayField({ value, onChange, latest, ...text }: Props): ReactElement {
  const skin = useSkin();
  const [open, setOpen] = useState(false);
  const show = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const pick = (day: string): void => {
    setOpen(false);
    onChange(day);
  };
  return (
    <Labelled {...text}>
      <Tappable
        aria-label={`${text.label}: ${longDay(value)}`}
        onPress={show}
        style={[styles.field, { backgroundColor: skin.card, borderColor: skin.outline }]}
      >
        <Glyph shape={CalendarDays} tone="accent" />
        <Words>{longDay(value)}</Words>
      </Tappable>
      {open && (
        <SlideUp title={text.label} onClose={() => setOpen(false)}>
          <MonthGrid value={value} onPick={pick} latest={latest} />
        </SlideUp>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.snug,
    minHeight: reach.normal,
    paddingHorizontal: gaps.snug,
    borderRadius: corners.control,
    borderWidth: 1,
  },
});
