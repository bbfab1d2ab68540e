import type * as z from 'zod';

import { parseJson } from '../../utils/parseJson';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** One account's JSON values. A key that starts with `cache/` is removed at sign-out. */
export class AccountStorage {
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    accountId: string,
  ) {
    this.keyPrefix = `account/${accountId}/`;
  }

  /** Resolves to `undefined` when the value is missing or does not match `schema`. */
  async readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const text = await this.storage.getItem(this.keyPrefix + key);
    return text === null ? undefined : schema.safeParse(parseJson(text)).data;
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    if (!this.isClosed) await this.storage.setItem(this.keyPrefix + key, JSON.stringify(value));
  }

  /** Later writes are ignored, so that a reply still in flight cannot restore a removed value. */
  async closeStorage(removedValues: 'cache' | 'all'): Promise<void> {
    this.isClosed = true;
    const prefix = removedValues === 'cache' ? `${this.keyPrefix}cache/` : this.keyPrefix;
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}
