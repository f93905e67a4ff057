import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, OptionSheet, PickerButton, Text } from '../../../components';

/** Chooses among the sheets of a workbook. */
export function SheetPicker({ sheetNames, sheetIndex, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('imports.columns.sheet');
  return (
    <Card title={label}>
      <PickerButton label={label} text={sheetNames[sheetIndex]} onPress={() => setIsOpen(true)} />
      <Text variant="secondary" color="textSecondary">
        {t('imports.columns.sheetHint')}
      </Text>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={sheetNames.map((name, index) => ({ value: index, label: name }))}
        value={sheetIndex}
        onChange={onChange}
      />
    </Card>
  );
}
