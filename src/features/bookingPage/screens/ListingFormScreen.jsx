import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmptyState, SaveForm, SwitchCard } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildListingUpdate } from '../../../queries/bookingPage';
import { PageFormScreen } from '../components/PageFormScreen';
import { PhotoCard } from '../components/PhotoCard';
import {
  buildTranslatedShape,
  getTranslatedValues,
  TranslatedFields,
} from '../components/TranslatedFields';

const TEXT_FIELDS = [
  { name: 'title', maxLength: 80 },
  { name: 'highlights', maxLength: 80 },
  { name: 'description', maxLength: 2000, isMultiline: true },
];

const listingSchema = z.object({ isOffered: z.boolean(), ...buildTranslatedShape(TEXT_FIELDS) });

export function ListingFormScreen({ route }) {
  const { t } = useTranslation();
  const { listingId, name } = route.params;
  return (
    <PageFormScreen title={name}>
      {({ listings }) => {
        const listing = listings.find(({ id }) => id === listingId);
        return listing ? (
          <ListingForm listing={listing} />
        ) : (
          <EmptyState icon="door" tint="grey" title={t('bookingPage.listing.missing')} />
        );
      }}
    </PageFormScreen>
  );
}

function ListingForm({ listing }) {
  const { t } = useTranslation();
  const mutationForm = useMutationForm({
    schema: listingSchema,
    defaultValues: {
      isOffered: listing.offeredUnitCount > 0,
      ...getTranslatedValues(TEXT_FIELDS, listing),
    },
    ...buildListingUpdate(listing.id),
  });
  const { control } = mutationForm.form;
  return (
    <SaveForm {...mutationForm} successMessage={t('bookingPage.saved')}>
      <SwitchCard control={control} name="isOffered" label={t('bookingPage.listing.isOffered')} />
      <PhotoCard photos={listing.photos} listingId={listing.id} />
      <TranslatedFields
        control={control}
        title={t('bookingPage.content.texts')}
        fields={TEXT_FIELDS}
        textKey="bookingPage.listing"
        placeholders={{ title: listing.name }}
      />
    </SaveForm>
  );
}
