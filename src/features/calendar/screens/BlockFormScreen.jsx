import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Card,
  ChipField,
  CloseButton,
  DateRangeField,
  DiscardGuard,
  ErrorNotice,
  Field,
  FormLayout,
  Screen,
  ScreenHeader,
  showSuccessToast,
  Text,
  TextField,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { createBlock, updateBlock } from '../../../services/blocks';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { createTextSchema } from '../../../utils/validation';
import { useToday } from '../../properties/hooks/useToday';
import { AffectedStaysNotice } from '../components/AffectedStaysNotice';

const REASONS = ['repair', 'own_use', 'other'];
const blockSchema = z.looseObject({ note: createTextSchema(200) });

/**
 * The route parameters are `unitId`, `unitName`, `from` and `to`. With `blockId`, `reason` and
 * `note`, it edits that block.
 */
export function BlockFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { blockId, unitName, ...initialValues } = route.params;
  const { form, mutation, submitForm } = useMutationForm({
    schema: blockSchema,
    defaultValues: { reason: 'repair', note: '', ...initialValues },
    mutationFn: blockId ? (values) => updateBlock(blockId, values) : createBlock,
  });
  const { control } = form;

  useAfterSuccess(mutation, () => {
    showSuccessToast(t('blocks.saved'));
    navigation.goBack();
  });

  const title = blockId ? t('blocks.edit') : t('blocks.add');
  return (
    <Screen header={<ScreenHeader title={title} left={<CloseButton />} />}>
      <DiscardGuard control={control} isSaved={mutation.isSuccess} />
      <FormLayout
        footer={
          <>
            <ErrorNotice error={mutation.error} />
            <Button
              label={t('common.save')}
              requiresConnection
              isLoading={mutation.isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        <Card title={unitName}>
          <Text variant="secondary" color="textSecondary">
            {t('blocks.introduction')}
          </Text>
          <NightsField control={control} />
          <AffectedStaysNotice control={control} />
        </Card>
        <Card>
          <ChipField
            control={control}
            name="reason"
            label={t('blocks.reason')}
            options={REASONS.map((value) => ({ value, label: t(`blocks.reasons.${value}`) }))}
          />
          <TextField
            control={control}
            name="note"
            label={t('blocks.note')}
            placeholder={t('blocks.notePlaceholder')}
            multiline
          />
        </Card>
      </FormLayout>
    </Screen>
  );
}

function NightsField({ control }) {
  const { t } = useTranslation();
  const today = useToday();
  const lastNight = useWatch({ control, name: 'to' });
  const date = formatDate(shiftDate(lastNight, 1), 'weekdayDayMonth');
  return (
    <Field label={t('blocks.nights')} hint={t('blocks.freeAgain', { date })}>
      <DateRangeField
        control={control}
        startName="from"
        endName="to"
        label={t('blocks.nights')}
        kind="period"
        today={today}
      />
    </Field>
  );
}
