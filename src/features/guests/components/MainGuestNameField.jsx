import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ChosenContact, ContactSuggestions } from './ContactSuggestions';
import { Field, Notice, NoticeButton, TextField } from '../../../components';
import { getMainGuestValues } from '../contactValues';

const EMPTY_DETAILS = { guestCountry: null, phone: '', email: '' };
const DETAIL_NAMES = Object.keys(EMPTY_DETAILS);

/**
 * The reservation form's name field. It suggests returning guests, and sets `contactId`. Details
 * that came from a suggestion or from `prefill` are removed when another name is typed.
 */
export function MainGuestNameField({ form, prefill, ...inputProps }) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const { field: nameField } = useController({ control, name: 'mainGuestName' });
  const {
    field: { ref, ...contactField },
    fieldState,
  } = useController({ control, name: 'contactId' });
  const [isSuggesting, setIsSuggesting] = useState(false);
  // The form's `values` that came from one person, and the `previousValues` that they replaced.
  const [choice, setChoice] = useState(
    prefill ? { values: prefill, previousValues: EMPTY_DETAILS } : null,
  );
  const [removal, setRemoval] = useState(null);

  function setFormValues(names, values) {
    names.forEach((name) =>
      setValue(name, values[name], { shouldDirty: true, shouldValidate: true }),
    );
  }

  function removeChosenDetails() {
    const { values, previousValues } = choice;
    const names = DETAIL_NAMES.filter(
      (name) => getValues(name) === values[name] && values[name] !== previousValues[name],
    );
    setFormValues(names, previousValues);
    setChoice(null);
    if (names.length > 0) setRemoval({ names, values });
  }

  function restoreRemovedDetails() {
    setFormValues(removal.names, removal.values);
    setRemoval(null);
  }

  function changeName(name) {
    nameField.onChange(name);
    contactField.onChange(null);
    if (choice) removeChosenDetails();
    setIsSuggesting(true);
  }

  /** A detail that `contact` lacks keeps a typed value, but not that of the form's first guest. */
  function getFallbackDetail(contact, name) {
    const { defaultValues } = form.formState;
    const isOfOtherGuest =
      contact.id !== defaultValues.contactId && getValues(name) === defaultValues[name];
    return isOfOtherGuest ? EMPTY_DETAILS[name] : getValues(name);
  }

  function chooseContact(contact) {
    const values = getMainGuestValues(contact);
    for (const name of DETAIL_NAMES) values[name] ||= getFallbackDetail(contact, name);
    setChoice({ contact, values, previousValues: getValues() });
    setFormValues(Object.keys(values), values);
    setRemoval(null);
    setIsSuggesting(false);
    Keyboard.dismiss();
  }

  function undoChoice() {
    setFormValues(Object.keys(choice.values), choice.previousValues);
    setChoice(null);
    setIsSuggesting(true);
  }

  return (
    <Field ref={ref} error={fieldState.error}>
      <TextField control={control} name="mainGuestName" onChangeText={changeName} {...inputProps} />
      {isSuggesting && <ContactSuggestions typedName={nameField.value} onChoose={chooseContact} />}
      {choice?.contact && <ChosenContact contact={choice.contact} onUndo={undoChoice} />}
      {removal && (
        <Notice
          tint="blue"
          message={t('reservationForm.detailsRemoved', { name: removal.values.mainGuestName })}
        >
          <NoticeButton
            icon="restore"
            label={t('reservationForm.restoreDetails')}
            color="blue"
            onPress={restoreRemovedDetails}
          />
        </Notice>
      )}
    </Field>
  );
}
