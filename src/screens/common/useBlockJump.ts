import { useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { prefersStillness } from '@/motion/stillness';
import { gaps } from '@/theme/measures';

export interface BlockJump {
  setScroller: (scroller: ScrollView | null) => void;
  /** Takes a block's card, which is a direct child of the scroller. */
  setCard: (index: number, card: View | null) => void;
  jumpTo: (index: number) => void;
}

function blockJump(): BlockJump {
  let scroller: ScrollView | null = null;
  const cards: (View | null)[] = [];
  return {
    setScroller: (view) => void (scroller = view),
    setCard: (index, card) => void (cards[index] = card),
    jumpTo: (index) =>
      cards[index]?.measure((_x, y) =>
        scroller?.scrollTo({ y: y - gaps.tight, animated: !prefersStillness() }),
      ),
  };
}

/** Scrolls a page to one of its block cards. */
export const useBlockJump = (): BlockJump => useState(blockJump)[0];
