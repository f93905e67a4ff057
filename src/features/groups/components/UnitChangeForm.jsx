import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, SelectField, SheetFooter, showSuccessToast, Text } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { useMoveQuotesQuery } from '../../../queries/availability';
import { buildGroupAction } from '../../../queries/groups';
import { formatDateRange } from '../../../utils/dateFormats';
import { getPartySize } from '../../../utils/guestList';
import { joinDetails } from '../../../utils/text';
import { RefusalNotice } from '../../reservations/components/RefusalNotice';
import { isAvailable } from '../../reservations/reservationForm';
import { closeOnVersionConflict } from '../../reservations/versionConflicts';
import { buildMemberFields, listEligibleMembers } from '../memberActions';

const ACTION = 'change-units';

/** Moves the members for which the user picks another unit. */
export function UnitChangeForm({ group, onClose }) {
  const { t } = useTranslation();
  // The rows stay after the action, so that a lost response can be retried.
  const [members] = useState(listEligibleMembers(group, ACTION));
  const { control } = useForm({
    defaultValues: Object.fromEntries(members.map(({ id, unitId }) => [id, unitId])),
  });
  const unitIdsByMember = useWatch({ control });
  const moves = members
    .filter(({ id, unitId }) => unitIdsByMember[id] !== unitId)
    .map((member) => ({ ...buildMemberFields(member), unitId: unitIdsByMember[member.id] }));
  const mutation = useWrite({
    ...buildGroupAction(group.id, ACTION),
    onError: (error) => closeOnVersionConflict(error, onClose),
    onSuccess() {
      showSuccessToast(t(`groups.actions.${ACTION}.result`));
      onClose();
    },
  });

  return (
    <>
      <Text color="textSecondary">{t(`groups.actions.${ACTION}.message`)}</Text>
      {members.map((member) => (
        <MemberUnitField
          key={member.id}
          control={control}
          member={member}
          memberUnitIds={members.map(({ unitId }) => unitId)}
        />
      ))}
      <SheetFooter>
        <RefusalNotice
          error={mutation.error}
          onOverride={() => mutation.mutate({ members: moves, overrideRestrictions: true })}
        />
        <Button
          icon="swap-horizontal"
          label={t('groups.actions.move.submit', { chosenCount: moves.length })}
          requiresConnection
          disabled={moves.length === 0}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate({ members: moves })}
        />
      </SheetFooter>
    </>
  );
}

/** Offers the free units, and those of `memberUnitIds`, with which `member` can swap. */
function MemberUnitField({ control, member, memberUnitIds }) {
  const { t } = useTranslation();
  const { id, unitId, unitName, arrival, departure } = member;
  const { data: quotes = [] } = useMoveQuotesQuery(id);
  const isSwappable = (quote) =>
    memberUnitIds.includes(quote.unitId) && quote.maxGuests >= getPartySize(member);
  const otherOptions = quotes
    .filter((quote) => quote.unitId !== unitId && (isAvailable(quote) || isSwappable(quote)))
    .map((quote) => ({
      value: quote.unitId,
      label: quote.unitName,
      description: quote.isHeld ? t('groups.swapHint') : undefined,
    }));

  return (
    <SelectField
      control={control}
      name={id}
      label={joinDetails(unitName, formatDateRange(arrival, departure))}
      options={[{ value: unitId, label: unitName }, ...otherOptions]}
    />
  );
}
