import { useTranslation } from 'react-i18next';

import { Button, Column, Notice, Text } from '../../../../components';

export function RebookingOffer({ reservation, resultMessage, actions, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tint="green" title={resultMessage} />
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
