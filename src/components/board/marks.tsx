import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { boardPaint } from '@/theme/boardPaint';
import { faces } from '@/theme/faces';
import type { DiscColor, LineStyle } from '@/types/board';
import { centreOf, DISC_RADIUS, type BoardLayout, type Point } from './layout';
import { RUN_DASHES, type Arrow } from './strokes';

interface LetteringProps {
  at: Point;
  size: number;
  fill: string;
  children: string;
  upright?: boolean;
}

/** Text centred on a point. Baseline properties differ between platforms, so the offset is computed. */
export function Lettering({ at, size, fill, children, upright = true }: LetteringProps): ReactElement {
  return (
    <Text
      x={at.x}
      y={at.y + size * 0.35}
      fontSize={size}
      fontFamily={faces.numbers}
      fill={fill}
      textAnchor="middle"
      transform={upright ? undefined : `rotate(-90 ${at.x} ${at.y})`}
    >
      {children}
    </Text>
  );
}

export function Disc({ at, color, label }: { at: Point; color: DiscColor; label: string }): ReactElement {
  const { fill, ring, ringWidth, text } = boardPaint.discs[color];
  return (
    <>
      <Circle
        cx={at.x}
        cy={at.y}
        r={DISC_RADIUS + 0.5 - ringWidth / 2}
        fill={fill}
        stroke={ring}
        strokeWidth={ringWidth}
      />
      <Lettering at={at} size={label.length > 1 ? 11.5 : 13.5} fill={text}>
        {label}
      </Lettering>
    </>
  );
}

export function Arrows({
  arrows,
  lineStyle,
}: {
  arrows: Arrow[];
  lineStyle: LineStyle;
}): ReactElement | null {
  if (arrows.length === 0) return null;
  return (
    <>
      <Path
        d={arrows.map(({ shaft }) => shaft).join('')}
        fill="none"
        stroke={boardPaint.ink}
        strokeWidth={1.6}
        strokeLinejoin="round"
        strokeDasharray={lineStyle === 'RUN' ? RUN_DASHES : undefined}
      />
      <Path d={arrows.map(({ head }) => head).join('')} fill={boardPaint.ink} />
    </>
  );
}

/** The order of a move. It is square so that it is never taken for a player. */
export function OrderTag({ at, label }: { at: Point; label: string }): ReactElement {
  return (
    <>
      <Rect x={at.x - 4.5} y={at.y - 5} width={9} height={10} rx={1.5} fill={boardPaint.chalk} />
      <Lettering at={at} size={10} fill={boardPaint.ink}>
        {label}
      </Lettering>
    </>
  );
}

export function Zone({ zone }: { zone: BoardLayout['zones'][number] }): ReactElement {
  const { x, y, width, height, label } = zone;
  const upright = width >= (label?.length ?? 0) * 5 + 6 || width >= height;
  const at = upright
    ? { x: centreOf(zone).x, y: y + Math.min(10, height / 2) }
    : { x: x + Math.min(10, width / 2), y: centreOf(zone).y };
  return (
    <G>
      <Path
        d={`M${x} ${y}h${width}v${height}h${-width}Z`}
        fill={boardPaint.zone}
        fillOpacity={0.75}
        stroke={boardPaint.edge}
        strokeWidth={0.9}
      />
      {label ? (
        <Lettering at={at} size={10} fill={boardPaint.discs.green.fill} upright={upright}>
          {label.toUpperCase()}
        </Lettering>
      ) : null}
    </G>
  );
}
