import { useTranslation } from 'react-i18next';

import { Column, ProgressBar, Row, Text } from '../../../components';
import { createStyles, MAX_BAR_FONT_SCALE, spacing } from '../../../theme';

const SHOWN_STEPS = ['file', 'columns', 'units', 'preview'];
const PARENT_STEPS = { encoding: 'file', questions: 'columns', changes: 'preview' };

export function StepIndicator({ step }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shownStep = PARENT_STEPS[step] ?? step;
  const currentIndex = SHOWN_STEPS.indexOf(shownStep);
  const label = t('imports.stepLabel', {
    number: currentIndex + 1,
    total: SHOWN_STEPS.length,
    name: t(`imports.steps.${shownStep}`),
  });
  return (
    <Row accessible role="status" aria-live="polite" aria-label={label} style={styles.bar}>
      {SHOWN_STEPS.map((name, index) => (
        <Column key={name} gap="xs" isFlexible>
          <ProgressBar fraction={index <= currentIndex ? 1 : 0} height={4} />
          <Text
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            color={index === currentIndex ? 'primary' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t(`imports.steps.${name}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
