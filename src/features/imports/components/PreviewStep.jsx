import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from './CardList';
import { countSavedRows, OutcomeCounts } from './OutcomeCounts';
import { RowCard } from './RowCard';
import { StepFooter } from './StepFooter';
import { Notice, SegmentedControl, StepHeading } from '../../../components';

export function PreviewStep({ flow }) {
  const { t } = useTranslation();
  const { preview } = flow;
  const problemRows = preview.rows.filter((row) => row.errors.length + row.warnings.length > 0);
  const [filter, setFilter] = useState(problemRows.length > 0 ? 'problems' : 'all');
  const count = countSavedRows(preview);
  const context = count === 0 ? 'nothing' : undefined;
  return (
    <>
      <CardList
        items={filter === 'problems' ? problemRows : preview.rows}
        renderCard={(row) => <RowCard row={row} />}
      >
        <StepHeading
          title={t('imports.preview.title', { context })}
          message={
            preview.errorCount > 0
              ? t('imports.fixAndRepeat')
              : t('imports.preview.message', { context })
          }
        />
        <OutcomeCounts counts={preview} />
        <PreviewNotices preview={preview} />
        {problemRows.length > 0 && (
          <SegmentedControl
            label={t('imports.preview.filter')}
            options={['problems', 'all'].map((value) => ({
              value,
              label: t(`imports.preview.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        )}
      </CardList>
      <StepFooter
        flow={flow}
        label={
          count > 0 ? t('imports.preview.confirm', { count }) : t('imports.file.chooseAnother')
        }
        onPress={count > 0 ? flow.startImport : flow.pickFile}
      />
    </>
  );
}

function PreviewNotices({ preview }) {
  const { layout, changedCount, dateCorrectionCount, newChannelNames, unlistedRowCount, rows } =
    preview;
  const { t } = useTranslation();
  const messages = [
    changedCount > 0 && t('imports.preview.undecided'),
    rows.some((row) => row.splitsStay && row.outcome === 'update') && t('imports.preview.split'),
    dateCorrectionCount > 0 && t('imports.preview.dateCorrections', { count: dateCorrectionCount }),
    layout === 'airbnb' && t('imports.preview.airbnbEarnings'),
    rows.some((row) => row.outcome === 'create' && row.priceEstimated) &&
      t('imports.preview.estimates'),
    newChannelNames.length > 0 &&
      t('imports.preview.newChannels', {
        count: newChannelNames.length,
        names: newChannelNames.join(', '),
      }),
    unlistedRowCount > 0 && t('imports.preview.unlistedRows', { count: unlistedRowCount }),
  ];
  return messages
    .filter(Boolean)
    .map((message) => <Notice key={message} tint="blue" message={message} />);
}
