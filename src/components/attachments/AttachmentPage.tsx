import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {QueryState} from '../../hooks/useQueryState';
import type {PdfViewerProps} from '../../platform/views';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon, type IconName} from '../common/Icon';
import {ZoomableImage} from './ZoomableImage';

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
}

export function AttachmentPage({
  uriQuery,
  isPdf,
  PdfViewer,
  ...pageState
}: AttachmentPageProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const {data: uri, failure, isFetching, refetch} = uriQuery;

  if (isUnreadable) {
    return (
      <PageMessage
        icon="file-alert-outline"
        message={t('attachments.viewer.unreadable')}
      />
    );
  }
  if (uri !== undefined) {
    const fileProps = {uri, onError: () => setIsUnreadable(true)};
    return isPdf ? (
      <PdfViewer {...fileProps} />
    ) : (
      <ZoomableImage {...fileProps} {...pageState} />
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
        onRetry={() => void refetch()}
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
  onRetry?: () => void;
}

function PageMessage({icon, message, onRetry}: PageMessageProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View style={styles.centered}>
      <Icon name={icon} color={colors.onHeaderMuted} size={44} />
      <AppText color="onHeader" isCentered>
        {message}
      </AppText>
      {onRetry && (
        <Button
          label={t('common.tryAgain')}
          variant="header"
          onPress={onRetry}
          style={styles.retryButton}
        />
      )}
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
  retryButton: {minWidth: 160, marginTop: 6},
});
