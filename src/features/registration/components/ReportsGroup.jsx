import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, SettingsGroup } from '../../../components';

export function ReportsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('registration.reports')}>
      <ListRow
        leading={<IconTile icon="calendar-month-outline" tint="blue" />}
        title={t('monthlyReport.title')}
        subtitle={t('monthlyReport.description')}
        onPress={() => navigation.navigate('MonthlyReport')}
      />
      <ListRow
        leading={<IconTile icon="book-account-outline" tint="blue" />}
        title={t('guestBook.title')}
        subtitle={t('guestBook.description')}
        onPress={() => navigation.navigate('GuestBook')}
      />
    </SettingsGroup>
  );
}
