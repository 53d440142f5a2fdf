import { join } from 'node:path';

import { Mutex } from 'async-mutex';
import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { z } from 'zod';

import type { Paths } from '../../directory/paths';
import { readStateFile, writeJsonFile } from '../../directory/stateFile';

/** A set of strings in `.office`. No command uses these files, so they need no directory lock. */
export class KeyStore {
  private readonly path: string;
  private readonly mutex = new Mutex();

  constructor({ root }: Paths, name: string) {
    this.path = join(root, '.office', `${name}.json`);
  }

  async readKeys(): Promise<Set<string>> {
    return new Set(await readStateFile(this.path, z.string()));
  }

  addKeys(keys: string[]): Promise<void> {
    return this.updateKeys((storedKeys) => union(storedKeys, keys));
  }

  removeKeys(keys: string[]): Promise<void> {
    return this.updateKeys((storedKeys) => difference(storedKeys, keys));
  }

  private updateKeys(update: (storedKeys: string[]) => string[]): Promise<void> {
    return this.mutex.runExclusive(async () =>
      writeJsonFile(this.path, update([...(await this.readKeys())])),
    );
  }
}
