import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CsvDialectPicker, getDefaultCsvDialect, HeaderButton, Sheet } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { ExportList } from '../../properties/components/ExportList';
import { formatPeriod } from '../periods';

/** A header button that opens the choice of CSV files for `period`. */
export function ExportButton({ period }) {
  const { t } = useTranslation();
  const propertyId = useCurrentProperty().id;
  const [isOpen, setIsOpen] = useState(false);
  const [dialect, setDialect] = useState(getDefaultCsvDialect);
  const closeSheet = () => setIsOpen(false);
  const title = t('exports.title');

  return (
    <>
      <HeaderButton icon="export-variant" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={title} subtitle={formatPeriod(period)}>
        <CsvDialectPicker value={dialect} onChange={setDialect} />
        <ExportList
          propertyId={propertyId}
          period={period}
          dialect={dialect}
          onShared={closeSheet}
        />
      </Sheet>
    </>
  );
}
