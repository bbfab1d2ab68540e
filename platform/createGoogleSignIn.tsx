import { StyleSheet } from 'react-native';
import type * as GoogleSignIn from 'react-native-nitro-google-signin';

import type { SocialSignIn } from '../services/account/SocialSignIn';

export interface GoogleSignInLibrary extends Pick<typeof GoogleSignIn, 'GoogleSignInButton'> {
  GoogleOneTapSignIn: Pick<
    typeof GoogleSignIn.GoogleOneTapSignIn,
    'configure' | 'presentExplicitSignIn'
  >;
}

export function createGoogleSignIn(
  { GoogleOneTapSignIn, GoogleSignInButton }: GoogleSignInLibrary,
  clientIds: { webClientId: string; iosClientId?: string },
): SocialSignIn {
  return {
    provider: 'google',
    Button: ({ isDark, onPress }) => (
      <GoogleSignInButton
        signInBehavior="none"
        disabled={false}
        size="wide"
        colorScheme={isDark ? 'dark' : 'light'}
        onPress={onPress}
        style={styles.button}
      />
    ),
    async requestIdToken(nonce) {
      GoogleOneTapSignIn.configure({ ...clientIds, nonce });
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (response.type === 'cancelled') return undefined;
      if (!response.data) throw new Error(`Google sign-in returned ${response.type}`);
      return response.data.idToken;
    },
  };
}

const styles = StyleSheet.create({
  button: { width: '100%' },
});
