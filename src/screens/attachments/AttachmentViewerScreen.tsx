import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PageState} from '../../components/attachments/AttachmentPage';
import {AppText} from '../../components/common/AppText';
import {IconButton} from '../../components/common/IconButton';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import type {AttachmentView} from '../../domain/attachments/attachments';
import {createThemedStyles} from '../../styles/theme';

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
  const [isZoomed, setIsZoomed] = useState(false);
  const pageCount = attachments.length;

  function showPage(index: number) {
    setIsZoomed(false);
    pagerRef.current?.scrollToIndex({index, animated: false});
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
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          getItemLayout={(_attachments, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          onLayout={event => setPageHeight(event.nativeEvent.layout.height)}
          style={styles.pager}
          onScroll={event =>
            setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
          renderItem={({item, index}) => (
            <View
              aria-hidden={index !== pageIndex}
              style={{width, height: pageHeight}}>
              {renderPage(item, {
                label: t('attachments.name', {number: index + 1}),
                isZoomed: isZoomed && index === pageIndex,
                onZoomChange: setIsZoomed,
              })}
            </View>
          )}
        />
        <View style={styles.footer}>
          {pageCount > 1 && (
            <IconButton
              icon="chevron-left"
              label={t('attachments.viewer.previous')}
              color="onHeader"
              isDisabled={pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
          )}
          <AppText
            variant="caption"
            color="onHeaderMuted"
            isCentered
            style={styles.hint}>
            {t('attachments.viewer.zoomHint')}
          </AppText>
          {pageCount > 1 && (
            <IconButton
              icon="chevron-right"
              label={t('attachments.viewer.next')}
              color="onHeader"
              isDisabled={pageIndex === pageCount - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  viewer: {flex: 1, backgroundColor: colors.viewerBackground},
  footer: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
  },
  pager: {flex: 1},
  hint: {flex: 1},
}));
