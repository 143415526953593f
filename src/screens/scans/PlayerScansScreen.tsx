import ChartLine from '@lucide/icons/icons/chart-line';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import Plus from '@lucide/icons/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Across, Down } from '@/components/kit/Flow';
import { Glyph } from '@/components/kit/Glyph';
import { LongList } from '@/components/kit/LongList';
import { Page } from '@/components/kit/Page';
import { Panel } from '@/components/kit/Panel';
import { GrowthPanel } from '@/components/scans/GrowthPanel';
import { Words } from '@/components/typography/Words';
import { longDay } from '@/engine/days';
import { playerFacts } from '@/engine/roster';
import { oldestFirst } from '@/engine/scans/growth';
import { scanFacts } from '@/engine/scans/wording';
import { useRecords } from '@/store/teamRecords';
import { Gone, type TeamScreenProps } from '../common/withRecords';
import { useRosterPlayer } from '../players/useRosterPlayer';

export function PlayerScansScreen({ navigation, route }: TeamScreenProps<'PlayerScans'>): ReactElement {
  const { teamId, playerId } = route.params;
  const player = useRosterPlayer(teamId, playerId);
  const teamScans = useRecords(teamId, 'scans');
  const ownScans = useMemo(
    () => oldestFirst(teamScans.filter((scan) => scan.playerId === playerId)).reverse(),
    [teamScans, playerId],
  );
  if (!player) return <Gone what="player" />;
  const open = (date?: string) => (): void => navigation.navigate('ScanForm', { teamId, playerId, date });

  return (
    <Page
      fixed
      title={player.name}
      subtitle={playerFacts(player)}
      footer={<ActionButton label="Add a scan" glyph={Plus} weight="main" grow onPress={open()} />}
    >
      <LongList
        data={ownScans}
        keyExtractor={({ date }) => date}
        ListHeaderComponent={
          ownScans.length > 0 ? (
            <GrowthPanel teamScans={teamScans} ownScans={ownScans} />
          ) : (
            <BlankSlate
              glyph={ChartLine}
              title="Not scanned yet"
              text="A scan takes two cones, a ball and a stopwatch. The second one draws a growth line."
            />
          )
        }
        renderItem={({ item }) => (
          <Panel onPress={open(item.date)} testID="scan-row">
            <Across>
              <Down grow gap="hair">
                <Words as="strong">{longDay(item.date)}</Words>
                <Words as="small" tone="soft">
                  {scanFacts(item)}
                </Words>
                {item.note ? <Words as="small">{item.note}</Words> : null}
              </Down>
              <Glyph shape={ChevronRight} tone="soft" />
            </Across>
          </Panel>
        )}
      />
    </Page>
  );
}
