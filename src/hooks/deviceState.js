import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState, Keyboard } from 'react-native';

/** Feeds connectivity and foreground changes to TanStack Query, which the app reads them from. */
export function useDeviceStateListeners(network) {
  useEffect(() => {
    onlineManager.setEventListener(network.subscribeToConnection);
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [network]);
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Calls the stable `callback` on mount, on reconnect and on each return to the foreground. */
export function useResumeEffect(callback) {
  useEffect(() => {
    const handleChange = (isActive) => isActive && callback();
    const unsubscribeFromConnection = onlineManager.subscribe(handleChange);
    const unsubscribeFromFocus = focusManager.subscribe(handleChange);
    callback();
    return () => {
      unsubscribeFromConnection();
      unsubscribeFromFocus();
    };
  }, [callback]);
}

function subscribeToKeyboard(listener) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
