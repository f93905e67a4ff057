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
import { useImportProgressQuery } from '../../../queries/imports';
import { useTheme } from '../../../theme';

export function ImportProgress({ file, preview }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: progress } = useImportProgressQuery();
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
