import { useTranslation } from 'react-i18next';

import { Button, Column, Text } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useCurrentProperty } from '../../../session/currentProperty';
import { createStyles, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';

/** The code of an invite that was just issued, with a button that shares it. */
export function InviteCodePanel({ invite }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useDeviceServices();
  const propertyName = useCurrentProperty().name;
  const { inviteCode, inviteUrl, expiresAt } = invite;
  const shareMessage = t('team.code.shareMessage', { propertyName, inviteCode, inviteUrl });

  return (
    <Column gap="md">
      <Column gap="xs" style={styles.frame}>
        <Text variant="captionStrong" color="textSecondary">
          {t('team.code.label')}
        </Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit isCentered selectable>
          {inviteCode}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('team.code.validity', { date: formatDate(expiresAt) })}
        </Text>
      </Column>
      <Button
        label={t('team.code.share')}
        icon="share-variant-outline"
        variant="tinted"
        onPress={() => sharing.shareText(shareMessage)}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t('team.code.hint')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryMuted,
    borderRadius: radii.control,
    backgroundColor: colors.primarySubtle,
  },
}));
