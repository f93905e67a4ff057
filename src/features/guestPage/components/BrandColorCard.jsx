import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Card, Column, Icon, Row, Text, TextField, Touchable } from '../../../components';
import { useBillingProfileQuery } from '../../../queries/billDocuments';
import { useCurrentProperty } from '../../../session/currentProperty';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { BRAND_COLORS } from '../../../theme/brandColors';
import { lightColors } from '../../../theme/colors';

export const HEX_COLOR_PATTERN = /^#?[0-9a-f]{6}$/i;

export function normalizeHexColor(text) {
  return `#${text.replace('#', '').toLowerCase()}`;
}

/** Chooses the form's `brandColor`, below a preview of a guest page's header. */
export function BrandColorCard({ control, storedColor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'brandColor' });
  const text = field.value.trim();
  const color = HEX_COLOR_PATTERN.test(text) ? normalizeHexColor(text) : storedColor;

  return (
    <Card title={t('hostProfile.color')}>
      <HeaderPreview color={color} />
      <Row role="radiogroup" aria-label={t('hostProfile.color')} isWrapping style={styles.swatches}>
        {Object.entries(BRAND_COLORS).map(([name, value]) => (
          <View key={name} style={styles.cell}>
            <Touchable
              role="radio"
              aria-label={t(`hostProfile.colors.${name}`)}
              aria-checked={value === color}
              onPress={() => field.onChange(value)}
              style={[styles.swatch, { backgroundColor: value }]}
            >
              {value === color && <Icon name="check" color="onHeader" />}
            </Touchable>
          </View>
        ))}
      </Row>
      <TextField
        control={control}
        name="brandColor"
        label={t('hostProfile.colorCode')}
        hint={t('hostProfile.colorCodeHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}

function HeaderPreview({ color }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = useCurrentProperty();
  const logoUri = useBillingProfileQuery().data?.logoUri;
  return (
    <Column aria-hidden gap="md" style={[styles.preview, { backgroundColor: color }]}>
      {logoUri ? (
        <View style={styles.logoFrame}>
          <Image source={{ uri: logoUri }} resizeMode="contain" style={styles.logo} />
        </View>
      ) : (
        <Text variant="label" color="onHeader" style={styles.wordmark}>
          {name}
        </Text>
      )}
      <Text variant="header" color="onHeader">
        {t('hostProfile.previewGreeting')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { padding: spacing.lg, borderRadius: radii.control },
  wordmark: { letterSpacing: 2, textTransform: 'uppercase' },
  // The page puts the logo on white, whatever the app's theme.
  logoFrame: {
    alignSelf: 'flex-start',
    padding: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: lightColors.surface,
  },
  logo: { width: 112, height: 28 },
  swatches: { columnGap: 0, rowGap: spacing.sm },
  cell: { width: '20%', alignItems: 'center' },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textMuted,
  },
}));
