import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // `main.ts` compiles the schemas, so the tests do too.
    setupFiles: ['zod/compile'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Keeps the connection pools of all workers below PostgreSQL's default max_connections.
    maxWorkers: 4,
    reporters: process.env.CI ? ['default', 'json'] : ['default'],
    outputFile: { json: '../../test-results/reports/server.vitest.json' },
  },
});
