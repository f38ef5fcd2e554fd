import { createHash } from 'node:crypto';

import { createApiClient } from '@/api/client';
import { createHttpAdapter } from '@/sync/testing/createTestDataLayer';

import { signInWithProvider } from './providerSignIn';

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

function startSignIn(provider, authorization) {
  const bodies = {};
  const adapter = createHttpAdapter(({ url, body }) => {
    bodies[url] = body;
    return { data: { state: 's1', nonce: 'n1', authorizationUrl: 'https://provider.example' } };
  });
  const result = signInWithProvider({
    client: createApiClient({ baseUrl: '', adapter }),
    authorization: { getReturnUrl: () => 'ditofeito://sign-in', ...authorization },
    provider,
    workspace: {},
  });
  return { bodies, result };
}

function createBrowser(query) {
  return { authorizeInBrowser: async () => query && `ditofeito://sign-in?${query}` };
}

test('the code is posted with the verifier of the challenge', async () => {
  const { bodies, result } = startSignIn('google', createBrowser('state=s1&code=4%2F0A'));
  await result;

  const { code, codeVerifier } = bodies['/auth/oauth'];
  const expectedChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  expect(code).toBe('4/0A');
  expect(bodies['/auth/oauth/start'].codeChallenge).toBe(expectedChallenge);
});

test("native Apple sign-in gets the server's nonce and sends no return URL", async () => {
  const authorizeWithApple = jest.fn(async () => ({ code: 'c1', name: 'Ana Souza' }));

  const { bodies, result } = startSignIn('apple', { authorizeWithApple });
  await result;

  expect(authorizeWithApple).toHaveBeenCalledWith('n1');
  expect(bodies['/auth/oauth/start']).not.toHaveProperty('returnUrl');
  expect(bodies['/auth/oauth']).toMatchObject({ code: 'c1', name: 'Ana Souza' });
});

test.each([null, 'state=s1&error=access_denied', 'state=s1&error=user_cancelled_authorize'])(
  'a cancellation (%s) is not an error',
  async (query) => {
    await expect(startSignIn('google', createBrowser(query)).result).resolves.toBeNull();
  },
);

test.each(['state=other&code=c1', 'state=s1&error=server_error'])(
  'the return URL with %s is refused',
  async (query) => {
    const { result } = startSignIn('google', createBrowser(query));

    await expect(result).rejects.toMatchObject({ code: 'oauth_refused' });
  },
);
