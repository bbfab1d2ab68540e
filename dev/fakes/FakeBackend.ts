import type { Fetch } from '../../api/httpClient';
import type { ApiErrorCode } from '../../api/schemas/errors';
import { profileSchema } from '../../api/schemas/profile';
import type { Profile } from '../../domain/profile';
import { type Clock, waitForDelay } from '../../utils/clock';

export const FAKE_BACKEND_URL = 'https://backend.invalid';

const SLOW_REPLY_DELAY_MS = 300_000;
const RATE_LIMIT_DURATION_MS = 900_000;

export interface FakeRequest {
  /** The method and the path without its query, such as `GET /profile`. */
  route: string;
  query: URLSearchParams;
  body: unknown;
}

export interface FakeReply {
  status: number;
  body?: unknown;
}

type RouteHandler = (request: FakeRequest) => FakeReply | Promise<FakeReply>;

export function createErrorReply(status: number, code: ApiErrorCode, retryAt?: string): FakeReply {
  return { status, body: { code, message: code, retryAt } };
}

/** Answers the real HTTP client in memory, with canned replies. */
export class FakeBackend {
  /** `rateLimited` answers every POST with 429. */
  mode: 'online' | 'offline' | 'slow' | 'rateLimited' = 'online';
  /** The only access token that authenticated routes accept. */
  accessToken?: string;
  profile?: Profile;
  readonly requests: FakeRequest[] = [];
  private readonly routes: { pattern: RegExp; handleRequest: RouteHandler }[] = [];

  constructor(private readonly clock: Clock) {
    this.setRoute('GET /profile', () => ({ status: 200, body: { profile: this.profile ?? null } }));
    this.setRoute('PUT /profile', ({ body }) => {
      this.profile = profileSchema.parse(body);
      return { status: 200, body: { profile: this.profile } };
    });
    this.setRoute('POST /auth/sign-out', () => ({ status: 204 }));
    this.setRoute('DELETE /account', () => {
      this.profile = undefined;
      return { status: 204 };
    });
  }

  /** `:name` in `route` matches one path segment. A later call overrides an earlier one. */
  setRoute(route: string, handleRequest: RouteHandler): void {
    this.routes.unshift({
      pattern: new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`),
      handleRequest,
    });
  }

  readonly fetch: Fetch = async (url, init) => {
    if (this.mode === 'offline') throw new TypeError('Network request failed');
    if (this.mode === 'slow') {
      await waitForDelay(this.clock, SLOW_REPLY_DELAY_MS);
    }
    const { pathname, searchParams } = new URL(url);
    const body: unknown = typeof init.body === 'string' ? JSON.parse(init.body) : undefined;
    const request = { route: `${init.method ?? 'GET'} ${pathname}`, query: searchParams, body };
    this.requests.push(request);
    const reply = await this.createReply(request, new Headers(init.headers).get('authorization'));
    return {
      status: reply.status,
      text: async () => (reply.body ? JSON.stringify(reply.body) : ''),
    };
  };

  private async createReply(
    request: FakeRequest,
    authorization: string | null,
  ): Promise<FakeReply> {
    if (this.mode === 'rateLimited' && request.route.startsWith('POST')) {
      const retryAt = new Date(this.clock.getTimeMs() + RATE_LIMIT_DURATION_MS).toISOString();
      return createErrorReply(429, 'rateLimited', retryAt);
    }
    if (authorization !== null && authorization !== `Bearer ${this.accessToken ?? ''}`) {
      return createErrorReply(401, 'unauthorized');
    }
    const route = this.routes.find(({ pattern }) => pattern.test(request.route));
    return route ? route.handleRequest(request) : createErrorReply(404, 'notFound');
  }
}
