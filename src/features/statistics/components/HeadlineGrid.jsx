import { StyleSheet, View } from 'react-native';

import { FigureCard } from './FigureCard';
import { FigureSheet } from './FigureSheet';
import { useSheetState } from '../../../hooks/useSheetState';
import { spacing } from '../../../theme';
import { HEADLINE_FIGURES } from '../headlineFigures';

export function HeadlineGrid({ statistics, period }) {
  const sheet = useSheetState();
  return (
    <View style={styles.grid}>
      {HEADLINE_FIGURES.map((figure) => (
        <FigureCard
          key={figure.name}
          figure={figure}
          statistics={statistics}
          onPress={() => sheet.openSheet(figure)}
        />
      ))}
      {sheet.subject && (
        <FigureSheet
          isOpen={sheet.isOpen}
          onClose={sheet.closeSheet}
          figure={sheet.subject}
          statistics={statistics}
          period={period}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
