import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressButton, pressControl, refetchQueries } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { MessageSettingsScreen } from '../screens/MessageSettingsScreen';
import { MessageTemplateScreen } from '../screens/MessageTemplateScreen';
import { ReplyAddressScreen } from '../screens/ReplyAddressScreen';

const AUTOMATIC_MAIL_URL = '/message-settings/automatic-mail';
const ARRIVAL_SWITCH_NAME = 'Send automatically: Arrival day';
const SETTINGS = {
  replyAddress: 'hello@example.com',
  pendingAddress: null,
  dailyQuota: 200,
  mailCountToday: 3,
  automaticMails: [{ kind: 'arrival', isEnabled: true, dayCount: 3 }],
};

function mockTemplates(fields) {
  const template = { kind: 'thanks', subject: 'Thanks', body: 'Dear , bye', version: 0, ...fields };
  apiMock.onGet('/message-templates').reply(200, {
    items: ['en', 'de'].map((language) => ({ ...template, language })),
    placeholders: ['guest_name'],
  });
}

function renderSettings(component, fields) {
  apiMock.onGet('/message-settings').reply(200, { ...SETTINGS, ...fields });
  mockTemplates();
  return renderScreen(component);
}

describe('automatic mail', () => {
  test('it cannot be turned on without a reply address', async () => {
    const automaticMails = [{ kind: 'arrival', isEnabled: false, dayCount: 3 }];
    await renderSettings(MessageSettingsScreen, { replyAddress: null, automaticMails });

    expect(await screen.findByRole('switch', { name: ARRIVAL_SWITCH_NAME })).toBeDisabled();
  });

  test('it can be turned off after the reply address was removed', async () => {
    await renderSettings(MessageSettingsScreen, { replyAddress: null });

    expect(await screen.findByRole('switch', { name: ARRIVAL_SWITCH_NAME })).toBeEnabled();
  });

  test('a new timing sends only its day count', async () => {
    apiMock.onPut(AUTOMATIC_MAIL_URL).reply(200, SETTINGS);
    await renderSettings(MessageSettingsScreen);

    await pressButton(/^When to send/);
    await pressControl('radio', '7 days before arrival');

    expect(listRequestBodies('put', AUTOMATIC_MAIL_URL)).toEqual([
      { propertyId: 'property-1', kind: 'arrival', dayCount: 7 },
    ]);
  });

  test('a switch moves back if saving fails', async () => {
    apiMock.onPut(AUTOMATIC_MAIL_URL).reply(429, { code: 'rate_limited' });
    await renderSettings(MessageSettingsScreen);

    await pressControl('switch', ARRIVAL_SWITCH_NAME);

    await waitFor(() => expect(screen.getByLabelText(ARRIVAL_SWITCH_NAME)).toBeChecked());
  });
});

test('an address that waits for its code opens at the code', async () => {
  const pendingAddress = { address: 'new@example.com', isUndeliverable: false };

  await renderSettings(ReplyAddressScreen, { pendingAddress });

  expect(await screen.findByText(/We sent a code to new@example.com/)).toBeOnTheScreen();
});

describe('a template', () => {
  async function renderTemplate(fields) {
    mockTemplates(fields);
    apiMock.onPost('/message-templates/preview').reply(200, { subject: '', bodyParts: [] });
    await renderScreen(MessageTemplateScreen, { params: { kind: 'thanks' } });
    return screen.findByLabelText('Text');
  }

  test('a detail is inserted at the cursor', async () => {
    const input = await renderTemplate();
    await fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 5, end: 5 } } });

    await pressButton('Guest’s name');

    expect(input).toHaveDisplayValue('Dear {guest_name}, bye');
  });

  test('an unknown placeholder is reported under its field', async () => {
    const fieldErrors = [{ field: 'body', code: 'unknown_placeholder' }];
    apiMock.onPut('/message-templates').reply(422, { code: 'validation_error', fieldErrors });
    await userEvent.type(await renderTemplate(), '!');

    await pressButton('Save');

    expect(await screen.findByText(/doesn’t know one of the details/)).toBeOnTheScreen();
  });

  test('a change of language asks before it discards an edit', async () => {
    await userEvent.type(await renderTemplate(), '!');

    await pressControl('radio', 'German');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a colleague’s change is announced, and keeps the edit', async () => {
    const input = await renderTemplate();
    await userEvent.type(input, '!');
    mockTemplates({ body: 'Theirs', version: 1 });

    await refetchQueries();

    expect(await screen.findByText(/Someone else has just changed/)).toBeOnTheScreen();
    expect(input).toHaveDisplayValue('Dear , bye!');
  });

  test('restoring replaces an unsaved edit too', async () => {
    apiMock.onDelete('/message-templates').reply(204);
    const input = await renderTemplate({ body: 'Mine', version: 1 });
    await userEvent.type(input, '!');
    mockTemplates();

    await pressButton('Restore the original text');
    await pressControl('button', 'Restore the original text');

    await waitFor(() => expect(input).toHaveDisplayValue('Dear , bye'));
  });
});
