import { filePicker } from './filePicker';
import { createNetworkService } from './network';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

/** Returns the services that work in every phone build. */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    network: createNetworkService(apiUrl),
    secureStore,
    sharing,
    printer,
    filePicker,
  };
}
