import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row, Text } from '../../../components';
import { createStyles, radii } from '../../../theme';

/** What to do on the channel's site to get its address ("import") or to add ours ("export"). */
export function SiteSteps({ site, direction }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column role="list" gap="sm">
      {['open', direction].map((step, index) => (
        <Row key={step} role="listitem" gap="md" style={styles.step}>
          <View style={styles.number}>
            <Text variant="captionStrong" color="green">
              {index + 1}
            </Text>
          </View>
          <Text variant="secondary" color="textSecondary" style={styles.text}>
            {t([`feeds.steps.${site}.${step}`, `feeds.steps.other.${step}`])}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  step: { alignItems: 'flex-start' },
  number: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tints.green.background,
  },
  text: { flex: 1, paddingTop: 2 },
}));
