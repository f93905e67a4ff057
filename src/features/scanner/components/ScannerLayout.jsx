import { useTranslation } from 'react-i18next';

import { CloseButton, Screen, ScreenHeader } from '../../../components';

export function ScannerLayout({ children, ...headerProps }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('scanner.title')} left={<CloseButton />} {...headerProps} />}
    >
      {children}
    </Screen>
  );
}
