import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

/** Keeps its own text, so that typing re-renders the screen only when `onSearch` is called. */
export function SearchField({ placeholder, onSearch, delayMs = 200, ...props }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchAfterDelay = useDebouncedCallback(onSearch, delayMs);

  function changeText(nextText) {
    setText(nextText);
    searchAfterDelay(nextText.trim());
  }

  return (
    <TextInput
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={changeText}
      maxLength={100}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="magnify" color="textMuted" />}
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => changeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
