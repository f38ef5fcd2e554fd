import type { Page } from '@playwright/test';

export function buildSharedFile(name: string, mime: string, content = Buffer.from('content')) {
  return { name, mime, uri: `data:${mime};base64,${content.toString('base64')}` };
}

/** Shares `content` with the running app, as another app would. */
export function shareWithApp(page: Page, content: object) {
  return page.evaluate((share) => {
    window.pendingShare = { files: [], text: '', ...share };
    window.dispatchEvent(new Event('share'));
  }, content);
}
