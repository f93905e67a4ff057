import { useTranslation } from 'react-i18next';

import { FileCard } from './FileCard';
import { LayoutIcon } from './LayoutIcon';
import {
  BottomBar,
  Button,
  ListCard,
  ListRow,
  Notice,
  ScreenScrollView,
  StepHeading,
  Text,
} from '../../../components';
import { describeFileError } from '../problemMessages';

const LAYOUTS = ['booking', 'airbnb', 'spreadsheet', 'keyrack'];

export function FileStep({ flow }) {
  const { t } = useTranslation();
  const { file, preview, previewMutation } = flow;
  return (
    <>
      <ScreenScrollView>
        <StepHeading title={t('imports.file.title')} message={t('imports.file.message')} />
        {preview && <FileCard file={file} preview={preview} onPress={flow.showNextStep} />}
        <ListCard>
          {LAYOUTS.map((layout) => (
            <ListRow
              key={layout}
              leading={<LayoutIcon layout={layout} />}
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
