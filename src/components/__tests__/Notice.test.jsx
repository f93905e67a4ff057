import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Notice } from '../Notice';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('an error is announced on iOS only, which has no live regions', async () => {
  await render(<Notice message="Wrong password." />);

  const expected = Platform.OS === 'ios' ? [['Wrong password.']] : [];
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expected);
});

test('information is not announced', async () => {
  await render(<Notice tint="blue" message="Only dates are synced." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
