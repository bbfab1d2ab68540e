import type * as AppleAuthentication from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import type { SocialSignIn } from '../services/account/SocialSignIn';

export function createAppleSignIn(library: typeof AppleAuthentication): SocialSignIn {
  const { AppleAuthenticationButton, AppleAuthenticationButtonStyle } = library;
  return {
    provider: 'apple',
    Button: ({ isDark, onPress }) => (
      <AppleAuthenticationButton
        buttonType={library.AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={
          isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
        }
        cornerRadius={15}
        onPress={onPress}
        style={styles.button}
      />
    ),
    async requestIdToken(nonce) {
      try {
        const requestedScopes = [library.AppleAuthenticationScope.EMAIL];
        const { identityToken } = await library.signInAsync({ requestedScopes, nonce });
        return identityToken ?? undefined;
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED')
          return undefined;
        throw error;
      }
    },
  };
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 50 },
});
