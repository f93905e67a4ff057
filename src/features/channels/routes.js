import { ChannelFormScreen } from './screens/ChannelFormScreen';
import { ChannelsScreen } from './screens/ChannelsScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const channelRoutes = [
  { name: 'Channels', component: ChannelsScreen, path: 'channels', permission: 'manage_channels' },
  {
    name: 'ChannelForm',
    component: ChannelFormScreen,
    options: FORM_SCREEN_OPTIONS,
    permission: 'manage_channels',
  },
];
