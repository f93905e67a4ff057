import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Card,
  ChipField,
  DateRangeField,
  Field,
  FormScreen,
  Notice,
  SaveForm,
  Text,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import {
  buildBlockCreation,
  buildBlockUpdate,
  useAffectedRecordsQuery,
} from '../../../queries/blocks';
import { useToday } from '../../../session/useToday';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { createTextSchema } from '../../../utils/validation';
import { AffectedStaysNotice, OverlapNotice } from '../components/BlockNotices';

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
          <NightsFields
            control={control}
            storedBlock={blockId && { ...initialValues, id: blockId }}
          />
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

/** The nights, and what is already on them. `storedBlock` is the block being edited, if any. */
function NightsFields({ control, storedBlock }) {
  const { t } = useTranslation();
  const today = useToday();
  const [unitId, from, to, reason] = useWatch({
    control,
    name: ['unitId', 'from', 'to', 'reason'],
  });
  const { data, isError } = useAffectedRecordsQuery({ unitId, from, to });
  const addsNights = !storedBlock || from < storedBlock.from || to > storedBlock.to;
  const blocks = addsNights ? (data?.blocks ?? []).filter(({ id }) => id !== storedBlock?.id) : [];
  const endDate = formatDate(shiftDate(to, 1), 'weekdayDayMonth');

  return (
    <>
      <Field
        label={t('blocks.nights')}
        hint={blocks.length === 0 && t('blocks.endHint', { date: endDate })}
      >
        <DateRangeField
          control={control}
          startName="from"
          endName="to"
          label={t('blocks.nights')}
          kind="nights"
          today={today}
        />
      </Field>
      {isError && <Notice tint="amber" message={t('blocks.affectedUnknown')} />}
      {blocks.map((block) => (
        <OverlapNotice key={block.id} block={block} reason={reason} />
      ))}
      <AffectedStaysNotice reservations={data?.items ?? []} />
    </>
  );
}
