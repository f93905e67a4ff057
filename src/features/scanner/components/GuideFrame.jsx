import { View } from 'react-native';

import { Icon, Text } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';

const DOCUMENT_ASPECT_RATIO = 1.5;
const FILLER_LINE = '<'.repeat(60);
const SCRIM_SPREAD = 1000;

/** Outlines where the document goes, and dims the camera's picture around it. */
export function GuideFrame({ mode }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {mode === 'mrz' ? (
        <>
          <View style={[styles.portrait, styles.faint]}>
            <Icon name="account-box" size={84} color="text" />
          </View>
          <View style={styles.zone}>
            <FillerLine />
            <FillerLine />
          </View>
        </>
      ) : (
        <View style={[styles.zone, styles.barcodeZone]}>
          <Icon name="barcode" size={96} color="text" style={styles.faint} />
        </View>
      )}
    </View>
  );
}

function FillerLine() {
  const styles = useStyles();
  return (
    <Text allowFontScaling={false} isCentered style={styles.fillerLine}>
      {FILLER_LINE}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    aspectRatio: DOCUMENT_ASPECT_RATIO,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.camera.frame,
    boxShadow: `0 0 0 ${SCRIM_SPREAD}px ${colors.camera.scrim}`,
  },
  portrait: { flex: 1, padding: spacing.xs, alignItems: 'flex-start', overflow: 'hidden' },
  zone: {
    padding: spacing.sm,
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.camera.frame,
  },
  barcodeZone: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // One line high, which hides the fillers that do not fit.
  fillerLine: { height: 21, overflow: 'hidden', opacity: 0.5 },
  faint: { opacity: 0.28 },
}));
