export function EditReservationScreen() {
  return null;
}
