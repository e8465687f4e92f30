import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['core/test/**/*.test.ts', 'server/test/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: ['**/*.data.test.ts', 'test/release/**'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
