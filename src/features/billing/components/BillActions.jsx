import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, showToastForError, Switch } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { useBillDetailsQuery } from '../../../queries/billDocuments';
import { buildBillPartUpdate } from '../../../queries/bills';
import { useChannelsQuery } from '../../../queries/channels';
import { cacheReservation } from '../../../queries/reservations';
import { useCurrentProperty, useHasPermission } from '../../../session/currentProperty';
import { useIsOffline } from '../../../stores/connectionStore';
import { joinDetails } from '../../../utils/text';
import { isRegistrationSetUp } from '../../registration/registrationStatus';

/** The changes to a bill that have no line of their own yet. */
export function BillActions({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const isOffline = useIsOffline();
  const canManageRegistration = useHasPermission('manage_registration');
  const { data: channels } = useChannelsQuery();
  const { data: details } = useBillDetailsQuery(reservation.id);
  const {
    id: reservationId,
    isCancelled,
    status,
    billLines,
    channelId,
    channelCollects,
    rebookedAsId,
  } = reservation;
  const hasLine = (lineKind) => billLines.some(({ kind }) => kind === lineKind);
  const isFromChannel = channels?.some(({ id, isDefault }) => id === channelId && !isDefault);
  const hasCollectionRow = !isCancelled && (channelCollects || isFromChannel);
  const canCorrectTax =
    status === 'checked_out' && canManageRegistration && isRegistrationSetUp(property);
  const actions = [
    !isCancelled &&
      !hasLine('discount') && {
        name: 'discount',
        icon: 'sale-outline',
        screenName: 'DiscountForm',
      },
    isCancelled &&
      !rebookedAsId &&
      !hasLine('fee') && { name: 'fee', icon: 'cash-lock', screenName: 'FeeForm' },
    canCorrectTax && { name: 'taxCorrection', icon: 'bank-outline', screenName: 'TaxCorrection' },
  ].filter(Boolean);
  // Share PDF offers to enter them, so they take no room here until then.
  const hasDetails = Boolean(details?.payerName || details?.invoiceNumber);
  if (actions.length === 0 && !hasDetails && !hasCollectionRow) return null;

  return (
    <ListCard>
      {actions.map(({ name, icon, screenName }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} />}
          title={t(`bill.actions.${name}`)}
          disabled={isOffline}
          onPress={() => navigation.navigate(screenName, { reservationId })}
        />
      ))}
      {hasDetails && <BillDetailsRow reservationId={reservationId} />}
      {hasCollectionRow && <ChannelCollectionRow reservation={reservation} />}
    </ListCard>
  );
}

/** The optional `onOpen` is called before the form opens. */
export function BillDetailsRow({ reservationId, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: details } = useBillDetailsQuery(reservationId);
  return (
    <ListRow
      leading={<IconTile icon="domain" />}
      title={t('billPdf.details.title')}
      subtitle={details && joinDetails(details.payerName, details.invoiceNumber)}
      disabled={isOffline}
      onPress={() => {
        onOpen?.();
        navigation.navigate('BillDetails', { reservationId });
      }}
    />
  );
}

function ChannelCollectionRow({ reservation }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { id, version, channelName, channelCollects } = reservation;
  const update = useWrite({
    ...buildBillPartUpdate(id, 'channel-collection'),
    onSuccess: (result) => cacheReservation(queryClient, result),
    onError: showToastForError,
  });
  const label = t('bill.channelCollects', { channelName });
  return (
    <ListRow
      title={label}
      subtitle={t('bill.channelCollectsHint')}
      trailing={
        <Switch
          label={label}
          value={update.isPending ? update.variables.channelCollects : channelCollects}
          disabled={isOffline || update.isPending}
          onValueChange={(value) => update.mutate({ version, channelCollects: value })}
        />
      }
    />
  );
}
