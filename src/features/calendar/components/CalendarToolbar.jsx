import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Chip,
  DatePicker,
  Icon,
  IconButton,
  Row,
  SegmentedControl,
  Sheet,
  Text,
  Touchable,
} from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { createStyles, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../theme';

const MODES = ['days', 'month'];
const MAX_LARGE_TITLE_LENGTH = 11;

/**
 * `view` is the result of `useCalendarView`. `title` names the dates on screen, and `label` does so
 * without abbreviations.
 */
export function CalendarToolbar({ view, today, title, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isTitleLarge = !isCompact && title.length <= MAX_LARGE_TITLE_LENGTH;
  const goToToday = () => view.goToDate(today);

  return (
    <Row style={[styles.toolbar, isCompact && styles.compactToolbar]}>
      <Touchable
        aria-label={t('calendar.rangeLabel', { dates: label })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.range}
      >
        <Text
          variant={isTitleLarge ? 'title' : 'label'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        <Icon name="menu-down" color="text" />
      </Touchable>
      {view.mode === 'days' && (
        <IconButton
          icon={view.isZoomedOut ? 'magnify-plus-outline' : 'magnify-minus-outline'}
          label={view.isZoomedOut ? t('calendar.zoomIn') : t('calendar.zoomOut')}
          size={22}
          onPress={view.toggleZoom}
        />
      )}
      {isCompact ? (
        <IconButton icon="calendar-today" label={t('common.today')} size={22} onPress={goToToday} />
      ) : (
        <Chip label={t('common.today')} onPress={goToToday} />
      )}
      <SegmentedControl
        label={t('calendar.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`calendar.modes.${value}`) }))}
        value={view.mode}
        onChange={view.setMode}
        style={styles.modes}
      />
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('calendar.goToDate')}
      >
        <DateChoice view={view} today={today} onDone={() => setIsPickerOpen(false)} />
      </Sheet>
    </Row>
  );
}

function DateChoice({ view, today, onDone }) {
  const { t } = useTranslation();

  function goToDate(date) {
    view.goToDate(date);
    onDone();
  }

  function turnPage(direction) {
    view.turnPage(direction);
    onDone();
  }

  return (
    <>
      <DatePicker today={today} startDate={view.page.startDate ?? today} onDayPress={goToDate} />
      {view.mode === 'days' && (
        <ButtonRow>
          <Button
            label={t('calendar.previousPage')}
            variant="tinted"
            onPress={() => turnPage(-1)}
          />
          <Button label={t('calendar.nextPage')} variant="tinted" onPress={() => turnPage(1)} />
        </ButtonRow>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: { paddingHorizontal: spacing.md, columnGap: 0, backgroundColor: colors.surface },
  compactToolbar: { paddingHorizontal: spacing.sm },
  range: { flex: 1, minHeight: sizes.input, flexDirection: 'row', alignItems: 'center' },
  // The segments' `hitSlop` restores the height of a touch target.
  modes: { width: 124, minHeight: 38, marginLeft: 6 },
}));
