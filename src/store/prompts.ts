import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. */
  yes: string;
  no?: string;
  destructive?: boolean;
}

export interface Flash {
  text: string;
  /** A problem stays until it is dismissed. */
  problem: boolean;
}

interface Prompts {
  question: (Question & { answer: (yes: boolean) => void }) | null;
  flash: Flash | null;
}

export const usePrompts = create<Prompts>(() => ({ question: null, flash: null }));

/** Shows a dialog and resolves with whether the coach said yes. */
export function ask(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      usePrompts.setState({ question: null });
      resolve(yes);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}

export const tell = (text: string): void => usePrompts.setState({ flash: { text, problem: false } });
export const warn = (text: string): void => usePrompts.setState({ flash: { text, problem: true } });
export const clearFlash = (): void => usePrompts.setState({ flash: null });
