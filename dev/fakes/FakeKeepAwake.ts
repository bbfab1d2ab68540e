import type { KeepAwakeLibrary } from '../../platform/createScreenWakeLock';

/** Stands in for expo-keep-awake on Android, which sets a flag on the activity's window. */
export class FakeKeepAwake implements KeepAwakeLibrary {
  isScreenKeptOn = false;
  private readonly tags = new Set<string | undefined>();

  /** The new window has no flag, while the library keeps its tags. */
  recreateActivity(): void {
    this.isScreenKeptOn = false;
  }

  async activateKeepAwakeAsync(tag?: string): Promise<void> {
    if (this.tags.size === 0) this.isScreenKeptOn = true;
    this.tags.add(tag);
  }

  async deactivateKeepAwake(tag?: string): Promise<void> {
    this.tags.delete(tag);
    if (this.tags.size === 0) this.isScreenKeptOn = false;
  }
}
