import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar, Button, ErrorNotice, Row } from '../../../components';
import { describeFileError } from '../problemMessages';

/** Back and Continue, below `children`. `buttonProps` override those of Continue. */
export function StepFooter({ flow, children, ...buttonProps }) {
  const { t } = useTranslation();
  const error = flow.previewMutation.error ?? flow.importMutation.error;
  return (
    <BottomBar>
      {error && <ErrorNotice error={error} message={describeFileError(error)} />}
      {children}
      <Row gap="md">
        <Button label={t('common.back')} variant="neutral" onPress={flow.showPreviousStep} />
        <Button
          label={t('imports.continue')}
          requiresConnection
          onPress={flow.showNextStep}
          style={styles.mainButton}
          {...buttonProps}
        />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ mainButton: { flex: 1 } });
