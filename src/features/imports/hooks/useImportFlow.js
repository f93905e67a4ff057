import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { showToastForError } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { playErrorHaptic, playSuccessHaptic } from '../../../device/haptics';
import { useWrite } from '../../../hooks/useWrite';
import { buildImport } from '../../../queries/imports';
import { previewImport } from '../../../services/imports';
import { useCurrentProperty } from '../../../session/currentProperty';
import { getNextStep, getPreviousStep } from '../steps';

// `isPreviewStale` is true once `options` differ from those that `preview` was made with.
const INITIAL_STATE = {
  step: 'file',
  file: null,
  options: {},
  preview: null,
  isPreviewStale: false,
};

export function useImportFlow() {
  const { id: propertyId } = useCurrentProperty();
  const { filePicker } = useDeviceServices();
  const [state, setState] = useState(INITIAL_STATE);
  const { step, file, options, preview, isPreviewStale } = state;
  const previewMutation = useMutation({ mutationFn: previewImport, onError: playErrorHaptic });
  const importMutation = useWrite({
    ...buildImport(),
    onSuccess: playSuccessHaptic,
    onError: playErrorHaptic,
  });

  useEffect(() => (file ? () => filePicker.releaseFile(file) : undefined), [file, filePicker]);

  function updateState(changes) {
    setState((currentState) => ({ ...currentState, ...changes }));
  }

  /** `getStep` takes the new preview, and returns the step to show with it. */
  function loadPreview(upload, getStep) {
    const showPreview = (result) =>
      setState({ ...upload, step: getStep(result), preview: result, isPreviewStale: false });
    previewMutation.mutate({ propertyId, ...upload }, { onSuccess: showPreview });
  }

  async function pickFile() {
    const pickedFile = await filePicker.pickFile().catch(showToastForError);
    if (!pickedFile) return;
    setState({ ...INITIAL_STATE, file: pickedFile });
    loadPreview({ file: pickedFile, options: {} }, (result) => getNextStep('file', result));
  }

  function showNextStep() {
    if (isPreviewStale) loadPreview({ file, options }, (result) => getNextStep(step, result));
    else updateState({ step: getNextStep(step, preview) });
  }

  function showPreviousStep() {
    previewMutation.reset();
    importMutation.reset();
    updateState({ step: getPreviousStep(step, preview) });
  }

  function restartFlow() {
    importMutation.reset();
    setState(INITIAL_STATE);
  }

  return {
    ...state,
    previewMutation,
    importMutation,
    pickFile,
    showNextStep,
    showPreviousStep,
    restartFlow,
    selectSheet: (sheetIndex) => loadPreview({ file, options: { sheetIndex } }, () => step),
    changeOptions: (changes) =>
      updateState({ options: { ...options, ...changes }, isPreviewStale: true }),
    startImport: () => importMutation.mutate({ propertyId, file, options }),
  };
}
