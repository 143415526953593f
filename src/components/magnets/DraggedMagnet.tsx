import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PlacedMagnet } from '@/engine/magnetFaces';
import type { Spot } from '@/engine/magnets';
import { boardPaint } from '@/theme/boardPaint';
import { corners, reach } from '@/theme/measures';
import type { Point } from '../board/layout';
import { Tappable } from '../kit/Tappable';
import { Words } from '../typography/Words';
import { MagnetDisc } from './MagnetDisc';
import { pointOn, spotAt, type Turf } from './turf';

const SIZE = reach.normal;
const CAPTION_WIDTH = 64;

interface Props {
  magnet: PlacedMagnet;
  turf: Turf;
  /** Shows the player's name under the disc. */
  captioned: boolean;
  picked: boolean;
  onPick: () => void;
  onDrop: (spot: Spot) => void;
}

export function DraggedMagnet({ magnet, turf, captioned, picked, onPick, onDrop }: Props): ReactElement {
  const { x, y } = pointOn(turf, magnet.spot);
  const centre = useSharedValue({ x, y });
  const grip = useSharedValue({ x: 0, y: 0 });
  const lifted = useSharedValue(false);
  // A browser sends a click after a drag, which must not pick the magnet.
  const dragged = useSharedValue(false);
  useEffect(() => centre.set({ x, y }), [centre, x, y]);

  const drop = (point: Point): void => onDrop(spotAt(turf, point));
  // A pan's translation leaves out the distance that starts it, so the magnet follows the finger's own position.
  const pan = Gesture.Pan()
    .minDistance(6)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      dragged.set(false);
      grip.set({ x: absoluteX - centre.get().x, y: absoluteY - centre.get().y });
    })
    .onStart(() => {
      dragged.set(true);
      lifted.set(true);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      centre.set({
        x: clamp(absoluteX - grip.get().x, turf.x, turf.x + turf.width),
        y: clamp(absoluteY - grip.get().y, turf.y, turf.y + turf.height),
      });
    })
    .onEnd(() => {
      lifted.set(false);
      scheduleOnRN(drop, centre.get());
    });
  const placed = useAnimatedStyle(() => ({
    zIndex: lifted.get() ? 1 : 0,
    transform: [
      { translateX: centre.get().x },
      { translateY: centre.get().y },
      { scale: lifted.get() ? 1.25 : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.magnet, placed]}>
        <Tappable
          aria-label={picked ? `${magnet.name}, picked up` : magnet.name}
          testID="magnet"
          onPress={() => dragged.get() || onPick()}
          style={[styles.target, picked && styles.picked]}
        >
          <MagnetDisc {...magnet} />
        </Tappable>
        {captioned && magnet.caption ? (
          <View aria-hidden style={styles.under}>
            <Words
              as="smallStrong"
              numberOfLines={1}
              allowFontScaling={false}
              selectable={false}
              style={styles.caption}
            >
              {magnet.caption}
            </Words>
          </View>
        ) : null}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  magnet: { position: 'absolute', left: -SIZE / 2, top: -SIZE / 2, width: SIZE, height: SIZE },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corners.pill },
  picked: { borderWidth: 3, borderColor: boardPaint.ink, backgroundColor: boardPaint.cones.yellow },
  under: {
    position: 'absolute',
    top: SIZE - 10,
    left: (SIZE - CAPTION_WIDTH) / 2,
    width: CAPTION_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    fontSize: 13,
    lineHeight: 15,
    maxWidth: CAPTION_WIDTH,
    paddingHorizontal: 3,
    borderRadius: 4,
    backgroundColor: boardPaint.chalk,
  },
});
