import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StepFooter } from './StepFooter';
import {
  Card,
  RadioCards,
  ScreenScrollView,
  StepHeading,
  Text,
  TextButton,
} from '../../../components';

const INITIAL_OPTION_COUNT = 3;

export function EncodingStep({ flow }) {
  const { t } = useTranslation();
  const { encoding } = flow.options;
  const options = Object.entries(flow.encodingReadings).map(([value, example]) => ({
    value,
    label: example,
    description: t(`imports.encoding.names.${value}`),
  }));
  const [isExpanded, setIsExpanded] = useState(
    options.findIndex(({ value }) => value === encoding) >= INITIAL_OPTION_COUNT,
  );
  const visibleOptions = isExpanded ? options : options.slice(0, INITIAL_OPTION_COUNT);
  return (
    <>
      <ScreenScrollView>
        <StepHeading title={t('imports.encoding.title')} message={t('imports.encoding.message')} />
        <Card>
          <RadioCards
            label={t('imports.encoding.title')}
            options={visibleOptions}
            value={encoding}
            onChange={(value) => flow.changeOptions({ encoding: value })}
          />
          {visibleOptions.length < options.length && (
            <TextButton
              label={t('imports.encoding.showMore')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Card>
        <Text variant="secondary" color="textSecondary" isCentered>
          {t('imports.encoding.hint')}
        </Text>
      </ScreenScrollView>
      <StepFooter flow={flow} disabled={!encoding} />
    </>
  );
}
