import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Pencil from '@lucide/icons/icons/pencil';
import type { ReactElement } from 'react';
import { GlyphButton } from '@/components/kit/ActionButton';
import { Page } from '@/components/kit/Page';
import { PageBody } from '@/components/kit/PageBody';
import { counted } from '@/engine/plural';
import { ShelvesGate } from '@/screens/common/ShelvesGate';
import type { TeamScreenProps } from '@/screens/common/withRecords';
import { PlayersTab } from '@/screens/players/PlayersTab';
import { ScansTab } from '@/screens/scans/ScansTab';
import { SeasonPlanTab } from '@/screens/team/SeasonPlanTab';
import { SessionsTab } from '@/screens/team/SessionsTab';
import { ALL_SHELVES, usePlayerCount } from '@/store/teamRecords';
import { ageLabel } from '@/types/ageGroup';
import type { TeamTabs } from '@/types/routes';
import { NO_HEADER } from './noHeader';
import { SectionBar } from './SectionBar';

const Tabs = createBottomTabNavigator<TeamTabs>();

/** Team detail. */
export function TeamSections({ navigation, team }: TeamScreenProps<'Team'>): ReactElement {
  const players = usePlayerCount(team.id);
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
      <Tabs.Navigator tabBar={(bar) => <SectionBar {...bar} teamId={team.id} />} screenOptions={NO_HEADER}>
        <Tabs.Screen name="Sessions">{() => <SessionsTab team={team} />}</Tabs.Screen>
        <Tabs.Screen name="Players">{() => <PlayersTab team={team} />}</Tabs.Screen>
        <Tabs.Screen name="SeasonPlan">{() => <SeasonPlanTab team={team} />}</Tabs.Screen>
        <Tabs.Screen name="Scans">
          {() => (
            <ShelvesGate teamId={team.id} shelves={ALL_SHELVES} frame={PageBody}>
              <ScansTab team={team} />
            </ShelvesGate>
          )}
        </Tabs.Screen>
      </Tabs.Navigator>
    </Page>
  );
}
