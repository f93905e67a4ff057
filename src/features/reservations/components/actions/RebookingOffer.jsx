import { useTranslation } from 'react-i18next';

import { Button, Column, Text } from '../../../../components';

export function RebookingOffer({ reservation, actions, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">{t('reservations.rebooking.message')}</Text>
      <Column gap="sm">
        <Button
          icon="calendar-refresh-outline"
          label={t('reservations.actions.book_again')}
          onPress={() => actions.runAction('book_again', reservation)}
        />
        <Button label={t('reservations.rebooking.decline')} variant="neutral" onPress={onClose} />
      </Column>
    </>
  );
}
