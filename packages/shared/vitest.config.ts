import { defineConfig } from 'vitest/config';

// Workers inherit this. A zone with daylight saving time exposes code that assumes 24-hour days.
process.env.TZ = 'Europe/Berlin';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts'],
    // As on phones and the server. The browser tests cover uncompiled schemas.
    setupFiles: ['zod/compile'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    reporters: process.env.CI ? ['default', 'json'] : ['default'],
    outputFile: { json: '../../test-results/reports/shared.vitest.json' },
  },
});
