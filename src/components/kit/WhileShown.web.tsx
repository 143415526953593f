import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/** In a browser, rows on a covered screen measure 0 px, and a recycling list would then draw them all. */
export function WhileShown({ children }: { children: ReactNode }): ReactElement {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
