import { useTranslation } from 'react-i18next';

import { Divider, IconTile } from '../../../../components';
import { formatMoney } from '../../../../utils/numberFormats';
import { ICONS_BY_METHOD } from '../../../billing/paymentMethods';
import { useDrillDown } from '../../hooks/useDrillDown';
import { FigureRow, RowsCard } from '../RowsCard';

/** A row whose `amount` opens the rows that `filters` select. */
function AmountRow({ title, amount, filters, statistics, period, ...props }) {
  const { openRows } = useDrillDown(period);
  return (
    <FigureRow
      title={title}
      value={formatMoney(amount, statistics.currency)}
      onPress={filters && (() => openRows(title, filters))}
      {...props}
    />
  );
}

/** Without extras, fees or commission, it would only repeat the headline's revenue. */
export function TotalRevenueCard(cardProps) {
  const { t } = useTranslation();
  const { statistics } = cardProps;
  const hasCharges = statistics.extrasRevenue > 0 || statistics.feeRevenue > 0;
  const hasCommission = statistics.commission > 0;
  if (!hasCharges && !hasCommission) return null;

  function renderRow(field, figure) {
    return (
      <AmountRow
        {...cardProps}
        title={t(`statistics.revenueParts.${field}`)}
        amount={statistics[field]}
        filters={statistics[field] > 0 ? { figure } : undefined}
        isTotal={field === 'totalRevenue'}
      />
    );
  }

  return (
    <RowsCard title={t('statistics.figures.totalRevenue.name')}>
      {renderRow('revenue', 'revenue')}
      {hasCharges && (
        <>
          {statistics.extrasRevenue > 0 && renderRow('extrasRevenue', 'extras')}
          {statistics.feeRevenue > 0 && renderRow('feeRevenue', 'fees')}
          <Divider />
          {renderRow('totalRevenue', 'total_revenue')}
        </>
      )}
      {hasCommission && (
        <>
          <Divider />
          {renderRow('commission', 'commission')}
          {renderRow('netRevenue', 'net_revenue')}
        </>
      )}
    </RowsCard>
  );
}

export function PaymentsCard(cardProps) {
  const { t } = useTranslation();
  const { paymentsByMethod, paymentTotal } = cardProps.statistics;
  if (paymentsByMethod.length === 0) return null;

  return (
    <RowsCard title={t('statistics.figures.payments.name')}>
      {paymentsByMethod.map(({ method, amount }) => (
        <AmountRow
          key={method}
          {...cardProps}
          leading={<IconTile icon={ICONS_BY_METHOD[method]} size={32} />}
          title={t(`payments.methods.${method}`)}
          amount={amount}
          filters={{ figure: 'payments', method }}
        />
      ))}
      <Divider />
      <AmountRow
        {...cardProps}
        title={t('statistics.allPayments')}
        amount={paymentTotal}
        filters={{ figure: 'payments' }}
        isTotal
      />
    </RowsCard>
  );
}
