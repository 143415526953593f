import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf, longDay } from '@/engine/days';
import { corners, reach } from '@/theme/measures';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { GlyphButton } from './ActionButton';
import { Across } from './Flow';
import { Tappable } from './Tappable';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

interface Props {
  value: string;
  onPick: (day: string) => void;
  latest?: string;
}

export function MonthGrid({ value, onPick, latest }: Props): ReactElement {
  const skin = useSkin();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const [today] = useState(() => dayOf(Date.now()));
  const turn = (by: number) => (): void => setMonth((shown) => addMonths(shown, by));
  return (
    <View>
      <Across>
        <GlyphButton label="Previous month" glyph={ChevronLeft} weight="quiet" onPress={turn(-1)} />
        <Words as="strong" centred aria-live="polite" style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </Words>
        <GlyphButton label="Next month" glyph={ChevronRight} weight="quiet" onPress={turn(1)} />
      </Across>
      <View style={styles.days}>
        {WEEKDAYS.map((name) => (
          <Words key={name} as="small" tone="soft" centred style={styles.cell}>
            {name}
          </Words>
        ))}
        {WEEKDAYS.slice(0, getISODay(month) - 1).map((name) => (
          <View key={name} style={styles.cell} />
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((date) => {
          const day = dayOf(date);
          return (
            <Tappable
              key={day}
              aria-label={longDay(day)}
              disabled={latest !== undefined && day > latest}
              onPress={() => onPick(day)}
              style={[
                styles.cell,
                styles.day,
                day === today && { borderColor: skin.outline },
                day === value && { backgroundColor: skin.accent },
              ]}
            >
              <Words as="figure" tone={day === value ? 'onAccent' : 'ink'} centred>
                {date.getDate()}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  day: {
    minHeight: reach.normal,
    justifyContent: 'center',
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
