import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow, SelectField, StepperField } from '../../../../components';
import { MAX_GUESTS_PER_UNIT } from '../../../../config/limits';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { spacing } from '../../../../theme';
import { isRegistrationSetUp } from '../../../registration/registrationStatus';

const MAX_CHILD_AGE = 17;

/** The fields `adults`, `children` and `childAges`, which only the tourist tax depends on. */
export function PartyFields({ control }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const childCount = useWatch({ control, name: 'children' });
  const ageOptions = [
    { value: null, label: t('reservationForm.notKnown') },
    ...Array.from({ length: MAX_CHILD_AGE + 1 }, (_, age) => ({ value: age, label: String(age) })),
  ];
  return (
    <>
      <FieldRow>
        <StepperField
          control={control}
          name="adults"
          label={t('reservationForm.adults')}
          min={1}
          max={MAX_GUESTS_PER_UNIT}
        />
        <StepperField
          control={control}
          name="children"
          label={t('reservationForm.children')}
          min={0}
          max={MAX_GUESTS_PER_UNIT}
        />
      </FieldRow>
      {childCount > 0 && isRegistrationSetUp(property) && (
        <View style={styles.ages}>
          {Array.from({ length: childCount }, (_, index) => (
            <View key={index} style={styles.age}>
              <SelectField
                control={control}
                name={`childAges.${index}`}
                label={t('reservationForm.childAge', { position: index + 1 })}
                placeholder={t('payments.optional')}
                options={ageOptions}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ages: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  age: { flexGrow: 1, flexBasis: '40%' },
});
