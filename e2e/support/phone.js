import { expect } from '@playwright/test';

import { API_URL, APP_URL } from './addresses';
import { callApi } from './school';

/** One installation of the app: a browser context with its own storage. */
export class Phone {
  constructor(page, pushToken) {
    this.page = page;
    this.pushToken = pushToken;
    this.socketEvents = [];
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => this.recordSocketFrame(payload)),
    );
  }

  /** Launches the app at `path`, signed in as `user` if one is given. */
  static async launchApp(context, { user, path = '/', push } = {}) {
    const pushToken = `token-${crypto.randomUUID()}`;
    await context.addInitScript(
      ({ options, credentials }) => {
        window.mantelOptions = options;
        if (credentials && localStorage.length === 0) {
          localStorage.setItem('mantel.token.v1', credentials.token);
          localStorage.setItem('mantel.userId.v1', credentials.userId);
        }
      },
      {
        options: { apiUrl: API_URL, push: { token: pushToken, ...push } },
        credentials: user && { token: user.token, userId: user.id },
      },
    );
    const phone = new Phone(await context.newPage(), pushToken);
    await phone.page.goto(path);
    return phone;
  }

  // In the Socket.IO protocol, "40" acknowledges a connection and "42" carries an event.
  recordSocketFrame(frame) {
    if (frame.startsWith('40')) {
      this.socketEvents.push('connect');
    } else if (frame.startsWith('42')) {
      this.socketEvents.push(JSON.parse(frame.slice(2))[0]);
    }
  }

  /** Finds `text` on the focused screen; screens under it stay mounted but are aria-hidden. */
  getText(text) {
    const visibleElements = this.page.locator(':not([aria-hidden="true"] *):visible');
    return this.page.getByText(text, { exact: true }).and(visibleElements);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  tapButton(name) {
    return this.getControl('button', name).click();
  }

  tapDialogButton(name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  tapRadio(name) {
    return this.getControl('radio', name).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  async selectOption(fieldLabel, optionName) {
    await this.tapButton(new RegExp(`^${fieldLabel}: `));
    await this.page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getControl('textbox', label).fill(value);
    }
  }

  /** Taps a button that opens the file picker, and picks a file with `content`. */
  async pickFile(buttonName, content) {
    const [picker] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonName),
    ]);
    await picker.setFiles({
      name: 'colegio.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    });
  }

  /** Taps a button that shares a file, and returns the file's path. */
  async shareFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapButton(buttonName),
    ]);
    return download.path();
  }

  async setOffline(isOffline) {
    // An installed app starts without a network, so its own files stay reachable.
    await this.page.route(`${APP_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    // Chromium treats a page served this way as public, which blocks its calls to the local API.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.context().setOffline(isOffline);
  }

  restartApp(path = '/') {
    return this.page.goto(path);
  }

  async waitUntilCached(...texts) {
    const readCache = () => this.page.evaluate(() => localStorage['mantel.queryCache.v1'] ?? '');
    for (const text of texts) {
      await expect.poll(readCache).toContain(text);
    }
  }

  /** Waits until the socket is connected and the server holds this phone's push token. */
  async waitUntilReachable() {
    await expect.poll(() => this.socketEvents).toContain('connect');
    await expect.poll(() => callApi('GET', '/fixtures/push-tokens')).toContain(this.pushToken);
  }

  async listPushes() {
    const pushes = await callApi('GET', '/fixtures/pushes');
    return pushes.filter(({ tokens }) => tokens.includes(this.pushToken));
  }
}
