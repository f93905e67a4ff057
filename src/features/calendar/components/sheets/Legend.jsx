import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Icon, Row, Text } from '../../../../components';
import { createStyles, spacing } from '../../../../theme';
import { BLOCK_REASON_ICONS, RESTRICTION_ICONS, STATUS_ICONS } from '../../icons';
import { BlockShape } from '../grid/BlockBar';
import { Hatching } from '../grid/Hatching';
import { StayShape } from '../grid/StayShape';

const SAMPLE_SIZE = { width: 36, height: 28 };
const SAMPLE_PRICE = 85;
const RESTRICTION_COLORS = { closedToArrival: 'danger', closedToDeparture: 'danger' };
const TIP_ICONS = { select: 'gesture-tap-hold', move: 'cursor-move', occupancy: 'percent-outline' };

export function Legend() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xl">
      <LegendSection title={t('calendar.legend.stays')}>
        {Object.entries(STATUS_ICONS).map(([status, icon]) => (
          <LegendItem key={status} label={t(`reservations.status.${status}`)}>
            <View style={styles.bar}>
              <StayShape status={status} slant={4} {...SAMPLE_SIZE} />
              <Icon name={icon} size={14} color="onStatusBar" style={styles.barIcon} />
            </View>
          </LegendItem>
        ))}
        <LegendItem label={t('blocks.blocked')}>
          <BlockShape {...SAMPLE_SIZE}>
            <Icon
              name={BLOCK_REASON_ICONS.repair}
              size={14}
              color="purple"
              style={styles.barIcon}
            />
          </BlockShape>
        </LegendItem>
      </LegendSection>

      <LegendSection title={t('calendar.legend.nights')}>
        <LegendItem label={t('calendar.rates.price')}>
          <View style={styles.cell}>
            <Text aria-hidden variant="secondary" color="textSecondary">
              {SAMPLE_PRICE}
            </Text>
          </View>
        </LegendItem>
        <LegendItem label={t('calendar.notInService')}>
          <View style={[styles.cell, styles.notInService]}>
            <Icon name="minus" size={14} />
          </View>
        </LegendItem>
        {Object.entries(RESTRICTION_ICONS).map(([name, icon]) => (
          <LegendItem key={name} label={t(`calendar.restrictions.${name}`)}>
            <View style={styles.cell}>
              {name === 'closed' && <Hatching {...SAMPLE_SIZE} />}
              <Icon name={icon} size={14} color={RESTRICTION_COLORS[name]} />
            </View>
          </LegendItem>
        ))}
      </LegendSection>

      <LegendSection title={t('calendar.legend.tips')}>
        {Object.entries(TIP_ICONS).map(([name, icon]) => (
          <Row key={name} gap="md" style={styles.tip}>
            <Icon name={icon} color="primary" style={styles.tipIcon} />
            <Text variant="secondary">{t(`calendar.legend.${name}`)}</Text>
          </Row>
        ))}
      </LegendSection>
    </Column>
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

function LegendItem({ label, children }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.item}>
      {children}
      <Text variant="secondary">{label}</Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  item: { width: '50%', paddingRight: spacing.sm },
  tip: { width: '100%' },
  tipIcon: { width: SAMPLE_SIZE.width, flexShrink: 0, textAlign: 'center' },
  bar: { ...SAMPLE_SIZE, justifyContent: 'center' },
  barIcon: { marginLeft: 12 },
  cell: {
    ...SAMPLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
  },
  notInService: { backgroundColor: colors.tints.grey.background },
}));
