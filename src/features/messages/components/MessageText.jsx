import { View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { createStyles, fonts, radii, spacing } from '../../../theme';

// Keeps the host and the first characters of a guest link's token.
const GUEST_LINK_PATTERN = /https?:\/\/(\S+\/stay\/\S{6})\S+/g;

/** The text of a message, in which each part with `isValue` is tinted. `onPress` makes it a button. */
export function MessageText({ subject, parts, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.container} {...props}>
      {Boolean(subject) && <Text variant="title">{subject}</Text>}
      <Text>
        {parts.map(({ text, isValue }, index) => (
          <Text key={index} color={isValue ? 'green' : 'text'} style={isValue && styles.value}>
            {text.replace(GUEST_LINK_PATTERN, '$1…')}
          </Text>
        ))}
      </Text>
    </Container>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    padding: spacing.md + 2,
    gap: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  value: { fontFamily: fonts.medium, backgroundColor: colors.tints.green.background },
}));
