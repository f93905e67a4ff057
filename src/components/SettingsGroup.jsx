import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { ListCard } from './ListCard';
import { SectionHeader } from './SectionHeader';

export function SettingsGroup({ title, action, children }) {
  return (
    <>
      <SectionHeader title={title} action={action} style={styles.header} />
      <ListCard>{children}</ListCard>
    </>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.xs } });
