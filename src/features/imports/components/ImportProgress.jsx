import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { FileCard } from './FileCard';
import {
  Card,
  Column,
  EmptyState,
  ProgressBar,
  Row,
  ScreenScrollView,
  Text,
} from '../../../components';
import { fetchImportProgress } from '../../../services/imports';
import { useTheme } from '../../../theme';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

const POLL_INTERVAL_MS = 700;

export function ImportProgress({ file, preview }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const property = useCurrentProperty();
  const { data: progress } = useQuery({
    queryKey: ['property', property.id, 'importProgress'],
    queryFn: () => fetchImportProgress(property.id),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    // The server reports no progress while it commits, which must not empty the bar.
    structuralSharing: (previous, next) => (previous && next.totalCount === 0 ? previous : next),
  });
  const isSaving = progress?.totalCount > 0;
  const status = isSaving ? t('imports.progress.saved', progress) : t('imports.progress.checking');
  return (
    <ScreenScrollView>
      <Column>
        <EmptyState
          icon="file-import-outline"
          title={t('imports.progress.title')}
          message={t('imports.progress.message')}
        />
      </Column>
      <Card accessible role="progressbar" aria-label={status}>
        <Row isSpread>
          <Text variant="title" isTabular>
            {status}
          </Text>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </Row>
        <ProgressBar fraction={isSaving ? progress.savedCount / progress.totalCount : 0} />
      </Card>
      <FileCard file={file} preview={preview} />
    </ScreenScrollView>
  );
}
