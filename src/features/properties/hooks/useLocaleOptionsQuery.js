import { useQuery } from '@tanstack/react-query';

import { useLanguageCode } from '../../../i18n';
import { fetchLocaleOptions } from '../../../services/locales';

export function useLocaleOptionsQuery() {
  const language = useLanguageCode();
  return useQuery({
    queryKey: ['localeOptions', language],
    queryFn: () => fetchLocaleOptions(language),
    staleTime: Infinity,
  });
}
