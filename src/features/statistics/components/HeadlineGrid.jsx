import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureCard } from './FigureCard';
import { FigureSheet } from './FigureSheet';
import { spacing } from '../../../theme';
import { HEADLINE_FIGURES } from '../headlineFigures';

export function HeadlineGrid({ statistics, period }) {
  // The sheet keeps its figure while it slides out.
  const [sheet, setSheet] = useState({ figure: HEADLINE_FIGURES[0], isOpen: false });
  return (
    <View style={styles.grid}>
      {HEADLINE_FIGURES.map((figure) => (
        <FigureCard
          key={figure.name}
          figure={figure}
          statistics={statistics}
          onPress={() => setSheet({ figure, isOpen: true })}
        />
      ))}
      <FigureSheet
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        figure={sheet.figure}
        statistics={statistics}
        period={period}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
