import { useTranslation } from 'react-i18next';

import { ListCard, Sheet, Text, ValueRow } from '../../../components';
import { formatPeriod } from '../periods';

/** Explains one of HEADLINE_FIGURES, with its exact value now and a year earlier. */
export function FigureSheet({ isOpen, onClose, figure, statistics, period }) {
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
