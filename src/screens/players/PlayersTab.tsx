import { useNavigation } from '@react-navigation/native';
import Users from '@lucide/icons/icons/users';
import { useMemo, type ReactElement } from 'react';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { LongList } from '@/components/kit/LongList';
import { PageBody } from '@/components/kit/PageBody';
import { RosterRow } from '@/components/people/RosterRow';
import { inNameOrder, playerFacts } from '@/engine/roster';
import { useRecords } from '@/store/teamRecords';
import type { Team } from '@/types/team';
import { AddPlayerButton } from './AddPlayerButton';

export function PlayersTab({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const players = useRecords(team.id, 'players');
  const rows = useMemo(() => inNameOrder(players), [players]);
  return (
    <PageBody fixed footer={<AddPlayerButton teamId={team.id} />}>
      <LongList
        data={rows}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <BlankSlate
            glyph={Users}
            title="No players yet"
            text="Add your players to scan them and to put them on the magnet board."
          />
        }
        renderItem={({ item }) => (
          <RosterRow
            player={item}
            text={playerFacts(item)}
            onPress={() => navigation.navigate('PlayerForm', { teamId: team.id, playerId: item.id })}
          />
        )}
      />
    </PageBody>
  );
}
