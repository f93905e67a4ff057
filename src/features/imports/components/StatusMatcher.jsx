import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceLabel } from './ChoiceLabel';
import { ListRow, OptionSheet, SettingsGroup, Text } from '../../../components';

const STATUSES = ['confirmed', 'checked_out', 'cancelled', 'no_show'];

/** Maps each of `preview.statusNames` to a status. */
export function StatusMatcher({ flow }) {
  const { t } = useTranslation();
  const [selectedName, setSelectedName] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { statusesByName = {} } = flow.options;
  const chosenStatuses = new Map(Object.entries(statusesByName));
  const statusNames = flow.preview.statusNames.map((item) => ({
    ...item,
    status: chosenStatuses.get(item.name) ?? item.status,
  }));
  const getStatusLabel = (status) => t(`reservations.status.${status}`);

  function openSheet(name) {
    setSelectedName(name);
    setIsSheetOpen(true);
  }

  return (
    <>
      <SettingsGroup title={t('imports.statuses.title')}>
        {statusNames.map(({ name, rowCount, status }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={t('imports.reservationCount', { count: rowCount })}
            accessory={
              <ChoiceLabel
                label={status ? getStatusLabel(status) : t('imports.statuses.choose')}
                tint={status ? 'green' : 'amber'}
              />
            }
            onPress={() => openSheet(name)}
          />
        ))}
      </SettingsGroup>
      <Text variant="secondary" color="textSecondary">
        {t('imports.statuses.hint')}
      </Text>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={selectedName}
        options={STATUSES.map((value) => ({ value, label: getStatusLabel(value) }))}
        value={statusNames.find(({ name }) => name === selectedName)?.status}
        onChange={(status) =>
          flow.changeOptions({ statusesByName: { ...statusesByName, [selectedName]: status } })
        }
      />
    </>
  );
}
