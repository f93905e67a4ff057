function buildText(greeting, subject) {
  const bodyParts = [
    { text: `${greeting} `, isValue: false },
    { text: 'Lena Hoffmann', isValue: true },
  ];
  return { subject, bodyParts };
}

function buildDraft(kind, en, de, attachesPdf) {
  return { kind, texts: { en, de }, pdfName: 'bill-KR-7F3K9Q.pdf', attachesPdf };
}

const BLANK_TEXT = { subject: 'Your stay', bodyParts: [] };

export function buildDrafts(fields) {
  return {
    items: [
      buildDraft('confirmation', buildText('Dear', 'Booked'), buildText('Hallo', 'Gebucht'), true),
      buildDraft('thanks', buildText('Thanks', 'Thanks'), buildText('Danke', 'Danke'), false),
      buildDraft('custom', BLANK_TEXT, BLANK_TEXT, false),
    ],
    suggestedKind: 'confirmation',
    guestLanguage: 'de',
    email: 'lena@example.com',
    phone: '0555 010 2030',
    internationalPhone: '+495550102030',
    hasReplyAddress: true,
    remainingMailCount: 200,
    ...fields,
  };
}

export function buildMessage(fields) {
  return {
    id: 'message-1',
    kind: 'confirmation',
    medium: 'email',
    status: 'sent',
    recipient: 'lena@example.com',
    subject: 'Gebucht',
    body: 'Bis bald!',
    attachmentName: null,
    payerReservationId: null,
    isAutomatic: false,
    userName: 'Luka Kranjc',
    createdAt: '2027-06-09T08:00:00Z',
    ...fields,
  };
}
