import { type BrowserContext, test } from '@playwright/test';
import { findFreeTcpPort } from '../../../dev/network/tcp';

interface TestOptions {
  /** For a test that makes a change which cannot be undone: an init script, a WebSocket route or a fake clock. */
  needsOwnContext: boolean;
}

interface WorkerFixtures {
  sharedContext: BrowserContext;
  backendPort: number;
}

/**
 * Runs a worker's tests in one tab and at one origin, where Chromium keeps the app's compiled code.
 * A launch in a new context takes twice the CPU time.
 */
export const testWithSharedPage = test.extend<TestOptions, WorkerFixtures>({
  needsOwnContext: [false, { option: true }],
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  backendPort: [async ({}, use) => use(await findFreeTcpPort()), { scope: 'worker' }],
  sharedContext: [async ({ browser }, use) => use(await browser.newContext()), { scope: 'worker' }],

  context: async ({ context, sharedContext, needsOwnContext }, use) => {
    await use(needsOwnContext ? context : sharedContext);
    await Promise.all([sharedContext.clearPermissions(), sharedContext.unrouteAll()]);
  },
  page: async ({ context, viewport }, use) => {
    const page = context.pages()[0] ?? (await context.newPage());
    if (viewport) await page.setViewportSize(viewport);
    await use(page);
    for (const otherPage of context.pages()) if (otherPage !== page) await otherPage.close();
    if (!page.isClosed()) await page.unrouteAll();
  },
});
