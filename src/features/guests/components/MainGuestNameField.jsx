import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ChosenContact, ContactSuggestions } from './ContactSuggestions';
import { Field, TextField } from '../../../components';
import { getMainGuestValues } from '../contactValues';

/** The reservation form's name field. It suggests returning guests, and sets `contactId`. */
export function MainGuestNameField({ form, ...inputProps }) {
  const { control, setValue } = form;
  const { field: nameField } = useController({ control, name: 'mainGuestName' });
  const { field: contactField, fieldState } = useController({ control, name: 'contactId' });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const [choice, setChoice] = useState(null);

  function setFormValues(entries) {
    entries.forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    );
  }

  function changeName(name) {
    nameField.onChange(name);
    contactField.onChange(null);
    setIsSuggesting(true);
  }

  function chooseContact(contact) {
    // Restores `previousEntries`, so that the earlier contact's phone and e-mail are not saved for
    // this one.
    if (choice) setFormValues(choice.previousEntries);
    const entries = Object.entries(getMainGuestValues(contact)).filter(([, value]) => value);
    setChoice({ contact, previousEntries: entries.map(([name]) => [name, form.getValues(name)]) });
    setFormValues(entries);
    setIsSuggesting(false);
    Keyboard.dismiss();
  }

  function undoChoice() {
    setFormValues(choice.previousEntries);
    setChoice(null);
    setIsSuggesting(true);
  }

  return (
    <Field error={fieldState.error}>
      <TextField control={control} name="mainGuestName" onChangeText={changeName} {...inputProps} />
      {isSuggesting && <ContactSuggestions typedName={nameField.value} onChoose={chooseContact} />}
      {choice && !isSuggesting && <ChosenContact contact={choice.contact} onUndo={undoChoice} />}
    </Field>
  );
}
