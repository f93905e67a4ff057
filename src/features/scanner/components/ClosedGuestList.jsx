import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScannerLayout } from './ScannerLayout';
import { Button, EmptyState } from '../../../components';
import { isSold } from '../../reservations/reservationStatus';

/** Says why `reservation` takes no more guests. */
export function ClosedGuestList({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isComplete = isSold(reservation);
  return (
    <ScannerLayout>
      <EmptyState
        icon={isComplete ? 'account-check-outline' : 'account-off-outline'}
        title={isComplete ? t('scanner.completeTitle') : t('scanner.closedTitle')}
        message={isComplete ? t('scanner.completeMessage') : t('scanner.closedMessage')}
      >
        <Button label={t('common.back')} variant="tinted" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScannerLayout>
  );
}
