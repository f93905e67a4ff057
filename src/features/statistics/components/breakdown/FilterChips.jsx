import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, MultiOptionSheet, Row, TextButton } from '../../../../components';
import { useSheetState } from '../../../../hooks/useSheetState';
import { useChannelsQuery } from '../../../../queries/channels';
import { useUnitGroupsQuery } from '../../../../queries/unitGroups';
import { useUnitsQuery } from '../../../../queries/units';
import { spacing } from '../../../../theme';

export const NO_FILTERS = { unit: [], unitGroup: [], channel: [] };

export function hasFilters(filters) {
  return Object.values(filters).some((ids) => ids.length > 0);
}

const listOptions = (items = []) => items.map(({ id, name }) => ({ value: id, label: name }));

/** A filter with nothing to choose between takes no room. */
export function FilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const optionsByName = {
    unit: listOptions(useUnitsQuery().data),
    unitGroup: listOptions(useUnitGroupsQuery().data?.items),
    channel: listOptions(useChannelsQuery().data),
  };
  const names = Object.keys(optionsByName).filter(
    (name) => optionsByName[name].length > (name === 'unitGroup' ? 0 : 1),
  );
  if (names.length === 0) return null;

  function getLabel(name) {
    const ids = filters[name];
    const option = ids.length === 1 && optionsByName[name].find(({ value }) => value === ids[0]);
    if (option) return option.label;
    const title = t(`statistics.filters.${name}`);
    return ids.length > 0 ? t('statistics.filters.count', { title, count: ids.length }) : title;
  }

  return (
    <Row isWrapping style={styles.chips}>
      {names.map((name) => (
        <Chip
          key={name}
          label={getLabel(name)}
          aria-label={t('statistics.filters.label', { name: getLabel(name) })}
          trailingIcon="chevron-down"
          isSelected={filters[name].length > 0}
          onPress={() => sheet.openSheet(name)}
        />
      ))}
      {hasFilters(filters) && (
        <TextButton label={t('statistics.filters.clear')} onPress={() => onChange(NO_FILTERS)} />
      )}
      {sheet.subject && (
        <MultiOptionSheet
          isOpen={sheet.isOpen}
          onClose={sheet.closeSheet}
          title={t(`statistics.filters.${sheet.subject}`)}
          options={optionsByName[sheet.subject]}
          values={filters[sheet.subject]}
          onChange={(ids) => onChange({ ...filters, [sheet.subject]: ids })}
          footer={<Button label={t('common.done')} onPress={sheet.closeSheet} />}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: -spacing.xs } });
