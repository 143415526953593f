import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { boardPaint } from '@/theme/boardPaint';
import type { BoardJson, LineStyle } from '@/types/board';
import { BALL_RADIUS, CANVAS, layOutBoard } from './layout';
import { Arrows, Disc, OrderTag, Zone } from './marks';
import { arrow, circleShape, coneShape, goalShape, mownStripes, visibleEnds } from './strokes';

const LINE_STYLES: LineStyle[] = ['RUN', 'PASS', 'DRIBBLE'];

interface Props {
  board: BoardJson;
  /** The exercise's title, for screen readers. */
  title: string;
  /** Fills its parent and centres the drawing. Otherwise it takes the full width at 3:2. */
  fill?: boolean;
  /** Canvas units added above and to the left, for marks beside the field. */
  gutter?: number;
  style?: StyleProp<ViewStyle>;
  /** Further SVG marks, in canvas units. */
  children?: ReactNode;
}

export const TrainingBoard = memo(function TrainingBoard(props: Props): ReactElement {
  const { board, title, fill, gutter = 0, style, children } = props;
  const [width, height] = [CANVAS.width + gutter, CANVAS.height + gutter];
  const layout = layOutBoard(board);
  const { field } = layout;
  const lines = layout.lines.map((line) => ({
    ...line,
    ...arrow(...visibleEnds(line, layout), line.lineStyle),
  }));
  const goals = layout.goals.map((goal) => goalShape(goal.at, goal.to, field));
  const coneColors = [...new Set(layout.cones.map((cone) => cone.color))];
  const balls = (radius: number): string => layout.balls.map((ball) => circleShape(ball, radius)).join('');

  return (
    <View
      accessible
      role="img"
      aria-label={`Board: ${title}`}
      style={[styles.frame, fill ? styles.filling : { width: '100%', aspectRatio: width / height }, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-gutter} ${-gutter} ${width} ${height}`}
        style={styles.canvas}
      >
        <Rect {...field} fill={boardPaint.grass} />
        <Path d={mownStripes(field)} fill={boardPaint.stripe} />
        <Rect {...field} fill="none" stroke={boardPaint.chalk} strokeWidth={2} />
        {layout.zones.map((zone, index) => (
          <Zone key={index} zone={zone} />
        ))}
        {goals.map(({ frame, net }, index) => (
          <Fragment key={index}>
            <Path d={frame} fill={boardPaint.chalk} stroke={boardPaint.ink} strokeWidth={1.8} />
            <Path d={net} stroke={boardPaint.ink} strokeWidth={0.45} />
          </Fragment>
        ))}
        {coneColors.map((color) => (
          <Path
            key={color}
            d={layout.cones.map((cone) => (cone.color === color ? coneShape(cone.at) : '')).join('')}
            fill={boardPaint.cones[color]}
            stroke={boardPaint.ink}
            strokeWidth={0.8}
            strokeLinejoin="round"
          />
        ))}
        {LINE_STYLES.map((kind) => (
          <Arrows key={kind} lineStyle={kind} arrows={lines.filter((line) => line.lineStyle === kind)} />
        ))}
        {lines.map(({ label, middle }, index) =>
          label ? <OrderTag key={index} at={middle} label={label} /> : null,
        )}
        {layout.discs.map(({ at, color, label }, index) => (
          <Disc key={index} at={at} color={color} label={label} />
        ))}
        {layout.balls.length > 0 && (
          <>
            <Path d={balls(BALL_RADIUS)} fill={boardPaint.chalk} stroke={boardPaint.ink} strokeWidth={1} />
            <Path d={balls(1.7)} fill={boardPaint.ink} />
          </>
        )}
        {children}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { backgroundColor: boardPaint.verge, borderRadius: 8, overflow: 'hidden' },
  filling: { flex: 1, alignSelf: 'stretch' },
  canvas: { position: 'absolute' },
});
