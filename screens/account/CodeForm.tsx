import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';

import { hasErrorCode } from '../../api/errors';
import { EMAIL_CODE_LENGTH } from '../../api/schemas/auth';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { RequestErrorBanner } from './RequestErrorBanner';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { accountManager, authClient } = useServices();
  const [code, setCode] = useState('');
  const signIn = useMutation({
    mutationFn: (digits: string) =>
      accountManager.signIn({ provider: 'email', email, code: digits }),
  });
  const resend = useMutation({
    mutationFn: () => authClient.requestEmailCode(email, i18n.language),
    onSuccess: () => {
      setCode('');
      signIn.reset();
      Toast.show({ type: 'success', text1: t('signIn.codeResent') });
    },
  });
  const isCodeInvalid = hasErrorCode(signIn.error, 'invalidCode');

  function changeCode(text: string): void {
    // A pasted code can contain spaces, so the field has no maxLength.
    const digits = text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === EMAIL_CODE_LENGTH) signIn.mutate(digits);
    else signIn.reset();
  }

  return (
    <>
      <AppText isCentered>{t('signIn.codeSent', { email })}</AppText>
      <TextField
        label={t('signIn.code')}
        error={isCodeInvalid ? t('account.errors.invalidCode') : undefined}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {!isCodeInvalid && (
        <RequestErrorBanner error={signIn.error} onRetry={() => signIn.mutate(code)} />
      )}
      <RequestErrorBanner error={resend.error} onRetry={resend.mutate} />
      <Button
        label={t('signIn.submit')}
        isLoading={signIn.isPending}
        isDisabled={code.length < EMAIL_CODE_LENGTH}
        onPress={() => signIn.mutate(code)}
      />
      <View>
        <Button
          variant="plain"
          label={t('signIn.resendCode')}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
        <Button variant="plain" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
