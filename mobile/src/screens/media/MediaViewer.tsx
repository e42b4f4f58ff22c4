import { getKeyMediaKind } from '@engawa/core';
import { clamp, pick } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useOverlayDismissal } from '../../hooks/useOverlayDismissal';
import { DARK_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { ColorsContext } from '../../theme/useColors';
import { VideoPlayer } from './VideoPlayer';
import { ZoomableImage } from './ZoomableImage';

interface MediaViewerProps {
  storageKeys: readonly string[];
  initialIndex?: number;
  onClose: () => void;
}

/** Covers the screen for as long as it is mounted. */
export function MediaViewer({ storageKeys, initialIndex = 0, onClose }: MediaViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const listRef = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const lastIndex = storageKeys.length - 1;
  const [pageSize, setPageSize] = useState({ width: frame.width, height: frame.height });
  useOverlayDismissal(onClose);

  function renderPage(storageKey: string, index: number): ReactElement | null {
    if (getKeyMediaKind(storageKey) === 'image') {
      const label = t('media.itemLabel.image', { position: index + 1 });
      return <ZoomableImage storageKey={storageKey} label={label} bounds={pageSize} />;
    }
    // Unmounting stops a video that is swiped away.
    return index === currentIndex ? (
      <VideoPlayer storageKey={storageKey} isAutoPlaying style={pageSize} />
    ) : null;
  }

  return (
    <Modal
      aria-label={t('media.title')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ColorsContext value={DARK_COLORS}>
        <GestureHandlerRootView
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <StatusBar style="light" />
          <Row style={styles.toolbar}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <FlatList
            // A new width needs a new scroll offset.
            key={pageSize.width}
            ref={listRef}
            onLayout={({ nativeEvent }) => setPageSize(pick(nativeEvent.layout, ['width', 'height']))}
            data={storageKeys}
            extraData={[currentIndex, pageSize]}
            keyExtractor={(storageKey) => storageKey}
            renderItem={({ item, index }) => (
              <View style={[styles.page, pageSize]}>{renderPage(item, index)}</View>
            )}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            initialScrollIndex={initialIndex}
            style={styles.list}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_data, index) => ({
              index,
              length: pageSize.width,
              offset: pageSize.width * index,
            })}
            onScroll={({ nativeEvent }) =>
              setCurrentIndex(clamp(Math.round(nativeEvent.contentOffset.x / pageSize.width), 0, lastIndex))
            }
          />
          <Row justify="center" gap="lg" style={styles.toolbar}>
            {lastIndex > 0 && (
              <>
                <IconButton
                  icon="chevron-back"
                  label={t('media.previous')}
                  isDisabled={currentIndex === 0}
                  onPress={() => listRef.current?.scrollToIndex({ index: currentIndex - 1 })}
                />
                <Text
                  variant="label"
                  aria-live="polite"
                >{`${currentIndex + 1} / ${storageKeys.length}`}</Text>
                <IconButton
                  icon="chevron-forward"
                  label={t('common.next')}
                  isDisabled={currentIndex >= lastIndex}
                  onPress={() => listRef.current?.scrollToIndex({ index: currentIndex + 1 })}
                />
              </>
            )}
          </Row>
        </GestureHandlerRootView>
      </ColorsContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: DARK_COLORS.background },
  toolbar: { height: 56, paddingHorizontal: SPACING.xs },
  list: { flex: 1 },
  page: { justifyContent: 'center', overflow: 'hidden' },
});
