import type { ComponentType } from 'react';

import type { SocialProvider } from '../../api/schemas/auth';

export interface SocialButtonProps {
  isDark: boolean;
  onPress: () => void;
}

/** An identity provider that this build and this phone support. */
export interface SocialSignIn {
  provider: SocialProvider;
  /** The provider's own native button, as its brand rules require. */
  Button: ComponentType<SocialButtonProps>;
  /** Resolves to `undefined` when the user cancels. */
  requestIdToken(nonce: string): Promise<string | undefined>;
}
