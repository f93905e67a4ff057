import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard, Sheet, Text, ValueRow } from '../../../components';
import { useSheetState } from '../../../hooks/useSheetState';
import { spacing } from '../../../theme';
import { HEADLINE_FIGURES } from '../headlineFigures';
import { formatPeriod } from '../periods';
import { FigureCard } from './FigureCard';

export function HeadlineGrid({ statistics, period }) {
  const sheet = useSheetState();
  return (
    <View style={styles.grid}>
      {HEADLINE_FIGURES.map((figure) => (
        <FigureCard
          key={figure.name}
          figure={figure}
          statistics={statistics}
          onPress={() => sheet.openSheet(figure)}
        />
      ))}
      {sheet.subject && (
        <FigureSheet
          isOpen={sheet.isOpen}
          onClose={sheet.closeSheet}
          figure={sheet.subject}
          statistics={statistics}
          period={period}
        />
      )}
    </View>
  );
}

/** Explains one of HEADLINE_FIGURES, with its exact value now and a year earlier. */
function FigureSheet({ isOpen, onClose, figure, statistics, period }) {
  const { t } = useTranslation();
  const { comparison, currency } = statistics;

  function renderRow(rowPeriod, figures) {
    const { soldNights, availableNights } = figures;
    return (
      <ValueRow
        title={formatPeriod(rowPeriod)}
        subtitle={t('statistics.figures.occupancy.detail', { soldNights, count: availableNights })}
        value={figure.formatValue(figures[figure.field], currency)}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`statistics.figures.${figure.name}.name`)}>
      <Text color="textSecondary">{t(`statistics.figures.${figure.name}.explanation`)}</Text>
      <ListCard>
        {renderRow(period, statistics)}
        {comparison &&
          renderRow({ startDate: comparison.from, endDate: comparison.to }, comparison)}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
