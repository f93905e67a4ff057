import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Card,
  ChipField,
  FormScreen,
  FormSkeleton,
  Notice,
  QueryContent,
  SaveForm,
  Text,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildContactUpdate, useContactQuery } from '../../../queries/contacts';
import { buildGuestLanguageOption, GUEST_LANGUAGES } from '../../../utils/guestLanguages';
import {
  createRequiredTextSchema,
  createTextSchema,
  optionalEmailSchema,
} from '../../../utils/validation';
import { ContactFields } from '../components/ContactFields';

const contactSchema = z.object({
  name: createRequiredTextSchema(),
  country: z.string().nullable(),
  phone: createTextSchema(40),
  email: optionalEmailSchema,
  language: z.string().nullable(),
  note: createTextSchema(2000),
  version: z.number(),
});

/** Edits the contact of the route parameter `contactId`. `isNoteFocused` starts in the note. */
export function ContactFormScreen({ route }) {
  const { t } = useTranslation();
  const { contactId, isNoteFocused = false } = route.params;
  const contactQuery = useContactQuery(contactId);
  return (
    <FormScreen title={t('contactForm.title')} subtitle={contactQuery.data?.name}>
      <QueryContent query={contactQuery} skeleton={<FormSkeleton cardCount={2} fieldCount={3} />}>
        {(contact) => (
          <ContactForm
            contact={contact}
            isNoteFocused={isNoteFocused}
            refetchContact={contactQuery.refetch}
          />
        )}
      </QueryContent>
    </FormScreen>
  );
}

function ContactForm({ contact, isNoteFocused, refetchContact }) {
  const { t } = useTranslation();
  // The stored note, once a colleague's change has refused a save.
  const [remoteNote, setRemoteNote] = useState(null);
  const { name, country, phone, email, language, note, version } = contact;
  const { form, mutation, submitForm } = useMutationForm({
    schema: contactSchema,
    defaultValues: {
      name,
      country,
      phone: phone ?? '',
      email: email ?? '',
      language,
      note,
      version,
    },
    ...buildContactUpdate(contact.id),
    onError: (error) => error.code === 'version_conflict' && resolveConflict(),
  });
  const { control } = form;

  async function resolveConflict() {
    const { data: latest, isError } = await refetchContact();
    if (isError) return;
    mutation.reset();
    form.setValue('version', latest.version);
    setRemoteNote(latest.note);
  }

  return (
    <SaveForm
      form={form}
      mutation={mutation}
      submitForm={submitForm}
      successMessage={t('contactForm.saved')}
    >
      <Card>
        {remoteNote !== null && (
          <Notice
            tint="amber"
            role="alert"
            title={t('contactForm.conflictTitle')}
            message={
              remoteNote
                ? t('contactForm.conflictMessage', { note: remoteNote })
                : t('contactForm.conflictWithoutNote')
            }
          />
        )}
        <TextField
          control={control}
          name="note"
          label={t('contactForm.note')}
          placeholder={t('contactForm.notePlaceholder')}
          hint={t('contactForm.noteHint')}
          autoFocus={isNoteFocused}
          multiline
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('reservationForm.name')}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
        />
        <ContactFields control={control} countryName="country" />
        <ChipField
          control={control}
          name="language"
          label={t('contactForm.language')}
          hint={t('contactForm.languageHint')}
          fallbackValue={contact.defaultLanguage}
          options={GUEST_LANGUAGES.map(buildGuestLanguageOption)}
        />
      </Card>
      <Text variant="secondary" color="textSecondary">
        {t('contactForm.effect')}
      </Text>
    </SaveForm>
  );
}
