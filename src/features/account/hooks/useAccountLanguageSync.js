import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLanguageCode } from '../../../i18n';
import { updateAccount } from '../../../services/account';
import { useIsOffline } from '../../../stores/connectionStore';
import { useCurrentUser } from '../../../stores/sessionStore';

/** Stores the app's language on the account, so that mail arrives in the same language. */
export function useAccountLanguageSync() {
  const language = useLanguageCode();
  const accountLanguage = useCurrentUser().language;
  const isOffline = useIsOffline();
  const { mutate } = useMutation({ mutationFn: updateAccount });

  useEffect(() => {
    if (!isOffline && language !== accountLanguage) mutate({ language });
  }, [isOffline, language, accountLanguage, mutate]);
}
