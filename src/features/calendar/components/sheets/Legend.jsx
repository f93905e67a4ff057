import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChannelMark, Column, Icon, Row, Text } from '../../../../components';
import { createStyles, spacing } from '../../../../theme';
import {
  BLOCK_REASON_ICONS,
  OVERDUE_ICON,
  PIN_ICON,
  RESTRICTION_ICONS,
  STATUS_STYLES,
} from '../../icons';
import { GroupLink, UnpaidDot } from '../grid/BarMarks';
import { BarShape } from '../grid/BarShape';
import { Hatching } from '../grid/Hatching';

const SAMPLE_SIZE = { width: 36, height: 28 };
const SAMPLE_PRICE = 85;
const SAMPLE_MIN_STAY = 3;
const TIP_ICONS = {
  select: 'gesture-tap-hold',
  move: 'cursor-move',
  swap: 'swap-vertical',
  page: 'gesture-swipe-horizontal',
};

export function Legend({ channels }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xl">
      <LegendSection title={t('calendar.legend.stays')}>
        {Object.entries(STATUS_STYLES).map(([status, statusStyle]) => (
          <LegendItem key={status} label={t(`reservations.status.${status}`)}>
            <SampleBar {...statusStyle} />
          </LegendItem>
        ))}
        <LegendItem label={t('blocks.blocked')}>
          <SampleBar tint="purple" icon={BLOCK_REASON_ICONS.repair} />
        </LegendItem>
      </LegendSection>

      <LegendSection title={t('calendar.legend.marks')}>
        <LegendItem label={t('calendar.marks.unpaid')}>
          <UnpaidDot style={styles.inFlow} />
        </LegendItem>
        <LegendItem label={t('calendar.marks.pinned')}>
          <Icon name={PIN_ICON} size={16} color="blue" />
        </LegendItem>
        <LegendItem label={t('calendar.marks.group')}>
          <GroupLink endX={0} isBetweenRows style={styles.inFlow} />
        </LegendItem>
        <LegendItem label={t('calendar.marks.overdue')}>
          <Icon name={OVERDUE_ICON} size={16} color="red" />
        </LegendItem>
        {channels.map((channel) => (
          <LegendItem key={channel.name} label={channel.name}>
            <ChannelMark {...channel} />
          </LegendItem>
        ))}
      </LegendSection>

      <LegendSection title={t('calendar.legend.nights')}>
        <LegendItem label={t('calendar.rates.price')} style={styles.cell}>
          <Text aria-hidden variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
            {SAMPLE_PRICE}
          </Text>
        </LegendItem>
        <LegendItem label={t('calendar.restrictions.minStay')} style={styles.cell}>
          <Text aria-hidden variant="small" color="textSecondary" maxFontSizeMultiplier={1}>
            {t('calendar.minStayShort', { count: SAMPLE_MIN_STAY })}
          </Text>
        </LegendItem>
        {Object.entries(RESTRICTION_ICONS).map(([name, icon]) => (
          <LegendItem key={name} label={t(`calendar.restrictions.${name}`)} style={styles.cell}>
            {name === 'closed' && <Hatching {...SAMPLE_SIZE} />}
            <Icon name={icon} size={14} color={name === 'closed' ? 'textSecondary' : 'danger'} />
          </LegendItem>
        ))}
        <LegendItem label={t('calendar.notInService')} style={[styles.cell, styles.notInService]}>
          <Icon name="minus" size={14} />
        </LegendItem>
      </LegendSection>

      <LegendSection title={t('calendar.legend.tips')}>
        {Object.entries(TIP_ICONS).map(([name, icon]) => (
          <LegendItem key={name} label={t(`calendar.legend.${name}`)} isWide>
            <Icon name={icon} color="primary" />
          </LegendItem>
        ))}
      </LegendSection>
    </Column>
  );
}

function SampleBar({ tint, icon, isHatched }) {
  return (
    <BarShape tint={tint} hatchedWidth={isHatched && SAMPLE_SIZE.width} style={useStyles().bar}>
      {icon && <Icon name={icon} size={14} color={tint} />}
    </BarShape>
  );
}

function LegendSection({ title, children }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      <View style={styles.items}>{children}</View>
    </Column>
  );
}

function LegendItem({ label, isWide, style, children }) {
  const styles = useStyles();
  return (
    <Row style={isWide ? styles.wideItem : styles.item}>
      <View style={[styles.sample, style]}>{children}</View>
      <Text variant="secondary">{label}</Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  item: { width: '50%', paddingRight: spacing.xs },
  wideItem: { width: '100%' },
  sample: { ...SAMPLE_SIZE, alignItems: 'center', justifyContent: 'center' },
  bar: { ...SAMPLE_SIZE, justifyContent: 'center' },
  inFlow: { position: 'relative', top: 0, left: 0 },
  cell: { overflow: 'hidden', borderRadius: 6, borderWidth: 1, borderColor: colors.border },
  notInService: { backgroundColor: colors.tints.grey.background },
}));
