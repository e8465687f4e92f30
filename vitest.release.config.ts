import { defineConfig } from 'vitest/config';

// These tests examine what `npm run build` has made.
export default defineConfig({
  test: { include: ['test/release/*.test.ts'], testTimeout: 600_000, hookTimeout: 600_000 },
});
