import { test as base, expect } from '@playwright/test';
import { apiClient } from '../../server/test/support/apiClient';
import { STAND_IN, startServerProcess } from '../../server/test/support/serverProcess';
import { openPhone } from './phone';

export { expect };

export const test = base.extend({
  /** The stand-in, one for each worker. */
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startServerProcess(STAND_IN);
      await provide({ ...server, api: apiClient(server.url) });
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Opens a phone (see `openPhone`; `url` names another server). An uncaught error in it fails the test. */
  newPhone: async ({ browser, server }, provide) => {
    const pages = [];
    const errors = [];
    await provide(async ({ url = server.url, path = '/', ...options } = {}) => {
      const page = await openPhone(browser, url, { ...options, path: null });
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack));
      if (path) await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    await server.api.put('/local/fault', { mode: 'none' });
    expect(errors).toEqual([]);
  },
});
