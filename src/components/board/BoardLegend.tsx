import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { gaps } from '@/theme/measures';
import type { BoardJson, DiscColor, LineStyle } from '@/types/board';
import { Across } from '../kit/Flow';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { arrow, RUN_DASHES } from './strokes';

const LINE_NAMES: [style: LineStyle, outfield: string, keeping: string][] = [
  ['PASS', 'Pass or shot', 'Kick, throw or roll'],
  ['RUN', 'Run', 'Run or dive'],
  ['DRIBBLE', 'Dribble', 'Dribble'],
];
const DISC_NAMES: [DiscColor, string][] = [
  ['yellow', 'J joker'],
  ['green', 'K keeper'],
  ['black', 'C coach'],
];

/** Explains the lines and letters that this board uses. */
export const BoardLegend = memo(function BoardLegend({
  board: { items },
}: {
  board: BoardJson;
}): ReactElement {
  const { soft } = useSkin();
  const lines = LINE_NAMES.filter(([style]) =>
    items.some((item) => item.type === 'LINE' && item.lineStyle === style),
  );
  const discs = DISC_NAMES.filter(([color]) =>
    items.some((item) => item.type === 'PLAYER' && item.color === color),
  );
  const keepersOnly = items.every(
    (item) => item.type !== 'PLAYER' || ['green', 'black'].includes(item.color),
  );
  return (
    <View aria-hidden style={styles.legend}>
      {lines.map(([style, outfield, keeping]) => {
        const { shaft, head } = arrow({ x: 0, y: 6 }, { x: 30, y: 6 }, style);
        return (
          <Across key={style} gap="hair">
            <Svg width={30} height={12}>
              <Path
                d={shaft}
                fill="none"
                stroke={soft}
                strokeWidth={1.6}
                strokeDasharray={style === 'RUN' ? RUN_DASHES : undefined}
              />
              <Path d={head} fill={soft} />
            </Svg>
            <Words as="small" tone="soft">
              {keepersOnly ? keeping : outfield}
            </Words>
          </Across>
        );
      })}
      {discs.map(([color, name]) => (
        <Words key={color} as="small" tone="soft">
          {name}
        </Words>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gaps.snug },
});
