import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BlockRow } from './BlockRow';
import { OverdueNotice } from './OverdueNotice';
import { Button, Column, Sheet } from '../../../../components';
import { useCurrentProperty, useHasPermission } from '../../../../session/currentProperty';
import { formatMoney } from '../../../../utils/numberFormats';
import { joinDetails } from '../../../../utils/text';

/** A unit's actions for the page in `view`, and its blocks there, which stays can cover. */
export function UnitActionsSheet({ unit, view, today, isOpen, onClose, onPressBlock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useCurrentProperty();
  const canManageRates = useHasPermission('manage_rates');
  const canManageBlocks = useHasPermission('manage_blocks');
  const from = view.startDate <= today && today <= view.endDate ? today : view.startDate;

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  function openBlock(block) {
    onClose();
    onPressBlock({ unit, block });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={unit.name}
      subtitle={joinDetails(
        t('calendar.sleeps', { count: unit.maxGuests }),
        t('calendar.basePrice', { price: formatMoney(unit.basePrice, currency) }),
      )}
    >
      <OverdueNotice unit={unit} onOpen={(params) => openScreen('ReservationDetail', params)} />
      {unit.blocks.map((block) => (
        <BlockRow key={block.id} block={block} onPress={() => openBlock(block)} />
      ))}
      <Column gap="sm">
        <Button
          icon="plus"
          label={t('reservations.add')}
          requiresConnection
          onPress={() => openScreen('NewReservation', { unitId: unit.id, arrival: from })}
        />
        {canManageRates && (
          <Button
            icon="playlist-edit"
            label={t('calendar.changeRates')}
            variant="neutral"
            requiresConnection
            onPress={() => openScreen('BulkEdit', { unitIds: [unit.id], from, to: view.endDate })}
          />
        )}
        {canManageBlocks && (
          <Button
            icon="cancel"
            label={t('blocks.add')}
            variant="neutral"
            requiresConnection
            onPress={() =>
              openScreen('BlockForm', { unitId: unit.id, unitName: unit.name, from, to: from })
            }
          />
        )}
      </Column>
    </Sheet>
  );
}
