import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { usePrompts } from '@/store/prompts';
import { SkinContext, useFrontSkin } from '../typography/skin';
import { Words } from '../typography/Words';
import { ActionButton } from './ActionButton';
import { FlashBar } from './FlashBar';
import { Overlay } from './Overlay';

// A native modal covers the app and only it can present another, so each sheet has a host and the latest shows.
const useHosts = create<{ hosts: string[] }>(() => ({ hosts: [] }));

/** Shows the open question and the latest message. */
export function PromptHost(): ReactElement | null {
  const id = useId();
  const onTop = useHosts(({ hosts }) => hosts.at(-1) === id);
  const { skin } = useFrontSkin();
  const { question, flash } = usePrompts();
  useEffect(() => {
    useHosts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useHosts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!onTop) return null;
  return (
    <SkinContext value={skin}>
      {flash && <FlashBar flash={flash} />}
      {question && (
        <Overlay name={question.title} onClose={() => question.answer(false)}>
          <Words as="heading" role="heading">
            {question.title}
          </Words>
          {question.message ? <Words tone="soft">{question.message}</Words> : null}
          <ActionButton
            label={question.yes}
            weight={question.destructive ? 'danger' : 'main'}
            onPress={() => question.answer(true)}
          />
          <ActionButton label={question.no ?? 'Cancel'} onPress={() => question.answer(false)} />
        </Overlay>
      )}
    </SkinContext>
  );
}
