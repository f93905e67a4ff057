import { useQueryClient } from '@tanstack/react-query';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Card,
  DiscardGuard,
  FormLayout,
  FormScreen,
  showSuccessToast,
  TextField,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useStaleFeedRefresh } from '../../../queries/feeds';
import { cacheReservation } from '../../../queries/reservations';
import { buildReservationCreation } from '../../../queries/reservationWrites';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { getDateTimeInTimeZone } from '../../../utils/dates';
import { createTextSchema } from '../../../utils/validation';
import { Alternatives } from '../components/form/Alternatives';
import { BookingFields } from '../components/form/BookingFields';
import {
  buildHoldRequest,
  createDepositSchema,
  getHoldValues,
  OptionCard,
} from '../components/form/HoldFields';
import { MainGuestFields } from '../components/form/MainGuestFields';
import { NewGroupFooter } from '../components/form/NewGroupFooter';
import { NewReservationFooter } from '../components/form/NewReservationFooter';
import { PriceField } from '../components/form/PriceField';
import { RoomModeButton } from '../components/form/RoomList';
import { StayFields } from '../components/form/StayFields';
import {
  AfterFirstQuotes,
  StayQuoteProvider,
  useStayQuote,
} from '../components/form/StayQuoteProvider';
import { useSingleRoomParty } from '../hooks/useSingleRoomParty';
import {
  createReservationSchema,
  getNewReservationValues,
  SUGGESTION_CLEARANCE,
} from '../reservationForm';

/**
 * The optional route parameters `arrival`, `departure` and `unitId` set the stay. `prefill` sets any
 * of `mainGuestName`, `guestCountry`, `phone`, `email`, `contactId`, `adults` and `children`. With
 * `groupId`, the screen adds units to that group.
 */
export function NewReservationScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { prefill, groupId } = route.params ?? {};
  const { form, mutation } = useNewReservationForm(route.params);
  const hasRooms = useWatch({ control: form.control, name: 'rooms', compute: Boolean });
  const Footer = hasRooms ? NewGroupFooter : NewReservationFooter;

  useAfterSuccess(mutation, ({ id, reservations }) => {
    showSuccessToast(t('reservationForm.saved'));
    if (groupId) navigation.goBack();
    else if (reservations) navigation.replace('Group', { groupId: id });
    else navigation.replace('ReservationDetail', { reservationId: id });
  });

  return (
    <FormScreen title={groupId ? t('groups.addUnit') : t('reservations.add')}>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      <StayQuoteProvider control={form.control} mutation={mutation}>
        <SingleRoomParty form={form} hasGivenParty={Boolean(prefill?.adults)} />
        <FormLayout
          focusClearance={SUGGESTION_CLEARANCE}
          footer={<Footer form={form} mutation={mutation} />}
        >
          <StayFields control={form.control} />
          <Alternatives form={form} mutation={mutation} />
          {!groupId && <RoomModeButton form={form} />}
          <NewReservationFields
            form={form}
            prefill={prefill}
            hasRooms={hasRooms}
            groupId={groupId}
          />
        </FormLayout>
      </StayQuoteProvider>
    </FormScreen>
  );
}

/** A component, because the quotes come from StayQuoteProvider. */
function SingleRoomParty({ form, hasGivenParty }) {
  useSingleRoomParty(form, useStayQuote().quotes, hasGivenParty);
  return null;
}

// useForm renders its screen a second time before the first paint.
const NewReservationFields = memo(function NewReservationFields({
  form,
  prefill,
  hasRooms,
  groupId,
}) {
  const { t } = useTranslation();

  return (
    <>
      <MainGuestFields form={form} prefill={prefill} />
      {hasRooms && !groupId && (
        <Card>
          <TextField
            control={form.control}
            name="groupName"
            label={t('groups.name')}
            placeholder={t('payments.optional')}
          />
        </Card>
      )}
      <AfterFirstQuotes>
        <BookingFields form={form} priceField={!hasRooms && <PriceField form={form} />} />
        <OptionCard form={form} />
      </AfterFirstQuotes>
    </>
  );
});

/** A hidden input cannot display a validation error. */
function clearHiddenAmounts(values) {
  return {
    ...values,
    requestedDeposit: values.isOption ? values.requestedDeposit : '',
    totalPrice: values.rooms ? null : values.totalPrice,
  };
}

function createRequestSchema({ currency, timeZone }) {
  return z
    .preprocess(
      clearHiddenAmounts,
      createReservationSchema(currency).safeExtend({
        requestedDeposit: createDepositSchema(currency),
        groupName: createTextSchema(),
      }),
    )
    .transform(({ isOption, holdUntil, holdTime, requestedDeposit, ...values }) => ({
      ...values,
      rooms: undefined,
      ...(isOption && buildHoldRequest({ holdUntil, holdTime, requestedDeposit }, timeZone)),
    }));
}

/** Without arguments, the stay is tonight in the first free unit. */
function useNewReservationForm(params = {}) {
  const queryClient = useQueryClient();
  const property = useCurrentProperty();
  const today = useToday();
  const arrival = params.arrival ?? today;
  useStaleFeedRefresh();
  return useMutationForm({
    // Building the schema is slow, and only a submission needs it.
    schema: z.lazy(() => createRequestSchema(property)),
    defaultValues: {
      ...getNewReservationValues({ ...params, arrival }),
      ...getHoldValues(getDateTimeInTimeZone(new Date(), property.timeZone), arrival),
      isOption: false,
      rooms: params.groupId ? [] : null,
      groupName: '',
    },
    ...buildReservationCreation(property.id, params.groupId),
    onSuccess(result) {
      for (const reservation of result.reservations ?? [result])
        cacheReservation(queryClient, reservation);
    },
  });
}
