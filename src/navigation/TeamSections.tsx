import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlyphButton } from '@/components/kit/ActionButton';
import { Glyph, type GlyphShape } from '@/components/kit/Glyph';
import { Page } from '@/components/kit/Page';
import { counted } from '@/engine/plural';
import type { TeamScreenProps } from '@/screens/common/withRecords';
import { PlayersTab } from '@/screens/players/PlayersTab';
import { ScansTab } from '@/screens/scans/ScansTab';
import { useScansDue } from '@/screens/scans/useScansDue';
import { SeasonPlanTab } from '@/screens/team/SeasonPlanTab';
import { SessionsTab } from '@/screens/team/SessionsTab';
import { usePlayerCount } from '@/store/teamRecords';
import { faces } from '@/theme/faces';
import { reach } from '@/theme/measures';
import { navySkin } from '@/theme/skins';
import { ageLabel } from '@/types/ageGroup';
import type { TeamTabs } from '@/types/routes';

const Tabs = createBottomTabNavigator<TeamTabs>();

const tab = (title: string, shape: GlyphShape): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => <Glyph shape={shape} tone={focused ? 'accent' : 'soft'} size={24} />,
});

const BAR: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarActiveTintColor: navySkin.accent,
  tabBarInactiveTintColor: navySkin.soft,
  tabBarAllowFontScaling: false,
  tabBarLabelPosition: 'below-icon',
  tabBarLabelStyle: {
    fontFamily: faces.wordsBold,
    fontSize: 13,
    lineHeight: 18,
    marginHorizontal: -8,
    maxWidth: 120,
  },
  tabBarBadgeStyle: {
    fontFamily: faces.wordsBold,
    backgroundColor: navySkin.caution,
    color: navySkin.onAccent,
  },
};

/** Team detail. */
export function TeamSections({ navigation, team }: TeamScreenProps<'Team'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const players = usePlayerCount(team.id);
  const scansDue = useScansDue(team.id);
  const tabBarStyle = {
    height: reach.pitch + bottom,
    backgroundColor: navySkin.card,
    borderColor: navySkin.hairline,
  };
  const edit = (): void => navigation.navigate('TeamForm', { teamId: team.id });
  return (
    <Page
      fixed
      tabbed
      title={team.name}
      subtitle={`${ageLabel(team.ageGroup)} · ${counted(players, 'player')}`}
      onBack={navigation.popToTop}
      actions={<GlyphButton label="Edit team" glyph={Pencil} weight="quiet" onPress={edit} />}
    >
      <Tabs.Navigator safeAreaInsets={{ left: 0, right: 0 }} screenOptions={{ ...BAR, tabBarStyle }}>
        <Tabs.Screen name="Sessions" options={tab('Sessions', ClipboardList)}>
          {() => <SessionsTab team={team} />}
        </Tabs.Screen>
        <Tabs.Screen name="Players" options={tab('Players', Users)}>
          {() => <PlayersTab team={team} />}
        </Tabs.Screen>
        <Tabs.Screen name="SeasonPlan" options={tab('Season plan', CalendarRange)}>
          {() => <SeasonPlanTab team={team} />}
        </Tabs.Screen>
        <Tabs.Screen
          name="Scans"
          options={{
            ...tab('Scans', ChartLine),
            ...(scansDue > 0 && {
              tabBarBadge: scansDue,
              tabBarAccessibilityLabel: `Scans, ${scansDue} due`,
            }),
          }}
        >
          {() => <ScansTab team={team} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </Page>
  );
}
