import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiMock, createPendingReply } from '../../../../jest/apiMock';
import { renderScreen } from '../../../../jest/renderScreen';
import { useConnectionStore } from '../../../stores/connectionStore';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';

async function pressEnterKey() {
  await fireEvent(screen.getByLabelText('New password'), 'submitEditing');
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(async () => {
  apiMock.onPut('/account/password').reply(createPendingReply);
  await renderScreen(ChangePasswordScreen);
  await fireEvent.changeText(screen.getByLabelText('Current password'), 'old password');
  await fireEvent.changeText(screen.getByLabelText('New password'), 'new password');
});

test('the enter key does not repeat a pending request', async () => {
  await pressEnterKey();

  await pressEnterKey();

  expect(apiMock.history.put).toHaveLength(1);
});

test('the enter key sends nothing while offline', async () => {
  await act(() => useConnectionStore.setState({ hasNetwork: false }));

  await pressEnterKey();

  expect(apiMock.history.put).toHaveLength(0);
});
