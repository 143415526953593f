import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { playerFace, type MagnetFace } from '@/engine/magnetFaces';
import { addUnnamed, bringOn, substitutes, takesUnnamed, type Arrangement } from '@/engine/magnets';
import { gaps, reach } from '@/theme/measures';
import type { Player } from '@/types/records';
import { Tappable } from '../kit/Tappable';
import { Words } from '../typography/Words';
import { MagnetDisc } from './MagnetDisc';

const UNNAMED = [
  { side: 'OPP', face: { kind: 'opponent', name: 'opponent', mark: '+', caption: 'Opponent' } },
  { side: 'OWN', face: { kind: 'own', name: 'teammate', mark: '+', caption: 'Teammate' } },
] as const;

function Seat({
  face,
  ...tappable
}: {
  face: MagnetFace;
  disabled?: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable aria-label={`Add ${face.name}`} {...tappable} style={styles.seat}>
      <MagnetDisc {...face} />
      <Words as="smallStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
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
  return (
    <ScrollView horizontal={inRow} contentContainerStyle={[styles.seats, !inRow && styles.wrapping]}>
      {UNNAMED.map(({ side, face }) => (
        <Seat
          key={side}
          face={face}
          disabled={!takesUnnamed(board, side)}
          onPress={() => onChange((now) => addUnnamed(now, side))}
        />
      ))}
      {substitutes(board, roster).map((player) => (
        <Seat
          key={player.id}
          face={playerFace(player)}
          onPress={() => onChange((now) => bringOn(now, player))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  seats: { flexDirection: 'row', paddingHorizontal: gaps.hair },
  wrapping: { flexWrap: 'wrap' },
  seat: {
    minWidth: reach.pitch,
    maxWidth: reach.pitch + gaps.vast,
    height: reach.pitch,
    paddingHorizontal: gaps.hair,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
