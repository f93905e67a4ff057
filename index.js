import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { deleteLeftoverPhotos } from './src/device/camera';
import { deviceServices } from './src/device/deviceServices';
import { deleteSharedFiles } from './src/device/sharing';
import { startPushDelivery } from './src/features/notifications/pushDelivery';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

deleteLeftoverPhotos();
deleteSharedFiles();
startPushDelivery(apiUrl, deviceServices.pushService);

registerRootComponent(function Root() {
  return <App apiUrl={apiUrl} services={deviceServices} />;
});
