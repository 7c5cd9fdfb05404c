import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {QueryState} from '../../hooks/useQueryState';
import type {PdfViewerProps, UnreadableReason} from '../../platform/views';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon, type IconName} from '../common/Icon';
import {ZoomableImage} from './ZoomableImage';

/** The strip that a page's zoom hint shares with the pager's arrows. */
export const PAGE_FOOTER_HEIGHT = 54;

/** The props that the pager passes to each page. */
export interface PageState {
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface AttachmentPageProps extends PageState {
  uriQuery: QueryState<string>;
  isPdf: boolean;
  PdfViewer: ComponentType<PdfViewerProps>;
  onOpenElsewhere: () => void;
}

export function AttachmentPage({
  uriQuery,
  isPdf,
  PdfViewer,
  onOpenElsewhere,
  ...pageState
}: AttachmentPageProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [unreadableReason, setUnreadableReason] =
    useState<UnreadableReason | null>(null);
  const {data: uri, failure, isFetching, refetch} = uriQuery;

  if (unreadableReason) {
    return (
      <PageMessage
        icon={
          unreadableReason === 'protected'
            ? 'file-lock-outline'
            : 'file-alert-outline'
        }
        message={t(`attachments.viewer.unreadable.${unreadableReason}`)}
        action={{
          label: t('attachments.viewer.openElsewhere'),
          onPress: onOpenElsewhere,
        }}
      />
    );
  }
  if (uri !== undefined) {
    return (
      <>
        {isPdf ? (
          <PdfViewer
            uri={uri}
            onZoomChange={pageState.onZoomChange}
            onError={setUnreadableReason}
          />
        ) : (
          <ZoomableImage
            uri={uri}
            onError={() => setUnreadableReason('damaged')}
            {...pageState}
          />
        )}
        <View style={styles.footer}>
          <AppText variant="caption" color="onHeaderMuted" isCentered>
            {t('attachments.viewer.zoomHint')}
          </AppText>
        </View>
      </>
    );
  }
  if (failure && !isFetching) {
    return (
      <PageMessage
        icon={
          failure.code === 'network_error'
            ? 'cloud-off-outline'
            : 'image-off-outline'
        }
        message={t(`failures.${failure.code}`)}
        action={{label: t('common.tryAgain'), onPress: () => void refetch()}}
      />
    );
  }
  return (
    <View style={styles.centered}>
      <ActivityIndicator
        size="large"
        color={colors.onHeader}
        aria-label={t('common.loading')}
      />
    </View>
  );
}

interface PageMessageProps {
  icon: IconName;
  message: string;
  action: {label: string; onPress: () => void};
}

function PageMessage({icon, message, action}: PageMessageProps) {
  const {colors} = useAppTheme();
  return (
    <View style={styles.centered}>
      <Icon name={icon} color={colors.onHeaderMuted} size={44} />
      <AppText color="onHeader" isCentered>
        {message}
      </AppText>
      <Button {...action} variant="header" style={styles.actionButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    padding: 40,
  },
  footer: {
    minHeight: PAGE_FOOTER_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: PAGE_FOOTER_HEIGHT,
  },
  actionButton: {minWidth: 160, marginTop: 6},
});
