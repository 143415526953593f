import Plus from '@lucide/icons/icons/plus';
import { memo, type ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { Page } from '@/components/kit/Page';
import { PictureBanner } from '@/components/kit/PictureBanner';
import { useStaged } from '@/components/kit/useStaged';
import { pictures } from '@/components/pictures';
import { TeamCard } from '@/components/team/TeamCard';
import { Words } from '@/components/typography/Words';
import { useCoach } from '@/store/coach';
import { usePlayerCount } from '@/store/teamRecords';
import { useTeams } from '@/store/teams';
import type { Team } from '@/types/team';
import type { ScreenProps } from '@/types/routes';
import { TrialStatus } from '../billing/TrialStatus';
import { DamageNotice } from '../common/DamageNotice';
import { ResumeLive } from '../live/ResumeLive';
import { SettingsButton } from '../profile/SettingsButton';
import { OpenSharedButton } from '../sharing/OpenSharedButton';

/** More teams than this are listed as rows. */
const MOST_CARDS = 4;

type Props = ScreenProps<'Teams'>;

const TeamEntry = memo(function TeamEntry({
  team,
  navigation,
  compact,
}: Pick<Props, 'navigation'> & { team: Team; compact: boolean }): ReactElement {
  const params = { teamId: team.id };
  return (
    <TeamCard
      team={team}
      compact={compact}
      playerCount={usePlayerCount(team.id)}
      onOpen={() => navigation.navigate('Team', params)}
      onPlan={() => navigation.navigate('Generator', params)}
      onEdit={() => navigation.navigate('TeamForm', params)}
    />
  );
});

export function TeamsScreen({ navigation }: Props): ReactElement {
  const name = useCoach(({ coach }) => coach?.name);
  const teams = useTeams((state) => state.teams);
  const compact = teams.length > MOST_CARDS;
  const shown = useStaged(teams, 8);
  const addTeam = (): void => navigation.navigate('TeamForm', {});
  return (
    <Page title="Teams" subtitle={name && `Coach ${name}`} actions={<SettingsButton />}>
      <ResumeLive />
      <DamageNotice />
      <TrialStatus />
      {shown.map((team) => (
        <TeamEntry key={team.id} team={team} navigation={navigation} compact={compact} />
      ))}
      {teams.length === 0 ? (
        <>
          <PictureBanner picture={pictures.welcome} clear={170}>
            <Words as="heading">It starts with a team</Words>
            <Words>A name and an age group are all it takes to get your first session.</Words>
          </PictureBanner>
          <ActionButton label="Add your first team" glyph={Plus} weight="main" onPress={addTeam} />
        </>
      ) : (
        <ActionButton label="Add a team" glyph={Plus} onPress={addTeam} />
      )}
      <OpenSharedButton />
    </Page>
  );
}
