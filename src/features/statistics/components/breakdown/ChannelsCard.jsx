import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChannelMark, Divider, Row, Text, Touchable } from '../../../../components';
import { useFontScale } from '../../../../hooks/useFontScale';
import { sizes, spacing } from '../../../../theme';
import { formatMoney, formatPercentage, formatWholeMoney } from '../../../../utils/numberFormats';
import { RowsCard } from '../RowsCard';

const MIN_CELL_WIDTH = 88;

/** What each channel leaves after its commission, and how often its guests cancel. */
export function ChannelsCard({ breakdown: { reservationsByChannel, currency }, drillDown }) {
  const { t } = useTranslation();
  const channels = [...reservationsByChannel].sort(
    (first, second) => second.netRevenue - first.netRevenue,
  );

  function renderChannel(channel, index) {
    const { channelName, netAdr } = channel;
    const renderCell = (name, value, figure, isEmpty) => (
      <Cell
        channelName={channelName}
        name={t(`statistics.channels.${name}`)}
        value={value}
        disabled={isEmpty}
        onPress={() => drillDown.openRows(channelName, { figure, channel: [channel.channelId] })}
      />
    );
    const isUnsold = netAdr === null;
    const rate = isUnsold ? t('statistics.noValue') : formatMoney(netAdr, currency);
    const cancellationRate = formatPercentage(channel.cancellationPct);

    return (
      <Fragment key={channel.channelId}>
        {index > 0 && <Divider />}
        <Row style={styles.name}>
          <ChannelMark kind={channel.channelKind} name={channelName} />
          <Text variant="title">{channelName}</Text>
        </Row>
        <Row isWrapping style={styles.cells}>
          {renderCell(
            'netRevenue',
            formatWholeMoney(channel.netRevenue, currency),
            'net_revenue',
            isUnsold,
          )}
          {renderCell('netAdr', rate, 'net_revenue', isUnsold)}
          {renderCell('cancelled', cancellationRate, 'cancellations', channel.cancelledCount === 0)}
        </Row>
      </Fragment>
    );
  }

  return <RowsCard title={t('statistics.channels.title')}>{channels.map(renderChannel)}</RowsCard>;
}

function Cell({ channelName, name, value, ...props }) {
  const minWidth = MIN_CELL_WIDTH * useFontScale();
  return (
    <Touchable
      aria-label={[channelName, name, value].join(', ')}
      style={[styles.cell, { minWidth }]}
      {...props}
    >
      <Text variant="caption" color="textMuted">
        {name}
      </Text>
      <Text variant="title" isTabular>
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { paddingTop: 10 },
  cells: { paddingBottom: 6 },
  cell: { flexGrow: 1, minHeight: sizes.touchTarget, paddingTop: spacing.xs },
});
