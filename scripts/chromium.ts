import type { LaunchOptions, Page } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getLaunchOptions(args: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return { executablePath, args };
}

/** Writes `values` into the IndexedDB database that AsyncStorage uses, before the app starts. */
export async function writeBrowserStorage(
  page: Page,
  values: ReadonlyMap<string, string>,
): Promise<void> {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.unroute('**/blank');
  await page.evaluate(
    (entries) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('upbow', 1);
        request.onupgradeneeded = () => request.result.createObjectStore('entries');
        request.onerror = reject;
        request.onsuccess = () => {
          const transaction = request.result.transaction('entries', 'readwrite');
          entries.forEach(([key, value]) => transaction.objectStore('entries').put(value, key));
          transaction.oncomplete = resolve;
          transaction.onabort = reject;
        };
      }),
    [...values],
  );
}
