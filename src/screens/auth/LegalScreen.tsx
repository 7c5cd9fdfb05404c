import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LoadFailure} from '../../components/feedback/LoadFailure';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {createLocalFailure} from '../../domain/failure';
import type {WebPageProps} from '../../platform/views';
import {spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';

const SKELETON_LINE_PERCENTAGES = [45, 100, 96, 98, 60, 35, 99, 94, 72];

interface LegalScreenProps {
  title: string;
  url: string;
  isOnline: boolean;
  WebPage: ComponentType<WebPageProps>;
  onCheckConnection: () => Promise<void>;
  onBack: () => void;
}

export function LegalScreen({
  title,
  url,
  isOnline,
  WebPage,
  onCheckConnection,
  onBack,
}: LegalScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [pageState, setPageState] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const isUnavailable =
    pageState === 'failed' || (pageState === 'loading' && !isOnline);

  async function retryLoading() {
    await onCheckConnection();
    setPageState('loading');
  }

  return (
    <Screen>
      <StackHeader title={title} onBack={onBack} />
      {isUnavailable ? (
        <LoadFailure
          failure={isOnline ? createLocalFailure('service_unavailable') : null}
          offlineMessage={t('legal.offline')}
          onRetry={retryLoading}
        />
      ) : (
        <View style={[styles.page, {marginBottom: insets.bottom}]}>
          <WebPage
            url={url}
            title={title}
            onLoad={() => setPageState('loaded')}
            onError={() => setPageState('failed')}
          />
          {pageState === 'loading' && (
            <View style={styles.cover}>
              <Skeleton style={styles.lines}>
                {SKELETON_LINE_PERCENTAGES.map(percentage => (
                  <SkeletonBlock key={percentage} width={`${percentage}%`} />
                ))}
              </Skeleton>
            </View>
          )}
        </View>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {flex: 1},
  cover: {position: 'absolute', inset: 0, backgroundColor: colors.background},
  lines: {gap: 16, padding: spacing.screen},
}));
