import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  confirmDiscard,
  Notice,
  OptionSheet,
  QueryContent,
  Row,
  Sheet,
  showErrorToast,
  Skeleton,
  SkeletonBlock,
  useOpeningCount,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildOpenedMessageRecord, useMessagesQuery } from '../../../queries/messages';
import { useReservationQuery } from '../../../queries/reservations';
import { useIsOffline } from '../../../stores/connectionStore';
import { radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { buildGuestLanguageOption, GUEST_LANGUAGES } from '../../../utils/guestLanguages';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { openMessage } from '../messageLinks';
import { DraftEditor } from './DraftEditor';
import { MailSheet } from './MailSheet';
import { SendButtons } from './SendButtons';

/**
 * Writes to the main guest of `reservationId`. With `contact`, it uses that profile's phone number
 * and address. With `isForGroup`, the message is about all rooms of the reservation's group.
 * `initialKind` selects a template, and `initialSubject` and `initialBody` replace its text.
 */
export function MessageSheet(props) {
  const openingCount = useOpeningCount(props.isOpen);
  return openingCount > 0 && <OpenedMessageSheet key={openingCount} {...props} />;
}

function getAddressee(contact, isForGroup) {
  if (isForGroup) return 'group';
  return contact ? 'contact' : 'reservation';
}

function OpenedMessageSheet({
  reservationId,
  contact,
  isForGroup = false,
  initialKind,
  initialSubject,
  initialBody,
  isOpen,
  onClose,
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: reservation } = useReservationQuery(reservationId, { enabled: isOpen });
  const { data: messages } = useMessagesQuery(reservationId, { enabled: isOpen });
  const { query, draft, isEdited } = useMessageDraft({
    reservationId,
    addressee: getAddressee(contact, isForGroup),
    guest: contact ?? reservation,
    initialMessage: { kind: initialKind, subject: initialSubject, body: initialBody },
    isOpen,
  });
  // The name of the sheet that is open above this one: "language" or "mail".
  const [upperSheetName, setUpperSheetName] = useState(null);
  const closeUpperSheet = () => setUpperSheetName(null);
  const recording = useWrite({
    ...buildOpenedMessageRecord(reservationId),
    onError: () => showErrorToast(t('messages.notListed')),
  });

  function closeAllSheets() {
    closeUpperSheet();
    onClose();
  }

  async function closeAfterConfirmation() {
    if (!isEdited || (await confirmDiscard())) onClose();
  }

  async function openInApp(medium, recipient, subject = '') {
    const message = { medium, recipient, subject, body: draft.body };
    if (!(await openMessage(message))) return;
    if (!isOffline) recording.mutate({ ...message, kind: draft.template.kind, isForGroup });
    closeAllSheets();
  }

  const name = contact?.name ?? (reservation?.isUnnamed ? null : reservation?.mainGuestName);
  const [lastMessage] = messages ?? [];
  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={closeAfterConfirmation}
        isCloseGuarded={isEdited}
        isFullHeight
        title={name ? t('messages.title', { name }) : t('messages.unnamedTitle')}
        subtitle={
          lastMessage &&
          t(`messages.last.${lastMessage.status}`, {
            kind: t(`messages.kinds.${lastMessage.kind}`),
            medium: t(`messages.media.${lastMessage.medium}`),
            date: formatDate(lastMessage.createdAt),
          })
        }
      >
        <QueryContent query={query} skeleton={<DraftSkeleton />}>
          {(drafts) => (
            <>
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={styles.content}
              >
                {isOffline && (
                  <Notice tint="amber" icon="cloud-off-outline" message={t('messages.offline')} />
                )}
                <DraftEditor
                  drafts={drafts}
                  draft={draft}
                  onChooseLanguage={() => setUpperSheetName('language')}
                />
              </BottomSheetScrollView>
              <SendButtons
                drafts={drafts}
                onMail={() => setUpperSheetName('mail')}
                onOpenInApp={openInApp}
              />
            </>
          )}
        </QueryContent>
      </Sheet>
      {draft && (
        <OptionSheet
          isOpen={upperSheetName === 'language'}
          onClose={closeUpperSheet}
          title={t('messages.language')}
          options={GUEST_LANGUAGES.map((language) => ({
            ...buildGuestLanguageOption(language),
            description: language === query.data.guestLanguage && t('messages.guestLanguage'),
          }))}
          value={draft.language}
          onChange={draft.selectLanguage}
        />
      )}
      {draft && (
        <MailSheet
          isOpen={upperSheetName === 'mail'}
          onClose={closeUpperSheet}
          reservationId={reservationId}
          isForGroup={isForGroup}
          drafts={query.data}
          draft={draft}
          onOpenInApp={openInApp}
          onFinish={closeAllSheets}
        />
      )}
    </>
  );
}

function DraftSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="25%" />
      <Row>
        <SkeletonBlock width="32%" height={36} radius={radii.pill} />
        <SkeletonBlock width="24%" height={36} radius={radii.pill} />
        <SkeletonBlock width="32%" height={36} radius={radii.pill} />
      </Row>
      <SkeletonBlock height={48} radius={radii.control} />
      <SkeletonBlock height={260} radius={radii.control} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  // Reaches the sheet's edges, so that it does not clip an input's focus ring.
  scrollView: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingVertical: 2, gap: spacing.md },
  skeleton: { padding: 0, gap: spacing.lg },
});
