import type { IncomingShares, SharedContent } from '@/adapters/incomingShares';

declare global {
  interface Window {
    /** Set before the app loads for a cold start, or later together with a `share` event. */
    pendingShare?: SharedContent;
  }
}

export const fakeIncomingShares: IncomingShares = {
  subscribe(onShare) {
    function checkForShare(): void {
      if (window.pendingShare) onShare(window.pendingShare);
      delete window.pendingShare;
    }

    window.addEventListener('share', checkForShare);
    checkForShare();
    return () => window.removeEventListener('share', checkForShare);
  },
};
