import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CloseButton,
  DiscardGuard,
  EmptyState,
  FormLayout,
  HeaderButton,
  ListCard,
  QueryContent,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { playSuccessHaptic } from '../../../device/haptics';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildBulkEdit, useGapsQuery, useRateEditsQuery } from '../../../queries/rates';
import { useUnitsQuery } from '../../../queries/units';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { radii } from '../../../theme';
import {
  createBulkEditSchema,
  getBulkEditValues,
  getNextEditValues,
  PRICE_MODES,
} from '../bulkEditForm';
import { ApplyBar } from '../components/ApplyBar';
import { BulkEditResult } from '../components/BulkEditResult';
import { PreviewCard } from '../components/PreviewCard';
import { PriceFields } from '../components/PriceFields';
import { RateEditRow } from '../components/RateEditRow';
import { CopyLastYearRow, GapsRow } from '../components/RateRows';
import { RestrictionFields } from '../components/RestrictionFields';
import { SelectionCard } from '../components/SelectionCard';
import { proposeCopyRange } from '../dateRanges';

/**
 * The optional route parameters are `unitIds`, `priceMode`, and either `ranges` or `from` and `to`.
 * Without them, every active unit and no date is selected.
 */
export function BulkEditScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { name } = useCurrentProperty();
  const unitsQuery = useUnitsQuery();
  const params = route.params ?? {};
  const historyButton = (
    <HeaderButton
      icon="history"
      label={t('rateEdits.title')}
      onPress={() => navigation.navigate('RateEdits')}
    />
  );

  function renderContent(allUnits) {
    const units = allUnits.filter(({ id, active }) => active || params.unitIds?.includes(id));
    if (units.length > 0) return <BulkEditForm params={params} units={units} allUnits={allUnits} />;
    return (
      <EmptyState
        icon="bed-outline"
        title={t('bulkEdit.noUnitsTitle')}
        message={t('bulkEdit.noUnitsMessage')}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('bulkEdit.title')}
          subtitle={name}
          left={<CloseButton />}
          right={historyButton}
        />
      }
    >
      <QueryContent query={unitsQuery} skeleton={<BulkEditSkeleton />}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}

function BulkEditForm({ params, units, allUnits }) {
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const today = useToday();
  const { from, to = from } = params;
  const { form, mutation, submitForm } = useMutationForm({
    schema: createBulkEditSchema(property.currency),
    defaultValues: getBulkEditValues({
      unitIds: params.unitIds ?? units.map((unit) => unit.id),
      ranges: params.ranges ?? (from ? [{ from, to }] : []),
      priceMode: params.priceMode,
    }),
    ...buildBulkEdit(property.id),
    onSuccess: () => playSuccessHaptic(),
  });
  const { control } = form;

  function startNextEdit() {
    form.reset(getNextEditValues(form.getValues()));
    mutation.reset();
  }

  /** Opens the Calendar on the first changed day that is not past, or else on the first. */
  function showEditedDates() {
    const dates = mutation.data.dayResults.map((day) => day.date);
    const date = dates.find((day) => day >= today) ?? dates[0];
    navigation.popTo('Tabs', { screen: 'Calendar', params: { date } });
  }

  return (
    <>
      <DiscardGuard control={control} isSaved={mutation.isSuccess} />
      {mutation.isSuccess ? (
        <BulkEditResult
          request={mutation.hasKeptFirstResult ? null : mutation.variables}
          result={mutation.data}
          units={allUnits}
          onEditMore={startNextEdit}
          onUndone={mutation.reset}
          onDone={showEditedDates}
        />
      ) : (
        <FormLayout
          footer={<ApplyBar control={control} mutation={mutation} onApply={submitForm} />}
        >
          <SelectionCard control={control} units={units} />
          <ListCard>
            <PriceFields control={control} />
            <RestrictionFields control={control} />
          </ListCard>
          <PreviewCard control={control} units={units} />
          <ShortcutCard form={form} units={allUnits} />
        </FormLayout>
      )}
    </>
  );
}

/** The last edit, the copy of last year, and the gaps if there are any. */
function ShortcutCard({ form, units }) {
  const today = useToday();
  const { data: edits } = useRateEditsQuery();
  const { data: gaps } = useGapsQuery();
  const priceMode = useWatch({ control: form.control, name: 'priceMode' });
  const lastEdit = edits?.items.find((edit) => !edit.undoneAt);
  const offersCopy = Boolean(edits?.lastPricedDate) && !PRICE_MODES[priceMode].isCopy;
  const hasGaps = gaps?.length > 0;
  if (!lastEdit && !offersCopy && !hasGaps) return null;

  function startCopy() {
    const options = { shouldDirty: true };
    form.setValue('priceMode', 'lastYearPlus', options);
    form.setValue('changes.priceChangePct', '', options);
    if (form.getValues('ranges').length === 0) {
      form.setValue('ranges', [proposeCopyRange(edits.lastPricedDate, today)], options);
    }
  }

  return (
    <ListCard>
      {lastEdit && <RateEditRow edit={lastEdit} units={units} isLastEdit />}
      {offersCopy && <CopyLastYearRow onPress={startCopy} />}
      {hasGaps && <GapsRow count={gaps.length} />}
    </ListCard>
  );
}

function BulkEditSkeleton() {
  return (
    <Skeleton>
      {[3, 2].map((rowCount) => (
        <Card key={rowCount}>
          {Array.from({ length: rowCount }, (_, index) => (
            <SkeletonBlock key={index} height={40} radius={radii.control} />
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}
