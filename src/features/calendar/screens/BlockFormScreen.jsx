import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Card,
  ChipField,
  DateRangeField,
  Field,
  FormScreen,
  SaveForm,
  Text,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildBlockCreation, buildBlockUpdate } from '../../../queries/blocks';
import { useToday } from '../../../session/useToday';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { createTextSchema } from '../../../utils/validation';
import { AffectedStaysNotice } from '../components/AffectedStaysNotice';

const REASONS = ['repair', 'own_use', 'other'];
const blockSchema = z.looseObject({ note: createTextSchema(200) });

/**
 * The route parameters are `unitId`, `unitName`, `from` and `to`. With `blockId`, `reason` and
 * `note`, it edits that block.
 */
export function BlockFormScreen({ route }) {
  const { t } = useTranslation();
  const { blockId, unitName, ...initialValues } = route.params;
  const editor = useMutationForm({
    schema: blockSchema,
    defaultValues: { reason: 'repair', note: '', ...initialValues },
    ...(blockId ? buildBlockUpdate(blockId) : buildBlockCreation()),
  });
  const { control } = editor.form;

  const title = blockId ? t('blocks.edit') : t('blocks.add');
  return (
    <FormScreen title={title}>
      <SaveForm {...editor} successMessage={t('blocks.saved')}>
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
      </SaveForm>
    </FormScreen>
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
        kind="nights"
        today={today}
      />
    </Field>
  );
}
