import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { getDevApiUrl } from './apiUrl';
import { App } from '../src/App';
import { startPushDelivery } from '../src/features/notifications/pushDelivery';

// A phone uses its real services. They are loaded on demand, because some fail in a browser.
const services =
  Platform.OS === 'web'
    ? require('./standIns/browserServices').browserServices
    : require('../src/device/deviceServices').deviceServices;
const apiUrl = getDevApiUrl();

startPushDelivery(apiUrl, services.pushService);

registerRootComponent(function DevRoot() {
  return <App apiUrl={apiUrl} services={services} />;
});
