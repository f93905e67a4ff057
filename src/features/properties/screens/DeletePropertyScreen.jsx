import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Chip,
  CsvDialectPicker,
  Field,
  FormLayout,
  FormScreen,
  getDefaultCsvDialect,
  ListCard,
  Notice,
  QueryContent,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  SubmitFooter,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import {
  buildPropertyDeletion,
  usePropertiesQuery,
  usePropertyDeletionQuery,
} from '../../../queries/properties';
import { buildPropertyRemoval } from '../../../queries/revokedAccess';
import { isRegistrationSetUp } from '../../registration/registrationStatus';
import { DeletedPropertyRow } from '../components/DeletedPropertyRow';
import { ExportList } from '../components/ExportList';
import { propertyDetailsSchema } from '../propertySchemas';

const confirmationSchema = propertyDetailsSchema.pick({ name: true });

/** Deletes the route parameter `property`, which need not be the current one. */
export function DeletePropertyScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { property } = route.params;
  const previewQuery = usePropertyDeletionQuery(property.id);
  const { data: properties } = usePropertiesQuery();

  // The list also tells of a deletion whose response was lost, or that another owner made. After the
  // last property, the navigator itself replaces this screen with the setup.
  useEffect(() => {
    if (properties?.length > 0 && properties.every(({ id }) => id !== property.id)) {
      navigation.popTo('Tabs', { screen: 'Dashboard' });
    }
  }, [properties, property.id, navigation]);

  return (
    <FormScreen title={t('propertyDeletion.title')}>
      <QueryContent
        query={previewQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={64} />
            <SkeletonCard rowCount={4} />
          </Skeleton>
        }
      >
        {(preview) => <DeletionForm property={property} preview={preview} />}
      </QueryContent>
    </FormScreen>
  );
}

function DeletionForm({ property, preview }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { name, exportPeriods } = preview;
  const { form, mutation, submitForm } = useMutationForm({
    schema: confirmationSchema,
    defaultValues: { name: '' },
    ...buildPropertyRemoval(queryClient, buildPropertyDeletion(property.id), {
      propertyId: property.id,
      successMessage: t('propertyDeletion.done', { name }),
    }),
  });

  return (
    <FormLayout
      footer={
        <SubmitFooter
          label={t('account.deletion.confirm')}
          variant="danger"
          mutation={mutation}
          onPress={submitForm}
        />
      }
    >
      <Notice
        tint="amber"
        title={t('account.deletion.warning')}
        message={t('propertyDeletion.consequences')}
      />
      {exportPeriods.length > 0 && <ExportSection property={property} periods={exportPeriods} />}
      <SectionHeader title={t('account.deletion.deletedTitle')} />
      <ListCard>
        <DeletedPropertyRow {...preview} />
      </ListCard>
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('property.name')}
          hint={t('propertyDeletion.nameHint', { name })}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
        />
      </Card>
    </FormLayout>
  );
}

function formatYears({ from, to }) {
  const [firstYear, lastYear] = [from.slice(0, 4), to.slice(0, 4)];
  return firstYear === lastYear ? firstYear : `${firstYear}–${lastYear}`;
}

function ExportSection({ property, periods }) {
  const { t } = useTranslation();
  const [dialect, setDialect] = useState(getDefaultCsvDialect);
  const [selectedStartDate, setSelectedStartDate] = useState(null);
  const selectedPeriod = periods.find(({ from }) => from === selectedStartDate) ?? periods[0];
  const yearsLabel = t('propertyDeletion.years');

  return (
    <>
      <SectionHeader title={t('propertyDeletion.exportsTitle')} />
      {periods.length > 1 && (
        <Field label={yearsLabel} hint={t('propertyDeletion.yearsHint')}>
          <Row isWrapping role="radiogroup" aria-label={yearsLabel}>
            {periods.map((period) => (
              <Chip
                key={period.from}
                role="radio"
                label={formatYears(period)}
                isSelected={period === selectedPeriod}
                aria-checked={period === selectedPeriod}
                onPress={() => setSelectedStartDate(period.from)}
              />
            ))}
          </Row>
        </Field>
      )}
      <CsvDialectPicker value={dialect} onChange={setDialect} />
      <ExportList
        propertyId={property.id}
        period={{ startDate: selectedPeriod.from, endDate: selectedPeriod.to }}
        dialect={dialect}
        hasGuestBook={isRegistrationSetUp(property)}
      />
    </>
  );
}
