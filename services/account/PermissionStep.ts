import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from './AccountStorage';

const STORAGE_KEY = 'install/isPermissionStepComplete';

/** Permissions belong to the install, so their step shows once per install, not per account. */
export class PermissionStep {
  readonly store = createStore(() => ({ isComplete: false }));

  constructor(private readonly storage: KeyValueStorage) {}

  async loadState(): Promise<void> {
    this.store.setState({ isComplete: (await this.storage.getItem(STORAGE_KEY)) !== null });
  }

  async completeStep(): Promise<void> {
    this.store.setState({ isComplete: true });
    await this.storage.setItem(STORAGE_KEY, 'true');
  }
}
