import { createStore } from 'zustand/vanilla';

import type { Confirmation, ShowConfirmation } from '../../services/feedback';

export interface OpenDialog extends Confirmation {
  closeDialog: (isConfirmed: boolean) => void;
}

/** Stands in for the native alert. `DialogHost` draws the open dialog. */
export class FakeDialogs {
  readonly store = createStore<{ dialog?: OpenDialog }>(() => ({}));

  readonly showConfirmation: ShowConfirmation = (confirmation) =>
    new Promise((resolve) => {
      const closeDialog = (isConfirmed: boolean): void => {
        this.store.setState({ dialog: undefined });
        resolve(isConfirmed);
      };
      this.store.setState({ dialog: { ...confirmation, closeDialog } });
    });
}
