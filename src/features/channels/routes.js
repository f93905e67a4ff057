import { ChannelFormScreen } from './screens/ChannelFormScreen';
import { ChannelsScreen } from './screens/ChannelsScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const channelRoutes = [
  { name: 'Channels', component: ChannelsScreen, path: 'channels', isOwnerOnly: true },
  {
    name: 'ChannelForm',
    component: ChannelFormScreen,
    options: FORM_SCREEN_OPTIONS,
    isOwnerOnly: true,
  },
];
