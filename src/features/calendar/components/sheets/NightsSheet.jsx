import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OverdueNotice } from './OverdueNotice';
import { RateForm } from './RateForm';
import {
  Button,
  Column,
  confirmDiscard,
  Divider,
  ListRow,
  OfflineNotice,
  Sheet,
  Text,
} from '../../../../components';
import { useCurrentProperty, useHasPermission } from '../../../../session/currentProperty';
import { formatDate, formatDateRange } from '../../../../utils/dateFormats';
import { shiftDate } from '../../../../utils/dates';
import { formatMoney } from '../../../../utils/numberFormats';
import { joinDetails } from '../../../../utils/text';
import { listRestrictionLabels } from '../../gridText';

/** What can be done with the consecutive free `cells` of `unit`. */
export function NightsSheet({ selection: { unit, cells }, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageRates = useHasPermission('manage_rates');
  const canManageBlocks = useHasPermission('manage_blocks');
  const [draft, setDraft] = useState({ isDirty: false, isOutcomeUnknown: false });
  const isCloseGuarded = draft.isDirty || draft.isOutcomeUnknown;
  const from = cells[0].date;
  const to = cells.at(-1).date;

  /** Asks before it discards changed rates. Resolves to whether the sheet closed. */
  async function requestClose() {
    if (isCloseGuarded && !(await confirmDiscard(draft))) return false;
    onClose();
    return true;
  }

  async function openScreen(routeName, params) {
    if (await requestClose()) navigation.navigate(routeName, { unitId: unit.id, ...params });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={requestClose}
      isCloseGuarded={isCloseGuarded}
      title={unit.name}
      subtitle={joinDetails(
        formatDateRange(from, to, 'weekdayDayMonth'),
        t('common.nightCount', { count: cells.length }),
      )}
    >
      <OfflineNotice />
      <OverdueNotice unit={unit} onOpen={(params) => openScreen('ReservationDetail', params)} />
      {!canManageRates && <RateList cells={cells} />}
      <Column gap="sm">
        <Button
          icon="plus"
          label={t('reservations.add')}
          requiresConnection
          onPress={() =>
            openScreen('NewReservation', { arrival: from, departure: shiftDate(to, 1) })
          }
        />
        {canManageBlocks && (
          <Button
            icon="cancel"
            label={t('blocks.add')}
            variant="neutral"
            requiresConnection
            onPress={() => openScreen('BlockForm', { unitName: unit.name, from, to })}
          />
        )}
      </Column>
      {canManageRates && (
        <>
          <Divider />
          <RateForm
            key={`${unit.id} ${from} ${to}`}
            unit={unit}
            cells={cells}
            onDraftChange={setDraft}
            onSaved={onClose}
          />
        </>
      )}
    </Sheet>
  );
}

function RateList({ cells }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  return (
    <View>
      {cells.map((cell) => (
        <ListRow
          key={cell.date}
          title={formatDate(cell.date, 'weekdayDayMonth')}
          subtitle={joinDetails(...listRestrictionLabels(cell)) || t('calendar.rates.open')}
          trailing={<Text variant="title">{formatMoney(cell.price, currency)}</Text>}
        />
      ))}
    </View>
  );
}
