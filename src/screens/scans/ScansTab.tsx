import { useNavigation } from '@react-navigation/native';
import ChartLine from '@lucide/icons/icons/chart-line';
import Plus from '@lucide/icons/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { GlyphButton } from '@/components/kit/ActionButton';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Callout } from '@/components/kit/Callout';
import { Down } from '@/components/kit/Flow';
import { LongList } from '@/components/kit/LongList';
import { useStaged } from '@/components/kit/useStaged';
import { PageBody } from '@/components/kit/PageBody';
import { RosterRow } from '@/components/people/RosterRow';
import { GrowthPanel } from '@/components/scans/GrowthPanel';
import { counted } from '@/engine/plural';
import { inNameOrder } from '@/engine/roster';
import { isScanDue, lastScanDays } from '@/engine/scans/reminder';
import { compactDay } from '@/engine/scans/wording';
import { useRecords } from '@/store/teamRecords';
import type { Team } from '@/types/team';
import { useToday } from '../common/useToday';
import { AddPlayerButton } from '../players/AddPlayerButton';
import { useScansDue } from './useScansDue';

const WHAT_A_SCAN_IS = 'Measure sprint, agility and juggles every six weeks to see each player grow.';

export function ScansTab({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const players = useRecords(team.id, 'players');
  const scans = useRecords(team.id, 'scans');
  const due = useScansDue(team.id);
  const rows = useMemo(() => {
    const lastDays = lastScanDays(scans);
    return inNameOrder(players).map((player) => ({ player, lastDay: lastDays.get(player.id) }));
  }, [players, scans]);

  const shown = useStaged(rows, 2);

  if (players.length === 0) {
    return (
      <PageBody footer={<AddPlayerButton teamId={team.id} />}>
        <BlankSlate glyph={ChartLine} title="Scans start with a player" text={WHAT_A_SCAN_IS} />
      </PageBody>
    );
  }
  return (
    <PageBody fixed>
      <LongList
        data={shown}
        keyExtractor={({ player }) => player.id}
        ListHeaderComponent={
          <Down gap="normal">
            {due > 0 && <Callout tone="caution" title={`${counted(due, 'player')} due for a scan`} />}
            {scans.length > 0 ? (
              <GrowthPanel teamScans={scans} />
            ) : (
              <Callout glyph={ChartLine} title="Tap + to scan a player" text={WHAT_A_SCAN_IS} />
            )}
          </Down>
        }
        renderItem={({ item: { player, lastDay } }) => {
          const params = { teamId: team.id, playerId: player.id };
          const scan = (): void => navigation.navigate('ScanForm', params);
          return (
            <RosterRow
              player={player}
              text={lastDay ? `Scanned ${compactDay(lastDay)}` : 'Not scanned yet'}
              warning={lastDay && isScanDue(lastDay, today) ? 'Scan due' : undefined}
              onPress={() => navigation.navigate('PlayerScans', params)}
              action={<GlyphButton label={`Scan ${player.name}`} glyph={Plus} onPress={scan} />}
            />
          );
        }}
      />
    </PageBody>
  );
}
