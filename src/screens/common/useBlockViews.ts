import { useMemo } from 'react';
import { catalog } from '@/catalog';
import { viewBlocks, type BlockView } from '@/engine/session/views';
import type { Session, SessionBlock } from '@/types/records';

export function useBlockViews({
  blocks,
  playerCount,
}: Pick<Session, 'blocks' | 'playerCount'>): BlockView<SessionBlock>[] {
  return useMemo(() => viewBlocks(blocks, playerCount, catalog), [blocks, playerCount]);
}
