import { StyleSheet } from 'react-native';

import { ListCard, SectionHeader } from '../../../components';
import { spacing } from '../../../theme';

export function SettingsGroup({ title, children }) {
  return (
    <>
      <SectionHeader title={title} style={styles.header} />
      <ListCard>{children}</ListCard>
    </>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.xs } });
