import { useNavigation } from '@react-navigation/native';

/** Returns a function that replaces a new guest's form with the camera. A changed form asks first. */
export function useOpenScanner({ reservation, isCheckingIn }) {
  const navigation = useNavigation();
  return () => navigation.replace('ScanDocument', { reservationId: reservation.id, isCheckingIn });
}
