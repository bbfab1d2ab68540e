import { signInRequestSchema, type Account, type SignInReply } from '../../api/schemas/auth';
import { TEST_ACCOUNT, TEST_CODE } from '../testLogin';
import { createErrorReply, type FakeBackend } from './FakeBackend';

/** The auth routes of the fake backend. Every sign-in returns `account`. */
export class FakeAuth {
  account: Account = TEST_ACCOUNT;
  providers: string[] = [];
  isRefreshTokenRevoked = false;
  private tokenCount = 0;

  constructor(private readonly backend: FakeBackend) {
    backend.setRoute('GET /auth/providers', () => ({
      status: 200,
      body: { providers: this.providers },
    }));
    backend.setRoute('POST /auth/email-codes', () => ({ status: 204 }));
    backend.setRoute('POST /auth/nonces', () => ({ status: 200, body: { nonce: 'test-nonce' } }));
    backend.setRoute('POST /auth/sign-in', ({ body }) => {
      const request = signInRequestSchema.parse(body);
      if (request.provider === 'email' && request.code !== TEST_CODE)
        return createErrorReply(401, 'invalidCode');
      this.isRefreshTokenRevoked = false;
      return { status: 200, body: this.issueCredentials() };
    });
    backend.setRoute('POST /auth/refresh', () =>
      this.isRefreshTokenRevoked
        ? createErrorReply(401, 'unauthorized')
        : { status: 200, body: this.issueCredentials() },
    );
  }

  issueCredentials(): SignInReply {
    this.tokenCount += 1;
    this.backend.accessToken = `access-${this.tokenCount}`;
    return {
      account: this.account,
      accessToken: this.backend.accessToken,
      refreshToken: `refresh-${this.tokenCount}`,
    };
  }

  expireAccessToken(): void {
    this.backend.accessToken = undefined;
  }

  revokeTokens(): void {
    this.expireAccessToken();
    this.isRefreshTokenRevoked = true;
  }
}
