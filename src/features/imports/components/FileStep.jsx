import { useTranslation } from 'react-i18next';

import { FileCard } from './FileCard';
import {
  BottomBar,
  Button,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  ScreenScrollView,
  StepHeading,
  Text,
} from '../../../components';
import { TILES_BY_LAYOUT } from '../layouts';
import { describeFileError } from '../problemMessages';

export function FileStep({ flow }) {
  const { t } = useTranslation();
  const { file, preview, previewMutation } = flow;
  return (
    <>
      <ScreenScrollView>
        <StepHeading title={t('imports.file.title')} message={t('imports.file.message')} />
        {preview && <FileCard file={file} preview={preview} onPress={flow.showNextStep} />}
        <ListCard>
          {Object.entries(TILES_BY_LAYOUT).map(([layout, tile]) => (
            <ListRow
              key={layout}
              leading={<IconTile {...tile} />}
              title={t(`imports.layouts.${layout}.name`)}
              subtitle={t(`imports.layouts.${layout}.instructions`)}
            />
          ))}
        </ListCard>
        <Text variant="caption" color="textMuted" isCentered>
          {t('imports.file.limits')}
        </Text>
      </ScreenScrollView>
      <BottomBar>
        {previewMutation.error && (
          <Notice title={file.name} message={describeFileError(previewMutation.error)} />
        )}
        <Button
          icon="file-upload-outline"
          label={file ? t('imports.file.chooseAnother') : t('imports.file.choose')}
          requiresConnection
          onPress={flow.pickFile}
        />
      </BottomBar>
    </>
  );
}
