import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmAction, FormScreen } from '../../../components';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useCurrentProperty } from '../../../session/currentProperty';
import { ChangesStep } from '../components/ChangesStep';
import { ColumnsStep } from '../components/ColumnsStep';
import { EncodingStep } from '../components/EncodingStep';
import { FileStep } from '../components/FileStep';
import { ImportProgress } from '../components/ImportProgress';
import { ImportResult } from '../components/ImportResult';
import { PreviewStep } from '../components/PreviewStep';
import { QuestionsStep } from '../components/QuestionsStep';
import { ReadingSkeleton } from '../components/ReadingSkeleton';
import { StepIndicator } from '../components/StepIndicator';
import { UnitsStep } from '../components/UnitsStep';
import { useImportFlow } from '../hooks/useImportFlow';

const STEP_COMPONENTS = {
  file: FileStep,
  encoding: EncodingStep,
  columns: ColumnsStep,
  questions: QuestionsStep,
  units: UnitsStep,
  changes: ChangesStep,
  preview: PreviewStep,
};

export function ImportScreen() {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const isFocused = useIsFocused();
  const flow = useImportFlow();
  const { step, previewMutation, importMutation } = flow;
  const hasStarted = importMutation.isPending || importMutation.isSuccess;
  useLeaveGuard(flow);
  useAndroidBack(isFocused && step !== 'file' && !hasStarted, flow.showPreviousStep);

  function renderContent() {
    if (importMutation.isSuccess) return <ImportResult flow={flow} />;
    if (importMutation.isPending) return <ImportProgress file={flow.file} preview={flow.preview} />;
    if (previewMutation.isPending) return <ReadingSkeleton />;
    const Step = STEP_COMPONENTS[step];
    return <Step flow={flow} />;
  }

  return (
    <FormScreen title={t('imports.title')} subtitle={property.name}>
      {!hasStarted && <StepIndicator step={step} />}
      {renderContent()}
    </FormScreen>
  );
}

/** Asks before the screen is left with a file that has been read but not yet imported. */
function useLeaveGuard({ step, importMutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(step !== 'file' && !importMutation.isSuccess, async ({ data }) => {
    const context = importMutation.isPending ? 'running' : undefined;
    const isConfirmed = await confirmAction({
      icon: 'file-import-outline',
      title: t('imports.leave.title', { context }),
      message: t('imports.leave.message', { context }),
      confirmLabel: t('imports.leave.confirm'),
      cancelLabel: t('imports.leave.cancel'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
