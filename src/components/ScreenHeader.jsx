import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_BAR_FONT_SCALE, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** `left` and `right` are HeaderButtons. `children` replace the title and the subtitle. */
export function ScreenHeader({ title, subtitle, left, right, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row style={styles.bar}>
        <View style={styles.side}>{left}</View>
        <Column isFlexible style={styles.center}>
          {children ?? <HeaderTitle title={title} subtitle={subtitle} />}
        </Column>
        <View style={styles.side}>{right}</View>
      </Row>
    </View>
  );
}

export function HeaderTitle({ title, subtitle, subtitleAccessory }) {
  const styles = useStyles();
  return (
    <>
      <Text
        role="heading"
        variant="header"
        color="onHeader"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        isCentered
      >
        {title}
      </Text>
      {subtitle && (
        <Row gap="xs" style={styles.subtitle}>
          <Text
            variant="captionStrong"
            color="onHeaderMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
          {subtitleAccessory}
        </Row>
      )}
    </>
  );
}

export function HeaderButton(props) {
  return <IconButton color="onHeader" {...props} />;
}

export function BackButton({ onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

export function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <HeaderButton icon="close" label={t('common.close')} onPress={navigation.goBack} />;
}

const useStyles = createStyles((colors) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: 56, paddingHorizontal: spacing.sm },
  side: { minWidth: sizes.touchTarget },
  center: { justifyContent: 'center' },
  subtitle: { justifyContent: 'center' },
}));
