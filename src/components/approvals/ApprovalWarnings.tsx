import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TransactionReference} from '../../domain/transactions/transactionView';
import type {PossibleDuplicate} from '../../types/api.generated';
import {radii, sizes} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface WarningProps {
  text: string;
  icon: IconName;
  isLink?: boolean;
}

function Warning({text, icon, isLink}: WarningProps) {
  const color = useAppTheme().tones.warning.foreground;
  return (
    <View style={styles.warning}>
      <Icon name={icon} color={color} size={14} />
      <AppText
        variant="caption"
        style={[styles.text, isLink && styles.linkText, {color}]}>
        {text}
      </AppText>
    </View>
  );
}

interface ApprovalWarningsProps {
  duplicate: PossibleDuplicate | null;
  isClosed: boolean;
  onOpenTransaction: (reference: TransactionReference) => void;
}

export function ApprovalWarnings({
  duplicate,
  isClosed,
  onOpenTransaction,
}: ApprovalWarningsProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.warnings}>
      {duplicate && (
        <Touchable
          role="link"
          aria-label={t('approvals.openDuplicate', {
            number: duplicate.number,
            name: duplicate.created_by_name,
          })}
          onPress={() => onOpenTransaction(duplicate)}
          style={styles.link}>
          <Warning
            icon="content-copy"
            text={t('approvals.possibleDuplicate')}
            isLink
          />
        </Touchable>
      )}
      {isClosed && (
        <Warning icon="lock-outline" text={t('approvals.closedPeriod')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 12,
    pointerEvents: 'box-none',
  },
  link: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -8,
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  warning: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
  linkText: {textDecorationLine: 'underline'},
});
