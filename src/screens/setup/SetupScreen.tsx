import type { ReactElement } from 'react';
import { Down } from '@/components/kit/Flow';
import { Page } from '@/components/kit/Page';
import { Section } from '@/components/kit/Section';
import { SetupCard } from '@/components/setup/SetupCard';
import { Words } from '@/components/typography/Words';
import { counted } from '@/engine/plural';
import { usePaceMetres } from '@/store/coach';
import { useBlockViews } from '../common/useBlockViews';
import type { SessionScreenProps } from '../common/withRecords';
import { PackingList } from './PackingList';

export function SetupScreen({ team, session }: SessionScreenProps<'Setup'>): ReactElement {
  const views = useBlockViews(session);
  const paceMetres = usePaceMetres();
  const squad = counted(session.playerCount, session.kind === 'KEEPER' ? 'keeper' : 'player');
  return (
    <Page title="Setup" subtitle={`${squad} · ${team.name}`}>
      <Section title="Packing list">
        <PackingList session={session} />
      </Section>
      <Section title="Setup map">
        <Words as="small" tone="soft">
          {`The figures are paces from mark to mark, at ${paceMetres} m a pace. Set your own pace length in Settings.`}
        </Words>
        <Down gap="normal">
          {views.map((view) => (
            <SetupCard key={view.block.id} view={view} paceMetres={paceMetres} />
          ))}
        </Down>
      </Section>
    </Page>
  );
}
