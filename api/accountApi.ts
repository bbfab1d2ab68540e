import * as z from 'zod';

import type { Profile } from '../domain/profile';
import type { BackendClient } from './httpClient';
import { profileReplySchema } from './schemas/profile';

export async function fetchProfile(backendClient: BackendClient): Promise<Profile | undefined> {
  const reply = await backendClient.sendRequest({
    method: 'GET',
    path: '/profile',
    replySchema: profileReplySchema,
  });
  return reply.profile ?? undefined;
}

export async function putProfile(backendClient: BackendClient, profile: Profile): Promise<void> {
  await backendClient.sendRequest({
    method: 'PUT',
    path: '/profile',
    body: profile,
    replySchema: profileReplySchema,
  });
}

export function revokeTokens(backendClient: BackendClient): Promise<void> {
  return backendClient.sendRequest({
    method: 'POST',
    path: '/auth/sign-out',
    replySchema: z.undefined(),
  });
}

export function deleteServerAccount(backendClient: BackendClient): Promise<void> {
  return backendClient.sendRequest({
    method: 'DELETE',
    path: '/account',
    replySchema: z.undefined(),
  });
}
