import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, SettingsGroup, TextButton } from '../../../components';
import { useCurrentProperty, useHasPermission } from '../../../session/currentProperty';
import { usePreferencesStore } from '../../../stores/preferencesStore';

const STEPS = [
  { name: 'import', icon: 'file-import-outline', tint: 'blue', routeName: 'Import' },
  { name: 'channels', icon: 'sync', tint: 'purple', routeName: 'Channels' },
  { name: 'rates', icon: 'tag-outline', tint: 'amber', routeName: 'BulkEdit' },
  { name: 'team', icon: 'account-group-outline', tint: 'green', routeName: 'Team' },
];

function setPinnedProperty(firstStepsPropertyId) {
  usePreferencesStore.setState({ firstStepsPropertyId });
}

/**
 * Leads an owner to the set-up screens until the property has a reservation. Some steps create
 * reservations, so opening a step pins the list until the owner hides it.
 */
export function FirstSteps({ dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageProperty = useHasPermission('manage_property');
  const propertyId = useCurrentProperty().id;
  const isPinned = usePreferencesStore((state) => state.firstStepsPropertyId === propertyId);
  const hasReservations = dashboard.newestReservations.length > 0;
  if (!canManageProperty || (hasReservations && !isPinned)) return null;

  function openStep(routeName) {
    setPinnedProperty(propertyId);
    navigation.navigate(routeName);
  }

  return (
    <SettingsGroup
      title={t('dashboard.firstSteps.title')}
      action={
        hasReservations && (
          <TextButton
            label={t('dashboard.firstSteps.hide')}
            isInline
            onPress={() => setPinnedProperty(null)}
          />
        )
      }
    >
      {STEPS.map(({ name, icon, tint, routeName }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tint={tint} />}
          title={t(`dashboard.firstSteps.${name}.title`)}
          subtitle={t(`dashboard.firstSteps.${name}.hint`)}
          onPress={() => openStep(routeName)}
        />
      ))}
    </SettingsGroup>
  );
}
