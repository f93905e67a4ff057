import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

import { biometrics } from '../biometrics';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

test.each([
  [false, false, 'no_hardware'],
  [true, false, 'not_enrolled'],
  [true, true, 'available'],
])('hardware %p and enrolment %p give %p', async (hasHardware, isEnrolled, expected) => {
  hasHardwareAsync.mockResolvedValue(hasHardware);
  isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await biometrics.getAvailability()).toBe(expected);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'locked_out'],
  [{ success: false, error: 'unknown' }, 'failed'],
])('the result %j gives %p', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await biometrics.authenticateUser({ promptMessage: 'Unlock' })).toBe(expected);
});
