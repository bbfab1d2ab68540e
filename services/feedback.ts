export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

/** Resolves to false when the user cancels or dismisses the dialog. */
export type ShowConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export interface Haptics {
  playHaptic(type: 'selection' | 'change' | 'success' | 'warning'): void;
}
