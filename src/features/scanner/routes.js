import { DocumentCopyScreen } from './screens/DocumentCopyScreen';
import { ScanDocumentScreen } from './screens/ScanDocumentScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const scannerRoutes = [
  { name: 'ScanDocument', component: ScanDocumentScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'DocumentCopy', component: DocumentCopyScreen },
].map((route) => ({ ...route, permission: 'edit_guests' }));
