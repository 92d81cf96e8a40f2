import { test as baseTest, expect } from '@playwright/test';

import { Phone } from './phone';
import { createSchool } from './school';

export { expect };

export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from this destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  school: async ({}, provideFixture) => provideFixture(await createSchool()),

  async openPhone({ browser }, provideFixture) {
    const contexts = [];
    const uncaughtErrors = [];
    await provideFixture(async ({ contextOptions, ...launchOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const phone = await Phone.launchApp(context, launchOptions);
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error));
      return phone;
    });
    for (const context of contexts) {
      await context.pages()[0].unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(uncaughtErrors).toEqual([]);
  },
});
