import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { deleteLeftoverPhotos } from './src/device/camera';
import { deviceServices } from './src/device/deviceServices';
import { deleteSharedFiles } from './src/device/sharing';

deleteLeftoverPhotos();
deleteSharedFiles();

registerRootComponent(function Root() {
  return <App apiUrl={process.env.EXPO_PUBLIC_API_URL} services={deviceServices} />;
});
