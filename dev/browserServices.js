import { getApiUrl } from './apiUrl';
import { filePickerStandIn } from './standIns/filePicker';
import { networkStandIn } from './standIns/network';
import { printerStandIn } from './standIns/printer';
import { createPushStandIn } from './standIns/push';
import { secureStoreStandIn } from './standIns/secureStore';
import { sharingStandIn } from './standIns/sharing';

export function createServices() {
  // Playwright defines this object before the page loads.
  const options = window.mantelOptions ?? {};
  return {
    apiUrl: options.apiUrl ?? getApiUrl(window.location.hostname),
    network: networkStandIn,
    secureStore: secureStoreStandIn,
    sharing: sharingStandIn,
    printer: printerStandIn,
    filePicker: filePickerStandIn,
    push: createPushStandIn(options.push),
  };
}
