import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { emailSchema } from '../../api/schemas/auth';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { RequestErrorBanner } from './RequestErrorBanner';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { authClient } = useServices();
  const [emailText, setEmailText] = useState(initialEmail);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const codeRequest = useMutation({
    mutationFn: (address: string) => authClient.requestEmailCode(address, i18n.language),
  });
  const email = emailSchema.safeParse(emailText).data;

  function submitEmail(): void {
    setHasSubmitted(true);
    if (email && !codeRequest.isPending)
      codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  }

  return (
    <>
      <TextField
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        error={hasSubmitted && !email ? t('signIn.invalidEmail') : undefined}
        value={emailText}
        onChangeText={setEmailText}
        onSubmitEditing={submitEmail}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RequestErrorBanner error={codeRequest.error} onRetry={submitEmail} />
      <Button
        label={t('signIn.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
    </>
  );
}
