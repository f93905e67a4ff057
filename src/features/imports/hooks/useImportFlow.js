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
  encodingReadings: null,
  preview: null,
  isPreviewStale: false,
};

export function useImportFlow() {
  const { id: propertyId } = useCurrentProperty();
  const { filePicker } = useDeviceServices();
  const [state, setState] = useState(INITIAL_STATE);
  const { step, file, options, isPreviewStale } = state;
  const previewMutation = useMutation({ mutationFn: previewImport });
  const importMutation = useWrite({
    ...buildImport(),
    onSuccess: playSuccessHaptic,
    onError: playErrorHaptic,
  });

  useEffect(() => (file ? () => filePicker.releaseFile(file) : undefined), [file, filePicker]);

  function updateState(changes) {
    setState((currentState) => ({ ...currentState, ...changes }));
  }

  /** Uploads the file of `baseState`. `getStep` takes the new state, and returns its step. */
  function loadPreview(baseState, getStep) {
    function showPreview(result) {
      const nextState = { ...baseState, preview: result, isPreviewStale: false };
      setState({ ...nextState, step: getStep(nextState) });
    }

    function handleError(error) {
      if (error.code === 'unknown_encoding') {
        previewMutation.reset();
        updateState({ step: 'encoding', encodingReadings: error.details.readings });
      } else {
        playErrorHaptic();
      }
    }

    previewMutation.mutate(
      { propertyId, file: baseState.file, options: baseState.options },
      { onSuccess: showPreview, onError: handleError },
    );
  }

  async function pickFile() {
    const pickedFile = await filePicker.pickFile().catch(showToastForError);
    if (!pickedFile) return;
    const baseState = { ...INITIAL_STATE, file: pickedFile };
    setState(baseState);
    loadPreview(baseState, (nextState) => getNextStep('file', nextState));
  }

  function showNextStep() {
    if (isPreviewStale) loadPreview(state, (nextState) => getNextStep(step, nextState));
    else updateState({ step: getNextStep(step, state) });
  }

  function showPreviousStep() {
    previewMutation.reset();
    importMutation.reset();
    updateState({ step: getPreviousStep(step, state) });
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
    selectSheet: (sheetIndex) => loadPreview({ ...state, options: { sheetIndex } }, () => step),
    changeOptions: (changes) =>
      updateState({ options: { ...options, ...changes }, isPreviewStale: true }),
    startImport: () => importMutation.mutate({ propertyId, file, options }),
  };
}
