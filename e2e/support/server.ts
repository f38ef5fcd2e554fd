/** Calls that go straight to the test server, beside the app under test. */

import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

export function buildSessionHeaders(session) {
  return { Authorization: `Bearer ${session.access}` };
}

/** Posts as the member of `session`, expects success, and returns the response. */
export async function postAsMember(page: Page, session, path: string, options: object) {
  const headers = buildSessionHeaders(session);
  const response = await page.request.post(API_URL + path, { headers, ...options });
  await expect(response).toBeOK();
  return response;
}

/** Creates a copy of server/dev/demo/shop.json, and returns its members' sessions by role. */
export async function createDemoShop(page: Page, options: object) {
  const response = await page.request.post(`${API_URL}/dev/demo-shop`, { data: options });
  await expect(response).toBeOK();
  return response.json();
}
