import Trash from '@lucide/icons/icons/trash';
import type { ReactElement } from 'react';
import { ActionButton, GlyphButton } from '@/components/kit/ActionButton';
import { Across } from '@/components/kit/Flow';
import { SlideUp } from '@/components/kit/SlideUp';
import { Words } from '@/components/typography/Words';
import { ask } from '@/store/prompts';
import { deleteRecord, useRecords } from '@/store/teamRecords';
import type { Formation } from '@/types/records';

interface Props {
  teamId: string;
  /** Resolves with whether it was loaded. */
  onLoad: (formation: Formation) => Promise<boolean>;
  onClose: () => void;
}

export function FormationsSheet({ teamId, onLoad, onClose }: Props): ReactElement {
  const formations = [...useRecords(teamId, 'formations')].sort((a, b) => a.name.localeCompare(b.name));

  async function remove(formation: Formation): Promise<void> {
    const sure = await ask({
      title: `Delete ${formation.name}?`,
      message: 'This cannot be undone.',
      yes: 'Delete formation',
      destructive: true,
    });
    if (sure) await deleteRecord(teamId, 'formations', formation);
  }

  return (
    <SlideUp title="Formations" onClose={onClose}>
      {formations.length === 0 && (
        <Words>No formations yet. Put your players on the pitch, then tap Save.</Words>
      )}
      {formations.map((formation) => (
        <Across key={formation.id}>
          <ActionButton
            label={formation.name}
            aria-label={`Load ${formation.name}`}
            big
            grow
            onPress={async () => (await onLoad(formation)) && onClose()}
          />
          <GlyphButton
            label={`Delete ${formation.name}`}
            glyph={Trash}
            weight="danger"
            big
            onPress={() => remove(formation)}
          />
        </Across>
      ))}
    </SlideUp>
  );
}
