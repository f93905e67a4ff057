import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, HeaderTitle, Icon, ScreenHeader, Sheet, Touchable } from '../components';
import { usePropertyDaysQuery } from '../queries/dashboard';
import { usePropertiesQuery } from '../queries/properties';
import { sizes } from '../theme';
import { useCurrentProperty } from './currentProperty';
import { PropertyOption } from './PropertyOption';

/** The header of a tab: its title above the current property's name, which opens the switcher. */
export function PropertyHeader({ title, left, right }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const closeSwitcher = () => setIsSwitcherOpen(false);

  function openProperties() {
    closeSwitcher();
    navigation.navigate('Properties');
  }

  return (
    <ScreenHeader left={left} right={right}>
      <Touchable
        aria-label={t('properties.switcherLabel', { title, name: property.name })}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.button}
      >
        <HeaderTitle
          title={title}
          subtitle={property.name}
          subtitleAccessory={<Icon name="chevron-down" size={16} color="onHeaderMuted" />}
        />
      </Touchable>
      <Sheet isOpen={isSwitcherOpen} onClose={closeSwitcher} title={t('properties.switch')}>
        <PropertySwitcher onSelect={closeSwitcher} onManage={openProperties} />
      </Sheet>
    </ScreenHeader>
  );
}

function PropertySwitcher({ onSelect, onManage }) {
  const { t } = useTranslation();
  const { data: properties = [] } = usePropertiesQuery();
  const { data: days } = usePropertyDaysQuery({ enabled: properties.length > 1 });
  return (
    <>
      <Column role="radiogroup" aria-label={t('properties.title')}>
        {properties.map((property) => (
          <PropertyOption
            key={property.id}
            property={property}
            day={days?.find((day) => day.propertyId === property.id)}
            onSelect={onSelect}
          />
        ))}
      </Column>
      <Button label={t('properties.manage')} variant="tinted" onPress={onManage} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
