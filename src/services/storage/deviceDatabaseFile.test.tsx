import { deviceDatabaseFile } from './deviceDatabaseFile';

const mockFile = { isPresent: false, connectionCount: 0 };

// Both native modules refuse to delete a database that is absent or open.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    mockFile.isPresent = true;
    mockFile.connectionCount += 1;
    return { closeAsync: async () => void (mockFile.connectionCount -= 1) };
  },
  async deleteDatabaseAsync() {
    if (!mockFile.isPresent || mockFile.connectionCount > 0) throw new Error('Unable to delete database');
    mockFile.isPresent = false;
  },
}));

jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount: number) => new Uint8Array(byteCount).fill(10),
}));

it.each([true, false])('leaves no file after a deletion when isPresent was %s', async (isPresent) => {
  mockFile.isPresent = isPresent;

  await deviceDatabaseFile.delete();

  expect(mockFile.isPresent).toBe(false);
});

it('writes the key as 64 hexadecimal digits, with leading zeros', async () => {
  expect(await deviceDatabaseFile.generateKey()).toBe('0a'.repeat(32));
});
