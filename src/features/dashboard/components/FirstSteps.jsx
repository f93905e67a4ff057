import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, SettingsGroup, TextButton } from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildFirstStepsHiding } from '../../../queries/dashboard';
import { usePropertyId } from '../../../stores/currentPropertyContext';
import { joinDetails } from '../../../utils/text';

const STEPS = {
  import: { icon: 'file-import-outline', tint: 'blue', routeName: 'Import' },
  channels: { icon: 'sync', tint: 'purple', routeName: 'Channels' },
  rates: { icon: 'tag-outline', tint: 'amber', routeName: 'BulkEdit' },
  registration: { icon: 'shield-account-outline', tint: 'red', routeName: 'RegistrationSettings' },
  team: { icon: 'account-group-outline', tint: 'blue', routeName: 'Team' },
};

/** Leads an owner to the open set-up steps. The server sends no step once all are done or hidden. */
export function FirstSteps({ dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hiding = useWriteAction({
    ...buildFirstStepsHiding(usePropertyId()),
    successMessage: t('dashboard.firstSteps.hidden'),
  });
  const steps = dashboard.firstSteps.filter(({ name }) => name in STEPS);
  const openSteps = steps.filter(({ isDone }) => !isDone);
  if (openSteps.length === 0) return null;

  const progress = t('dashboard.firstSteps.progress', {
    doneCount: steps.length - openSteps.length,
    totalCount: steps.length,
  });
  return (
    <SettingsGroup
      title={joinDetails(t('dashboard.firstSteps.title'), progress)}
      action={
        <TextButton
          label={t('dashboard.firstSteps.hide')}
          isInline
          requiresConnection
          disabled={hiding.isPending}
          onPress={() => hiding.runAction()}
        />
      }
    >
      {openSteps.map(({ name }) => {
        const { icon, tint, routeName } = STEPS[name];
        return (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tint={tint} />}
            title={t(`dashboard.firstSteps.${name}.title`)}
            subtitle={t(`dashboard.firstSteps.${name}.hint`)}
            onPress={() => navigation.navigate(routeName)}
          />
        );
      })}
    </SettingsGroup>
  );
}
