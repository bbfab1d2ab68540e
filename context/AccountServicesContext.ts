import { createContext, use } from 'react';

import type { AccountServices } from '../services/createAccountServices';

export const AccountServicesContext = createContext<AccountServices | undefined>(undefined);

export function useAccountServices(): AccountServices {
  const accountServices = use(AccountServicesContext);
  if (!accountServices) throw new Error('useAccountServices requires a signed-in account');
  return accountServices;
}
