import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  AccessoryRow,
  BottomBar,
  Button,
  DiscardGuard,
  ErrorNotice,
  FormScreen,
  Notice,
  NoticeButton,
  QueryContent,
  showSuccessToast,
  Skeleton,
  SkeletonCard,
  Text,
  TextButton,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildUnitReordering, useUnitsQuery } from '../../../queries/units';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { isUnknownOutcome } from '../../../utils/errorMessages';
import { SortableUnitList } from '../components/SortableUnitList';
import { listUnitIdsByName } from '../unitOrder';

const MIN_HINT_WIDTH = 180;
const orderSchema = z.object({
  unitIds: z.array(z.string()),
  previousUnitIds: z.array(z.string()).nullable(),
});

function getOrderValues(unitIds) {
  return { unitIds, previousUnitIds: unitIds };
}

export function ReorderUnitsScreen({ navigation }) {
  const { t } = useTranslation();
  const unitsQuery = useUnitsQuery();
  return (
    <FormScreen title={t('units.reorder.title')}>
      <QueryContent
        query={unitsQuery}
        skeleton={
          <Skeleton>
            <SkeletonCard rowCount={6} />
          </Skeleton>
        }
      >
        {/* The order must name every unit, so one that is added on another phone restarts the form. */}
        {(units) => <OrderForm key={units.length} units={units} onSaved={navigation.goBack} />}
      </QueryContent>
    </FormScreen>
  );
}

function OrderForm({ units, onSaved }) {
  const { t } = useTranslation();
  const propertyId = useCurrentProperty().id;
  const { form, mutation, submitForm } = useMutationForm({
    schema: orderSchema,
    defaultValues: getOrderValues(units.map((unit) => unit.id)),
    ...buildUnitReordering(propertyId),
    onError: updatePreviousOrder,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'unitIds' });

  function updatePreviousOrder(error) {
    if (error.code === 'version_conflict') {
      form.setValue('previousUnitIds', error.details.latestUnitIds);
    } else if (isUnknownOutcome(error)) {
      // The stored order can now be the user's own, which is no conflict.
      form.setValue('previousUnitIds', null);
    }
  }

  function loadLatestOrder() {
    form.reset(getOrderValues(mutation.error.details.latestUnitIds));
    mutation.reset();
  }

  function renderError() {
    if (fieldState.error) return <Notice message={fieldState.error.message} />;
    if (mutation.error?.code !== 'version_conflict') return <ErrorNotice error={mutation.error} />;
    return (
      <Notice
        tint="amber"
        title={t('reservationForm.conflict.title')}
        message={t('units.reorder.conflict')}
      >
        <NoticeButton
          label={t('units.reorder.useLatest')}
          color="amber"
          onPress={loadLatestOrder}
        />
      </Notice>
    );
  }

  useAfterSuccess(mutation, () => {
    showSuccessToast(t('units.reorder.saved'));
    onSaved();
  });

  return (
    <>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      <AccessoryRow
        minTextWidth={MIN_HINT_WIDTH}
        accessory={
          <TextButton
            icon="sort-alphabetical-ascending"
            label={t('units.reorder.sortByName')}
            onPress={() => field.onChange(listUnitIdsByName(units))}
          />
        }
        style={styles.toolbar}
      >
        <Text variant="secondary" color="textSecondary">
          {t('units.reorder.hint')}
        </Text>
      </AccessoryRow>
      <SortableUnitList units={units} unitIds={field.value} onChange={field.onChange} />
      <BottomBar>
        {renderError()}
        <Button
          label={t('units.reorder.submit')}
          requiresConnection
          isLoading={mutation.isPending}
          onPress={submitForm}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
