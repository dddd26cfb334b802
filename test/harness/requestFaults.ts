import type { Page } from '@playwright/test';

/** Leaves the matching requests unanswered, so that their loading state stays on screen. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, () => {
    // Never answered.
  });
}

export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) => route.fulfill({ status: 500 }));
}
