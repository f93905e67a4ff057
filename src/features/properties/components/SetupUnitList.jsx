import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, IconButton } from '../../../components';
import { spacing } from '../../../theme';
import { proposeNextUnit } from '../propertyDefaults';
import { UnitFields } from './UnitFields';

export function SetupUnitList({ form, currency }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'units' });

  function addUnit() {
    append(proposeNextUnit(form.getValues('units').at(-1)));
  }

  return (
    <>
      {fields.map((field, index) => (
        <Card
          key={field.id}
          title={t('propertySetup.unitNumber', { number: index + 1 })}
          action={
            fields.length > 1 && (
              <IconButton
                icon="trash-can-outline"
                size={20}
                label={t('propertySetup.removeUnit', { number: index + 1 })}
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            )
          }
        >
          <UnitFields control={form.control} currency={currency} namePrefix={`units.${index}.`} />
        </Card>
      ))}
      <Button label={t('propertySetup.addUnit')} icon="plus" variant="tinted" onPress={addUnit} />
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { margin: -spacing.md } });
