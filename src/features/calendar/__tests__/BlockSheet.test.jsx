import { screen } from '@testing-library/react-native';

import { BLOCK, buildUnit } from './calendarFixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { BlockSheet } from '../components/sheets/BlockSheet';

/** Opens the sheet of BLOCK in a unit that now has `blocks`. Returns its `onClose`. */
async function renderSheet(blocks) {
  const onClose = jest.fn();
  const props = { unit: buildUnit({ blocks }), initialBlock: BLOCK, isOpen: true, onClose };
  await renderScreen(() => <BlockSheet {...props} />);
  return onClose;
}

test('the sheet shows a colleague’s edit of its block', async () => {
  await renderSheet([{ ...BLOCK, note: 'New boiler' }]);

  expect(await screen.findByText('New boiler')).toBeOnTheScreen();
});

test('the sheet closes when its block is gone', async () => {
  const onClose = await renderSheet([]);

  expect(onClose).toHaveBeenCalled();
});
