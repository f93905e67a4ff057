import { useTranslation } from 'react-i18next';

import { Card, RadioCards, ScreenScrollView, StepHeading } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatDate } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/numberFormats';
import { hasOpenQuestion } from '../steps';
import { StatusMatcher } from './StatusMatcher';
import { StepFooter } from './StepFooter';

export function QuestionsStep({ flow }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const { preview, options } = flow;
  const { dateAmbiguity, amountAmbiguity } = preview;
  return (
    <>
      <ScreenScrollView>
        <StepHeading
          title={t('imports.questions.title')}
          message={t('imports.questions.message')}
        />
        {dateAmbiguity && (
          <QuestionCard
            label={t('imports.questions.date', dateAmbiguity)}
            options={Object.entries(dateAmbiguity.readings).map(([value, date]) => ({
              value,
              label: formatDate(date, 'dayLongMonthWithYear'),
              description: t(`imports.questions.dateOrders.${value}`),
            }))}
            value={options.dateOrder}
            onChange={(dateOrder) => flow.changeOptions({ dateOrder })}
          />
        )}
        {amountAmbiguity && (
          <QuestionCard
            label={t('imports.questions.amount', amountAmbiguity)}
            options={Object.entries(amountAmbiguity.readings).map(([value, amount]) => ({
              value,
              label: formatMoney(amount, currency),
            }))}
            value={options.decimalSeparator}
            onChange={(decimalSeparator) => flow.changeOptions({ decimalSeparator })}
          />
        )}
        {preview.statusNames.length > 0 && <StatusMatcher flow={flow} />}
      </ScreenScrollView>
      <StepFooter flow={flow} disabled={hasOpenQuestion(preview, options)} />
    </>
  );
}

function QuestionCard({ label, ...radioProps }) {
  return (
    <Card title={label}>
      <RadioCards label={label} {...radioProps} />
    </Card>
  );
}
