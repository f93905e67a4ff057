import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  EmptyState,
  FormSkeleton,
  IconTile,
  ListCard,
  ListRow,
  QueryContent,
  SaveForm,
  Switch,
  Text,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildBookingPageUpdate } from '../../../queries/bookingPage';
import { useExtrasQuery } from '../../../queries/extras';
import { useCurrentProperty } from '../../../session/currentProperty';
import { describeExtraPrice, getExtraIconName } from '../../extras/extraOptions';
import { PageFormScreen } from '../components/PageFormScreen';

const extrasSchema = z.object({ hiddenExtraIds: z.array(z.string()) });

/** Chooses which extras of the price list a guest can add. */
export function PageExtrasScreen() {
  const { t } = useTranslation();
  const extrasQuery = useExtrasQuery();

  function renderExtras(page, extras) {
    const optionalExtras = extras.filter(({ id }) => page.optionalExtraIds.includes(id));
    if (optionalExtras.length === 0) return <NoExtras />;
    return <ExtrasForm page={page} extras={optionalExtras} />;
  }

  return (
    <PageFormScreen title={t('bookingPage.extras.title')}>
      {(page) => (
        <QueryContent query={extrasQuery} skeleton={<FormSkeleton fieldCount={3} />}>
          {(extras) => renderExtras(page, extras)}
        </QueryContent>
      )}
    </PageFormScreen>
  );
}

function NoExtras() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="tag-multiple-outline"
      title={t('bookingPage.extras.emptyTitle')}
      message={t('bookingPage.extras.emptyMessage')}
    >
      <Button label={t('bookingPage.extras.open')} onPress={() => navigation.replace('Extras')} />
    </EmptyState>
  );
}

function ExtrasForm({ page, extras }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const mutationForm = useMutationForm({
    schema: extrasSchema,
    defaultValues: {
      hiddenExtraIds: page.optionalExtraIds.filter((id) => page.hiddenExtraIds.includes(id)),
    },
    ...buildBookingPageUpdate(page.propertyId),
  });
  const { field } = useController({ control: mutationForm.form.control, name: 'hiddenExtraIds' });

  function setOffered(extraId, isOffered) {
    const otherIds = field.value.filter((id) => id !== extraId);
    field.onChange(isOffered ? otherIds : [...otherIds, extraId]);
  }

  return (
    <SaveForm {...mutationForm} successMessage={t('bookingPage.saved')}>
      <Text variant="secondary" color="textSecondary">
        {t('bookingPage.extras.hint')}
      </Text>
      <ListCard>
        {extras.map((extra) => (
          <ListRow
            key={extra.id}
            leading={<IconTile icon={getExtraIconName(extra.icon)} />}
            title={extra.name}
            subtitle={describeExtraPrice(extra.price, extra.pricingUnit, currency)}
            trailing={
              <Switch
                label={extra.name}
                value={!field.value.includes(extra.id)}
                onValueChange={(isOffered) => setOffered(extra.id, isOffered)}
              />
            }
          />
        ))}
      </ListCard>
    </SaveForm>
  );
}
