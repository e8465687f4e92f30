import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': resolve('mobile/src'), '@assets': resolve('mobile/assets') } },
  test: {
    include: ['core/test/**/*.test.ts', 'server/test/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: ['**/*.data.test.ts', 'test/release/**'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
