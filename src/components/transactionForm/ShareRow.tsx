import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import type {StudentView} from '../../domain/students/studentView';
import {useFormatters} from '../../i18n/formatters';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {AmountInput} from '../forms/AmountInput';
import {rowStyles} from '../students/rowStyles';
import {StudentSummary} from '../students/StudentSummary';
import {describeStudent} from '../students/studentTexts';

/** The input's padding and border. */
const INPUT_FRAME_WIDTH = 32;
/** This and `MIN_SUMMARY_WIDTH` are at font scale 1. */
const DIGIT_WIDTH = 10;
const MIN_DIGIT_COUNT = 6;
const MIN_SUMMARY_WIDTH = 96;

interface ShareRowProps {
  /** Undefined if the phone does not have the student. */
  student: StudentView | undefined;
  currencyUnit: CurrencyUnit;
  /** The currency of the student's balance. */
  balanceUnit: CurrencyUnit;
  /** Undefined for a single share, which follows the amount. */
  amountText: string | undefined;
  onChangeAmount: (text: string) => void;
  onRemove: () => void;
}

export function ShareRow({
  student,
  currencyUnit,
  balanceUnit,
  amountText,
  onChangeAmount,
  onRemove,
}: ShareRowProps) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const symbol = useFormatters().getCurrencySymbol(currencyUnit.currency);
  const name = student?.name ?? t('shares.unknownStudent');
  const characterCount =
    symbol.length + Math.max(amountText?.length ?? 0, MIN_DIGIT_COUNT);
  const needsDetail =
    student && (student.ambiguity || student.to_collect_minor === null);
  return (
    <View testID="share-row" style={[rowStyles.row, styles.row]}>
      <View
        style={[styles.summary, {flexBasis: MIN_SUMMARY_WIDTH * fontScale}]}>
        {student ? (
          <StudentSummary
            student={student}
            currencyUnit={balanceUnit}
            detail={
              needsDetail ? describeStudent(student, {showsTeacher: true}) : ''
            }
          />
        ) : (
          <AppText variant="bodyStrong">{name}</AppText>
        )}
      </View>
      <View style={styles.controls}>
        {amountText !== undefined && (
          <View
            style={{
              width:
                INPUT_FRAME_WIDTH + characterCount * DIGIT_WIDTH * fontScale,
            }}>
            <AmountInput
              label={t('shares.share', {name})}
              isLabelHidden
              isCompact
              currencyUnit={currencyUnit}
              value={amountText}
              onChangeText={onChangeAmount}
            />
          </View>
        )}
        <IconButton
          icon="close"
          label={t('shares.remove', {name})}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, paddingEnd: 2},
  summary: {flexGrow: 1, flexDirection: 'row'},
  controls: {flexDirection: 'row'},
});
