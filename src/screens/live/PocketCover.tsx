import { StatusBar } from 'expo-status-bar';
import LockOpen from '@lucide/icons/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Down } from '@/components/kit/Flow';
import { Glyph } from '@/components/kit/Glyph';
import { Tappable } from '@/components/kit/Tappable';
import { Words } from '@/components/typography/Words';
import { tapBuzz } from '@/device/haptics';
import { holdDim } from '@/device/screen';
import { corners, gaps } from '@/theme/measures';
import { POCKET_GROUND } from '@/theme/pitchPaint';
import { navySkin } from '@/theme/skins';
import { RunClock } from './RunClock';

const HOLD_MS = 1200;
const CLOCK = 96;

/** Pocket mode. Only a long press on one button ends it, as a leg presses long on all the rest. */
export function PocketCover({ over, onLeave }: { over: boolean; onLeave: () => void }): ReactElement {
  useEffect(holdDim, []);
  function leave(): void {
    tapBuzz();
    onLeave();
  }
  return (
    <Down gap="normal" grow style={styles.cover}>
      <StatusBar hidden />
      <Words as="overline" tone="soft" role="heading">
        Pocket mode
      </Words>
      {over ? <Words as="hero">Session finished</Words> : <RunClock size={CLOCK} />}
      <Tappable
        aria-label="Hold to unlock"
        delayLongPress={HOLD_MS}
        onLongPress={leave}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={leave}
        onAccessibilityTap={leave}
        style={styles.unlock}
      >
        <Glyph shape={LockOpen} size={28} />
        <Words as="strong" centred maxFontSizeMultiplier={1.2} selectable={false}>
          Hold to unlock
        </Words>
      </Tappable>
    </Down>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: POCKET_GROUND, alignItems: 'center', justifyContent: 'center' },
  unlock: {
    width: 132,
    height: 132,
    padding: gaps.normal,
    gap: gaps.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    borderWidth: 2,
    borderColor: navySkin.outline,
  },
});
