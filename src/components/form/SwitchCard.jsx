import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SwitchField } from './SwitchField';
import { spacing } from '../../theme';
import { Card } from '../Card';

/** A card with a SwitchField, which shows `children` while it is on. */
export function SwitchCard({ children, ...fieldProps }) {
  const isOn = useWatch({ control: fieldProps.control, name: fieldProps.name });
  return (
    <Card style={[styles.card, !isOn && styles.collapsedCard]}>
      <SwitchField {...fieldProps} />
      {isOn && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  collapsedCard: { paddingBottom: spacing.xs },
});
