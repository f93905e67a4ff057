import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStayQuote } from './StayQuoteProvider';
import { describeQuote } from './UnitOption';
import {
  CheckRow,
  Divider,
  Field,
  FieldRow,
  Notice,
  QueryContent,
  SkeletonBlock,
  Stepper,
  TextButton,
} from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { spacing } from '../../../../theme';
import { hasSurcharges } from '../../quoteLines';

/** Edits `rooms`, the `{ unitId, adults, children }` of each stay of a group. */
export function RoomList({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'rooms' });
  const { query, roomQuotes, isTooLong } = useStayQuote();
  const { offers } = roomQuotes;
  if (isTooLong) return <Notice tint="amber" message={t('fieldErrors.invalid_night_count')} />;

  function setRoom(unitId, party) {
    const otherRooms = field.value.filter((room) => room.unitId !== unitId);
    const room = party && { unitId, adults: party.adults, children: party.children };
    field.onChange(room ? [...otherRooms, room] : otherRooms);
  }

  function renderOffers() {
    if (offers.length === 0)
      return <Notice tint="amber" message={t('reservationForm.noFreeUnit')} />;
    const includesSurcharges = offers.some(({ quote }) => quote && hasSurcharges(quote));
    return (
      <Field hint={includesSurcharges && t('reservationForm.wholePrices')}>
        <View>
          {offers.map((offer) => (
            <RoomRow
              key={offer.availability.unitId}
              offer={offer}
              onChange={(party) => setRoom(offer.availability.unitId, party)}
            />
          ))}
        </View>
      </Field>
    );
  }

  return (
    <QueryContent query={query} skeleton={<SkeletonBlock height={160} />}>
      {renderOffers}
    </QueryContent>
  );
}

/** `onChange` takes the room's party, or null to remove the room. */
function RoomRow({ offer: { availability, party, isChosen, quote }, onChange }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const { unitName, maxGuests } = availability;
  const description = quote
    ? describeQuote(
        t,
        { ...availability, billAmount: quote.billAmount, isBookable: true },
        currency,
      )
    : '…';

  function renderStepper(name, min) {
    const label = t(`reservationForm.${name}`);
    const freeBedCount = maxGuests - party.adults - party.children;
    return (
      <Field label={label}>
        <Stepper
          label={`${label}, ${unitName}`}
          value={party[name]}
          min={min}
          max={party[name] + freeBedCount}
          onChange={(count) => onChange({ ...party, [name]: count })}
        />
      </Field>
    );
  }

  return (
    <>
      <CheckRow
        isChecked={isChosen}
        title={unitName}
        subtitle={t('doubleBookings.capacity', { count: maxGuests })}
        value={description}
        onPress={() => onChange(isChosen ? null : party)}
      />
      {isChosen && (
        <View style={styles.party}>
          <FieldRow>
            {renderStepper('adults', 1)}
            {renderStepper('children', 0)}
          </FieldRow>
        </View>
      )}
      <Divider />
    </>
  );
}

/** Switches a new reservation between one unit and a group of several. */
export function RoomModeButton({ form }) {
  const { t } = useTranslation();
  const rooms = useWatch({ control: form.control, name: 'rooms' });
  const freeUnitCount = useStayQuote().quotes.filter((quote) => quote.isFree).length;
  if (!rooms && freeUnitCount < 2) return null;
  return (
    <TextButton
      icon={rooms ? 'door' : 'account-group-outline'}
      label={rooms ? t('groups.bookOne') : t('groups.bookSeveral')}
      onPress={() => form.setValue('rooms', rooms ? null : [])}
    />
  );
}

const styles = StyleSheet.create({ party: { paddingBottom: spacing.md } });
