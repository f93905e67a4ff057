import { MessageSettingsScreen } from './screens/MessageSettingsScreen';
import { MessageTemplateScreen } from './screens/MessageTemplateScreen';
import { ReplyAddressScreen } from './screens/ReplyAddressScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const messageRoutes = [
  { name: 'MessageSettings', component: MessageSettingsScreen },
  { name: 'MessageTemplate', component: MessageTemplateScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'ReplyAddress', component: ReplyAddressScreen, options: FORM_SCREEN_OPTIONS },
].map((route) => ({ ...route, permission: 'manage_property' }));
