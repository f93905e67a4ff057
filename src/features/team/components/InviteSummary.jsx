import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoleRow } from './RoleOptions';
import {
  Column,
  IconTile,
  ListCard,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';

const ICON_SIZE = 88;

export function InviteSummary({ preview }) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <Column gap="md" style={styles.introduction}>
        <IconTile icon="home-city-outline" size={ICON_SIZE} isRound />
        <Text role="heading" variant="figure" isCentered>
          {preview.propertyName}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('acceptInvite.invitedBy', { name: preview.inviterName })}
        </Text>
      </Column>
      <SectionHeader title={t('acceptInvite.role')} />
      <ListCard>
        <RoleRow memberRole={preview.role} />
      </ListCard>
    </ScreenScrollView>
  );
}

export function InviteSummarySkeleton() {
  return (
    <Skeleton>
      <Column gap="md" style={styles.introduction}>
        <SkeletonBlock width={ICON_SIZE} height={ICON_SIZE} radius={ICON_SIZE / 2} />
        <SkeletonBlock width="45%" height={28} />
        <SkeletonBlock width="75%" height={20} />
      </Column>
      <SkeletonCard rowCount={1} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingVertical: spacing.xxl },
});
