import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageSheet } from './MessageSheet';
import { MessageText } from './MessageText';
import {
  Button,
  Column,
  Icon,
  IconLabel,
  ListRow,
  Notice,
  NoticeButton,
  SettingsGroup,
  Sheet,
  StatusPill,
  TextButton,
} from '../../../components';
import { useSheetState } from '../../../hooks/useSheetState';
import { useMessagesQuery } from '../../../queries/messages';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatDateTime } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';

const COLLAPSED_MESSAGE_COUNT = 3;

const ICONS_BY_MEDIUM = {
  email: 'email-outline',
  mail_app: 'email-edit-outline',
  whatsapp: 'whatsapp',
  sms: 'message-text-outline',
};

const STYLES_BY_STATUS = {
  sending: { tint: 'blue', icon: 'clock-outline' },
  sent: { tint: 'green', icon: 'check' },
  failed: { tint: 'red', icon: 'alert-circle-outline' },
  opened: { tint: 'grey', icon: 'open-in-new' },
};

/** What was written to a reservation's guest. It takes no room while there is nothing. */
export function SentMessages({ reservationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCurrentProperty();
  const { data: messages = [], error, refetch } = useMessagesQuery(reservationId);
  const [isExpanded, setIsExpanded] = useState(false);
  const detailSheet = useSheetState();
  const resendSheet = useSheetState();

  if (messages.length === 0) {
    // The Offline banner explains an unreachable server.
    if (!error || error.isUnreachable) return null;
    return (
      <Notice tint="grey" message={t('messages.list.loadError')}>
        <NoticeButton label={t('common.retry')} onPress={() => refetch()} />
      </Notice>
    );
  }

  const isCollapsed = !isExpanded && messages.length > COLLAPSED_MESSAGE_COUNT;
  const selectedMessage = messages.find(({ id }) => id === detailSheet.subject);
  const resentMessage = resendSheet.subject;
  const describeSender = (message) =>
    message.isAutomatic ? t('messages.list.automatic') : message.userName;

  // A group's message has every room's link and amounts, which are only for the payer.
  const getAddresseeId = (message) => message?.payerReservationId ?? reservationId;

  function resendMessage() {
    detailSheet.closeSheet();
    resendSheet.openSheet(selectedMessage);
  }

  function editAddress() {
    detailSheet.closeSheet();
    navigation.navigate('EditReservation', { reservationId: getAddresseeId(selectedMessage) });
  }

  return (
    <>
      <SettingsGroup
        title={t('messages.list.title')}
        action={
          isCollapsed && (
            <TextButton
              label={t('messages.list.showAll', { total: messages.length })}
              isInline
              onPress={() => setIsExpanded(true)}
            />
          )
        }
      >
        {(isCollapsed ? messages.slice(0, COLLAPSED_MESSAGE_COUNT) : messages).map((message) => (
          <ListRow
            key={message.id}
            leading={<Icon name={ICONS_BY_MEDIUM[message.medium]} />}
            title={t(`messages.kinds.${message.kind}`)}
            subtitle={joinDetails(
              t(`messages.media.${message.medium}`),
              formatDateTime(message.createdAt, timeZone),
            )}
            accessory={
              <StatusPill
                label={t(`messages.statuses.${message.status}`)}
                {...STYLES_BY_STATUS[message.status]}
              />
            }
            onPress={() => detailSheet.openSheet(message.id)}
          />
        ))}
      </SettingsGroup>
      {selectedMessage && (
        <Sheet
          isOpen={detailSheet.isOpen}
          onClose={detailSheet.closeSheet}
          title={t(`messages.kinds.${selectedMessage.kind}`)}
          subtitle={joinDetails(
            describeSender(selectedMessage),
            formatDateTime(selectedMessage.createdAt, timeZone),
          )}
        >
          <MessageDetail
            message={selectedMessage}
            onResend={resendMessage}
            onEditAddress={editAddress}
          />
        </Sheet>
      )}
      <MessageSheet
        reservationId={getAddresseeId(resentMessage)}
        isForGroup={Boolean(resentMessage?.payerReservationId)}
        initialKind={resentMessage?.kind}
        initialSubject={resentMessage?.subject}
        initialBody={resentMessage?.body}
        isOpen={resendSheet.isOpen}
        onClose={resendSheet.closeSheet}
      />
    </>
  );
}

function MessageDetail({ message, onResend, onEditAddress }) {
  const { t } = useTranslation();
  const { status, recipient, subject, body, attachmentName } = message;
  return (
    <>
      <Notice
        {...STYLES_BY_STATUS[status]}
        title={t(`messages.statuses.${status}`)}
        message={t(`messages.statusDetails.${status}`, {
          recipient,
          medium: t(`messages.media.${message.medium}`),
        })}
      >
        {status === 'failed' && (
          <NoticeButton
            label={t('messages.list.editAddress')}
            color="red"
            onPress={onEditAddress}
          />
        )}
      </Notice>
      <Column gap="sm">
        {body !== '' && <MessageText subject={subject} parts={[{ text: body }]} />}
        {attachmentName && <IconLabel icon="paperclip" text={attachmentName} />}
      </Column>
      <Button
        label={t('messages.list.resend')}
        icon="send-outline"
        variant={status === 'failed' ? 'primary' : 'tinted'}
        onPress={onResend}
      />
    </>
  );
}
