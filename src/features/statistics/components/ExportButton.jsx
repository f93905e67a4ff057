import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountingRows } from './AccountingRows';
import { CsvDialectPicker, getDefaultCsvDialect, HeaderButton, Sheet } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { ExportList } from '../../properties/components/ExportList';
import { formatPeriod } from '../periods';

/** A header button that opens the choice of files for `period`. */
export function ExportButton({ period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [dialect, setDialect] = useState(getDefaultCsvDialect);
  const closeSheet = () => setIsOpen(false);
  const title = t('exports.title');

  return (
    <>
      <HeaderButton icon="export-variant" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={title} subtitle={formatPeriod(period)}>
        <AccountingRows
          property={property}
          period={period}
          today={today}
          navigation={navigation}
          onDone={closeSheet}
        />
        <ExportList
          propertyId={property.id}
          period={period}
          dialect={dialect}
          onShared={closeSheet}
        />
        <CsvDialectPicker value={dialect} onChange={setDialect} />
      </Sheet>
    </>
  );
}
