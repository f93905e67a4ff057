import { View } from 'react-native';

import { createStyles, radii, shadows, spacing } from '../theme';
import { SectionHeader } from './SectionHeader';
import { Touchable } from './Touchable';

/** A rounded surface. `action` is shown beside `title`; `onPress` makes the card a button. */
export function Card({ title, action, style, children, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...props}>
      {title && <SectionHeader title={title} action={action} />}
      {children}
    </Container>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
