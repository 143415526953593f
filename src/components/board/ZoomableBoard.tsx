import ZoomIn from '@lucide/icons/icons/zoom-in';
import ZoomOut from '@lucide/icons/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { boardPaint } from '@/theme/boardPaint';
import { corners, gaps } from '@/theme/measures';
import type { BoardJson } from '@/types/board';
import { GlyphButton } from '../kit/ActionButton';
import { TrainingBoard } from './TrainingBoard';

const ZOOM = { most: 3, byButton: 2 };

interface Props {
  board: BoardJson;
  title: string;
  /** Hides the zoom button. */
  plain?: boolean;
}

/** A board that fills its parent, to pinch and pan. It never slides out of view. */
export function ZoomableBoard({ board, title, plain }: Props): ReactElement {
  const [zoomed, setZoomed] = useState(false);
  const size = useSharedValue({ width: 0, height: 0 });
  const lens = useSharedValue({ scale: 1, x: 0, y: 0 });

  function look(scale: number, x: number, y: number): void {
    'worklet';
    const [slackX, slackY] = [(size.get().width * (scale - 1)) / 2, (size.get().height * (scale - 1)) / 2];
    lens.set({ scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { scale, x, y } = lens.get();
      const next = clamp(scale * scaleChange, 1, ZOOM.most);
      // The point between the fingers stays under them.
      const [fromX, fromY] = [focalX - size.get().width / 2, focalY - size.get().height / 2];
      look(next, fromX + ((x - fromX) * next) / scale, fromY + ((y - fromY) * next) / scale);
    })
    .onEnd(() => scheduleOnRN(setZoomed, lens.get().scale > 1));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      look(lens.get().scale, lens.get().x + changeX, lens.get().y + changeY),
    );
  const moved = useAnimatedStyle(() => {
    const { scale, x, y } = lens.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function toggleZoom(): void {
    lens.set({ scale: zoomed ? 1 : ZOOM.byButton, x: 0, y: 0 });
    setZoomed(!zoomed);
  }

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View
          collapsable={false}
          style={styles.window}
          onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
        >
          <Animated.View style={[styles.filling, moved]}>
            <TrainingBoard board={board} title={title} fill />
          </Animated.View>
        </View>
      </GestureDetector>
      {!plain && (
        <GlyphButton
          label={zoomed ? 'Zoom out' : 'Zoom in'}
          glyph={zoomed ? ZoomOut : ZoomIn}
          style={styles.button}
          onPress={toggleZoom}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  window: { flex: 1, overflow: 'hidden', borderRadius: corners.card, backgroundColor: boardPaint.verge },
  button: { position: 'absolute', right: gaps.hair, bottom: gaps.hair },
});
