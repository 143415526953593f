import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { PlacedMagnet } from '@/engine/magnetFaces';
import type { MagnetId, Spot } from '@/engine/magnets';
import { boardPaint } from '@/theme/boardPaint';
import { DraggedMagnet } from './DraggedMagnet';
import { MatchMarkings } from './MatchMarkings';
import { hasRoomForName, spotAt, turfIn, type Turf } from './turf';

interface Props {
  magnets: PlacedMagnet[];
  picked: MagnetId | undefined;
  onPick: (id: MagnetId | undefined) => void;
  /** A tap on the grass. A gesture's callback can be a render behind, so the owner knows what is picked. */
  onPutDown: (at: Spot) => void;
  onMove: (id: MagnetId, to: Spot) => void;
}

/** A match pitch that fills its parent, with magnets to drag, or to pick up and put down with two taps. */
export function MagnetPitch({ magnets, picked, onPick, onPutDown, onMove }: Props): ReactElement {
  const [turf, setTurf] = useState<Turf>();
  const numbered = magnets.flatMap(({ id, spot }) => (id === 'ball' ? [] : spot));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => {
      if (turf) onPutDown(spotAt(turf, point));
    });
  return (
    <GestureHandlerRootView style={styles.verge}>
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="img"
          aria-label="Pitch"
          collapsable={false}
          style={StyleSheet.absoluteFill}
          // A screen that is not showing can be laid out with no size.
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setTurf(turfIn(layout))}
        >
          {turf && <MatchMarkings turf={turf} />}
        </View>
      </GestureDetector>
      {turf &&
        magnets.map((magnet) => (
          <DraggedMagnet
            key={`${magnet.id} ${magnet.name}`}
            magnet={magnet}
            turf={turf}
            captioned={hasRoomForName(turf, magnet.spot, numbered)}
            picked={magnet.id === picked}
            onPick={() => onPick(magnet.id === picked ? undefined : magnet.id)}
            onDrop={(spot) => onMove(magnet.id, spot)}
          />
        ))}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ verge: { flex: 1, backgroundColor: boardPaint.verge } });
