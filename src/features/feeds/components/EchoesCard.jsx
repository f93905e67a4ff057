import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Text, TextButton } from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildEchoConversion } from '../../../queries/feedEvents';
import { formatDateRange } from '../../../utils/dateFormats';

/** Lists the ignored `echoes`, because a real double booking can have the same dates. */
export function EchoesCard({ feed: { channelName, echoes } }) {
  const { t } = useTranslation();
  const conversion = useWriteAction({
    ...buildEchoConversion(),
    confirmation: {
      icon: 'calendar-alert',
      title: t('feeds.echoes.confirmTitle', { channelName }),
      message: t('feeds.echoes.confirmMessage'),
      confirmLabel: t('feeds.echoes.confirm'),
    },
    successMessage: t('feeds.echoes.done'),
  });

  return (
    <Card title={t('feeds.echoes.title')}>
      <Text variant="secondary" color="textSecondary">
        {t('feeds.echoes.message', { channelName })}
      </Text>
      <Column>
        {echoes.map(({ id, arrival, departure }) => {
          const dates = formatDateRange(arrival, departure);
          return (
            <Row key={id} isSpread isWrapping>
              <Text>{dates}</Text>
              <TextButton
                label={t('feeds.echoes.action')}
                aria-label={t('feeds.echoes.actionLabel', { dates })}
                requiresConnection
                disabled={conversion.isPending}
                onPress={() => conversion.runAction(id)}
              />
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}
