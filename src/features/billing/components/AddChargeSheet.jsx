import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  Column,
  ErrorNotice,
  Icon,
  Notice,
  OfflineNotice,
  QueryContent,
  Row,
  Sheet,
  SheetFooter,
  showSuccessToast,
  Skeleton,
  SkeletonBlock,
  Stepper,
  Text,
  TextButton,
  Touchable,
} from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { useWrite } from '../../../hooks/useWrite';
import { buildChargeBatchCreation, useProposedChargesQuery } from '../../../queries/bills';
import { useHasPermission } from '../../../session/currentProperty';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { multiplyAmount, sumAmounts } from '../../../utils/amounts';
import { findFieldErrorMessage } from '../../../utils/errorMessages';
import { formatMoney } from '../../../utils/numberFormats';
import { describeExtraPrice, getExtraIconName } from '../../extras/extraOptions';

const MAX_SHORTCUT_COUNT = 6;
const MAX_QUANTITY = 9999;
const MIN_TILE_WIDTH = 136;

/** One chip per extra. `onPress` gets its ProposedCharge, which AddChargeSheet then preselects. */
export function ExtraShortcuts({ reservationId, onPress }) {
  const { data: proposals = [] } = useProposedChargesQuery(reservationId);
  if (proposals.length === 0) return null;
  return (
    <Row isWrapping style={styles.shortcuts}>
      {proposals.slice(0, MAX_SHORTCUT_COUNT).map((proposal) => (
        <Chip
          key={proposal.extraId}
          leadingIcon="plus"
          label={proposal.description}
          onPress={() => onPress(proposal)}
        />
      ))}
    </Row>
  );
}

/** `subject` is the ProposedCharge to start with, or null. */
export function AddChargeSheet({ reservation, subject, isOpen, closeSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageRates = useHasPermission('manage_rates');
  // The request can fail before the sheet has mounted and tracked the error state.
  const proposalsQuery = useProposedChargesQuery(reservation.id, { notifyOnChangeProps: 'all' });

  function openScreen(screenName, params) {
    closeSheet();
    navigation.navigate(screenName, params);
  }

  function renderProposals(proposals) {
    if (proposals.length > 0) {
      return (
        <ExtraPicker
          reservation={reservation}
          proposals={proposals}
          firstProposal={subject}
          onAdded={closeSheet}
        />
      );
    }
    return (
      <>
        <Text color="textSecondary">
          {t(canManageRates ? 'charges.emptyPriceList' : 'charges.emptyPriceListForStaff')}
        </Text>
        {canManageRates && (
          <Button
            icon="tag-multiple-outline"
            label={t('charges.setUpPriceList')}
            onPress={() => openScreen('Extras')}
          />
        )}
      </>
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={t('charges.add')}>
      <OfflineNotice />
      <QueryContent
        query={proposalsQuery}
        skeleton={
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={110} radius={radii.control} />
          </Skeleton>
        }
      >
        {renderProposals}
      </QueryContent>
      <TextButton
        icon="pencil-plus-outline"
        label={t('charges.otherItem')}
        requiresConnection
        onPress={() => openScreen('ChargeForm', { reservationId: reservation.id })}
      />
    </Sheet>
  );
}

function findUnitPrice(proposals, extraId) {
  return proposals.find((proposal) => proposal.extraId === extraId)?.unitPrice;
}

function ExtraPicker({ reservation, proposals, firstProposal, onAdded }) {
  const { t } = useTranslation();
  const { currency, charges } = reservation;
  const [quantities, setQuantities] = useState(
    firstProposal ? { [firstProposal.extraId]: firstProposal.quantity } : {},
  );
  const [initialProposals] = useState(proposals);
  const creation = useWrite({
    ...buildChargeBatchCreation(reservation.id),
    onSuccess() {
      showSuccessToast(t('charges.added'));
      onAdded();
    },
  });
  const chosenProposals = proposals.filter(({ extraId }) => quantities[extraId] > 0);
  const total = sumAmounts(
    chosenProposals.map(({ extraId, unitPrice }) => multiplyAmount(unitPrice, quantities[extraId])),
  );
  const isChosenPriceChanged = initialProposals.some(
    ({ extraId, unitPrice }) =>
      quantities[extraId] > 0 && findUnitPrice(proposals, extraId) !== unitPrice,
  );

  function addCharges() {
    const items = chosenProposals.map(({ extraId, unitPrice, quantity }) => ({
      extraId,
      // The displayed price applies, even if the price list has changed since it was fetched.
      unitPrice,
      // Without a quantity, a charge follows later changes of the dates and the party.
      quantity: quantities[extraId] === quantity ? undefined : quantities[extraId],
    }));
    creation.mutate({ items });
  }

  return (
    <>
      <Row isWrapping style={styles.grid}>
        {proposals.map((proposal) => (
          <ExtraTile
            key={proposal.extraId}
            proposal={proposal}
            currency={currency}
            quantity={quantities[proposal.extraId] ?? 0}
            isOnBill={charges.some(({ extraId }) => extraId === proposal.extraId)}
            onChange={(quantity) => setQuantities({ ...quantities, [proposal.extraId]: quantity })}
          />
        ))}
      </Row>
      <SheetFooter>
        {isChosenPriceChanged && <Notice tint="amber" message={t('bill.changes.priceList')} />}
        <ErrorNotice error={creation.error} message={findFieldErrorMessage(creation.error)} />
        <Button
          label={
            chosenProposals.length > 0
              ? t('charges.addTotal', { amount: formatMoney(total, currency) })
              : t('charges.chooseExtra')
          }
          disabled={chosenProposals.length === 0 || creation.isSuccess}
          requiresConnection
          isLoading={creation.isPending}
          onPress={addCharges}
        />
      </SheetFooter>
    </>
  );
}

/** The first step from 0 goes to `proposal.quantity`, such as guests times nights. */
function ExtraTile({ proposal, currency, quantity, isOnBill, onChange }) {
  const { t } = useTranslation();
  const themedStyles = useThemedStyles();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  const { description, icon, unitPrice, pricingUnit } = proposal;
  const isChosen = quantity > 0;
  return (
    <View style={[themedStyles.tile, isChosen && themedStyles.chosenTile, { flexBasis }]}>
      <Touchable
        role="checkbox"
        aria-checked={isChosen}
        onPress={() => onChange(isChosen ? 0 : proposal.quantity)}
        style={styles.tileHeading}
      >
        <Icon name={getExtraIconName(icon)} size={22} color="primary" />
        <Column isFlexible>
          <Text variant="title">{description}</Text>
          <Text variant="caption" color="textSecondary">
            {describeExtraPrice(unitPrice, pricingUnit, currency)}
          </Text>
          {isOnBill && (
            <Text variant="captionStrong" color="warning">
              {t('charges.alreadyOnBill')}
            </Text>
          )}
        </Column>
      </Touchable>
      <Stepper
        label={description}
        value={quantity}
        min={0}
        max={MAX_QUANTITY}
        onChange={(value) => onChange(isChosen ? value : proposal.quantity)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { rowGap: 0 },
  skeleton: { padding: 0 },
  grid: { alignItems: 'stretch', rowGap: spacing.sm },
  tileHeading: { flexGrow: 1, minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
});

const useThemedStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    padding: spacing.sm,
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  chosenTile: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
}));
