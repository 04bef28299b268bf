import { AppState } from 'react-native';

const listeners = new Set();

// Set at import, since some modules listen from the moment that they load.
AppState.addEventListener = (_change, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function setAppState(state) {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}

/** Every socket that the app has opened. None reaches a network. */
export const sockets = [];

globalThis.WebSocket = class {
  sent = [];
  closed = false;
  constructor() {
    sockets.push(this);
  }
  send(frame) {
    this.sent.push(JSON.parse(frame));
  }
  close() {
    this.closed = true;
  }
  say(type, data) {
    this.onmessage({ data: JSON.stringify({ type, data }) });
  }
};

/** Lets every promise run, while fake timers stand still as Android's do in the background. */
export const settle = () => new Promise((done) => jest.requireActual('node:timers').setImmediate(done));
