import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ActionTiles } from './ActionTiles';
import { Divider, IconTile, ListRow, OfflineNotice } from '../../../../components';
import { useIsOffline } from '../../../../stores/connectionStore';
import { useTheme } from '../../../../theme';
import { listActions, TILE_ACTION_NAMES } from '../../reservationActions';

/** Every available action: the detail's tiles, then the others as rows. */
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
      <ActionTiles reservation={reservation} actions={actions} />
      <View>
        <Divider />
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
