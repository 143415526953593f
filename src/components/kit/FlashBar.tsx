import X from '@lucide/icons/icons/x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clearFlash, type Flash } from '@/store/prompts';
import { COLUMN_WIDTH, corners, gaps, reach } from '@/theme/measures';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { GlyphButton } from './ActionButton';
import { Across, Down } from './Flow';
import { useAnnounced } from './useAnnounced';

const SHOWN_MS = 3500;

/** A message under the page's header, where neither the keyboard nor a thumb covers it. */
export function FlashBar({ flash }: { flash: Flash }): ReactElement {
  const skin = useSkin();
  const { top } = useSafeAreaInsets();
  useAnnounced(flash.text);
  useEffect(() => {
    if (flash.problem) return undefined;
    const timer = setTimeout(clearFlash, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [flash]);

  const paint = { backgroundColor: skin.raised, borderColor: flash.problem ? skin.danger : skin.accent };
  return (
    <View style={[styles.place, { top: top + reach.pitch }]}>
      <Across role={flash.problem ? 'alert' : 'status'} style={[styles.bar, paint]}>
        <Down grow>
          <Words>{flash.text}</Words>
        </Down>
        <GlyphButton label="Dismiss" glyph={X} weight="quiet" onPress={clearFlash} />
      </Across>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: gaps.normal,
    right: gaps.normal,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    padding: gaps.hair,
    paddingLeft: gaps.snug,
    borderRadius: corners.card,
    borderWidth: 2,
  },
});
