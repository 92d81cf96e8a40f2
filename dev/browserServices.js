import { getApiUrl } from './apiUrl';
import { networkStandIn } from './standIns/network';
import { createPushStandIn } from './standIns/push';
import { secureStoreStandIn } from './standIns/secureStore';

export function createServices() {
  // Playwright defines this object before the page loads.
  const options = window.mantelOptions ?? {};
  return {
    apiUrl: options.apiUrl ?? getApiUrl(window.location.hostname),
    network: networkStandIn,
    secureStore: secureStoreStandIn,
    push: createPushStandIn(options.push),
  };
}
