import { useTranslation } from 'react-i18next';

import { LayoutIcon } from './LayoutIcon';
import { ListCard, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/text';

export function FileCard({ file, preview, onPress }) {
  const { t } = useTranslation();
  const { layout, createCount, updateCount, duplicateCount, errorCount } = preview;
  const count = createCount + updateCount + duplicateCount + errorCount;
  return (
    <ListCard>
      <ListRow
        leading={<LayoutIcon layout={layout} />}
        title={file.name}
        subtitle={joinDetails(
          t(`imports.layouts.${layout}.name`),
          t('imports.reservationCount', { count }),
        )}
        onPress={onPress}
      />
    </ListCard>
  );
}
