import { useIsFocused } from '@react-navigation/native';
import SearchX from '@lucide/icons/icons/search-x';
import type { ComponentType, ReactElement } from 'react';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Page } from '@/components/kit/Page';
import { ALL_BUT_SCANS, useSession } from '@/store/teamRecords';
import { useTeam } from '@/store/teams';
import type { Session } from '@/types/records';
import type { Team } from '@/types/team';
import type { OfSession, Routes, ScreenProps } from '@/types/routes';
import { ShelvesGate } from './ShelvesGate';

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

type RouteWith<Params> = { [Name in keyof Routes]: Routes[Name] extends Params ? Name : never }[keyof Routes];

/** Shows a screen once its route's team and these records of it are loaded. */
export function withTeam<Name extends RouteWith<{ teamId: string }>>(
  Screen: ComponentType<TeamScreenProps<Name>>,
  shelves = ALL_BUT_SCANS,
): ComponentType<ScreenProps<Name>> {
  return function WithTeam(props: ScreenProps<Name>): ReactElement {
    const { teamId } = props.route.params as { teamId: string };
    const team = useTeam(teamId);
    if (!team) return <Gone what="team" />;
    return (
      <ShelvesGate teamId={teamId} shelves={shelves} frame={Page}>
        <Screen {...props} team={team} />
      </ShelvesGate>
    );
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
