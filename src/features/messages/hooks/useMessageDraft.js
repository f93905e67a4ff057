import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDiscard } from '../../../components';
import { useDraftsQuery } from '../../../queries/messages';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';
import { GUEST_LANGUAGES } from '../../../utils/guestLanguages';
import { joinParts } from '../messageKinds';

/** Without the server there are no templates, but a blank message can still go to another app. */
function buildOfflineDrafts({ phone, email }, subject) {
  const texts = Object.fromEntries(
    GUEST_LANGUAGES.map((language) => [language, { subject, bodyParts: [] }]),
  );
  return {
    items: [{ kind: 'custom', texts }],
    suggestedKind: 'custom',
    guestLanguage: 'en',
    isOfflineFallback: true,
    email,
    phone,
    internationalPhone: phone?.startsWith('+') ? phone.replace('(0)', '') : null,
  };
}

/**
 * The template, language and text of a message. `draft` is undefined while `query` has no data.
 * `guest` has the phone number and address that are used offline.
 */
export function useMessageDraft({ reservationId, addressee, guest, initialMessage, isOpen }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const isOffline = useIsOffline();
  const draftsQuery = useDraftsQuery(reservationId, addressee, { enabled: isOpen });
  // An undefined `kind` or `language` follows the server, and an undefined `body` the template.
  const [choice, setChoice] = useState(initialMessage);

  const offlineSubject = t('messages.offlineSubject', { propertyName: property.name });
  const drafts =
    draftsQuery.data ??
    (isOffline && guest ? buildOfflineDrafts(guest, offlineSubject) : undefined);
  const query = { ...draftsQuery, data: drafts };
  if (!drafts) return { query, isEdited: false };

  const findTemplate = (kind) => drafts.items.find((item) => item.kind === kind);
  // A text whose template no longer applies is kept as a blank message.
  const fallbackKind = choice.body === undefined ? drafts.suggestedKind : 'custom';
  const template = findTemplate(choice.kind) ?? findTemplate(fallbackKind);
  const language = choice.language ?? drafts.guestLanguage;
  const { subject, bodyParts } = template.texts[language];
  const body = choice.body ?? joinParts(bodyParts);
  const hasTemplateText = body === joinParts(bodyParts);
  const isEdited = !hasTemplateText && body !== initialMessage.body;

  async function changeTemplate(change) {
    if (isEdited && !(await confirmDiscard())) return;
    setChoice({ kind: template.kind, language, ...change });
  }

  const draft = {
    template,
    language,
    // A message that was opened in WhatsApp or as an SMS has an empty subject.
    subject: choice.subject || subject,
    body,
    hasTemplateText,
    isEditing: choice.body !== undefined || template.kind === 'custom',
    setBody: (text) => setChoice({ ...choice, kind: template.kind, language, body: text }),
    selectKind: (kind) => kind !== template.kind && changeTemplate({ kind }),
    selectLanguage(code) {
      if (code === language) return;
      // A blank message has no text to replace. Its language is that of the subject and the PDF.
      if (template.kind === 'custom') setChoice({ ...choice, language: code });
      else changeTemplate({ language: code });
    },
  };
  return { query, draft, isEdited };
}
