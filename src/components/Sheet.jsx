import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebouncedCallback } from 'use-debounce';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { createStyles, radii, sizes, spacing } from '../theme';
import { BottomBar } from './BottomBar';
import { ScrollToFieldContext } from './form/ScrollToFieldContext';
import { useScrollToField } from './form/useScrollToField';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { getCoveredViewProps, useSheetRegistration } from './openSheets';
import { IsInSheetContext } from './SheetContext';
import { Text } from './Text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const RESIZE_DEBOUNCE_MS = 50;
const SetFooterContext = createContext(null);

/**
 * A bottom sheet that is as tall as its content and scrolls when that overflows. With
 * `isFullHeight` it fills the screen, and `children` supply their own scrolling list. Content with
 * a vertical gesture of its own sets `isContentDraggable` to false. While `isCloseGuarded`, a swipe
 * or a tap outside does not dismiss the sheet by itself, so `onClose` can ask first.
 *
 * `children` render in a portal above the stack, outside the screen's own context providers.
 */
export function Sheet(props) {
  const openingCount = useOpeningCount(props.isOpen);
  if (openingCount === 0) return null;
  // BottomSheetModal ignores `present()` while it is closing, so each opening gets a new instance.
  return <SheetModal key={openingCount} {...props} />;
}

/** Returns how often `isOpen` has become true. As a `key`, it gives each opening fresh state. */
export function useOpeningCount(isOpen) {
  const [openingCount, setOpeningCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(false);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpeningCount(openingCount + 1);
  }
  return openingCount;
}

function SheetModal({
  isOpen,
  onClose,
  title,
  subtitle,
  isFullHeight = false,
  isContentDraggable = true,
  isCloseGuarded = false,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresented = useRef(false);
  const { isCovered } = useSheetRegistration(isOpen);
  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current.present();
    else modalRef.current.dismiss();
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  // A numeric `pressBehavior` is the index of the snap point to stay at.
  const renderGuardedBackdrop = (props) => (
    <SheetBackdrop {...props} pressBehavior={0} onPress={onClose} />
  );

  const header = <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />;

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      enablePanDownToClose={!isCloseGuarded}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.md}
      keyboardBlurBehavior="restore"
      backdropComponent={isCloseGuarded ? renderGuardedBackdrop : SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the sheet is one accessibility element, which hides its children on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <IsInSheetContext value>
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          isFlexible
          {...getCoveredViewProps(isCovered)}
        >
          {isFullHeight ? (
            <Column gap="md" isFlexible style={styles.content}>
              {header}
              {children}
            </Column>
          ) : (
            <ScrollingContent isCovered={isCovered}>
              {header}
              {children}
            </ScrollingContent>
          )}
        </Column>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

/** The sheet takes its height from the scroll view's content, whose padding includes the footer. */
function ScrollingContent({ isCovered, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef, scrollToField } = useScrollToField(2 * spacing.xxl);
  const [footer, setFooter] = useState(null);
  const [footerHeight, setFooterHeight] = useState(sizes.button + insets.bottom + 2 * spacing.md);

  // The keyboard shortens a tall sheet, and the library does not scroll to the focused input.
  const scrollToFocusedInput = useDebouncedCallback(() => {
    if (!isCovered && Keyboard.isVisible()) scrollToField(TextInput.State.currentlyFocusedInput());
  }, RESIZE_DEBOUNCE_MS);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        // On Android the sheet shrinks only after `keyboardDidShow`, which raises the maximum offset.
        onLayout={() => Keyboard.isVisible() && scrollToFocusedInput()}
        contentContainerStyle={{
          paddingBottom: (footer ? footerHeight : insets.bottom) + spacing.lg,
        }}
      >
        <Column ref={contentRef} collapsable={false} gap="md" style={styles.content}>
          <SetFooterContext value={setFooter}>
            <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
          </SetFooterContext>
        </Column>
      </BottomSheetScrollView>
      {footer && (
        <View style={styles.footer}>
          <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
        </View>
      )}
    </>
  );
}

/** Pins `children` to the bottom of the enclosing Sheet, which must not be `isFullHeight`. */
export function SheetFooter({ children }) {
  const setFooter = useContext(SetFooterContext);
  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [setFooter, children]);
  return null;
}

function SheetHeader({ title, subtitle, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row>
      <Column isFlexible>
        <Text role="heading" variant="header">
          {title}
        </Text>
        {subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
    </Row>
  );
}

function SheetBackdrop({ style, ...props }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg },
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  close: { marginRight: -spacing.sm },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
}));
