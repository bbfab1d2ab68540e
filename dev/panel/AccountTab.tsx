import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import type { DevTools } from '../devTools';

const EMAIL_CODE_POLL_INTERVAL_MS = 2000;
const MAX_EMAIL_CODE_COUNT = 3;

// The panel is outside the app's providers.
const queryClient = new QueryClient();

/** A button that the panel shows while an account is signed in. */
export interface PanelAction {
  label: string;
  runAction: () => Promise<void>;
}

interface AccountTabProps {
  devTools: DevTools;
  actions: readonly PanelAction[];
  onActionComplete: () => void;
}

export function AccountTab({ devTools, actions, onActionComplete }: AccountTabProps): ReactElement {
  const emailCodes = useQuery(
    {
      queryKey: ['emailCodes'],
      queryFn: devTools.listEmailCodes,
      refetchInterval: EMAIL_CODE_POLL_INTERVAL_MS,
      retry: false,
    },
    queryClient,
  );
  const execution = useMutation(
    { mutationFn: (action: PanelAction) => action.runAction(), onSuccess: onActionComplete },
    queryClient,
  );
  const availableActions = devTools.services.accountManager.getAccountServices()
    ? actions
    : [{ label: 'Sign in as test user', runAction: () => devTools.signInTestUser() }];

  return (
    <>
      {availableActions.map((action) => (
        <Button
          key={action.label}
          label={action.label}
          isLoading={execution.isPending && execution.variables.label === action.label}
          isDisabled={execution.isPending}
          onPress={() => execution.mutate(action)}
        />
      ))}
      {execution.error && (
        <Banner tone="danger" title="The action failed" message={execution.error.message} />
      )}
      <Section title="Email codes">
        {emailCodes.error && (
          <Banner
            tone="danger"
            title="The dev server is unreachable"
            message="Start it with npm run dev."
          />
        )}
        {emailCodes.data?.length === 0 && (
          <AppText tone="secondaryText">A code appears here when Sign-in sends one.</AppText>
        )}
        {emailCodes.data?.slice(0, MAX_EMAIL_CODE_COUNT).map(({ email, code }) => (
          <AppText key={`${email} ${code}`} selectable>
            <AppText variant="strong">{code}</AppText> {email}
          </AppText>
        ))}
      </Section>
    </>
  );
}
