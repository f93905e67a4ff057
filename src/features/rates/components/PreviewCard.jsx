import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AccessoryRow,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  Text,
  TextButton,
} from '../../../components';
import { useUnitGroupsQuery } from '../../../queries/unitGroups';
import { useCurrentProperty } from '../../../session/currentProperty';
import { createStyles, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { describeUnits, formatPrice } from '../bulkEditMessages';
import { useBulkEditPreview } from '../hooks/useBulkEditPreview';
import { groupPreviewPrices } from '../pricePreview';

const INITIAL_ROW_COUNT = 4;

/** The old and the new nightly prices. It is hidden while the form changes no price. */
export function PreviewCard({ control, units }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { preview, isStale } = useBulkEditPreview(useWatch({ control }));
  const { data: unitGroups } = useUnitGroupsQuery();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = groupPreviewPrices(preview?.prices ?? [], units, unitGroups?.items ?? []);
  if (rows.length === 0) return null;

  const shownRows = isExpanded ? rows : rows.slice(0, INITIAL_ROW_COUNT);
  const caption = (
    <Text variant="secondary" color="textSecondary">
      {t('units.perNight')}
    </Text>
  );
  return (
    <Card title={t('bulkEdit.preview')} action={caption} aria-busy={isStale} style={styles.card}>
      {shownRows.map((row) => (
        <Column key={row.unitIds[0]} gap="sm">
          <PriceRow row={row} units={units} isStale={isStale} />
          <Divider />
        </Column>
      ))}
      {shownRows.length < rows.length && (
        <TextButton
          label={t('bulkEdit.showMoreRows', { count: rows.length - shownRows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="secondary" color="textSecondary">
        {t('bulkEdit.previewNote')}
      </Text>
    </Card>
  );
}

function formatPriceRange([min, max], currency) {
  const prices = min === max ? [min] : [min, max];
  return prices.map((price) => formatPrice(price, currency)).join('–');
}

function PriceRow({ row, units, isStale }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const { unitIds, groupName, oldPrices, newPrices, unroundedPrice } = row;
  const name = groupName ?? describeUnits(unitIds, units);
  const oldPrice = formatPriceRange(oldPrices, currency);
  const newPrice = formatPriceRange(newPrices, currency);
  const isRounded = newPrices[0] === newPrices[1] && unroundedPrice !== newPrices[0];
  const detail = joinDetails(
    unitIds.length > 1 && t('bulkEdit.unitCount', { count: unitIds.length }),
    isRounded && t('bulkEdit.roundedFrom', { price: formatPrice(unroundedPrice, currency) }),
  );
  const prices = (
    <Row gap="xs" isWrapping>
      <Text color="textSecondary" isTabular>
        {oldPrice}
      </Text>
      <Icon name="arrow-right" size={16} color="textMuted" />
      <Text variant="section" color={isStale ? 'textMuted' : 'primary'} isTabular>
        {newPrice}
      </Text>
    </Row>
  );
  return (
    <AccessoryRow
      accessible
      role="group"
      aria-label={t('bulkEdit.priceChange', { name, oldPrice, newPrice })}
      accessory={prices}
      minTextWidth={88}
    >
      <Text variant="title">{name}</Text>
      {detail !== '' && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </AccessoryRow>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderWidth: 1.5, borderColor: colors.primary, gap: spacing.sm },
}));
