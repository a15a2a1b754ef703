import { useMemo, useState } from 'react';

import {
  getNineStarDirections,
  type DirectionOverlay,
  type DirectionPurpose,
  type DirectionSystem,
} from '@/domain/direction';
import type { IsoDate } from '@/domain/time';

import { usePersonalStar } from './usePersonalStar';
import { useToday } from './useToday';

interface SelectionState {
  system: DirectionSystem;
  /** In the order of selection. `null` selects the lucky directions, which only the nine-star system has. */
  chosenIndexes: number[] | null;
  purpose: DirectionPurpose;
  /** `null` is today. */
  chosenDate: IsoDate | null;
}

const INITIAL_STATE: SelectionState = { system: 8, chosenIndexes: null, purpose: 'trip', chosenDate: null };

export type DirectionSelection = ReturnType<typeof useDirectionSelection>;

/** The Direction Map's system and directions. A new system, purpose or date discards the chosen directions. */
export function useDirectionSelection() {
  const today = useToday();
  const personalStar = usePersonalStar();
  const [state, setState] = useState(INITIAL_STATE);
  const { system, chosenIndexes, purpose } = state;
  const date = state.chosenDate ?? today;

  const nineStar = useMemo(
    () => (system === 'nineStar' ? getNineStarDirections({ date, purpose, personalStar }) : null),
    [system, date, purpose, personalStar],
  );
  const luckyIndexes = useMemo(
    () =>
      nineStar?.assessments.filter(({ isLucky }) => isLucky).map(({ directionIndex }) => directionIndex) ??
      [],
    [nineStar],
  );
  const directionIndexes = chosenIndexes ?? luckyIndexes;

  const updateState = (changes: Partial<SelectionState>) =>
    setState((previous) => ({ ...previous, chosenIndexes: null, ...changes }));

  return {
    system,
    directionIndexes,
    purpose,
    date,
    personalStar,
    nineStar,
    luckyIndexes,
    setSystem: (nextSystem: DirectionSystem) => {
      if (nextSystem !== system) updateState({ system: nextSystem });
    },
    setPurpose: (nextPurpose: DirectionPurpose) => updateState({ purpose: nextPurpose }),
    setDate: (nextDate: IsoDate) => updateState({ chosenDate: nextDate }),
    toggleDirection: (index: number) =>
      updateState({
        chosenIndexes: directionIndexes.includes(index)
          ? directionIndexes.filter((item) => item !== index)
          : [...directionIndexes, index],
      }),
    clearDirections: () => updateState({ chosenIndexes: [] }),
    restoreOverlay: (overlay: DirectionOverlay) =>
      updateState({ system: overlay.system, chosenIndexes: overlay.directionIndexes }),
  };
}
