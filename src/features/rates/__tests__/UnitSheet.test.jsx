import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { UnitSheet } from '../components/UnitSheet';

const UNITS = ['Room', 'Suite'].flatMap((type) =>
  [1, 2, 3, 4, 5, 6].map((number) => ({ id: `${type}-${number}`, name: `${type} ${number}` })),
);

async function renderUnitSheet(selectedIds) {
  const onChange = jest.fn();
  await renderScreen(function UnitSheetScreen() {
    return (
      <UnitSheet isOpen units={UNITS} groups={[]} selectedIds={selectedIds} onChange={onChange} />
    );
  });
  return onChange;
}

test('a tap adds a unit to the selection', async () => {
  const onChange = await renderUnitSheet(['Room-1']);

  await pressControl('checkbox', /Room 2/);

  expect(onChange).toHaveBeenCalledWith(['Room-1', 'Room-2']);
});

test('"Select all" adds only the units that match the search', async () => {
  const onChange = await renderUnitSheet(['Room-1']);
  await userEvent.type(await screen.findByRole('searchbox'), '3');
  await waitFor(() =>
    expect(screen.getAllByRole('checkbox', { name: /Room|Suite/ })).toHaveLength(2),
  );

  await pressButton('Select all');

  expect(onChange).toHaveBeenCalledWith(['Room-1', 'Room-3', 'Suite-3']);
});
