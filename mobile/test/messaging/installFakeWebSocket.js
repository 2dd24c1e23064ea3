import { act } from '@testing-library/react-native';
import { advanceTime } from '../support/renderApp';

/** Replaces the global WebSocket and returns the list of sockets that the app opens. */
export function installFakeWebSocket() {
  const sockets = [];
  global.WebSocket = class {
    send = jest.fn();
    close = jest.fn();

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    async receiveEvent(event) {
      act(() => this.onmessage({ data: JSON.stringify(event) }));
      await advanceTime();
    }
  };
  return sockets;
}
