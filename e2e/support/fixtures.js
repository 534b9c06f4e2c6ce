import { test as baseTest, expect } from '@playwright/test';
import { createCompany } from './api';

// Chromium's own log of a refused or interrupted request, which the app handles.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend({
  /** The admin of a new company. */
  api: async ({}, provide) => provide(await createCompany()),

  /** Fails the test when a page of any context logs an error. */
  consoleCheck: [
    async ({ context }, provide) => {
      const errors = [];
      function watchContext(watchedContext) {
        watchedContext.on('weberror', event =>
          errors.push(event.error().stack),
        );
        watchedContext.on('console', message => {
          if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
            errors.push(message.text());
          }
        });
      }
      watchContext(context);
      await provide(watchContext);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** A second phone, with its own storage. */
  secondPage: async ({ browser, consoleCheck }, provide) => {
    const context = await browser.newContext();
    consoleCheck(context);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
