import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, ScreenScrollView } from '../../../components';
import { useGapsQuery, useRateEditsQuery, useStayDiscountsQuery } from '../../../queries/rates';
import { useHasPermission } from '../../../session/currentProperty';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { useToday } from '../../../session/useToday';
import { formatExactPercentage } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { CopyLastYearRow, GapsRow } from '../components/RateRows';
import { proposeCopyRange } from '../dateRanges';

/** Leads to everything that decides a default price. */
export function PricesScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const canManageUnits = useHasPermission('manage_units');
  const { data: discounts = [] } = useStayDiscountsQuery();
  const { data: gaps } = useGapsQuery();
  const lastPricedDate = useRateEditsQuery().data?.lastPricedDate;
  const tierTexts = discounts.map(({ minNights, pct }) =>
    t('stayDiscounts.tier', { count: minNights, pct: formatExactPercentage(pct) }),
  );

  function openCopy() {
    const ranges = [proposeCopyRange(lastPricedDate, today)];
    navigation.navigate('BulkEdit', { ranges, priceMode: 'lastYearPlus' });
  }

  return (
    <PropertyScreen title={t('prices.title')}>
      <ScreenScrollView>
        <ListCard>
          <ListRow
            leading={<IconTile icon="playlist-edit" />}
            title={t('bulkEdit.title')}
            subtitle={t('prices.bulkEditHint')}
            onPress={() => navigation.navigate('BulkEdit')}
          />
          {lastPricedDate && <CopyLastYearRow onPress={openCopy} />}
          <ListRow
            leading={<IconTile icon="history" tint="grey" />}
            title={t('rateEdits.title')}
            subtitle={t('rateEdits.hint')}
            onPress={() => navigation.navigate('RateEdits')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            leading={<IconTile icon="sale-outline" tint="purple" />}
            title={t('stayDiscounts.title')}
            subtitle={joinDetails(...tierTexts) || t('stayDiscounts.hint')}
            onPress={() => navigation.navigate('StayDiscounts')}
          />
          {canManageUnits && (
            <ListRow
              leading={<IconTile icon="account-multiple-plus-outline" />}
              title={t('prices.unitPrices')}
              subtitle={t('prices.unitPricesHint')}
              onPress={() => navigation.navigate('Units')}
            />
          )}
          <ListRow
            leading={<IconTile icon="tag-multiple-outline" tint="blue" />}
            title={t('extras.title')}
            subtitle={t('settings.hints.extras')}
            onPress={() => navigation.navigate('Extras')}
          />
          <GapsRow count={gaps?.length} />
        </ListCard>
      </ScreenScrollView>
    </PropertyScreen>
  );
}
