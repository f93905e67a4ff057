import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { deviceServices } from './src/device/deviceServices';
import { deleteSharedFiles } from './src/device/sharing';

deleteSharedFiles();

registerRootComponent(function Root() {
  return <App apiUrl={process.env.EXPO_PUBLIC_API_URL} services={deviceServices} />;
});
