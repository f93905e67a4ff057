import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getLanguageCode } from '../../../i18n';
import { fetchLocaleOptions } from '../../../services/locales';

export function useLocaleOptionsQuery() {
  // Android changes the language without a restart. A new query key has no data, which would
  // unmount the open form and discard its values.
  const [language] = useState(getLanguageCode);
  return useQuery({
    queryKey: ['localeOptions', language],
    queryFn: () => fetchLocaleOptions(language),
    staleTime: Infinity,
  });
}
