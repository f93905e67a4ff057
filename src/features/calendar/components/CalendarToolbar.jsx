import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, DateSheet, Icon, IconButton, Row, Text, Touchable } from '../../../components';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { createStyles, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../theme';
import { formatDateRange } from '../../../utils/dateFormats';

const MAX_LONG_RANGE_LENGTH = 15;

/** `view` is the result of `useCalendarView`. */
export function CalendarToolbar({ view, today }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { startDate, endDate, isZoomedOut } = view;
  const longRange = formatDateRange(startDate, endDate, 'dayLongMonth');
  const isNarrow = useIsNarrowScreen();
  const fitsLongRange = !isNarrow && longRange.length <= MAX_LONG_RANGE_LENGTH;

  return (
    <Row style={[styles.toolbar, isNarrow && styles.narrowToolbar]}>
      <Touchable
        aria-label={t('calendar.rangeLabel', { dates: longRange })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.range}
      >
        <Text
          variant={isNarrow ? 'label' : 'section'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.rangeText}
        >
          {fitsLongRange ? longRange : formatDateRange(startDate, endDate)}
        </Text>
        <Icon name="menu-down" color="text" />
      </Touchable>
      <Chip label={t('common.today')} onPress={() => view.goToDate(today)} />
      <IconButton
        icon={isZoomedOut ? 'magnify-plus-outline' : 'magnify-minus-outline'}
        label={isZoomedOut ? t('calendar.zoomIn') : t('calendar.zoomOut')}
        onPress={view.toggleZoom}
      />
      <IconButton
        icon="chevron-left"
        label={t('calendar.previousPage')}
        onPress={() => view.turnPage(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('calendar.nextPage')}
        onPress={() => view.turnPage(1)}
      />
      <DateSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('calendar.goToDate')}
        value={startDate}
        today={today}
        onChange={view.goToDate}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    columnGap: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowToolbar: { paddingLeft: spacing.sm, paddingRight: 0 },
  range: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  rangeText: { lineHeight: 19 },
}));
