export function FilteredReservationsScreen() {
  return null;
}
