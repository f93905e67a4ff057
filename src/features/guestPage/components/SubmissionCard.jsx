import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CheckRow, Column, IconButton, Notice, Row, Text } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { useToday } from '../../../session/useToday';
import { useIsOffline } from '../../../stores/connectionStore';
import { createStyles, radii, spacing } from '../../../theme';
import { appendCountryFlag, getCountryName } from '../../../utils/countries';
import { formatGuestName } from '../../../utils/guestList';
import { joinDetails } from '../../../utils/text';
import { formatDateText } from '../../guests/dateText';
import { calculateAge, hasDocument } from '../../guests/guestForm';

const MIN_VALUE_WIDTH = 120;

export function SubmissionCard({ submission, isSelected, isChanged, onToggle, onCorrect }) {
  const { t } = useTranslation();
  const today = useToday();
  const isOffline = useIsOffline();
  const { panel } = usePanelStyles();
  const { birthDate, nationality, addressCountry, documentType, documentKind } = submission;
  const name = formatGuestName(submission);
  const age = calculateAge(birthDate, today);
  const documentName =
    documentType === 'other' && documentKind
      ? t(`registration.documentKinds.${documentKind}`)
      : t(`guests.documentType.${documentType}`);

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <CheckRow
          isChecked={isSelected}
          title={appendCountryFlag(name, nationality)}
          subtitle={joinDetails(
            t(`guests.sex.${submission.sex}`),
            getCountryName(nationality),
            addressCountry &&
              addressCountry !== nationality &&
              t('onlineCheckIn.livesIn', { country: getCountryName(addressCountry) }),
          )}
          onPress={onToggle}
          style={styles.name}
        />
        <IconButton
          icon="pencil-outline"
          label={t('onlineCheckIn.correctGuest', { name })}
          color={isOffline ? 'textMuted' : 'primary'}
          disabled={isOffline}
          onPress={onCorrect}
        />
      </Row>
      <Row gap="md" isWrapping style={panel}>
        {hasDocument(submission) ? (
          <ComparedValue label={documentName} value={submission.documentNumber} />
        ) : (
          <ComparedValue
            label={t('guestForm.document')}
            value={t('registration.documentKind.none')}
          />
        )}
        <ComparedValue
          label={t('guestForm.age', { count: age })}
          value={formatDateText(birthDate)}
        />
      </Row>
      {isChanged && <Notice tint="amber" message={t('onlineCheckIn.changed')} />}
      {submission.isDuplicate && <Notice tint="grey" message={t('onlineCheckIn.duplicate')} />}
    </Card>
  );
}

function ComparedValue({ label, value }) {
  const flexBasis = MIN_VALUE_WIDTH * useFontScale();
  return (
    <Column accessible style={[styles.value, { flexBasis }]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="section" isTabular>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  name: { flex: 1 },
  value: { flexGrow: 1, maxWidth: '100%' },
});

const usePanelStyles = createStyles((colors) => ({
  panel: {
    alignItems: 'flex-start',
    rowGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
