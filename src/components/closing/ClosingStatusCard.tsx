import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../i18n/formatters';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {IconCircle} from '../common/IconCircle';
import {HeaderCard} from '../layout/HeaderCard';

interface ClosingStatusCardProps {
  closedThroughDate: string | null;
}

export function ClosingStatusCard({closedThroughDate}: ClosingStatusCardProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {formatDate} = useFormatters();
  const isClosed = closedThroughDate !== null;
  return (
    <HeaderCard accessible testID="closing-status" style={styles.card}>
      <IconCircle
        icon={isClosed ? 'lock-outline' : 'lock-open-variant-outline'}
        size={44}
        tint={{
          background: colors.onHeader,
          foreground: colors.onHeaderSelection,
        }}
      />
      <View style={styles.texts}>
        <AppText variant="section" color="onHeader">
          {isClosed
            ? t('closing.closedThrough', {
                date: formatDate(closedThroughDate, 'dayMonthYear'),
              })
            : t('closing.openStatus')}
        </AppText>
        <AppText variant="caption" color="onHeader">
          {isClosed
            ? t('closing.closedStatusDetail')
            : t('closing.openStatusDetail')}
        </AppText>
      </View>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
