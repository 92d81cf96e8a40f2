import { ADMIN_SCENES } from './adminScenes';
import { ANONYMOUS_SCENES, MONITOR_SCENES, PARENT_SCENES } from './scenes';
import logins from '../../dev/demoLogins.json';
import { createTranslator } from '../../src/locales';
import { expect, test } from '../support/fixtures';
import { callApi } from '../support/school';

const SCENES_BY_ROLE = {
  anonymous: ANONYMOUS_SCENES,
  parent: PARENT_SCENES,
  monitor: MONITOR_SCENES,
  admin: ADMIN_SCENES,
};

// Covers font loading and fade-in animations, which expose no state to wait for.
const SETTLE_DELAY_MS = 700;

async function waitUntilSettled(page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function logInDemoUser(role) {
  const body = { email: logins.emails[role], password: logins.password };
  const { token, user } = await callApi('POST', '/auth/login', { body });
  return { ...user, token };
}

for (const [role, scenes] of Object.entries(SCENES_BY_ROLE)) {
  for (const [name, prepareScene] of Object.entries(scenes)) {
    test(`${role} ${name}`, async ({ openPhone, school, locale }, { project }) => {
      const user = role === 'anonymous' ? undefined : await logInDemoUser(role);
      let phone;
      async function openApp(path = '/', options = {}) {
        phone = await openPhone({ user, path, ...options });
        await phone.page.getByRole('heading').first().waitFor();
        await waitUntilSettled(phone.page);
        return phone;
      }

      await prepareScene({ openApp, school, t: createTranslator(locale).t });

      if (name !== 'loading') {
        await waitUntilSettled(phone.page);
      }
      await phone.page.screenshot({
        path: `screenshots/${project.name}/${role}-${name}.png`,
        animations: 'disabled',
      });
    });
  }
}
