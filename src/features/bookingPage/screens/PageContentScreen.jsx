import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, Notice, SaveForm, Text, TextField } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildBookingPageUpdate } from '../../../queries/bookingPage';
import { createRequiredTextSchema, translateFieldError } from '../../../utils/validation';
import { PageFormScreen } from '../components/PageFormScreen';
import { PhotoCard } from '../components/PhotoCard';
import {
  buildTranslatedShape,
  getTranslatedValues,
  TranslatedFields,
} from '../components/TranslatedFields';

const TEXT_FIELDS = [
  { name: 'headline', maxLength: 80 },
  { name: 'description', maxLength: 2000, isMultiline: true },
];

const contentSchema = z.object({
  slug: createRequiredTextSchema(50)
    .toLowerCase()
    .regex(/^(?=.{3})[a-z0-9]+(-[a-z0-9]+)*$/, translateFieldError('invalidSlug')),
  ...buildTranslatedShape(TEXT_FIELDS),
});

/** The page's photos, texts and address. */
export function PageContentScreen() {
  const { t } = useTranslation();
  return (
    <PageFormScreen title={t('bookingPage.content.title')}>
      {(page) => <ContentForm page={page} />}
    </PageFormScreen>
  );
}

function ContentForm({ page }) {
  const { t } = useTranslation();
  const mutationForm = useMutationForm({
    schema: contentSchema,
    defaultValues: { slug: page.slug, ...getTranslatedValues(TEXT_FIELDS, page) },
    ...buildBookingPageUpdate(page.propertyId),
  });
  const { control } = mutationForm.form;
  return (
    <SaveForm {...mutationForm} successMessage={t('bookingPage.saved')}>
      <PhotoCard photos={page.photos} />
      <TranslatedFields
        control={control}
        title={t('bookingPage.content.texts')}
        fields={TEXT_FIELDS}
        textKey="bookingPage.content"
      />
      <AddressCard control={control} page={page} />
    </SaveForm>
  );
}

function AddressCard({ control, page }) {
  const { t } = useTranslation();
  const slug = useWatch({ control, name: 'slug' }).trim().toLowerCase();
  return (
    <Card>
      <TextField
        control={control}
        name="slug"
        label={t('bookingPage.content.slug')}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
      />
      <Text variant="secondary" color="textSecondary" isSingleLine>
        {page.url.slice(0, -page.slug.length) + slug}
      </Text>
      {page.isEnabled && slug !== page.slug && (
        <Notice tint="amber" message={t('bookingPage.content.slugWarning')} />
      )}
    </Card>
  );
}
