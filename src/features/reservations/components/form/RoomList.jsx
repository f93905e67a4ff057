import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStayQuote } from './StayQuoteProvider';
import { describeQuote } from './UnitOption';
import {
  CheckRow,
  Field,
  FieldRow,
  Notice,
  QueryContent,
  SkeletonBlock,
  Stepper,
  TextButton,
} from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';

const DEFAULT_ADULT_COUNT = 2;

/** Edits `rooms`, the `{ unitId, adults, children }` of each stay of a group. */
export function RoomList({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'rooms' });
  const { query, listShownQuotes, isTooLong } = useStayQuote();
  const rooms = field.value ?? [];
  const findRoom = (quote) => rooms.find(({ unitId }) => unitId === quote.unitId);
  const listedQuotes = listShownQuotes().filter((quote) => quote.isFree || findRoom(quote));
  if (isTooLong) return <Notice tint="amber" message={t('fieldErrors.invalid_night_count')} />;

  function setRoom({ unitId }, party) {
    const otherRooms = rooms.filter((room) => room.unitId !== unitId);
    field.onChange(party ? [...otherRooms, { ...party, unitId }] : otherRooms);
  }

  return (
    <QueryContent query={query} skeleton={<SkeletonBlock height={160} />}>
      {() =>
        listedQuotes.length === 0 ? (
          <Notice tint="amber" message={t('reservationForm.noFreeUnit')} />
        ) : (
          <View>
            {listedQuotes.map((quote) => (
              <RoomRow
                key={quote.unitId}
                quote={quote}
                room={findRoom(quote)}
                onChange={(party) => setRoom(quote, party)}
              />
            ))}
          </View>
        )
      }
    </QueryContent>
  );
}

/** `onChange` takes the room's party, or null to remove the room. */
function RoomRow({ quote, room, onChange }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const defaultParty = { adults: Math.min(DEFAULT_ADULT_COUNT, quote.maxGuests), children: 0 };

  function renderStepper(name, min) {
    const label = t(`reservationForm.${name}`);
    const freeBedCount = quote.maxGuests - room.adults - room.children;
    return (
      <Field label={label}>
        <Stepper
          label={`${label}, ${quote.unitName}`}
          value={room[name]}
          min={min}
          max={room[name] + freeBedCount}
          onChange={(count) => onChange({ ...room, [name]: count })}
        />
      </Field>
    );
  }

  return (
    <>
      <CheckRow
        isChecked={Boolean(room)}
        title={quote.unitName}
        subtitle={t('doubleBookings.capacity', { count: quote.maxGuests })}
        value={describeQuote(t, { ...quote, isBookable: true }, currency)}
        onPress={() => onChange(room ? null : defaultParty)}
      />
      {room && (
        <FieldRow>
          {renderStepper('adults', 1)}
          {renderStepper('children', 0)}
        </FieldRow>
      )}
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
