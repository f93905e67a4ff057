import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ListCard,
  ListRow,
  Notice,
  OptionSheet,
  PickerButton,
  ScreenScrollView,
  StepHeading,
  Text,
} from '../../../components';
import {
  ASSIGNABLE_FIELDS,
  assignField,
  listColumnFields,
  listMissingFields,
} from '../columnFields';
import { ChoiceLabel } from './ChoiceLabel';
import { FileCard } from './FileCard';
import { StepFooter } from './StepFooter';

export function ColumnsStep({ flow }) {
  const { t } = useTranslation();
  const { file, preview, options } = flow;
  const { columns, sheetNames, sheetIndex } = preview;
  const [columnIndex, setColumnIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fields = options.columns ?? listColumnFields(preview);
  const missingFields = listMissingFields(fields);

  const getFieldName = (field) =>
    field ? t(`imports.fields.${field}`) : t('imports.columns.unused');
  const getColumnName = (index) =>
    columns[index].header || t('imports.columns.unnamed', { number: index + 1 });

  function openColumn(index) {
    setColumnIndex(index);
    setIsSheetOpen(true);
  }

  return (
    <>
      <ScreenScrollView>
        <FileCard file={file} preview={preview} />
        {sheetNames.length > 1 && (
          <SheetPicker
            sheetNames={sheetNames}
            sheetIndex={sheetIndex}
            onChange={flow.selectSheet}
          />
        )}
        <StepHeading title={t('imports.columns.title')} message={t('imports.columns.message')} />
        <ListCard>
          {columns.map(({ header, example }, index) =>
            header || example ? (
              <ListRow
                key={index}
                title={getColumnName(index)}
                subtitle={example}
                isSubtitleSingleLine
                accessory={
                  <ChoiceLabel
                    label={getFieldName(fields[index])}
                    tint={fields[index] ? 'green' : 'grey'}
                  />
                }
                onPress={() => openColumn(index)}
              />
            ) : null,
          )}
        </ListCard>
      </ScreenScrollView>
      <StepFooter flow={flow} disabled={missingFields.length > 0}>
        {missingFields.length > 0 && (
          <Notice
            tint="amber"
            message={t('imports.columns.missing', {
              names: missingFields.map(getFieldName).join(', '),
            })}
          />
        )}
      </StepFooter>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={getColumnName(columnIndex)}
        options={[null, ...ASSIGNABLE_FIELDS].map((value) => ({
          value,
          label: getFieldName(value),
        }))}
        value={fields[columnIndex]}
        onChange={(field) =>
          flow.changeOptions({ columns: assignField(fields, columnIndex, field) })
        }
      />
    </>
  );
}

/** Chooses among the sheets of a workbook. */
function SheetPicker({ sheetNames, sheetIndex, onChange }) {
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
