import type { ComponentType } from 'react';

export interface AdSlotProps {
  /** The slot calls this when it has no ad to show; Today then collapses it. */
  onFailure(): void;
}

export type AdSlot = ComponentType<AdSlotProps>;
