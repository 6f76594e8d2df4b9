import { type BrowserContext, expect, test as baseTest } from '@playwright/test';

import { AppPage } from './app-page';

/** Collects console errors and warnings, uncaught errors and requests to other origins. */
export function watchForProblems(context: BrowserContext, origin: string, problems: string[]) {
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  context.on('weberror', (webError) => problems.push(String(webError.error())));
  context.on('request', (request) => {
    if (/^https?:/.test(request.url()) && new URL(request.url()).origin !== origin) {
      problems.push(`Request to another origin: ${request.url()}`);
    }
  });
}

export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page, context, baseURL }, use) => {
    const problems: string[] = [];
    watchForProblems(context, baseURL, problems);
    await use(new AppPage(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
