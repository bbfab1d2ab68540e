import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { SPACING } from '../../context/theme';
import type { RootScreenProps } from '../../navigation/types';
import { AppGlyph } from './AppGlyph';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { SocialSignInButtons } from './SocialSignInButtons';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const accountState = useStore(useServices().accountManager.store);
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  return (
    <Screen>
      <View style={styles.brand}>
        <AppGlyph />
        <AppText variant="wordmark" role="heading" isCentered>
          {t('common.appName')}
        </AppText>
        {!isCodeSent && (
          <AppText tone="secondaryText" isCentered>
            {t('signIn.tagline')}
          </AppText>
        )}
      </View>
      {accountState.status === 'signedOut' && accountState.isExpired && (
        <Banner title={t('signIn.expiredTitle')} message={t('signIn.expiredMessage')} />
      )}
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
      ) : (
        <>
          <EmailForm
            initialEmail={email}
            onCodeSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })}
          />
          <SocialSignInButtons />
          <Button
            variant="plain"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
});
