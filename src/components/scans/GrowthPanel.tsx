import { useMemo, useState, type ReactElement } from 'react';
import { counted } from '@/engine/plural';
import { alongside, growthLine } from '@/engine/scans/growth';
import { SCAN_TEST_IDS, SCAN_TESTS, scanFigure, type ScanTestId } from '@/engine/scans/scanTests';
import { averageLine, compactDay } from '@/engine/scans/wording';
import type { ScanEntry } from '@/types/records';
import { Across, Down } from '../kit/Flow';
import { Panel } from '../kit/Panel';
import { PillGroup } from '../kit/PillGroup';
import { Words } from '../typography/Words';
import { DashedSample, GrowthChart } from './GrowthChart';

interface Props {
  teamScans: readonly ScanEntry[];
  /** With these the line is one player's, beside the team's. */
  ownScans?: readonly ScanEntry[];
}

/** The growth line of the chosen test, with its latest and first value. */
export function GrowthPanel({ teamScans, ownScans }: Props): ReactElement {
  const [testId, setTestId] = useState<ScanTestId>('sprint10m');
  const { line, comparison } = useMemo(() => {
    const team = growthLine(teamScans, testId);
    const own = ownScans && growthLine(ownScans, testId);
    return { line: own ?? team, comparison: own && alongside(team, own) };
  }, [teamScans, ownScans, testId]);
  const [first, latest, average] = [line[0], line.at(-1), comparison?.at(-1)];
  const drawn = line.length >= 2;
  const heads = (players: number): string => (ownScans ? '' : `, ${counted(players, 'player')}`);

  return (
    <Down gap="snug">
      <PillGroup
        label={ownScans ? 'Growth line' : 'Team average'}
        options={SCAN_TEST_IDS}
        nameOf={(id) => SCAN_TESTS[id].name}
        value={testId}
        onChange={setTestId}
      />
      <Panel testID="growth">
        {first && latest && (
          <Across wrap gap="snug">
            <Words as="bigFigure">{scanFigure(testId, latest.value)}</Words>
            <Words as="small" tone="soft">
              {`${compactDay(latest.date)}${heads(latest.players)}`}
              {drawn && `\nStarted at ${scanFigure(testId, first.value)}${heads(first.players)}`}
            </Words>
          </Across>
        )}
        {drawn ? (
          <GrowthChart testId={testId} line={line} comparison={comparison} />
        ) : (
          <Words as="strong">Add another scan to see a line</Words>
        )}
        {average && (
          <Across>
            {drawn && <DashedSample />}
            <Words as="smallStrong">{averageLine(testId, average)}</Words>
          </Across>
        )}
        <Words as="small" tone="soft">
          {SCAN_TESTS[testId].reading}
        </Words>
      </Panel>
    </Down>
  );
}
