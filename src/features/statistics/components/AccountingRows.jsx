import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorNotice, Icon, IconTile, ListCard, ListRow } from '../../../components';
import { useFileSharing } from '../../../hooks/useFileSharing';
import { getLanguageCode } from '../../../i18n';
import { fetchWorkbook } from '../../../services/exports';
import { useIsOffline } from '../../../stores/connectionStore';
import { useTheme } from '../../../theme';
import { getPeriodKind } from '../periods';

/**
 * The accountant's workbook, and the monthly report of a property that registers its guests. It
 * takes `property`, `today` and `navigation`, because a sheet is outside the screen's providers.
 */
export function AccountingRows({ property, period, today, navigation, onDone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { shareFile, pendingRequest, error } = useFileSharing({
    fetchFile: (language) => fetchWorkbook(property.id, period, language),
    onShared: onDone,
  });
  const isPending = pendingRequest !== null;

  function openMonthlyReport() {
    onDone?.();
    // Otherwise it opens on last month, which is the one that is due.
    const isPastMonth = getPeriodKind(period) === 'month' && period.endDate < today;
    navigation.navigate('MonthlyReport', isPastMonth ? { month: period.startDate } : {});
  }

  return (
    <>
      {!isOffline && <ErrorNotice error={error} />}
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-table-outline" tint="green" />}
          title={t('exports.workbook.name')}
          subtitle={t('exports.workbook.description')}
          trailing={
            isPending ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon name="export-variant" color="primary" />
            )
          }
          aria-busy={isPending}
          disabled={isOffline || isPending}
          onPress={() => shareFile(getLanguageCode())}
        />
        {property.registrationEnabled && (
          <ListRow
            leading={<IconTile icon="bank-outline" tint="blue" />}
            title={t('exports.monthlyReport.name')}
            subtitle={t('exports.monthlyReport.description')}
            onPress={openMonthlyReport}
          />
        )}
      </ListCard>
    </>
  );
}
