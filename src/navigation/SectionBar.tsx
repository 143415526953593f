import CalendarRange from '@lucide/icons/icons/calendar-range';
import ChartLine from '@lucide/icons/icons/chart-line';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Users from '@lucide/icons/icons/users';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Glyph, type GlyphShape } from '@/components/kit/Glyph';
import { Tappable } from '@/components/kit/Tappable';
import { Words } from '@/components/typography/Words';
import { useScansDue } from '@/screens/scans/useScansDue';
import { reach } from '@/theme/measures';
import { navySkin } from '@/theme/skins';
import type { TeamTabs } from '@/types/routes';

const SECTIONS: Record<keyof TeamTabs, { title: string; glyph: GlyphShape }> = {
  Sessions: { title: 'Sessions', glyph: ClipboardList },
  Players: { title: 'Players', glyph: Users },
  SeasonPlan: { title: 'Season plan', glyph: CalendarRange },
  Scans: { title: 'Scans', glyph: ChartLine },
};

/** iOS has no tab role: there, a tab is a button that can be selected, and its name says the rest. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function spokenName(name: keyof TeamTabs, due: number): string {
  const names = Object.keys(SECTIONS);
  const place = TAB_ROLE === 'button' && `tab, ${names.indexOf(name) + 1} of ${names.length}`;
  return [SECTIONS[name].title, due > 0 && `${due} due`, place].filter(Boolean).join(', ');
}

interface TabProps {
  name: keyof TeamTabs;
  selected: boolean;
  due: number;
  navigate: (name: string) => void;
}

const SectionTab = memo(function SectionTab({ name, selected, due, navigate }: TabProps): ReactElement {
  const { title, glyph } = SECTIONS[name];
  const tone = selected ? 'accent' : 'soft';
  return (
    <Tappable
      role={TAB_ROLE}
      aria-selected={selected}
      aria-label={spokenName(name, due)}
      // The bar's text keeps its size, so iOS enlarges a tab that is held.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={() => navigate(name)}
      style={styles.tab}
    >
      <Glyph shape={glyph} tone={tone} size={24} />
      <Words as="smallStrong" tone={tone} allowFontScaling={false} numberOfLines={1} style={styles.title}>
        {title}
      </Words>
      {due > 0 && (
        <Words as="smallStrong" tone="onAccent" centred allowFontScaling={false} style={styles.badge}>
          {due}
        </Words>
      )}
    </Tappable>
  );
});

/** The team's tab bar. The navigator's own draws each icon twice, and a new badge would redraw the whole screen. */
export function SectionBar({
  teamId,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { teamId: string }): ReactElement {
  const scansDue = useScansDue(teamId);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <SectionTab
          key={key}
          name={name as keyof TeamTabs}
          selected={index === state.index}
          due={name === 'Scans' ? scansDue : 0}
          navigate={navigation.navigate}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: navySkin.hairline,
    backgroundColor: navySkin.card,
  },
  tab: { flex: 1, height: reach.pitch, alignItems: 'center', justifyContent: 'center', gap: 2 },
  // "Season plan" all but fills its tab on a small phone, so a title may run over.
  title: { fontSize: 13, lineHeight: 18, marginHorizontal: -8, maxWidth: 120 },
  badge: {
    position: 'absolute',
    top: 4,
    left: '50%',
    marginLeft: 8,
    minWidth: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: navySkin.caution,
  },
});
