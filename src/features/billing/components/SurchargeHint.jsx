import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { useSurchargesQuery } from '../../../queries/bills';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatMoney } from '../../../utils/numberFormats';
import { describeBillLine } from '../billTexts';

/** Names what a new reservation is charged on top of its price. `stay` is that of its query. */
export function SurchargeHint({ stay }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const { data: surcharges } = useSurchargesQuery(stay);
  if (!(surcharges?.amount > 0)) return null;
  const titles = surcharges.billLines.map((line) => describeBillLine(line, { currency }).title);
  return (
    <Text aria-live="polite" variant="secondary" color="textSecondary">
      {t('bill.surcharges', {
        amount: formatMoney(surcharges.amount, currency),
        items: [...new Set(titles)].join(', '),
      })}
    </Text>
  );
}
