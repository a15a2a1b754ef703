import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useState, type ReactNode } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import type { IsoDate } from '@/domain/time';
import type { Topic } from '@/locales/explanations';

import { TermSheet } from './TermSheet';

const TermSheetContext = createContext<((topic: Topic) => void) | null>(null);

/** Holds the one sheet that explains the terms of `date`. Opening it does not render `children` again. */
export function TermSheetProvider({ date, children }: { date: IsoDate; children: ReactNode }) {
  const [selection, setSelection] = useState<{ date: IsoDate; topic: Topic } | null>(null);
  const openTopic = useCallback((topic: Topic) => setSelection({ date, topic }), [date]);
  const isFocused = useIsFocused();

  // A deep link can change the date or the screen while the sheet is open.
  if (selection !== null && (selection.date !== date || !isFocused)) setSelection(null);

  return (
    <TermSheetContext value={openTopic}>
      {children}
      {selection && <TermSheet {...selection} onClose={() => setSelection(null)} />}
    </TermSheetContext>
  );
}

export function useOpenTermSheet(): (topic: Topic) => void {
  return useRequiredContext(TermSheetContext, 'TermSheetProvider');
}
