import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useCallback, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { openTeam, useIsOpen, type Shelf } from '@/store/teamRecords';
import { useRead } from './useRead';

interface Reading {
  teamId: string;
  /** A constant, since a new list starts a new read. */
  shelves: readonly Shelf[];
  /** What holds the message after a failed read: a page, or a tab's body. */
  frame: ComponentType<{ children: ReactNode }>;
}

function Opening({ teamId, shelves, frame: Frame }: Reading): ReactElement | null {
  const { failed, retry } = useRead(useCallback(() => openTeam(teamId, shelves), [teamId, shelves]));
  if (!failed) return null;
  return (
    <Frame>
      <BlankSlate
        glyph={TriangleAlert}
        title="This team could not be read"
        text="The storage on this device did not answer. Nothing was changed."
      >
        <ActionButton label="Retry" weight="main" onPress={retry} />
      </BlankSlate>
    </Frame>
  );
}

/** Shows its children once these records of the team are read, so that unread is never taken for empty. */
export function ShelvesGate({ children, ...reading }: Reading & { children: ReactElement }): ReactElement {
  return useIsOpen(reading.teamId, reading.shelves) ? children : <Opening {...reading} />;
}
