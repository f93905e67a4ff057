import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconTile, Row, Text } from '../../../components';
import { useNotificationPermission } from '../../../queries/device';

const APPEARANCES_BY_PERMISSION = {
  undetermined: { icon: 'bell-ring-outline', tint: 'green', buttonVariant: 'primary' },
  denied: { icon: 'bell-off-outline', tint: 'amber', buttonVariant: 'tinted' },
};

/** Gives the reason for the permission and a way to grant it. It renders nothing once granted. */
export function PermissionCard({ style }) {
  const { t } = useTranslation();
  const { permission, enableNotifications } = useNotificationPermission();
  const appearance = APPEARANCES_BY_PERMISSION[permission];
  if (!appearance) return null;

  const textKey = `notifications.permission.${permission}`;
  return (
    <Card style={style}>
      <Row gap="md" style={styles.reason}>
        <IconTile icon={appearance.icon} tint={appearance.tint} />
        <Column gap="xs" isFlexible>
          <Text variant="title">{t(`${textKey}.title`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`${textKey}.message`)}
          </Text>
        </Column>
      </Row>
      <Button
        label={t(`${textKey}.action`)}
        variant={appearance.buttonVariant}
        onPress={enableNotifications}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ reason: { alignItems: 'flex-start' } });
