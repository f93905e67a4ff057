import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '../../../components';
import { useOpenScanner } from '../hooks/useOpenScanner';

/** Leads from an empty Guest form to the camera. */
export function ScanOffer({ reservation, isCheckingIn }) {
  const { t } = useTranslation();
  const openScanner = useOpenScanner({ reservation, isCheckingIn });
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="line-scan" tint="purple" />}
        title={t('scanner.title')}
        subtitle={t('scanner.scanOffer')}
        onPress={openScanner}
      />
    </ListCard>
  );
}
