import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, Text, TextButton } from '../../../components';
import { useCurrentProperty, useHasPermission } from '../../../session/currentProperty';
import { getBalanceState } from '../../../utils/balances';

/** The sum of a list's open balances. An owner gets a link that settles past stays. */
export function BalanceTotal({ balanceTotal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useCurrentProperty();
  const canSettleStays = useHasPermission('settle_stays');
  const { color, text } = getBalanceState({ balance: balanceTotal, currency });
  return (
    <Row isSpread isWrapping>
      <Text variant="header" color={color} isTabular>
        {text}
      </Text>
      {canSettleStays && balanceTotal > 0 && (
        <TextButton
          label={t('settlement.title')}
          isInline
          requiresConnection
          onPress={() => navigation.navigate('Settlement')}
        />
      )}
    </Row>
  );
}
