import { formatBearerHeader, type ApiClient } from '@/api/client';
import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Membership = Schemas['Membership'];
export type IssuedSession = Schemas['Session'];
export type SignInResult = Schemas['SignInResult'];
export type NewWorkspace = Schemas['NewWorkspaceRequest'];

export const MAX_PERSON_NAME_LENGTH = 120;

export type WorkspaceChoice =
  | { type: 'membership'; workspaceId: string }
  | { type: 'invitation'; memberId: string }
  | { type: 'own'; profile: NewWorkspace };

/** With no `accountToken`, the client sends the current session's token. */
function buildConfig(accountToken?: string): { headers?: Record<string, string> } {
  return accountToken ? { headers: { Authorization: formatBearerHeader(accountToken) } } : {};
}

function buildSessionRequest(choice: WorkspaceChoice): { url: string; data?: object } {
  switch (choice.type) {
    case 'membership':
      return { url: '/account/sessions', data: { workspaceId: choice.workspaceId } };
    case 'invitation':
      return { url: `/account/invitations/${choice.memberId}/accept` };
    case 'own':
      return { url: '/account/workspace', data: choice.profile };
  }
}

export async function requestSession(
  client: ApiClient,
  choice: WorkspaceChoice,
  accountToken?: string,
): Promise<IssuedSession> {
  const { url, data } = buildSessionRequest(choice);
  return (await client.post<IssuedSession>(url, data, buildConfig(accountToken))).data;
}

export async function declineInvitation(
  client: ApiClient,
  memberId: string,
  accountToken?: string,
): Promise<void> {
  await client.post(`/account/invitations/${memberId}/decline`, {}, buildConfig(accountToken));
}

/** Does not wait or fail, so that signing out works offline. The phone drops the token anyway. */
export function revokeSession(client: ApiClient, refresh: string): void {
  client.post('/auth/sign-out', { refresh }).catch(() => undefined);
}

/** Returns the time, in epoch milliseconds, from which another code can be requested. */
export async function requestEmailCode(
  client: ApiClient,
  body: Schemas['EmailCodeRequest'],
): Promise<number> {
  const { data } = await client.post<Schemas['EmailCodeSent']>('/auth/email/request', body);
  return Date.now() + data.resendAfterSeconds * 1000;
}

export async function verifyEmailCode(
  client: ApiClient,
  body: Schemas['EmailSignInRequest'],
): Promise<SignInResult> {
  return (await client.post<SignInResult>('/auth/email/verify', body)).data;
}
