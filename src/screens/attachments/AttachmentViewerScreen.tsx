import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  PAGE_FOOTER_HEIGHT,
  type PageState,
} from '../../components/attachments/AttachmentPage';
import {IconButton} from '../../components/common/IconButton';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import type {AttachmentView} from '../../domain/attachments/attachments';
import {createThemedStyles} from '../../styles/theme';

/** Android rounds the offset of a settled page to whole pixels. */
const SETTLED_OFFSET_TOLERANCE = 2;

interface AttachmentViewerScreenProps {
  attachments: AttachmentView[];
  initialIndex: number;
  renderPage: (attachment: AttachmentView, pageState: PageState) => ReactNode;
  onClose: () => void;
}

export function AttachmentViewerScreen({
  attachments,
  initialIndex,
  renderPage,
  onClose,
}: AttachmentViewerScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const pagerRef = useRef<FlatList<AttachmentView>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState<number>();
  const [isSettled, setIsSettled] = useState(true);
  const [zoomedPages, setZoomedPages] = useState<
    Partial<Record<number, boolean>>
  >({});
  const pageCount = attachments.length;

  function showPage(index: number) {
    pagerRef.current?.scrollToIndex({index, animated: false});
  }

  function handleScroll(offset: number) {
    const index = Math.round(offset / width);
    setPageIndex(index);
    setIsSettled(Math.abs(offset - index * width) <= SETTLED_OFFSET_TOLERANCE);
  }

  return (
    <Screen statusBarColor="viewerBackground">
      <View style={[styles.viewer, {paddingBottom: insets.bottom}]}>
        <StackHeader
          title={t('attachments.position', {
            number: pageIndex + 1,
            count: pageCount,
          })}
          color="viewerBackground"
          isModal
          onBack={onClose}
        />
        <FlatList
          ref={pagerRef}
          data={attachments}
          horizontal
          pagingEnabled
          bounces={false}
          // A zoomed page takes the pan gestures, once a swipe towards it has ended.
          scrollEnabled={!(isSettled && zoomedPages[pageIndex])}
          // On Android, a detached PDF view closes its document and has to reload it.
          removeClippedSubviews={false}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          getItemLayout={(_attachments, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          onLayout={event => setPageHeight(event.nativeEvent.layout.height)}
          style={styles.pager}
          onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}
          renderItem={({item, index}) => (
            <View
              aria-hidden={index !== pageIndex}
              style={{width, height: pageHeight}}>
              {renderPage(item, {
                label: t('attachments.name', {number: index + 1}),
                isZoomed: zoomedPages[index] ?? false,
                onZoomChange: isZoomed =>
                  setZoomedPages(pages => ({...pages, [index]: isZoomed})),
              })}
            </View>
          )}
        />
        {pageCount > 1 && (
          <View style={[styles.arrows, {bottom: insets.bottom}]}>
            <IconButton
              icon="chevron-left"
              label={t('attachments.viewer.previous')}
              color="onHeader"
              isDisabled={pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('attachments.viewer.next')}
              color="onHeader"
              isDisabled={pageIndex === pageCount - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  viewer: {flex: 1, backgroundColor: colors.viewerBackground},
  arrows: {
    position: 'absolute',
    width: '100%',
    height: PAGE_FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    pointerEvents: 'box-none',
  },
  pager: {flex: 1},
}));
