import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  ErrorNotice,
  Field,
  IconTile,
  ListRow,
  Notice,
  NoticeButton,
  OfflineNotice,
  Sheet,
  showSuccessToast,
  Switch,
  TextInput,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildMailSending } from '../../../queries/messages';
import { useHasPermission } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';
import { findFieldErrorMessage } from '../../../utils/errorMessages';
import { joinDetails } from '../../../utils/text';

// The server's limit.
const MAX_SUBJECT_LENGTH = 400;

/** Mails `draft` from the server or the phone's mail app. `onFinish` closes the sheet below too. */
export function MailSheet({
  isOpen,
  onClose,
  reservationId,
  isForGroup,
  drafts,
  draft,
  onOpenInApp,
  onFinish,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const canManageProperty = useHasPermission('manage_property');
  const { template, language, body } = draft;
  // What the user changes here belongs to one template and language.
  const [changesByTemplate, setChangesByTemplate] = useState({});
  const templateKey = `${template.kind} ${language}`;
  const changes = changesByTemplate[templateKey];
  const { subject = draft.subject, attachesPdf = template.attachesPdf } = changes ?? {};
  const changeMail = (change) =>
    setChangesByTemplate({ ...changesByTemplate, [templateKey]: { ...changes, ...change } });

  const sending = useWrite({
    ...buildMailSending(reservationId),
    onSuccess() {
      showSuccessToast(t('messages.mail.queued'));
      onFinish();
    },
  });
  // The mail whose response was lost can have used up the quota, and its retry must stay possible.
  const hasQuota = drafts.remainingMailCount > 0 || sending.isOutcomeUnknown;
  const canSend = drafts.hasReplyAddress && hasQuota;
  const isComplete = subject.trim() !== '' && body.trim() !== '';

  function sendMail() {
    const pdfLanguage = attachesPdf ? language : null;
    const { kind } = template;
    sending.mutate({ kind, recipient: drafts.email, subject, body, pdfLanguage, isForGroup });
  }

  function openSetup() {
    onFinish();
    navigation.navigate('ReplyAddress');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('messages.mail.title')}
      subtitle={t('messages.mail.recipient', { address: drafts.email })}
    >
      <Field
        label={t('messages.subject')}
        warning={canSend && !isComplete && t('messages.mail.incomplete')}
      >
        <TextInput
          aria-label={t('messages.subject')}
          value={subject}
          onChangeText={(text) => changeMail({ subject: text })}
          maxLength={MAX_SUBJECT_LENGTH}
        />
      </Field>
      {canSend && (
        <ListRow
          leading={<IconTile icon="file-document-outline" tint="blue" />}
          title={t('messages.mail.attachPdf')}
          subtitle={joinDetails(template.pdfName, t(`guestLanguages.${language}`))}
          trailing={
            <Switch
              label={t('messages.mail.attachPdf')}
              value={attachesPdf}
              onValueChange={(value) => changeMail({ attachesPdf: value })}
            />
          }
        />
      )}
      {!sending.error && <OfflineNotice />}
      {!isOffline && !drafts.hasReplyAddress && (
        <Notice
          tint="blue"
          message={t(canManageProperty ? 'messages.mail.setUpHint' : 'messages.mail.askOwner')}
        >
          {canManageProperty && (
            <NoticeButton label={t('messages.mail.setUp')} color="blue" onPress={openSetup} />
          )}
        </Notice>
      )}
      {drafts.hasReplyAddress && !hasQuota && !sending.error && (
        <Notice tint="amber" message={t('errors.mail_quota_exceeded')} />
      )}
      <ErrorNotice error={sending.error} message={findFieldErrorMessage(sending.error)} />
      <Column gap="sm">
        {canSend && (
          <Button
            label={t('messages.mail.send')}
            icon="send-outline"
            requiresConnection
            disabled={!isComplete}
            isLoading={sending.isPending}
            onPress={sendMail}
          />
        )}
        <Button
          label={t('messages.mail.openApp')}
          icon="open-in-new"
          variant={canSend ? 'tinted' : 'primary'}
          disabled={sending.isPending}
          onPress={() => onOpenInApp('mail_app', drafts.email, subject)}
        />
      </Column>
    </Sheet>
  );
}
