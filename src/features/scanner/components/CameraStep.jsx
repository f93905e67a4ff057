import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuideFrame } from './GuideFrame';
import { ScanInstructions } from './ScanInstructions';
import { ScannerLayout } from './ScannerLayout';
import { SHUTTER_SIZE, ShutterButton } from './ShutterButton';
import { BottomBar, Button, HeaderButton, SegmentedControl } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { createStyles, spacing, ThemeContext } from '../../../theme';
import { viewfinderTheme } from '../../../theme/viewfinderTheme';
import { useDocumentReader } from '../hooks/useDocumentReader';

const MODES = ['barcode', 'mrz'];
const READ_TIMEOUT_MS = 10_000;

/** Barcodes are read in both modes. The mode selects the guide and the shutter button. */
export function CameraStep({ subtitle, onRead, onEnterManually, onFailure }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Viewfinder } = useDeviceServices().camera;
  const viewfinderRef = useRef(null);
  const { isReading, error, readPhoto, readBarcode } = useDocumentReader(viewfinderRef, onRead);
  const [mode, setMode] = useState('mrz');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setHasTimedOut(true), READ_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <ScannerLayout
      subtitle={subtitle}
      right={
        <HeaderButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    >
      <View style={styles.viewport}>
        <Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onBarcode={readBarcode}
          onFailure={onFailure}
        />
        <ThemeContext value={viewfinderTheme}>
          <SegmentedControl
            label={t('scanner.modeLabel')}
            options={MODES.map((value) => ({ value, label: t(`scanner.modes.${value}.label`) }))}
            value={mode}
            onChange={setMode}
            style={styles.modes}
          />
          <View style={styles.guide}>
            <GuideFrame mode={mode} />
            <ScanInstructions
              mode={mode}
              isReading={isReading}
              error={error}
              hasTimedOut={hasTimedOut}
            />
          </View>
          <View style={styles.shutter}>
            {mode === 'mrz' && <ShutterButton isReading={isReading} onPress={readPhoto} />}
          </View>
        </ThemeContext>
      </View>
      <BottomBar>
        <Button
          label={t('scanner.enterManually')}
          icon="keyboard-outline"
          variant={hasTimedOut ? 'primary' : 'tinted'}
          onPress={onEnterManually}
        />
      </BottomBar>
    </ScannerLayout>
  );
}

const useStyles = createStyles((colors) => ({
  viewport: {
    flex: 1,
    padding: spacing.lg,
    gap: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.camera.background,
  },
  // `zIndex` puts the control above the scrim of GuideFrame.
  modes: { zIndex: 1, backgroundColor: colors.camera.control },
  guide: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  shutter: { height: SHUTTER_SIZE, alignItems: 'center' },
}));
