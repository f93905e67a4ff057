import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Row, Text } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { describeViolations } from '../../../utils/refusalMessages';
import { describeAction, describeAuthorAndTime, describeChanges } from '../historyTexts';

const TILES_BY_ACTION = {
  created: { icon: 'calendar-plus', tint: 'blue' },
  edited: { icon: 'pencil', tint: 'amber' },
  moved: { icon: 'swap-horizontal', tint: 'purple' },
  confirmed: { icon: 'check', tint: 'green' },
  hold_changed: { icon: 'timer-sand', tint: 'purple' },
  checked_in: { icon: 'login', tint: 'green' },
  checked_out: { icon: 'logout', tint: 'grey' },
  check_in_undone: { icon: 'undo', tint: 'amber' },
  check_out_undone: { icon: 'undo', tint: 'amber' },
  linked: { icon: 'link-variant', tint: 'blue' },
  unlinked: { icon: 'link-variant-off', tint: 'grey' },
  rebooked: { icon: 'calendar-refresh-outline', tint: 'blue' },
  cancelled: { icon: 'close-circle-outline', tint: 'red' },
  no_show: { icon: 'account-off-outline', tint: 'amber' },
  nights_released: { icon: 'lock-open-variant-outline', tint: 'blue' },
  guest_added: { icon: 'account-plus-outline', tint: 'blue' },
  guest_edited: { icon: 'account-edit-outline', tint: 'blue' },
  guest_removed: { icon: 'account-minus-outline', tint: 'grey' },
  payment_added: { icon: 'cash', tint: 'green' },
  payment_removed: { icon: 'cash-remove', tint: 'grey' },
  charge_added: { icon: 'cart-plus', tint: 'blue' },
  charge_edited: { icon: 'cart-outline', tint: 'amber' },
  charge_voided: { icon: 'cart-remove', tint: 'grey' },
  discount_changed: { icon: 'sale-outline', tint: 'green' },
  tax_corrected: { icon: 'bank-outline', tint: 'amber' },
};

/** Who changed what on a reservation, and when. `currency` is the reservation's. */
export function HistoryEntryRow({ entry, currency }) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentProperty();
  return (
    <Row accessible gap="md" style={styles.row}>
      <IconTile {...TILES_BY_ACTION[entry.action]} size={36} isRound />
      <Column isFlexible style={styles.texts}>
        <Text variant="title">{describeAction(entry, currency, timeZone)}</Text>
        {describeChanges(entry.changes, currency).map((line) => (
          <Text key={line} variant="secondary" color="textSecondary">
            {line}
          </Text>
        ))}
        {Boolean(entry.details.reason) && (
          <Text variant="secondary" color="textSecondary">
            {t('history.reason', { text: entry.details.reason })}
          </Text>
        )}
        {entry.overriddenViolations.length > 0 && (
          <Column>
            <Text variant="label" color="amber">
              {t('history.overrideTitle')}
            </Text>
            <Text variant="secondary" color="amber">
              {describeViolations(entry.overriddenViolations)}
            </Text>
          </Column>
        )}
        <Text variant="caption" color="textMuted">
          {describeAuthorAndTime(entry, timeZone)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
  texts: { rowGap: 2 },
});
