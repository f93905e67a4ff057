import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderButton, IconTile, ListRow, Sheet } from '../../../components';
import { HEADLINE_FIGURES } from '../headlineFigures';

const FIGURES = [
  ...HEADLINE_FIGURES,
  { name: 'totalRevenue', icon: 'cart-outline', tint: 'purple' },
  { name: 'sameTime', icon: 'calendar-sync-outline', tint: 'grey' },
  { name: 'pickup', icon: 'trending-up', tint: 'green' },
  { name: 'forecast', icon: 'chart-bell-curve-cumulative', tint: 'blue' },
  { name: 'stays', icon: 'chart-donut', tint: 'green' },
  { name: 'netRevenue', icon: 'wallet-outline', tint: 'amber' },
  { name: 'averageStay', icon: 'weather-night', tint: 'blue' },
  { name: 'leadTime', icon: 'calendar-clock', tint: 'purple' },
  { name: 'returning', icon: 'account-heart-outline', tint: 'green' },
  { name: 'cancellationRate', icon: 'calendar-remove', tint: 'red' },
  { name: 'payments', icon: 'credit-card-outline', tint: 'green' },
];

/** A header button that opens the explanations of all figures. */
export function GlossaryButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('statistics.glossaryTitle');
  return (
    <>
      <HeaderButton icon="information-outline" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <View>
          {FIGURES.map(({ name, icon, tint }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tint={tint} />}
              title={t(`statistics.figures.${name}.name`)}
              subtitle={t(`statistics.figures.${name}.explanation`)}
              style={styles.row}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
