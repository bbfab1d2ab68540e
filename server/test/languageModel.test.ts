import assert from 'node:assert/strict';
import type { RequestListener, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';

import { createLanguageModel, type Prompt } from '../src/coach/languageModel';
import { sendJson, startHttpServer } from './support/startHttpServer';

const PROMPT: Prompt = { messages: [{ role: 'user', content: 'Hello' }] };

async function startModel(listener: RequestListener, timeoutMs?: number) {
  const url = await startHttpServer(listener);
  const config = { COACH_BASE_URL: `${url}/v1`, COACH_MODEL: 'small', COACH_API_KEY: 'key-1' };
  return createLanguageModel(config, timeoutMs)!;
}

function sendCompletion(response: ServerResponse, content: string | null, finishReason = 'stop') {
  sendJson(response, { choices: [{ finish_reason: finishReason, message: { content } }] });
}

function sendPartialBody(response: ServerResponse, onSent?: () => void) {
  response.writeHead(200, { 'content-type': 'application/json' }).write('{"choices":[', onSent);
}

test('sends a chat completion request and returns its content', async () => {
  const model = await startModel((request, response) => {
    const { url, headers } = request;
    void json(request).then((body) =>
      sendCompletion(response, JSON.stringify({ url, authorization: headers.authorization, body })),
    );
  });
  const echoedRequest = await model.generateText({ ...PROMPT, replySchema: { type: 'object' } });
  assert.deepEqual(JSON.parse(echoedRequest), {
    url: '/v1/chat/completions',
    authorization: 'Bearer key-1',
    body: {
      model: 'small',
      messages: [{ role: 'user', content: 'Hello' }],
      max_completion_tokens: 2048,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'reply', schema: { type: 'object' } },
      },
    },
  });
});

const SLOW_SERVERS: Record<string, RequestListener> = {
  'never responds': () => {},
  'stalls in the body': (_, response) => sendPartialBody(response),
};

for (const [description, listener] of Object.entries(SLOW_SERVERS)) {
  test(`times out when the server ${description}`, async () => {
    const model = await startModel(listener, 200);
    await assert.rejects(model.generateText(PROMPT), { statusCode: 502, message: /timed out/ });
  });
}

const FAILURES: Record<string, (response: ServerResponse) => void> = {
  'status 500': (response) => sendJson(response, { error: 'out of memory' }, 500),
  'status 401': (response) => sendJson(response, { error: 'wrong key' }, 401),
  'status 429': (response) => sendJson(response, { error: 'busy' }, 429),
  'an HTML page': (response) => response.end('<html></html>'),
  'an empty body': (response) => response.end(),
  'no choices': (response) => sendJson(response, { choices: [] }),
  'null content': (response) => sendCompletion(response, null),
  'blank content': (response) => sendCompletion(response, ' \n'),
  'a reply cut off at the token limit': (response) => sendCompletion(response, 'Start', 'length'),
  'a connection closed in the body': (response) =>
    sendPartialBody(response, () => response.destroy()),
};

for (const [description, sendResponse] of Object.entries(FAILURES)) {
  test(`fails with 502 and no retry on ${description}`, async () => {
    let requestCount = 0;
    const model = await startModel((_, response) => {
      requestCount += 1;
      sendResponse(response);
    });
    await assert.rejects(model.generateText(PROMPT), { statusCode: 502 });
    assert.equal(requestCount, 1);
  });
}
