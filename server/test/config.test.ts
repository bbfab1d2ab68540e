import assert from 'node:assert/strict';
import { test } from 'node:test';

import { configSchema, parseEnvironment } from '../src/config';
import { TOKEN_SECRET } from './support/fixtures';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://stillmile@database.test/stillmile',
  PUBLIC_URL: 'https://stillmile.test',
  TOKEN_SECRET,
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'Stillmile <sign-in@stillmile.test>',
  MEDIA_DIRECTORY: __dirname,
};

function parseConfig(overrides: Record<string, string>) {
  return parseEnvironment(configSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

test('names every missing variable', () => {
  const problems = Object.keys(REQUIRED_VARIABLES).map((name) => `${name} is required`);
  assert.throws(() => parseEnvironment(configSchema, {}), {
    message: `Invalid configuration: ${problems.join('; ')}`,
  });
});

for (const [name, value] of Object.entries({
  DATABASE_URL: 'mysql://database.test',
  PUBLIC_URL: 'stillmile.test',
  TOKEN_SECRET: 'short-secret',
  SMTP_URL: 'https://mail.test',
  MAIL_FROM: 'Stillmile',
  MEDIA_DIRECTORY: __filename,
  PORT: 'eighty',
  TRUSTED_PROXIES: 'true',
  COACH_BASE_URL: 'model.test:8080',
})) {
  test(`names an invalid ${name} without its value`, () => {
    assert.throws(
      () => parseConfig({ [name]: value }),
      ({ message }: Error) => message.includes(`${name} must`) && !message.includes(value),
    );
  });
}

test('treats an empty variable as absent', () => {
  assert.equal(parseConfig({ COACH_BASE_URL: '' }).COACH_BASE_URL, undefined);
});

test('splits a list at commas', () => {
  assert.deepEqual(parseConfig({ GOOGLE_CLIENT_IDS: 'a, b,' }).GOOGLE_CLIENT_IDS, ['a', 'b']);
});

test('removes the trailing slash of PUBLIC_URL', () => {
  assert.equal(parseConfig({ PUBLIC_URL: 'https://a.test/api/' }).PUBLIC_URL, 'https://a.test/api');
});
