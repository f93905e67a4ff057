import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useIsFirstPaint } from '../hooks/useIsFirstPaint';
import { getErrorMessage } from '../utils/errorMessages';

const DRAW_DISTANCE = 250;
// The default of two rows a pass takes five passes, each with a layout, to fill a screen.
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

/** A FlashList of items with an `id`. At its end, it loads the next page of the infinite `query`. */
export function PagedList({ query, ...props }) {
  const isFirstPaint = useIsFirstPaint();

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      keyExtractor={(item) => String(item.id)}
      CellRendererComponent={ListCell}
      // FlashList renders the rows within `drawDistance` of the viewport before it first paints.
      drawDistance={isFirstPaint ? 0 : DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      ListFooterComponent={<NextPageStatus query={query} onRetry={loadNextPage} />}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** FlashList throws if a late layout event reaches the `onLayout` of an index that is gone. */
function ListCell({ ref, style, onLayout, children }) {
  const handlerRef = useRef(null);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = null;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => handlerRef.current?.(event)}>
      {children}
    </View>
  );
}

function NextPageStatus({ query, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.status}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Column role="alert" style={styles.status}>
      <Text variant="secondary" color="textSecondary" isCentered>
        {getErrorMessage(query.error)}
      </Text>
      <TextButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Column>
  );
}

const styles = StyleSheet.create({ status: { padding: spacing.lg } });
