import { io } from 'socket.io-client';

const MAX_RECONNECT_DELAY_MS = 30000;

/** Connects with `token`, calls `listeners[eventName]` for each event, and returns a destructor. */
export function openSocket(apiUrl, token, listeners) {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    forceNew: true,
  });
  Object.entries(listeners).forEach(([eventName, listener]) => socket.on(eventName, listener));

  // Socket.IO retries a lost transport with backoff, but not a handshake that the server refused.
  let reconnectTimer;
  socket.on('connect_error', () => {
    if (!socket.active) {
      reconnectTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
    }
  });

  return () => {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
