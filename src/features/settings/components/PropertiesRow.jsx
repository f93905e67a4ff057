import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';
import { usePropertiesQuery } from '../../../queries/properties';

export function PropertiesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: properties } = usePropertiesQuery();
  return (
    <ListRow
      leading={<IconTile icon="home-city-outline" />}
      title={t('properties.title')}
      value={properties?.length}
      onPress={() => navigation.navigate('Properties')}
    />
  );
}
