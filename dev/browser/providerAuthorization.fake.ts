import type { ProviderAuthorization } from '@/adapters/providerAuthorization';

const POLL_INTERVAL_MS = 100;

function getReturnUrl(): string {
  return `${location.origin}/sign-in`;
}

/** Returns an empty string while the popup shows a page of another origin. */
function readPopupUrl(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    return '';
  }
}

export const fakeProviderAuthorization: ProviderAuthorization = {
  getReturnUrl,
  async authorizeInBrowser(url) {
    const popup = window.open(url);
    while (popup && !popup.closed) {
      const currentUrl = readPopupUrl(popup);
      if (currentUrl.startsWith(getReturnUrl())) {
        popup.close();
        return currentUrl;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  },
  authorizeWithApple: null,
};
