import { useState } from 'react';

import { IconTile, ListRow, OptionSheet } from '../../../components';

/** A row that shows the selected one of `options`, and opens a sheet to select another. */
export function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
