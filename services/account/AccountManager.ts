import { createStore } from 'zustand/vanilla';

import { deleteServerAccount, fetchProfile, revokeTokens } from '../../api/accountApi';
import { hasErrorCode } from '../../api/errors';
import type { BackendClient } from '../../api/httpClient';
import type { SignInRequest } from '../../api/schemas/auth';
import type { Unsubscribe } from '../../utils/Emitter';
import { TaskQueue } from '../../utils/TaskQueue';
import {
  createAccountServices,
  getDatabaseName,
  type AccountServices,
} from '../createAccountServices';
import type { SharedServices } from '../createServices';
import type { Credentials } from './credentials';
import type { SocialSignIn } from './SocialSignIn';

export type AccountState =
  | { status: 'loading' }
  /** The stored tokens or the account's database could not be opened. */
  | { status: 'failed' }
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; accountServices: AccountServices };

/** Opens and closes the signed-in account. Opening a stored account never waits for the server. */
export class AccountManager {
  readonly store = createStore<AccountState>(() => ({ status: 'loading' }));
  private readonly queue = new TaskQueue();
  private readonly subscriptions: Unsubscribe[] = [];
  private isDeletionSent = false;

  constructor(private readonly services: SharedServices) {}

  restoreAccount(): Promise<void> {
    return this.queue.runTask(async () => {
      if (this.getAccountServices()) return;
      try {
        const credentials = await this.services.tokenStore.readCredentials();
        if (credentials) await this.openAccount(credentials);
        else this.setState({ status: 'signedOut', isExpired: false });
      } catch {
        this.setState({ status: 'failed' });
      }
    });
  }

  getAccountServices(): AccountServices | undefined {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.accountServices : undefined;
  }

  async signIn(request: SignInRequest): Promise<void> {
    const { authClient, tokenStore } = this.services;
    await tokenStore.writeCredentials(await authClient.signIn(request));
    await this.restoreAccount();
  }

  async listSocialSignIns(): Promise<SocialSignIn[]> {
    const serverProviders = await this.services.authClient.listProviders();
    const socialSignIns = await this.services.loadSocialSignIns();
    return socialSignIns.filter(({ provider }) => serverProviders.includes(provider));
  }

  async signInWithProvider(socialSignIn: SocialSignIn): Promise<void> {
    const nonce = await this.services.authClient.createNonce();
    const idToken = await socialSignIn.requestIdToken(nonce);
    if (idToken) await this.signIn({ provider: socialSignIn.provider, idToken, nonce });
  }

  /** Works offline too. The server's tokens then stay valid until they expire. */
  async signOut(): Promise<void> {
    const backendClient = this.getAccountServices()?.backendClient;
    await this.closeAccount({ isExpired: false });
    if (backendClient) revokeTokens(backendClient).catch(() => undefined);
  }

  async deleteAccount({ account, accountStorage, backendClient }: AccountServices): Promise<void> {
    await this.requestDeletion(backendClient);
    await this.closeAccount({ isExpired: false });
    await accountStorage.closeStorage('all');
    await this.services.deleteDatabase(getDatabaseName(account.id));
  }

  /**
   * A deletion revokes the tokens, so a retry after a lost reply gets 401. The profile request tells
   * that case apart from tokens that had expired before any deletion was sent.
   */
  private async requestDeletion(backendClient: BackendClient): Promise<void> {
    try {
      await fetchProfile(backendClient);
      this.isDeletionSent = true;
      await deleteServerAccount(backendClient);
    } catch (error) {
      const isAlreadyDeleted = this.isDeletionSent && hasErrorCode(error, 'unauthorized');
      if (!isAlreadyDeleted) throw error;
    }
  }

  private async openAccount(credentials: Credentials): Promise<void> {
    this.isDeletionSent = false;
    const accountServices = await createAccountServices(this.services, credentials);
    this.subscriptions.push(
      accountServices.backendClient.events.subscribe((event) => {
        if (event.type === 'rejected') {
          this.expireAfterSession(accountServices);
        } else {
          // After a failed write, the server still accepts the stored refresh token as a retry.
          this.services.tokenStore
            .writeCredentials({ ...credentials, ...event.tokens })
            .catch(() => undefined);
        }
      }),
    );
    this.setState({ status: 'signedIn', accountServices });
    void accountServices.syncPendingData();
  }

  /** Returns to Sign-in, but not before a running session has ended. */
  private expireAfterSession({ recorder }: AccountServices): void {
    const expireIfIdle = (): void => {
      if (recorder.store.getState().live) return;
      this.closeAccount({ isExpired: true }).catch(() => this.setState({ status: 'failed' }));
    };
    this.subscriptions.push(recorder.store.subscribe(expireIfIdle));
    expireIfIdle();
  }

  private closeAccount({ isExpired }: { isExpired: boolean }): Promise<void> {
    const { tokenStore, preferences } = this.services;
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    return this.queue.runTask(async () => {
      const accountServices = this.getAccountServices();
      await tokenStore.clearCredentials();
      this.setState({ status: 'signedOut', isExpired });
      await accountServices?.dispose();
      await accountServices?.accountStorage.closeStorage('cache');
      await preferences.loadPreferences();
    });
  }

  private setState(state: AccountState): void {
    this.store.setState(state, true);
  }
}
