import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from './CardList';
import { ChoiceLabel } from './ChoiceLabel';
import { FileCard } from './FileCard';
import { ReadingSkeleton } from './ReadingSkeleton';
import { StepFooter } from './StepFooter';
import {
  Button,
  ListCard,
  ListRow,
  MultiOptionSheet,
  Notice,
  QueryContent,
  StepHeading,
} from '../../../components';
import { useUnitsQuery } from '../../../queries/units';

export function UnitsStep({ flow }) {
  return (
    <QueryContent query={useUnitsQuery()} skeleton={<ReadingSkeleton />}>
      {(units) => <ListingMatcher flow={flow} units={units} />}
    </QueryContent>
  );
}

function ListingMatcher({ flow, units }) {
  const { t } = useTranslation();
  const { file, preview, options } = flow;
  const [selectedName, setSelectedName] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenUnitIds = new Map(Object.entries(options.unitIdsByListing ?? {}));
  const listings = preview.listings.map((listing) => ({
    ...listing,
    unitIds: chosenUnitIds.get(listing.name) ?? listing.unitIds,
  }));
  const hasUnmatchedListing = listings.some(({ unitIds }) => unitIds.length === 0);

  function openListing({ name }) {
    setSelectedName(name);
    setIsSheetOpen(true);
  }

  function selectUnits(unitIds) {
    flow.changeOptions({
      unitIdsByListing: { ...options.unitIdsByListing, [selectedName]: unitIds },
    });
  }

  return (
    <>
      <CardList
        items={listings}
        renderCard={(listing) => (
          <ListingCard listing={listing} units={units} onPress={() => openListing(listing)} />
        )}
      >
        <FileCard file={file} preview={preview} />
        <StepHeading title={t('imports.units.title')} message={t('imports.units.message')} />
      </CardList>
      <StepFooter flow={flow}>
        {hasUnmatchedListing && <Notice tint="amber" message={t('imports.units.unmatched')} />}
      </StepFooter>
      <MultiOptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={selectedName || t('imports.units.unnamed')}
        options={units.map((unit) => ({
          value: unit.id,
          label: unit.name,
          description: t('imports.units.capacity', { count: unit.maxGuests }),
        }))}
        values={listings.find(({ name }) => name === selectedName)?.unitIds ?? []}
        onChange={selectUnits}
        footer={<Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />}
      />
    </>
  );
}

function ListingCard({ listing: { name, rowCount, unitIds }, units, onPress }) {
  const { t } = useTranslation();

  function describeUnits() {
    if (unitIds.length === 0) return t('imports.units.choose');
    const onlyUnit = unitIds.length === 1 && units.find(({ id }) => id === unitIds[0]);
    return onlyUnit ? onlyUnit.name : t('imports.units.unitCount', { count: unitIds.length });
  }

  return (
    <ListCard>
      <ListRow
        title={name || t('imports.units.unnamed')}
        subtitle={t('imports.reservationCount', { count: rowCount })}
        accessory={
          <ChoiceLabel label={describeUnits()} tint={unitIds.length > 0 ? 'green' : 'amber'} />
        }
        onPress={onPress}
      />
    </ListCard>
  );
}
