import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentType, ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Page } from '@/components/kit/Page';
import { openTeam, useOpenTeams, useSession } from '@/store/teamRecords';
import { useTeam } from '@/store/teams';
import type { Session } from '@/types/records';
import type { Team } from '@/types/team';
import type { OfSession, Routes, ScreenProps } from '@/types/routes';
import { useTeamRead } from './useTeamRead';

export type TeamScreenProps<Name extends keyof Routes> = ScreenProps<Name> & { team: Team };
export type SessionScreenProps<Name extends keyof Routes> = TeamScreenProps<Name> & { session: Session };

/** For a record that no longer exists. It stays blank while its screen slides away after a delete. */
export function Gone({ what }: { what: string }): ReactElement {
  return (
    <Page>
      {useIsFocused() && (
        <BlankSlate
          glyph={SearchX}
          title={`This ${what} is gone`}
          text="It was deleted, or it could not be read."
        />
      )}
    </Page>
  );
}

function Opening({ teamId }: { teamId: string }): ReactElement | null {
  const { failed, retry } = useTeamRead(openTeam, teamId);
  if (!failed) return null;
  return (
    <Page>
      <BlankSlate
        glyph={TriangleAlert}
        title="This team could not be read"
        text="The storage on this device did not answer. Nothing was changed."
      >
        <ActionButton label="Retry" weight="main" onPress={retry} />
      </BlankSlate>
    </Page>
  );
}

type RouteWith<Params> = { [Name in keyof Routes]: Routes[Name] extends Params ? Name : never }[keyof Routes];

/** Shows a screen once its route's team and that team's records are loaded. */
export function withTeam<Name extends RouteWith<{ teamId: string }>>(
  Screen: ComponentType<TeamScreenProps<Name>>,
): ComponentType<ScreenProps<Name>> {
  return function WithTeam(props: ScreenProps<Name>): ReactElement {
    const { teamId } = props.route.params as { teamId: string };
    const team = useTeam(teamId);
    const open = useOpenTeams((teams) => teams[teamId] !== undefined);
    if (!team) return <Gone what="team" />;
    return open ? <Screen {...props} team={team} /> : <Opening teamId={teamId} />;
  };
}

/** As `withTeam`, with the route's session too. */
export function withSession<Name extends RouteWith<OfSession>>(
  Screen: ComponentType<SessionScreenProps<Name>>,
): ComponentType<ScreenProps<Name>> {
  return withTeam<Name>(function WithSession(props: TeamScreenProps<Name>): ReactElement {
    const session = useSession(props.team.id, (props.route.params as OfSession).sessionId);
    return session ? <Screen {...props} session={session} /> : <Gone what="session" />;
  });
}
