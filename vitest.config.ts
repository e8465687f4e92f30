import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': resolve('mobile/src'), '@assets': resolve('mobile/assets') } },
  test: {
    exclude: ['**/*.data.test.ts', 'test/release/**'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxWorkers: '100%',
    projects: [
      { extends: true, test: { name: 'core', include: ['core/test/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts', 'test/**/*.test.ts'],
          globalSetup: 'server/test/support/seededTemplate.ts',
        },
      },
    ],
  },
});
