import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReviewDecision} from '../../types/api.generated';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';
import {Chip} from '../forms/Chip';

export const DECISIONS = ['reject', 'approve'] as const;

interface DecisionButtonsProps {
  /** The transaction's title, for each button's accessible name. */
  subject: string | undefined;
  onDecide: (decision: ReviewDecision) => void;
}

export function DecisionButtons({subject, onDecide}: DecisionButtonsProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.buttons}>
      {DECISIONS.map(decision => {
        const label = t(`approvals.${decision}`);
        const isApproval = decision === 'approve';
        return (
          <Chip
            key={decision}
            label={label}
            aria-label={t('approvals.actionOnEntry', {
              action: label,
              entry: subject,
            })}
            isSelected={isApproval}
            leadingIcon={isApproval && !isCompact ? 'check' : undefined}
            onPress={() => onDecide(decision)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
});
