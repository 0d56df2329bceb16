import type { ConnectivityMonitor } from '../../../src/services/device/device';

/**
 * Makes the page's requests follow `connectivity`. The Firebase SDK sends
 * everything with `fetch`, so going offline also aborts its open listeners.
 */
export function connectNetworkSwitch(connectivity: ConnectivityMonitor): void {
  const sendRequest = window.fetch.bind(window);
  let connection = new AbortController();

  function applyConnectivity(isOnline: boolean): void {
    if (isOnline) {
      connection = new AbortController();
    } else {
      connection.abort(new TypeError('Failed to fetch'));
    }
    window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
  }

  window.fetch = (input, init) => {
    const request = new Request(input, init);
    return sendRequest(request, {
      signal: AbortSignal.any([request.signal, connection.signal]),
    });
  };
  applyConnectivity(connectivity.getValue());
  connectivity.subscribe(applyConnectivity);
}
