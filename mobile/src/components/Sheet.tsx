import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayDismissal } from '../hooks/useOverlayDismissal';
import { dismissSnackbar } from '../stores/feedbackStore';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/tokens';
import { SheetBackdrop } from './SheetBackdrop';
import { Text } from './Text';
import { useSnackbarClearance } from './useSnackbarClearance';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet or leaves its screen, not when `isOpen` turns false. */
  onClose: () => void;
  title?: string;
  /** Rendered in a portal, outside the screen's navigation context: call `useNavigation` in the parent. */
  children: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
}

export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  // BottomSheetModal plays its closing animation in the portal after it is unmounted here.
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

/** A sibling of the app's content in the portal host, so VoiceOver skips the screen behind the sheet. */
function ModalContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function PresentedSheet({ onClose, title, children, footer }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, SPACING.lg);
  useSnackbarClearance(footerHeight - insets.bottom);
  useOverlayDismissal(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    // Both would cover the sheet's controls.
    Keyboard.dismiss();
    dismissSnackbar();
    modal?.present();
    isPresentedRef.current = true;
    return () => {
      isPresentedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  function handleDismiss(): void {
    // After an unmount, onDismiss arrives late and must not close a sheet that has been reopened.
    if (isPresentedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      containerComponent={ModalContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={styles.sheet}
      // The default groups all children into one adjustable element that a screen reader cannot enter.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={styles.body}>
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomPadding }]}
        >
          {!!title && (
            <Text variant="title" role="heading">
              {title}
            </Text>
          )}
          {children}
          {/* Makes room for the footer, which overlays the end of the content. */}
          {!!footer && <View style={{ height: footerHeight }} />}
        </BottomSheetScrollView>
        <View style={styles.handle}>
          <View style={styles.handleIndicator} />
        </View>
        {!!footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomPadding }]}
          >
            {footer}
          </View>
        )}
      </View>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  body: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl },
  handle: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingVertical: 10,
    backgroundColor: colors.card,
  },
  handleIndicator: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  footer: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    backgroundColor: colors.card,
  },
}));
