import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  DateField,
  FormLayout,
  FormScreen,
  ListRow,
  Notice,
  QueryContent,
  SettingsGroup,
  showSuccessToast,
  Skeleton,
  SkeletonValueRow,
  SubmitFooter,
  Text,
  TextButton,
  ValueRow,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useWrite } from '../../../hooks/useWrite';
import { useWriteAction } from '../../../hooks/useWriteAction';
import {
  buildSettlementCreation,
  buildSettlementVoid,
  useSettlementPreviewQuery,
  useSettlementsQuery,
} from '../../../queries/payments';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';

/** Marks all stays up to a date as paid, and undoes that. */
export function SettlementScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { id: propertyId, currency } = useCurrentProperty();
  const { control } = useForm({ defaultValues: { lastDate: shiftDate(today, -1) } });
  const lastDate = useWatch({ control, name: 'lastDate' });
  const previewQuery = useSettlementPreviewQuery(lastDate);
  const { data: settlements = [] } = useSettlementsQuery();
  const creation = useWrite(buildSettlementCreation(propertyId));
  const { stayCount = 0, amount } = previewQuery.data ?? {};

  useAfterSuccess(creation, (settlement) => {
    showSuccessToast(t('settlement.done', { count: settlement.stayCount }));
    navigation.goBack();
  });

  function settleStays() {
    // After a lost response, the refetched `amount` can already lack the settled stays.
    const isRetry = creation.isOutcomeUnknown && creation.variables.lastDate === lastDate;
    creation.mutate(isRetry ? creation.variables : { lastDate, expectedAmount: amount });
  }

  const footer = (
    <SubmitFooter
      icon="check-all"
      label={t('settlement.confirm')}
      mutation={creation}
      disabled={stayCount === 0 && !creation.isOutcomeUnknown}
      onPress={settleStays}
    />
  );
  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonValueRow />
    </Skeleton>
  );

  return (
    <FormScreen title={t('settlement.title')}>
      <FormLayout footer={footer}>
        <Card>
          <Text color="textSecondary">{t('settlement.introduction')}</Text>
          <DateField
            control={control}
            name="lastDate"
            label={t('settlement.lastDate')}
            today={today}
            maxDate={today}
          />
          <QueryContent query={previewQuery} skeleton={skeleton}>
            {() =>
              stayCount > 0 ? (
                <ValueRow
                  title={t('settlement.stayCount', { count: stayCount })}
                  subtitle={t('settlement.effect')}
                  value={formatMoney(amount, currency)}
                  isTotal
                />
              ) : (
                <Notice tint="green" message={t('errors.nothing_to_settle')} />
              )
            }
          </QueryContent>
        </Card>
        {settlements.length > 0 && (
          <SettingsGroup title={t('settlement.earlier')}>
            {settlements.map((settlement) => (
              <SettlementRow key={settlement.id} settlement={settlement} currency={currency} />
            ))}
          </SettingsGroup>
        )}
      </FormLayout>
    </FormScreen>
  );
}

function SettlementRow({ settlement: { id, lastDate, stayCount, amount }, currency }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useWriteAction({
    ...buildSettlementVoid(id),
    successMessage: t('settlement.undone'),
    confirmation: {
      icon: 'undo',
      title: t('settlement.undoQuestion'),
      message: t('settlement.undoMessage'),
      confirmLabel: t('settlement.undo'),
    },
  });
  return (
    <ListRow
      title={t('settlement.upTo', { date: formatDate(lastDate) })}
      subtitle={joinDetails(
        t('reservations.count', { count: stayCount }),
        formatMoney(amount, currency),
      )}
      trailing={
        <TextButton
          label={t('settlement.undo')}
          requiresConnection
          disabled={isPending}
          onPress={() => runAction()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 0 } });
