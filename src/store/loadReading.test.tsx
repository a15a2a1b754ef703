import { waitFor } from '@testing-library/react-native';

import { getFortune, getReadingKey, type ReadingRequest } from '@/services/fortune';
import { readReading } from '@/services/storage/fortuneStorage';
import { openDatabase } from '@/services/storage/openDatabase';
import { createFakeServices } from '@dev/createFakeServices';
import { createSampleProfile } from '@dev/sampleData';
import type { Scenario } from '@dev/scenario';
import { SqlJsDatabaseFile } from '@test/fakes/SqlJsDatabaseFile';
import { suspendWriter } from '@test/fakes/suspendWriter';
import { FORTUNE_SUBJECT } from '@test/fortuneSubject';

import { createStore } from './createStore';
import { selectReadingEntry } from './fortuneSlice';
import { loadReading } from './loadReading';
import { saveProfile } from './profileSlice';

function createRequest(date: string): ReadingRequest {
  return { inputs: getFortune(FORTUNE_SUBJECT, date).inputs.sun, date, language: 'en' };
}

const REQUEST = createRequest('2027-07-14');

async function createHarness(writer: Scenario['writer']) {
  const services = createFakeServices({ writer }, new SqlJsDatabaseFile());
  const database = await openDatabase(services);
  const storeController = new AbortController();
  const store = createStore(
    { ...services, database, storeSignal: storeController.signal },
    { profile: { saved: createSampleProfile('full') } },
  );
  const getEntry = (request = REQUEST) => selectReadingEntry(store.getState(), getReadingKey(request));
  return {
    ...services,
    store,
    storeController,
    getEntry,
    readStoredReading: (request = REQUEST) =>
      database.transact((transaction) => readReading(transaction, getReadingKey(request))),
    waitForGenerationStart: () =>
      waitFor(() => expect(getEntry()?.status).toBe('generating'), { interval: 1 }),
  };
}

it('generates a reading once and then reads it from the database', async () => {
  const { store, fortuneWriter } = await createHarness('aiText');

  await store.dispatch(loadReading(REQUEST));
  await store.dispatch(loadReading(REQUEST));

  expect(fortuneWriter.receivedInputs).toEqual([REQUEST.inputs]);
});

it('keeps the readings of one date in both languages', async () => {
  const { store, readStoredReading } = await createHarness('aiText');

  await store.dispatch(loadReading(REQUEST));
  await store.dispatch(loadReading({ ...REQUEST, language: 'ja' }));

  expect(await readStoredReading()).toMatchObject({ language: 'en', source: 'ai' });
});

it('prunes the readings of other dates from the state and the database', async () => {
  const { store, getEntry, readStoredReading } = await createHarness('aiText');
  await store.dispatch(loadReading(REQUEST));

  await store.dispatch(loadReading(createRequest('2027-07-15')));

  expect(getEntry()).toBeUndefined();
  expect(await readStoredReading()).toBeUndefined();
});

it('generates a reading when the database cannot be read', async () => {
  const { store, databaseFile, getEntry } = await createHarness('aiText');
  databaseFile.fault = 'corrupt';

  await store.dispatch(loadReading(REQUEST));

  expect(getEntry()).toMatchObject({ status: 'saveFailed', reading: { source: 'ai' } });
});

it('discards finished readings when the person changes', async () => {
  const { store, getEntry, readStoredReading } = await createHarness('aiText');
  await store.dispatch(loadReading(REQUEST));

  await store.dispatch(saveProfile(createSampleProfile('birthDate')));

  expect(getEntry()).toBeUndefined();
  expect(await readStoredReading()).toBeUndefined();
});

it('discards a generation in flight when the person changes', async () => {
  const { store, fortuneWriter, getEntry, readStoredReading, waitForGenerationStart } =
    await createHarness('aiText');
  const resumeWriter = suspendWriter(fortuneWriter);
  const loading = store.dispatch(loadReading(REQUEST));
  await waitForGenerationStart();

  await store.dispatch(saveProfile(createSampleProfile('birthDate')));
  resumeWriter();
  await loading;

  expect(getEntry()).toBeUndefined();
  expect(await readStoredReading()).toBeUndefined();
});

it('aborts the writer when all data is cleared', async () => {
  const { store, storeController, fortuneWriter, waitForGenerationStart } = await createHarness('slow');
  const write = jest.spyOn(fortuneWriter, 'write');
  void store.dispatch(loadReading(REQUEST));
  await waitForGenerationStart();

  storeController.abort();

  expect(write.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true]);
});
