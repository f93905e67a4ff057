import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorNotice, Icon, IconTile, ListCard, ListRow, Notice } from '../../../components';
import { useFileSharing } from '../../../hooks/useFileSharing';
import { fetchExport } from '../../../services/exports';
import { fetchGuestBook } from '../../../services/registration';
import { useIsOffline } from '../../../stores/connectionStore';
import { useTheme } from '../../../theme';

const EXPORTS = [
  { kind: 'reservations', icon: 'book-open-page-variant', tint: 'blue' },
  { kind: 'nights', icon: 'bed', tint: 'green' },
  { kind: 'charges', icon: 'cart-outline', tint: 'purple' },
  { kind: 'payments', icon: 'cash-multiple', tint: 'amber' },
];
const GUEST_BOOK = { kind: 'guestBook', icon: 'card-account-details-outline', tint: 'purple' };

/** The CSV files of a property for `period`. Pressing one opens the share sheet. */
export function ExportList({ propertyId, period, dialect, hasGuestBook = false, onShared }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const {
    shareFile,
    pendingRequest: pendingKind,
    error,
  } = useFileSharing({
    fetchFile: (kind) =>
      kind === GUEST_BOOK.kind
        ? fetchGuestBook(propertyId, period, dialect)
        : fetchExport(propertyId, kind, period, dialect),
    onShared,
  });

  return (
    <>
      {isOffline ? (
        <Notice tint="amber" icon="cloud-off-outline" message={t('exports.offline')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <ListCard>
        {(hasGuestBook ? [...EXPORTS, GUEST_BOOK] : EXPORTS).map(({ kind, icon, tint }) => (
          <ListRow
            key={kind}
            leading={<IconTile icon={icon} tint={tint} />}
            title={t(`exports.kinds.${kind}.name`)}
            subtitle={t(`exports.kinds.${kind}.description`)}
            trailing={
              kind === pendingKind ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : (
                <Icon name="export-variant" color="primary" />
              )
            }
            aria-busy={kind === pendingKind}
            disabled={isOffline || pendingKind !== null}
            onPress={() => shareFile(kind)}
          />
        ))}
      </ListCard>
    </>
  );
}
