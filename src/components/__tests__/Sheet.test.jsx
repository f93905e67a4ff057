import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { pressButton } from '../../../jest/interactions';
import { renderScreen } from '../../../jest/renderScreen';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

function SheetButton({ title, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {children}
      </Sheet>
    </>
  );
}

function FilterScreen() {
  return (
    <SheetButton title="Filters">
      <SheetButton title="Status" />
    </SheetButton>
  );
}

async function openSheet(title) {
  await pressButton(`Open ${title}`);
  await screen.findByRole('heading', { name: title });
}

beforeEach(() => renderScreen(FilterScreen));

test('an open sheet hides the screen from screen readers', async () => {
  await openSheet('Filters');

  expect(screen.queryByRole('button', { name: 'Open Filters' })).toBeNull();
});

test('a second sheet hides the first from screen readers', async () => {
  await openSheet('Filters');

  await openSheet('Status');

  expect(screen.queryByRole('button', { name: 'Open Status' })).toBeNull();
});

test('screen readers reach the screen again after the sheet closes', async () => {
  await openSheet('Filters');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Open Filters' })).toBeOnTheScreen();
});
