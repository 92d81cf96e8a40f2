import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { io } from 'socket.io-client';

import { buildProfile } from './builders';
import { createFakeServer } from './fakeServer';
import { createApp } from '../../src/App';
import { writeCredentials } from '../../src/storage/credentials';

const TIMER_STEP_COUNT = 10;

/** Advances the fake timers in steps, so that the renders between them are flushed. */
export async function advanceTime(durationMs = 600) {
  for (let step = 0; step < TIMER_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / TIMER_STEP_COUNT));
  }
}

export async function tapControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export function tapButton(name) {
  return tapControl('button', name);
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
  await advanceTime();
}

function createFakeServices() {
  const secureItems = new Map();
  return {
    apiUrl: 'http://localhost',
    secureStore: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => secureItems.set(key, value),
      removeItem: async (key) => secureItems.delete(key),
    },
    crashReporter: { setUser: jest.fn(), captureError: jest.fn() },
    sharing: { shareText: jest.fn(), shareFile: jest.fn(), deleteCachedFiles: jest.fn() },
    printer: { printHtml: jest.fn(), sharePdf: jest.fn() },
    push: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(),
      getToken: async () => ({ token: 'device-token', platform: 'ios' }),
      subscribeToTokens: () => () => {},
      consumeInitialNoticeId: jest.fn(() => null),
      subscribeToNoticeTaps: jest.fn(() => () => {}),
    },
  };
}

/** Renders the whole app for `role` against a fake server, and returns the device's controls. */
export async function launchApp(role, { routes, profile, url = null, isSignedIn = true } = {}) {
  const server = createFakeServer(buildProfile(role, profile), routes);
  let connectionListener;
  const services = {
    ...createFakeServices(),
    network: {
      subscribeToConnection(listener) {
        connectionListener = listener;
        listener(server.isReachable);
      },
    },
  };
  const socketListeners = {};
  io.mockReturnValue({
    on: (name, listener) => (socketListeners[name] = listener),
    disconnect: () => {},
  });
  Linking.getInitialURL.mockResolvedValue(url);
  if (isSignedIn) {
    await writeCredentials(services.secureStore, { token: `token-${role}`, userId: role });
  }

  const App = createApp(services);
  async function runEvent(callback) {
    await act(async () => callback());
    await advanceTime();
  }
  render(<App />);
  await advanceTime();

  return {
    server,
    services,
    setOnline: (isOnline) =>
      runEvent(() => {
        server.isReachable = isOnline;
        connectionListener(isOnline);
      }),
    emitSocketEvent: (name, payload) => runEvent(() => void socketListeners[name](payload)),
    returnToForeground: () =>
      runEvent(() => {
        focusManager.setFocused(false);
        focusManager.setFocused(true);
      }),
    async restartApp(time = Date.now()) {
      await advanceTime();
      screen.unmount();
      jest.setSystemTime(new Date(time));
      render(<App />);
      await advanceTime();
    },
  };
}

export async function signIn() {
  await fillFields({ Email: 'marta@example.com', Password: 'correct horse' });
  await tapButton('Sign in');
}

export async function signOut() {
  await tapControl('tab', 'Profile');
  await tapButton('Sign out');
}
