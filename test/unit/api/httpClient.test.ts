import * as z from 'zod';

import { NetworkError } from '../../../api/errors';
import { createHttpClient, type Fetch } from '../../../api/httpClient';
import { systemClock } from '../../../platform/systemClock';

const REQUEST = {
  method: 'GET',
  path: '/value',
  replySchema: z.object({ value: z.number() }),
} as const;

function createClient(fetch: Fetch) {
  return createHttpClient('https://backend.invalid', fetch, systemClock);
}

function createFetch(status: number, text: string) {
  return jest.fn<ReturnType<Fetch>, Parameters<Fetch>>(async () => ({
    status,
    text: async () => text,
  }));
}

test('returns the validated reply', async () => {
  await expect(createClient(createFetch(200, '{"value":3}')).sendRequest(REQUEST)).resolves.toEqual(
    { value: 3 },
  );
});

test('sends only the bearer header with a request that has no body', async () => {
  const fetch = createFetch(200, '{"value":3}');
  await createClient(fetch).sendRequest(REQUEST, 'abc');
  expect(fetch.mock.calls[0]?.[1].headers).toEqual({ authorization: 'Bearer abc' });
});

test('rejects a 4xx reply with its error body', async () => {
  const reply = { code: 'invalidRequest', message: 'too large', field: 'weightKg' };
  await expect(
    createClient(createFetch(400, JSON.stringify(reply))).sendRequest(REQUEST),
  ).rejects.toMatchObject({ status: 400, reply });
});

test('rejects the HTML error page of a proxy with its status', async () => {
  await expect(createClient(createFetch(502, '<html>')).sendRequest(REQUEST)).rejects.toMatchObject(
    { status: 502, reply: undefined },
  );
});

test('rejects the 200 page of a captive portal when no body is expected', async () => {
  const request = { ...REQUEST, replySchema: z.undefined() };
  await expect(createClient(createFetch(200, '<html>')).sendRequest(request)).rejects.toThrow(
    NetworkError,
  );
});

test('aborts a request whose body stalls for timeoutMs', async () => {
  const fetch = createFetch(200, '').mockResolvedValue({
    status: 200,
    text: () => new Promise(() => undefined),
  });
  const result = createClient(fetch)
    .sendRequest({ ...REQUEST, timeoutMs: 2000 })
    .catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await result).toBeInstanceOf(NetworkError);
  expect(fetch.mock.calls[0]?.[1].signal?.aborted).toBe(true);
});
