import { useQueryClient } from '@tanstack/react-query';
import { isToday } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useIsOffline } from '../stores/connectionStore';
import { createStyles, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { formatDate } from '../utils/dateFormats';

function describeDataAge(t, dataUpdatedAt) {
  const timestamp = new Date(dataUpdatedAt).toISOString();
  const values = { time: formatDate(timestamp, 'time'), date: formatDate(timestamp) };
  return isToday(dataUpdatedAt) ? t('offline.updatedAt', values) : t('offline.updatedOn', values);
}

/** `dataUpdatedAt` is the time at which the screen's data was loaded, in epoch milliseconds. */
export function OfflineBanner({ dataUpdatedAt = 0 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const queryClient = useQueryClient();
  const isCompact = useIsCompactLayout();
  if (!useIsOffline()) return null;

  const retryProps = {
    label: t('common.retry'),
    color: 'amber',
    onPress: () => queryClient.invalidateQueries(),
  };

  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="amber" />
      <Column isFlexible>
        <Row isWrapping>
          <Text variant="label" color="amber">
            {t('offline.title')}
          </Text>
          {dataUpdatedAt > 0 && (
            <Text variant="secondary" color="amber">
              {describeDataAge(t, dataUpdatedAt)}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="amber">
          {t('offline.writesDisabled')}
        </Text>
      </Column>
      {isCompact ? (
        <IconButton icon="refresh" style={styles.retryIcon} {...retryProps} />
      ) : (
        <TextButton isInline {...retryProps} />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.tints.amber.background,
  },
  retryIcon: { margin: -spacing.sm },
}));
