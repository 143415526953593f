import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { compactDay } from '@/engine/scans/wording';
import type { GrowthPoint } from '@/engine/scans/growth';
import { plotOf } from '@/engine/scans/plot';
import { SCAN_TESTS, scanFigure, type ScanTestId } from '@/engine/scans/scanTests';
import { Across, Down } from '../kit/Flow';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';

const HEIGHT = 140;
/** Half a label's height, which puts the outer grid lines level with their labels and keeps the dots whole. */
const INSET = 10;
const DASHES = '6 5';

interface Props {
  testId: ScanTestId;
  /** Two points or more. */
  line: readonly GrowthPoint[];
  /** Drawn dashed, behind the line. */
  comparison?: readonly GrowthPoint[];
}

export function DashedSample(): ReactElement {
  const skin = useSkin();
  return (
    <Svg aria-hidden width={28} height={4}>
      <Line x2={28} y1={2} y2={2} stroke={skin.soft} strokeWidth={2} strokeDasharray={DASHES} />
    </Svg>
  );
}

export function GrowthChart({ testId, line, comparison = [] }: Props): ReactElement {
  const skin = useSkin();
  const [width, setWidth] = useState(0);
  const { name, rule } = SCAN_TESTS[testId];
  const { ticks, place } = plotOf([...line, ...comparison], rule.decimals);
  const down = (share: number): number => INSET + share * (HEIGHT - 2 * INSET);
  const spots = (points: readonly GrowthPoint[]): [number, number][] =>
    points.map(place).map(({ x, y }) => [INSET + x * (width - 2 * INSET), down(y)]);
  const spoken = line.map(({ date, value }) => `${scanFigure(testId, value)} on ${compactDay(date)}`);

  return (
    <Across top gap="hair" accessible role="img" aria-label={`${name} growth line: ${spoken.join(', ')}`}>
      <View style={styles.ticks}>
        {ticks.map((tick) => (
          <Words key={tick} as="small" tone="soft">
            {scanFigure(testId, tick)}
          </Words>
        ))}
      </View>
      <Down grow gap="hair">
        <View style={styles.field} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
              {[0, 0.5, 1].map(down).map((y) => (
                <Line key={y} x2={width} y1={y} y2={y} stroke={skin.hairline} />
              ))}
              {comparison.length > 0 && (
                <Polyline
                  testID="comparison-line"
                  points={spots(comparison).join(' ')}
                  fill="none"
                  stroke={skin.soft}
                  strokeWidth={2}
                  strokeDasharray={DASHES}
                />
              )}
              <Polyline points={spots(line).join(' ')} fill="none" stroke={skin.accent} strokeWidth={3} />
              {spots(line).map(([x, y]) => (
                <Circle key={x} testID="growth-point" cx={x} cy={y} r={5} fill={skin.accent} />
              ))}
            </Svg>
          )}
        </View>
        <Across top style={styles.days}>
          {[...line.slice(0, 1), ...line.slice(-1)].map(({ date }) => (
            <Words key={date} as="small" tone="soft">
              {compactDay(date)}
            </Words>
          ))}
        </Across>
      </Down>
    </Across>
  );
}

const styles = StyleSheet.create({
  ticks: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  field: { height: HEIGHT },
  days: { justifyContent: 'space-between' },
});
