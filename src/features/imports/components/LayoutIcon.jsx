import { useTranslation } from 'react-i18next';

import { ChannelMark, IconTile } from '../../../components';

const CHANNEL_KINDS_BY_LAYOUT = { booking: 'booking_com', airbnb: 'airbnb' };
const TILES_BY_LAYOUT = {
  spreadsheet: { icon: 'table', tint: 'green' },
  keyrack: { icon: 'key-outline', tint: 'amber' },
};

export function LayoutIcon({ layout }) {
  const { t } = useTranslation();
  const channelKind = CHANNEL_KINDS_BY_LAYOUT[layout];
  if (!channelKind) return <IconTile {...TILES_BY_LAYOUT[layout]} />;
  return <ChannelMark kind={channelKind} name={t(`imports.layouts.${layout}.name`)} isLarge />;
}
