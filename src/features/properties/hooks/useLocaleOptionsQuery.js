import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchLocaleOptions } from '../../../services/locales';

export function useLocaleOptionsQuery() {
  const language = useTranslation().i18n.resolvedLanguage;
  return useQuery({
    queryKey: ['localeOptions', language],
    queryFn: () => fetchLocaleOptions(language),
    staleTime: Infinity,
  });
}
