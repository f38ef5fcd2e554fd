import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export interface AuthorizationGrant {
  code: string;
  /** Native Apple sign-in gives the name once, at the first authorization. */
  name?: string;
}

/** Asks the user to authorize with Apple or Google. A method resolves to null when they cancel. */
export interface ProviderAuthorization {
  /** The URL that brings the browser back to the app. */
  getReturnUrl(): string;
  /** Opens `url` in the system's browser, and resolves to the return URL with its query. */
  authorizeInBrowser(url: string): Promise<string | null>;
  /** Null where the system has no Sign in with Apple. */
  authorizeWithApple: ((nonce: string) => Promise<AuthorizationGrant | null>) | null;
}

function getReturnUrl(): string {
  return createURL('sign-in');
}

async function authorizeWithApple(nonce: string): Promise<AuthorizationGrant | null> {
  try {
    const { authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!authorizationCode) throw new Error('The Apple credential has no authorizationCode.');
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { code: authorizationCode, name };
  } catch (error) {
    const isCancelled =
      error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
    if (isCancelled) return null;
    throw error;
  }
}

export const deviceProviderAuthorization: ProviderAuthorization = {
  getReturnUrl,
  async authorizeInBrowser(url) {
    const result = await openAuthSessionAsync(url, getReturnUrl());
    return result.type === 'success' ? result.url : null;
  },
  authorizeWithApple: Platform.OS === 'ios' ? authorizeWithApple : null,
};
