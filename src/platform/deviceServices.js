import { createNetworkService } from './network';
import { secureStore } from './secureStore';

/** Returns the services that work in every phone build. */
export function createDeviceServices(apiUrl) {
  return { apiUrl, network: createNetworkService(apiUrl), secureStore };
}
