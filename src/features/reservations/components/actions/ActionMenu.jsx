import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ActionTiles } from './ActionTiles';
import { IconTile, ListRow, OfflineNotice } from '../../../../components';
import { useIsOffline } from '../../../../stores/connectionStore';
import { useTheme } from '../../../../theme';
import { listActions } from '../../reservationActions';

const TILE_ACTION_NAMES = ['call', 'message', 'scan_id', 'edit', 'cancel'];

/** Every available action, as a tile or a row. */
export function ActionMenu({ reservation, actions }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const rowActions = listActions(reservation).filter(
    ({ name }) => !TILE_ACTION_NAMES.includes(name),
  );

  return (
    <>
      <OfflineNotice />
      <ActionTiles reservation={reservation} actions={actions} names={TILE_ACTION_NAMES} />
      <View>
        {rowActions.map(({ name, icon, tint, worksOffline }) => (
          <ListRow
            key={name}
            aria-label={t(`reservations.actions.${name}`)}
            leading={<IconTile icon={icon} tint={tint} />}
            title={t(`reservations.actions.${name}`)}
            trailing={
              actions.pendingChange?.actionName === name && (
                <ActivityIndicator aria-hidden color={colors.primary} />
              )
            }
            disabled={isOffline && !worksOffline}
            onPress={() => actions.runAction(name, reservation)}
          />
        ))}
      </View>
    </>
  );
}
