import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CheckboxIcon } from './CheckRow';
import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { spacing } from '../theme';
import { matchesSearchText } from '../utils/text';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

/** Picks one of `options`, each `{ value, label, description?, symbol? }`. */
export function OptionSheet({ value, onChange, ...sheetProps }) {
  function renderOption(option) {
    return (
      <OptionRow
        key={String(option.value)}
        role="radio"
        option={option}
        isSelected={option.value === value}
        trailing={option.value === value ? <Icon name="check" color="primary" /> : null}
        onPress={() => {
          onChange(option.value);
          sheetProps.onClose();
        }}
      />
    );
  }

  return <OptionListSheet renderOption={renderOption} {...sheetProps} />;
}

/**
 * Picks any number of `options`. Each tap calls `onChange`. `footer` is shown below the list, and
 * `renderSearchAction(matchingOptions)` beside the search field of a long list.
 */
export function MultiOptionSheet({ values, onChange, ...sheetProps }) {
  function renderOption(option) {
    const isSelected = values.includes(option.value);
    const otherValues = values.filter((value) => value !== option.value);
    return (
      <OptionRow
        key={option.value}
        role="checkbox"
        option={option}
        isSelected={isSelected}
        trailing={<CheckboxIcon isChecked={isSelected} />}
        onPress={() => onChange(isSelected ? otherValues : [...values, option.value])}
      />
    );
  }

  return <OptionListSheet renderOption={renderOption} {...sheetProps} />;
}

function OptionRow({ option, isSelected, ...props }) {
  return (
    <ListRow
      aria-checked={isSelected}
      leading={
        option.symbol && (
          <Text aria-hidden variant="figure">
            {option.symbol}
          </Text>
        )
      }
      title={option.label}
      titleColor={isSelected ? 'primary' : 'text'}
      subtitle={option.description}
      {...props}
    />
  );
}

function OptionListSheet({ options, renderOption, renderSearchAction, footer, ...sheetProps }) {
  const insets = useSafeAreaInsets();
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  return (
    <Sheet isFullHeight={isSearchable} {...sheetProps}>
      {isSearchable ? (
        <SearchableOptions
          options={options}
          renderOption={renderOption}
          renderSearchAction={renderSearchAction}
        />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
      {footer && (
        <View style={isSearchable && { paddingBottom: insets.bottom + spacing.lg }}>{footer}</View>
      )}
    </Sheet>
  );
}

function SearchableOptions({ options, renderOption, renderSearchAction }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    matchesSearchText(`${label} ${description}`, searchText),
  );

  return (
    <>
      <Row gap="md">
        <Column isFlexible>
          <SearchField placeholder={t('common.search')} onSearch={setSearchText} delayMs={0} />
        </Column>
        {matchingOptions.length > 0 && renderSearchAction?.(matchingOptions)}
      </Row>
      <BottomSheetFlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="magnify" tint="grey" title={t('common.noMatches')} />}
        initialNumToRender={15}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </>
  );
}
