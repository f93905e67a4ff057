import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '../../../components';
import { formatDate } from '../../../utils/dateFormats';
import { getDateInTimeZone } from '../../../utils/dates';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { useDocumentCopiesQuery } from '../hooks/useDocumentCopyQueries';

/** Opens the kept copy of a guest's document. It renders nothing if there is none. */
export function DocumentCopyCard({ guestId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCurrentProperty();
  const copy = useDocumentCopiesQuery(guestId).data?.items[0];
  if (!copy) return null;

  const date = formatDate(getDateInTimeZone(new Date(copy.createdAt), timeZone));
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="card-account-details-outline" tint="purple" />}
        title={t('documentCopy.title')}
        subtitle={t('documentCopy.keptOn', { date })}
        onPress={() => navigation.navigate('DocumentCopy', { copyId: copy.id })}
      />
    </ListCard>
  );
}
