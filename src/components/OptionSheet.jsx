import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { matchesSearchText } from '../utils/text';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

/** Picks one of `options`, each `{ value, label, description?, symbol? }`. */
export function OptionSheet({ isOpen, onClose, title, options, value, onChange }) {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function renderOption(option) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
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
        trailing={isSelected ? <Icon name="check" color="primary" /> : null}
        onPress={() => {
          onChange(option.value);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isFullHeight={isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}

function SearchableOptions({ options, renderOption }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    matchesSearchText(`${label} ${description}`, searchText),
  );

  return (
    <>
      <SearchField placeholder={t('common.search')} onSearch={setSearchText} delayMs={0} />
      <BottomSheetFlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="magnify" tint="grey" title={t('common.noMatches')} />}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </>
  );
}
