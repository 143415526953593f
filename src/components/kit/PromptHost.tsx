import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { usePrompts } from '@/store/prompts';
import { SkinContext, useFrontSkin } from '../typography/skin';
import { FlashBar } from './FlashBar';
import { QuestionDialog } from './QuestionDialog';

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
      {question && <QuestionDialog key={question.title} question={question} onAnswer={question.answer} />}
    </SkinContext>
  );
}
