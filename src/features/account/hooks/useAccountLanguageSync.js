import { useEffect } from 'react';

import { useWrite } from '../../../hooks/useWrite';
import { useLanguageCode } from '../../../i18n';
import { buildAccountUpdate } from '../../../queries/account';
import { useIsOffline } from '../../../stores/connectionStore';
import { useCurrentUser } from '../../../stores/sessionStore';

/** Stores the app's language on the account, so that mail arrives in the same language. */
export function useAccountLanguageSync() {
  const language = useLanguageCode();
  const accountLanguage = useCurrentUser().language;
  const isOffline = useIsOffline();
  const { mutate } = useWrite(buildAccountUpdate());

  useEffect(() => {
    if (!isOffline && language !== accountLanguage) mutate({ language });
  }, [isOffline, language, accountLanguage, mutate]);
}
