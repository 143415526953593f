import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Question } from '@/store/prompts';
import { Words } from '../typography/Words';
import { ActionButton } from './ActionButton';
import { Overlay } from './Overlay';

interface Props {
  question: Question;
  onAnswer: (yes: boolean) => void;
}

export function QuestionDialog({
  question: { title, message, yes, no, destructive },
  onAnswer,
}: Props): ReactElement {
  const [chosen, setChosen] = useState<boolean>();
  // On iOS, a sheet opened or closed while this one is still leaving can strand it over the app, so the answer waits.
  const choose = Platform.OS === 'ios' ? setChosen : onAnswer;
  return (
    <Overlay
      name={title}
      onClose={() => choose(false)}
      leaving={chosen !== undefined}
      onGone={() => chosen !== undefined && onAnswer(chosen)}
    >
      <Words as="heading" role="heading">
        {title}
      </Words>
      {message ? <Words tone="soft">{message}</Words> : null}
      <ActionButton label={yes} weight={destructive ? 'danger' : 'main'} onPress={() => choose(true)} />
      <ActionButton label={no ?? 'Cancel'} onPress={() => choose(false)} />
    </Overlay>
  );
}
