import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { i18n } from '../../i18n';
import { confirmAction } from '../ConfirmDialog';

export function confirmDiscard({ isOutcomeUnknown = false } = {}) {
  return confirmAction({
    icon: 'trash-can-outline',
    title: i18n.t('discard.title'),
    message: i18n.t(isOutcomeUnknown ? 'discard.unknownOutcomeMessage' : 'discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    isDestructive: true,
  });
}

/**
 * Asks before the screen of a form with changes or an unanswered save is left. It is a component, so
 * that the form becoming dirty does not re-render the screen. Set `isSaved` before leaving the screen
 * after a save. If the user stays, it calls the `onKeepEditing` of the navigation action's payload.
 */
export function DiscardGuard({ control, isSaved }) {
  const navigation = useNavigation();
  const { isDirty, errors } = useFormState({ control });
  const isOutcomeUnknown = Boolean(errors.root?.unknownOutcome);
  usePreventRemove((isDirty || isOutcomeUnknown) && !isSaved, async ({ data }) => {
    if (await confirmDiscard({ isOutcomeUnknown })) navigation.dispatch(data.action);
    else data.action.payload?.onKeepEditing?.();
  });
  return null;
}
