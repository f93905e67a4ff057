import { describeCancellationEffect } from '../actionConfirmations';

const STAY = { mainGuestName: 'Ana Novak', arrival: '2027-06-20', departure: '2027-06-23' };

function describeSyncedCancellation({ isUnlisted }) {
  return describeCancellationEffect({ ...STAY, feedLink: { channelName: 'Airbnb', isUnlisted } });
}

test('asks to cancel a listed stay on its channel too', () => {
  expect(describeSyncedCancellation({ isUnlisted: false })).toContain('cancel it there as well');
});

test('does not mention a channel that no longer lists the stay', () => {
  expect(describeSyncedCancellation({ isUnlisted: true })).not.toContain('Airbnb');
});
