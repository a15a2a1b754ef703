import {
  createTemplateReading,
  generateReading,
  getReadingKey,
  type ReadingRequest,
} from '@/services/fortune';
import { readReading, writeReading } from '@/services/storage/fortuneStorage';

import type { RootState } from './createStore';
import { setReadingEntry, type ReadingEntry } from './fortuneSlice';
import { selectPerson } from './profileSlice';
import { getThunkCreator } from './thunk';

/**
 * Puts the stored reading in the state, or generates and stores one. Aborting the thunk, clearing all data
 * or changing the person discards the generation. It is apart from the slice, which is in start-up.
 */
export const loadReading = getThunkCreator<RootState>()(
  'fortune/loadReading',
  async (request: ReadingRequest, { extra, dispatch, getState, signal, abort }) => {
    const { clock, database, fortuneWriter, storeSignal } = extra;
    const person = selectPerson(getState());
    const hasPersonChanged = () => selectPerson(getState()) !== person;
    const publishEntry = (entry: ReadingEntry) => {
      if (!hasPersonChanged()) dispatch(setReadingEntry(entry));
    };

    const storedReading = await database
      .transact((transaction) => readReading(transaction, getReadingKey(request)))
      // A reading that cannot be read is generated again.
      .catch(() => undefined);
    if (storedReading) return publishEntry({ reading: storedReading, status: 'complete' });
    if (storeSignal.aborted) return;

    const now = clock.now();
    const abortGeneration = () => abort();
    storeSignal.addEventListener('abort', abortGeneration);
    const reading = await generateReading(fortuneWriter, request, {
      now,
      signal,
      onWriteStart: () =>
        publishEntry({ reading: createTemplateReading(request, now), status: 'generating' }),
    });
    storeSignal.removeEventListener('abort', abortGeneration);
    if (reading === null || hasPersonChanged()) return;

    publishEntry({ reading, status: 'complete' });
    await database
      .transact((transaction) => writeReading(transaction, reading))
      .catch(() => publishEntry({ reading, status: 'saveFailed' }));
  },
);
