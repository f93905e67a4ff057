import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { Column } from './Layout';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';

const DIALECTS = ['comma', 'semicolon'];

/** Assumes that the user's Excel has the same regional settings as their phone. */
export function getDefaultCsvDialect() {
  return getLocales()[0].decimalSeparator === ',' ? 'semicolon' : 'comma';
}

export function CsvDialectPicker({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('exports.dialect.label');
  const options = DIALECTS.map((name) => ({ value: name, label: t(`exports.dialect.${name}`) }));
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      <Text variant="caption" color="textMuted">
        {t('exports.dialect.hint')}
      </Text>
    </Column>
  );
}
