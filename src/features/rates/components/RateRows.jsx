// The rows that Prices and Bulk edit share.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';

export function CopyLastYearRow({ onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="content-copy" tint="blue" />}
      title={t('bulkEdit.copyLastYear')}
      subtitle={t('bulkEdit.copyLastYearHint')}
      onPress={onPress}
    />
  );
}

/** `count` is undefined while the gaps load. */
export function GapsRow({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="arrow-collapse-horizontal" tint="amber" />}
      title={t('gaps.title')}
      subtitle={t('gaps.hint')}
      value={count || undefined}
      onPress={() => navigation.navigate('Gaps')}
    />
  );
}
