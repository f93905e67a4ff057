import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  CsvDialectPicker,
  ErrorNotice,
  getDefaultCsvDialect,
  HeaderButton,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Sheet,
} from '../../../components';
import { useFileSharing } from '../../../hooks/useFileSharing';
import { fetchExport } from '../../../services/exports';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';
import { useTheme } from '../../../theme';
import { formatPeriod } from '../periods';

const EXPORTS = [
  { kind: 'reservations', icon: 'book-open-page-variant', tint: 'blue' },
  { kind: 'nights', icon: 'bed', tint: 'green' },
  { kind: 'payments', icon: 'cash-multiple', tint: 'amber' },
];

/** A header button that opens the choice of CSV files for `period`. */
export function ExportButton({ period }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const propertyId = useCurrentProperty().id;
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const [dialect, setDialect] = useState(getDefaultCsvDialect);
  const closeSheet = () => setIsOpen(false);
  const {
    shareFile,
    pendingRequest: pendingKind,
    error,
  } = useFileSharing({
    fetchFile: (kind) => fetchExport(propertyId, kind, period, dialect),
    onShared: closeSheet,
  });
  const title = t('exports.title');

  return (
    <>
      <HeaderButton icon="export-variant" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={title} subtitle={formatPeriod(period)}>
        {isOffline ? (
          <Notice tint="amber" icon="cloud-off-outline" message={t('exports.offline')} />
        ) : (
          <ErrorNotice error={error} />
        )}
        <CsvDialectPicker value={dialect} onChange={setDialect} />
        <ListCard>
          {EXPORTS.map(({ kind, icon, tint }) => (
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
      </Sheet>
    </>
  );
}
