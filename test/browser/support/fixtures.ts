import { test as base, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

/** Every test also fails on a page error, a console error or a request to another origin. */
export const test = base.extend({
  app: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`page error: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(baseURL) && !url.startsWith('data:')) problems.push(`request: ${url}`);
    });
    await runTest(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
