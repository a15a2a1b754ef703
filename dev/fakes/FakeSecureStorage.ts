import type { SecureKey, SecureStorage } from '@/services/storage/SecureStorage';

import type { Scenario } from '../scenario';

/** The part of the browser's `localStorage` that the fake uses. */
export type TextStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

function createMemoryStorage(): TextStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

export class FakeSecureStorage implements SecureStorage {
  fault: Scenario['secureStorage'];

  constructor(private readonly storage = createMemoryStorage()) {}

  async get(key: SecureKey): Promise<string | null> {
    this.throwOnFault('unreadable');
    return this.storage.getItem(key);
  }

  async set(key: SecureKey, value: string): Promise<void> {
    this.throwOnFault('unwritable');
    this.storage.setItem(key, value);
  }

  async delete(key: SecureKey): Promise<void> {
    this.throwOnFault('unwritable');
    this.storage.removeItem(key);
  }

  private throwOnFault(fault: Scenario['secureStorage']): void {
    if (this.fault === fault) throw new Error(`The secure store is ${fault}`);
  }
}
