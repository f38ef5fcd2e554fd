import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import type { AuthorizationGrant, ProviderAuthorization } from '@/adapters/providerAuthorization';
import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { components } from '@/api/schema';

import type { NewWorkspace, SignInResult } from './accountApi';

export type Provider = components['schemas']['OAuthStartRequest']['provider'];
type Attempt = components['schemas']['OAuthAttempt'];

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** The S256 method of RFC 7636. */
async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Returns null when the user cancelled on the provider's page. */
function parseReturnUrl(url: string, expectedState: string): AuthorizationGrant | null {
  const { state, code, error = '' } = Object.fromEntries(new URL(url).searchParams);
  if (CANCELLATION_ERRORS.includes(error)) return null;
  if (code && state === expectedState) return { code };
  throw new ApiError('oauth_refused', `The return URL has no code for this state: error=${error}`);
}

interface ProviderSignInOptions {
  client: ApiClient;
  authorization: ProviderAuthorization;
  provider: Provider;
  workspace: NewWorkspace;
}

/** Resolves to null when the user cancels. */
export async function signInWithProvider({
  client,
  authorization,
  provider,
  workspace,
}: ProviderSignInOptions): Promise<SignInResult | null> {
  const authorizeNatively = provider === 'apple' ? authorization.authorizeWithApple : null;
  const codeVerifier = randomUUID() + randomUUID();
  const { data: attempt } = await client.post<Attempt>('/auth/oauth/start', {
    provider,
    codeChallenge: await computeCodeChallenge(codeVerifier),
    returnUrl: authorizeNatively ? undefined : authorization.getReturnUrl(),
  });

  const grant = await (authorizeNatively
    ? authorizeNatively(attempt.nonce)
    : authorizeInBrowser(authorization, attempt));
  if (!grant) return null;

  const body = { ...grant, state: attempt.state, codeVerifier, workspace };
  return (await client.post<SignInResult>('/auth/oauth', body)).data;
}

async function authorizeInBrowser(
  authorization: ProviderAuthorization,
  { authorizationUrl, state }: Attempt,
): Promise<AuthorizationGrant | null> {
  const returnUrl = await authorization.authorizeInBrowser(authorizationUrl);
  return returnUrl ? parseReturnUrl(returnUrl, state) : null;
}
