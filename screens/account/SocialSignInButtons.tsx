import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { SocialSignIn } from '../../services/account/SocialSignIn';
import { RequestErrorBanner } from './RequestErrorBanner';

/** Offers the providers that both this build and the server are configured for. */
export function SocialSignInButtons(): ReactElement | null {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { accountManager } = useServices();
  const { data: socialSignIns = [] } = useQuery({
    queryKey: ['socialSignIns'],
    queryFn: () => accountManager.listSocialSignIns(),
  });
  const signIn = useMutation({
    mutationFn: (socialSignIn: SocialSignIn) => accountManager.signInWithProvider(socialSignIn),
  });

  if (socialSignIns.length === 0) return null;
  if (signIn.isPending) return <LoadingIndicator />;
  return (
    <>
      <AppText variant="label" tone="secondaryText" isCentered>
        {t('signIn.or')}
      </AppText>
      {socialSignIns.map((socialSignIn) => (
        <socialSignIn.Button
          key={socialSignIn.provider}
          isDark={isDark}
          onPress={() => signIn.mutate(socialSignIn)}
        />
      ))}
      {signIn.isError && (
        <RequestErrorBanner error={signIn.error} onRetry={() => signIn.mutate(signIn.variables)} />
      )}
    </>
  );
}
