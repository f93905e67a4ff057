import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  ErrorNotice,
  ListCard,
  ListRow,
  SearchField,
  Sheet,
  showSuccessToast,
  Text,
  useOpeningCount,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import {
  buildContactMerge,
  buildDuplicateDismissal,
  useContactSuggestions,
} from '../../../queries/contacts';
import { appendCountryFlag } from '../../../utils/countries';
import { formatDate } from '../../../utils/dateFormats';
import { findFieldErrorMessage } from '../../../utils/errorMessages';
import { joinDetails } from '../../../utils/text';

const MAX_RESULT_COUNT = 5;

/** Compares `contact` with the proposed `duplicate`, or with one that the user searches for. */
export function MergeSheet(props) {
  const openingCount = useOpeningCount(props.isOpen);
  return openingCount > 0 && <OpenedMergeSheet key={openingCount} {...props} />;
}

function OpenedMergeSheet({ contact, duplicate, isOpen, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [chosenContact, setChosenContact] = useState(duplicate);
  const results = useContactSuggestions(searchText, MAX_RESULT_COUNT).filter(
    ({ id }) => id !== contact.id,
  );
  const merge = useWrite({
    ...buildContactMerge(contact.id),
    onSuccess: () => closeWithToast(t('duplicates.merged')),
  });
  const dismissal = useWrite({
    ...buildDuplicateDismissal(contact.id),
    onSuccess: () => closeWithToast(t('duplicates.dismissed')),
  });

  function closeWithToast(message) {
    showSuccessToast(message);
    onClose();
  }

  if (!chosenContact) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title={t('duplicates.searchTitle')}>
        <SearchField placeholder={t('contacts.searchPlaceholder')} onSearch={setSearchText} />
        {results.length > 0 ? (
          <ListCard>
            {results.map((result) => (
              <PersonRow key={result.id} person={result} onPress={() => setChosenContact(result)} />
            ))}
          </ListCard>
        ) : (
          <Text color="textSecondary">
            {searchText
              ? t('common.noMatches')
              : t('duplicates.searchHint', { name: contact.name })}
          </Text>
        )}
      </Sheet>
    );
  }

  const error = merge.error ?? dismissal.error;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('duplicates.title')}>
      <ListCard>
        <PersonRow person={contact} />
        <PersonRow person={chosenContact} />
      </ListCard>
      <Text variant="secondary" color="textSecondary">
        {t('duplicates.explanation', { name: contact.name })}
      </Text>
      <ErrorNotice
        error={error}
        message={error && findFieldErrorMessage(error) && t('duplicates.gone')}
      />
      <ButtonRow>
        <Button
          label={duplicate ? t('duplicates.dismiss') : t('common.back')}
          variant="neutral"
          requiresConnection={Boolean(duplicate)}
          disabled={merge.isPending}
          isLoading={dismissal.isPending}
          onPress={() => (duplicate ? dismissal.mutate(duplicate.id) : setChosenContact(null))}
        />
        <Button
          label={t('duplicates.confirmMerge')}
          requiresConnection
          disabled={dismissal.isPending}
          isLoading={merge.isPending}
          onPress={() => merge.mutate(chosenContact.id)}
        />
      </ButtonRow>
    </Sheet>
  );
}

function PersonRow({ person, onPress }) {
  const { t } = useTranslation();
  const { name, country, phone, email, stayCount, latestArrival } = person;
  const stays = latestArrival
    ? joinDetails(t('contacts.stayCount', { count: stayCount }), formatDate(latestArrival))
    : t('contacts.noStays');
  return (
    <ListRow
      title={appendCountryFlag(name, country)}
      subtitle={[phone, email, stays].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
