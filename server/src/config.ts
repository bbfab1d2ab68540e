import { statSync } from 'node:fs';
import path from 'node:path';

import ipaddr from 'ipaddr.js';
import * as z from 'zod';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

/** npm runs a workspace script in the workspace's directory and puts the caller's in INIT_CWD. */
export function resolveCallerPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

function isProxyRange(text: string): boolean {
  return PROXY_RANGE_NAMES.includes(text) || ipaddr.isValid(text) || ipaddr.isValidCIDR(text);
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const commaListSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter((entry) => entry !== ''))
  .default([]);

export const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  MEDIA_DIRECTORY: z
    .string()
    .transform(resolveCallerPath)
    .refine(
      (directory) => statSync(directory, { throwIfNoEntry: false })?.isDirectory(),
      'must be an existing directory',
    ),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXIES: commaListSchema.refine(
    (entries) => entries.every(isProxyRange),
    'must list IP addresses or CIDR ranges',
  ),
  COACH_BASE_URL: httpUrlSchema.optional(),
  // A single-model server such as llama.cpp ignores the name.
  COACH_MODEL: z.string().default('default'),
  COACH_API_KEY: z.string().optional(),
  GOOGLE_CLIENT_IDS: commaListSchema,
  APPLE_CLIENT_IDS: commaListSchema,
});

/** Throws one error that names every missing or invalid variable. An empty variable is missing. */
export function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name} ${name in variables ? issue.message : 'is required'}`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
