import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LoadFailure} from '../../components/feedback/LoadFailure';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import type {ApiFailure} from '../../domain/failure';
import {radii, sizes} from '../../styles/metrics';

const SKELETON_HEIGHTS = [
  sizes.touchTarget,
  72,
  152,
  sizes.control,
  sizes.control,
];

interface TransactionFormPlaceholderProps {
  failure: ApiFailure | null;
  onRetry: () => Promise<unknown>;
  onClose: () => void;
}

/** Replaces the form until the school's currency, categories and payment methods are cached. */
export function TransactionFormPlaceholder({
  failure,
  onRetry,
  onClose,
}: TransactionFormPlaceholderProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <StackHeader
        title={t('transactionForm.newTitle')}
        isModal
        onBack={onClose}
      />
      <ScrollContent>
        {failure ? (
          <LoadFailure
            failure={failure}
            offlineMessage={t('transactionForm.offline')}
            onRetry={onRetry}
          />
        ) : (
          <Skeleton style={styles.skeleton}>
            {SKELETON_HEIGHTS.map((height, index) => (
              <SkeletonBlock key={index} height={height} radius={radii.card} />
            ))}
          </Skeleton>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({skeleton: {gap: 12}});
