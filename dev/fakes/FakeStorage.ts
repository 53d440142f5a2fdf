import type { KeyValueStorage } from '@shiftlark/frontend/src/services/Services';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  getItem = (key: string): Promise<string | null> => Promise.resolve(this.values.get(key) ?? null);

  setItem = (key: string, value: string): Promise<void> => {
    this.values.set(key, value);
    return Promise.resolve();
  };

  removeItem = (key: string): Promise<void> => {
    this.values.delete(key);
    return Promise.resolve();
  };
}
