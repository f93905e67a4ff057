import { useTranslation } from 'react-i18next';

import { PropertyOption } from './PropertyOption';
import { Button, Column } from '../../../components';
import { usePropertiesQuery } from '../hooks/usePropertiesQuery';

export function PropertySwitcher({ onSelect, onManage }) {
  const { t } = useTranslation();
  const { data: properties = [] } = usePropertiesQuery();
  return (
    <>
      <Column role="radiogroup" aria-label={t('properties.title')}>
        {properties.map((property) => (
          <PropertyOption key={property.id} property={property} onSelect={onSelect} />
        ))}
      </Column>
      <Button label={t('properties.manage')} variant="tinted" onPress={onManage} />
    </>
  );
}
