import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {DueRow, RowInput} from '../../domain/recurring/dueRows';
import type {RowContext} from '../../domain/transactions/rowContext';
import {useFormatters} from '../../i18n/formatters';
import {radii, sizes, spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {textVariants} from '../../styles/typography';
import {SelectionIndicator} from '../approvals/bulk/SelectionIndicator';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Touchable} from '../common/Touchable';
import {TextField} from '../forms/TextField';
import {useAmountInput} from '../forms/useAmountInput';
import {useOccurrenceNames} from './useOccurrenceNames';

/** The width, at font scale 1, below which the controls wrap to the next line. */
const MIN_CHECKBOX_WIDTH = 180;
const MIN_INPUT_WIDTH = 112;
const INPUT_CHARACTER_WIDTH = 9;
const INPUT_PADDING = 31;

interface OccurrenceRowProps {
  row: DueRow;
  rowContext: RowContext;
  onChange: (input: RowInput) => void;
  onEdit: () => void;
}

export function OccurrenceRow(props: OccurrenceRowProps) {
  const {row, rowContext, onChange} = props;
  const {occurrence, action, blocker} = row;
  const {fontScale} = useWindowDimensions();
  const {getTitle} = useOccurrenceNames(rowContext);
  const isSelected = action === 'save';
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        disabled={blocker !== null}
        onPress={() => onChange({action: isSelected ? null : 'save'})}
        style={[styles.checkbox, {flexBasis: MIN_CHECKBOX_WIDTH * fontScale}]}>
        <SelectionIndicator isSelected={isSelected} />
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            style={action === 'skip' && styles.skipped}>
            {getTitle(occurrence)}
          </AppText>
          <RowCaption {...props} />
        </View>
      </Touchable>
      {isSelected ? <RowAmount {...props} /> : <RowButtons {...props} />}
    </View>
  );
}

function RowCaption({row, rowContext}: OccurrenceRowProps) {
  const {occurrence, action, blocker, date} = row;
  const {t} = useTranslation();
  const {tones} = useAppTheme();
  const {formatShortDate} = useFormatters();
  if (blocker && action === null) {
    return (
      <AppText variant="caption" style={{color: tones.warning.foreground}}>
        {t(`recurring.blockers.${blocker}`)}
      </AppText>
    );
  }

  function getDetail() {
    if (action !== 'save') {
      return action === 'skip' ? t('dueNow.skipped') : t('dueNow.staysDue');
    }
    return date === occurrence.due_date
      ? rowContext.paymentMethodsById.get(occurrence.payment_method_id)?.name
      : t('dueNow.datedOn', {date: formatShortDate(date)});
  }

  const kind = occurrence.description
    ? rowContext.categoriesById.get(occurrence.category_id)?.name
    : t(`types.${occurrence.type}`);
  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {[kind, getDetail()].filter(Boolean).join(' · ')}
    </AppText>
  );
}

function RowAmount({row, rowContext, onChange}: OccurrenceRowProps) {
  const {occurrence, amountText, amountMinor} = row;
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {formatMoney} = useFormatters();
  const {getDatedTitle} = useOccurrenceNames(rowContext);
  const text = amountText ?? formatMoney(occurrence.amount_minor, occurrence);
  const {prefix, error, hint, inputProps} = useAmountInput(text, occurrence);
  const width = Math.max(
    MIN_INPUT_WIDTH,
    (prefix + text).length * INPUT_CHARACTER_WIDTH + INPUT_PADDING,
  );
  return (
    <View style={[styles.amount, {width: width * fontScale}]}>
      <TextField
        {...inputProps}
        label={t('dueNow.amount', {name: getDatedTitle(occurrence)})}
        isLabelHidden
        isCompact
        selectTextOnFocus
        prefix={prefix}
        error={
          amountMinor === null
            ? (error ?? t('dueNow.amountRequired'))
            : undefined
        }
        hint={amountText === null ? undefined : hint}
        onChangeText={typedText => onChange({amountText: typedText})}
        style={styles.amountText}
      />
    </View>
  );
}

function RowButtons({row, rowContext, onChange, onEdit}: OccurrenceRowProps) {
  const {t} = useTranslation();
  const name = useOccurrenceNames(rowContext).getDatedTitle(row.occurrence);
  const getLabels = (action: string) => ({
    label: action,
    accessibilityLabel: t('dueNow.rowAction', {action, name}),
  });
  const isSkipped = row.action === 'skip';
  return (
    <View style={styles.buttons}>
      {row.occurrence.unavailable_value && !isSkipped && (
        <Button
          {...getLabels(t('dueNow.edit'))}
          variant="tonal"
          isSmall
          onPress={onEdit}
        />
      )}
      <Button
        {...getLabels(isSkipped ? t('dueNow.undoSkip') : t('dueNow.skip'))}
        variant="outlined"
        isSmall
        onPress={() => onChange({action: isSkipped ? null : 'skip'})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: 8,
    rowGap: 8,
    paddingStart: 8,
    paddingEnd: spacing.cardPadding,
    paddingVertical: 10,
  },
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: radii.card,
  },
  texts: {flex: 1},
  skipped: {textDecorationLine: 'line-through'},
  amount: {maxWidth: '100%'},
  amountText: {
    fontFamily: textVariants.bodyStrong.fontFamily,
    textAlign: 'right',
  },
  buttons: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
