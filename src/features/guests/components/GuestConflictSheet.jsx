import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Notice, Sheet, Text } from '../../../components';
import { i18n } from '../../../i18n';
import { getCountryName } from '../../../utils/countries';

const FORMATTERS_BY_FIELD = {
  sex: (value) => i18n.t(`guests.sex.${value}`),
  nationality: getCountryName,
  addressCountry: getCountryName,
  documentType: (value) => i18n.t(`guests.documentType.${value}`),
  documentKind: (value) => i18n.t(`registration.documentKinds.${value}`),
};

function getFieldLabel(name) {
  return i18n.t(name === 'documentKind' ? 'registration.documentKind.label' : `guestForm.${name}`);
}

function formatValue(name, value) {
  if (!value) return i18n.t('guestConflict.noValue');
  return FORMATTERS_BY_FIELD[name]?.(value) ?? value;
}

/** Shows what others changed during an edit. Closing it leaves the form as it is. */
export function GuestConflictSheet({ isOpen, onClose, conflict, onKeepChanges, onReload }) {
  const { t } = useTranslation();
  const { latestValues, ownChanges, remotelyChangedFields } = conflict;
  const ownFields = Object.keys(ownChanges);
  const hasOwnChanges = ownFields.length > 0;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('reservationForm.conflict.title')}
      subtitle={t('reservationForm.conflict.subtitle')}
    >
      <Card title={t('reservationForm.conflict.history')}>
        {remotelyChangedFields.map((name) => (
          <Column key={name}>
            <Text variant="label" color="textSecondary">
              {getFieldLabel(name)}
            </Text>
            <Text variant="title">{formatValue(name, latestValues[name])}</Text>
            {name in ownChanges && (
              <Text variant="secondary" color="amber">
                {t('guestConflict.ownValue', { value: formatValue(name, ownChanges[name]) })}
              </Text>
            )}
          </Column>
        ))}
      </Card>
      {hasOwnChanges && (
        <Notice
          tint="blue"
          icon="pencil-outline"
          title={t('reservationForm.conflict.ownChanges', {
            fields: ownFields.map(getFieldLabel).join(', '),
          })}
          message={t('reservationForm.conflict.explanation')}
        />
      )}
      <Column gap="sm">
        {hasOwnChanges && (
          <Button label={t('reservationForm.conflict.keep')} onPress={onKeepChanges} />
        )}
        <Button
          label={t('reservationForm.conflict.reload')}
          icon="refresh"
          variant={hasOwnChanges ? 'neutral' : 'primary'}
          onPress={onReload}
        />
      </Column>
    </Sheet>
  );
}
