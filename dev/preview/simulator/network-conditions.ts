import type { PhoneState } from './phone-state';
import { watchValue, type PhoneStore } from './phone-store';

const SLOW_NETWORK_DELAY_MS = 3000;

function isUnreachable({ network }: PhoneState): boolean {
  return network === 'offline' || network === 'no_internet';
}

/** Makes this window's `XMLHttpRequest` and `WebSocket` obey `state.network`. */
export function installNetworkConditions(store: PhoneStore): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null) {
      if (store.getState().network === 'slow') {
        setTimeout(() => this.transmitBody(body), SLOW_NETWORK_DELAY_MS);
      } else {
        this.transmitBody(body);
      }
    }

    private transmitBody(body?: XMLHttpRequestBodyInit | null) {
      if (isUnreachable(store.getState())) {
        setTimeout(() => this.failRequest());
        return;
      }
      const unsubscribe = watchValue(store, isUnreachable, () =>
        this.failRequest(),
      );
      this.addEventListener('loadend', unsubscribe);
      super.send(body);
    }

    private failRequest() {
      this.dispatchEvent(new ProgressEvent('error'));
      this.abort();
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (isUnreachable(store.getState())) {
        this.close();
        return;
      }
      const unsubscribe = watchValue(store, isUnreachable, () => this.close());
      this.addEventListener('close', unsubscribe);
    }
  };
}
