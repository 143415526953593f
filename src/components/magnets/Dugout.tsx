import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { playerFace, type MagnetFace } from '@/engine/magnetFaces';
import { addUnnamed, bringOn, substitutes, takesUnnamed, type Arrangement } from '@/engine/magnets';
import { gaps, reach } from '@/theme/measures';
import type { Player } from '@/types/records';
import { Tappable } from '../kit/Tappable';
import { Words } from '../typography/Words';
import { MagnetDisc } from './MagnetDisc';

const SEAT_WIDTH = { least: 68, wrapped: 76 };

const UNNAMED = [
  { side: 'OPP', face: { kind: 'opponent', name: 'opponent', mark: '+', caption: 'Opponent' } },
  { side: 'OWN', face: { kind: 'own', name: 'teammate', mark: '+', caption: 'Teammate' } },
] as const;

function Seat({
  face,
  width,
  ...tappable
}: {
  face: MagnetFace;
  width: number;
  disabled?: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable aria-label={`Add ${face.name}`} {...tappable} style={[styles.seat, { width }]}>
      <MagnetDisc {...face} />
      <Words as="smallStrong" numberOfLines={1} allowFontScaling={false} style={styles.caption}>
        {face.caption}
      </Words>
    </Tappable>
  );
}

interface Props {
  board: Arrangement;
  roster: readonly Player[];
  /** One row that scrolls sideways. Otherwise it wraps and scrolls down. */
  inRow: boolean;
  onChange: (change: (board: Arrangement) => Arrangement) => void;
}

/** The magnets that are not on the pitch. A tap brings one on. */
export function Dugout({ board, roster, inRow, onChange }: Props): ReactElement {
  const row = useWindowDimensions().width - gaps.hair;
  // A row ends in half a seat, which shows that it scrolls.
  const width = inRow ? row / (Math.floor(row / SEAT_WIDTH.least - 0.5) + 0.5) : SEAT_WIDTH.wrapped;
  return (
    <ScrollView
      horizontal={inRow}
      persistentScrollbar
      contentContainerStyle={[styles.seats, !inRow && styles.wrapping]}
    >
      {UNNAMED.map(({ side, face }) => (
        <Seat
          key={side}
          face={face}
          width={width}
          disabled={!takesUnnamed(board, side)}
          onPress={() => onChange((now) => addUnnamed(now, side))}
        />
      ))}
      {substitutes(board, roster).map((player) => (
        <Seat
          key={player.id}
          face={playerFace(player)}
          width={width}
          onPress={() => onChange((now) => bringOn(now, player))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  seats: { flexDirection: 'row', paddingHorizontal: gaps.hair },
  caption: { fontSize: 13 },
  wrapping: { flexWrap: 'wrap' },
  seat: {
    height: reach.pitch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
