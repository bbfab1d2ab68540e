import type { AuthClient } from '../../api/authClient';
import { hasErrorCode } from '../../api/errors';
import type { ApiRequest, BackendClient, HttpClient } from '../../api/httpClient';
import type { TokenPair } from '../../api/schemas/auth';
import { Emitter } from '../../utils/Emitter';

export type TokenEvent = { type: 'refreshed'; tokens: TokenPair } | { type: 'rejected' };

interface AuthorizedClientOptions {
  httpClient: HttpClient;
  authClient: AuthClient;
  tokens: TokenPair;
}

/** Adds the bearer token to each request. Concurrent 401 replies share one token refresh. */
export class AuthorizedClient implements BackendClient {
  readonly events = new Emitter<TokenEvent>();
  private tokens: TokenPair;
  private pendingRefresh?: Promise<void>;

  constructor(private readonly options: AuthorizedClientOptions) {
    this.tokens = options.tokens;
  }

  async sendRequest<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    const { httpClient } = this.options;
    const sentTokens = this.tokens;
    try {
      return await httpClient.sendRequest(request, sentTokens.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }

    // Another request may have completed a refresh while this one was in flight.
    if (this.tokens === sentTokens) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => {
        this.pendingRefresh = undefined;
      });
      await this.pendingRefresh;
    }
    return httpClient.sendRequest(request, this.tokens.accessToken);
  }

  private async refreshTokens(): Promise<void> {
    try {
      this.tokens = await this.options.authClient.refreshTokens(this.tokens.refreshToken);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) this.events.emit({ type: 'rejected' });
      throw error;
    }
    this.events.emit({ type: 'refreshed', tokens: this.tokens });
  }
}
