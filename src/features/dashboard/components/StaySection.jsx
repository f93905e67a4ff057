import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StayRow } from './StayRow';
import {
  Column,
  ListCard,
  ProgressBar,
  SectionHeader,
  Text,
  TextButton,
} from '../../../components';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getStayList } from '../stayLists';

const MAX_ROW_COUNT = 5;

/** The first rows of a list. Without `emptyState`, a section that has no stays is hidden. */
export function StaySection({ dashboard, listName, today, actions, emptyState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stays, count, completedCount } = getStayList(dashboard, listName);
  if (count === 0 && !emptyState) return null;

  const title = t(`dashboard.titles.${listName}`);
  const hasProgress = completedCount !== undefined && count > 0 && dashboard.date <= today;
  const progress = hasProgress && (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        {t(`dashboard.progress.${listName}`, { completedCount, totalCount: count })}
      </Text>
      <ProgressBar fraction={completedCount / count} height={4} />
    </Column>
  );

  return (
    <Column role="group" aria-label={title} gap="md" style={styles.section}>
      <SectionHeader
        title={listName === 'newestReservations' ? title : joinDetails(title, count)}
        action={progress}
      />
      <ListCard>
        {count === 0 && emptyState}
        {stays.slice(0, MAX_ROW_COUNT).map((stay) => (
          <StayRow key={stay.id} stay={stay} listName={listName} actions={actions} />
        ))}
        {count > MAX_ROW_COUNT && (
          <TextButton
            label={t('dashboard.seeAll', { totalCount: count })}
            onPress={() => navigation.navigate('DashboardList', { date: dashboard.date, listName })}
          />
        )}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
