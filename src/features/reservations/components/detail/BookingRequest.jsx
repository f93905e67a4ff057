// The detail of a reservation that was ordered on the booking page and waits for an answer.
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, ButtonRow, Notice } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { formatDateTime } from '../../../../utils/dateFormats';

const ANSWERS = [
  { name: 'decline', icon: 'close', variant: 'dangerTinted' },
  { name: 'accept', icon: 'check', variant: 'primary' },
];

export function BookingRequestNotice({ reservation: { holdUntil, groupId } }) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentProperty();
  return (
    <Notice
      tint="purple"
      icon="web-clock"
      title={t('bookingRequest.title', { time: formatDateTime(holdUntil, timeZone) })}
      message={t('bookingRequest.hint', { context: groupId ? 'group' : undefined })}
    />
  );
}

export function BookingRequestBar({ reservation, actions }) {
  const { t } = useTranslation();
  const pendingName = actions.pendingChange?.actionName;
  return (
    <BottomBar>
      <ButtonRow>
        {ANSWERS.map(({ name, ...buttonProps }) => (
          <Button
            key={name}
            label={t(`bookingRequest.${name}`)}
            requiresConnection
            isLoading={pendingName === name}
            onPress={() => actions.runAction(name, reservation)}
            {...buttonProps}
          />
        ))}
      </ButtonRow>
    </BottomBar>
  );
}
