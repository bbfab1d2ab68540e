import type { SignInReply } from '../../api/schemas/auth';

export type Credentials = SignInReply;

/** Keeps the signed-in account and its tokens across launches. */
export interface TokenStore {
  readCredentials(): Promise<Credentials | undefined>;
  writeCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}
