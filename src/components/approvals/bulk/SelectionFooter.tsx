import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  MAX_SELECTION_SIZE,
  sumSelection,
  type Selection,
} from '../../../domain/approvals/selection';
import {useFormatters} from '../../../i18n/formatters';
import type {ReviewDecision} from '../../../types/api.generated';
import {spacing} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {TextLink} from '../../common/TextLink';
import {useChangeAnnouncement} from '../../feedback/useAnnouncement';
import {useToastClearance} from '../../feedback/useToastClearance';
import {ButtonRow} from '../../layout/ButtonRow';
import {DECISIONS} from '../DecisionButtons';

export interface SelectionFooterProps {
  selection: Selection;
  /** The length of the shown queue, including pages that are not loaded. */
  shownCount: number;
  canSelectMore: boolean;
  isSelectingAll: boolean;
  onSelectAll: () => void;
  onClear: () => void;
  onReviewSelection: (decision: ReviewDecision) => void;
}

export function SelectionFooter({
  selection,
  shownCount,
  canSelectMore,
  isSelectingAll,
  onSelectAll,
  onClear,
  onReviewSelection,
}: SelectionFooterProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTransactionAmount} = useFormatters();
  const handleLayout = useToastClearance(useIsFocused());
  const selectAllLabel =
    shownCount > MAX_SELECTION_SIZE
      ? t('bulkReview.selectOldest', {count: MAX_SELECTION_SIZE})
      : t('bulkReview.selectAll', {count: shownCount});
  const countText = t('bulkReview.selected', {count: selection.size});
  const totals = sumSelection(selection);
  useChangeAnnouncement(
    [countText, ...totals.map(total => formatTransactionAmount(total))].join(
      ', ',
    ),
  );

  return (
    <View onLayout={handleLayout} style={styles.footer}>
      <View style={styles.row}>
        <View accessible testID="selection-summary" style={styles.summary}>
          <AppText variant="section" maxFontSizeMultiplier={1.4}>
            {countText}
          </AppText>
          <View style={styles.row}>
            {totals.map(total => (
              <AppText
                key={`${total.currency}/${total.type}`}
                variant="label"
                color={total.type}
                isTabular
                maxFontSizeMultiplier={1.4}>
                {formatTransactionAmount(total)}
              </AppText>
            ))}
          </View>
        </View>
        {canSelectMore ? (
          <TextLink
            label={isSelectingAll ? t('bulkReview.selecting') : selectAllLabel}
            onPress={onSelectAll}
          />
        ) : (
          <TextLink label={t('bulkReview.clearSelection')} onPress={onClear} />
        )}
      </View>
      <ButtonRow>
        {DECISIONS.map(decision => (
          <Button
            key={decision}
            label={t(`approvals.${decision}`)}
            accessibilityLabel={t(`bulkReview.actions.${decision}`)}
            variant={decision === 'approve' ? 'filled' : 'dangerOutlined'}
            isSmall
            isDisabled={selection.size === 0 || isSelectingAll}
            onPress={() => onReviewSelection(decision)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // Unlike `ScreenFooter`, this omits the bottom inset, which the tab bar applies.
  footer: {
    gap: 8,
    paddingHorizontal: spacing.screen,
    paddingTop: 8,
    paddingBottom: 12,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  summary: {flex: 1, minWidth: '50%'},
}));
