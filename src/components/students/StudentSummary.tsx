import {StyleSheet, View} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import {
  getOwedMinor,
  type StudentView,
} from '../../domain/students/studentView';
import {useAppTheme} from '../../styles/theme';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';
import {AppText} from '../common/AppText';
import {InitialsAvatar} from '../common/InitialsAvatar';
import {useStudentTexts} from './studentTexts';

interface StudentSummaryProps {
  student: StudentView;
  currencyUnit: CurrencyUnit;
  /** The text before the payment status. It may be empty. */
  detail: string;
}

/** A student's avatar, name and payment status, for use inside a row. */
export function StudentSummary({
  student,
  currencyUnit,
  detail,
}: StudentSummaryProps) {
  const {tones} = useAppTheme();
  const isCompact = useIsCompactLayout();
  const {formatStatus} = useStudentTexts();
  const status =
    student.to_collect_minor === null
      ? ''
      : formatStatus(
          student.to_collect_minor,
          student.balance_minor ?? 0,
          currencyUnit,
        );
  // A namesake's longer detail leaves no room for the status on its line.
  const separator = student.ambiguity ? '\n' : ' · ';
  return (
    <View style={styles.summary}>
      {!isCompact && <InitialsAvatar name={student.name} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{student.name}</AppText>
        {Boolean(detail || status) && (
          <AppText variant="caption" color="onSurfaceVariant">
            {detail && status ? detail + separator : detail}
            {getOwedMinor(student) > 0 ? (
              <AppText
                variant="label"
                style={{color: tones.warning.foreground}}>
                {status}
              </AppText>
            ) : (
              status
            )}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
