import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {CurrencyUnit} from '../../domain/money';
import {
  getStudentStatus,
  type StudentView,
} from '../../domain/students/studentView';
import {shadows} from '../../styles/colors';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {rowStyles, useDividerInset} from './rowStyles';
import {StudentSummary} from './StudentSummary';
import {describeStudent} from './studentTexts';

/** Keep the identities stable, so that unchanged rows skip rendering. */
export interface StudentRowActions {
  onOpen: (student: StudentView) => void;
  onCollect: (student: StudentView) => void;
}

interface StudentRowProps extends StudentRowActions {
  student: StudentView;
  currencyUnit: CurrencyUnit;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Adjacent rows look like one card. */
export const StudentRow = memo(function StudentRow({
  student,
  currencyUnit,
  isFirst,
  isLast,
  onOpen,
  onCollect,
}: StudentRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, tones} = useAppTheme();
  const dividerInset = useDividerInset();
  const status = getStudentStatus(student);
  return (
    <View
      testID="student-row"
      style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={{marginStart: dividerInset}} />}
      <View style={styles.content}>
        <Touchable
          onPress={() => onOpen(student)}
          style={[rowStyles.row, styles.link]}>
          <StudentSummary
            student={student}
            currencyUnit={currencyUnit}
            detail={describeStudent(student, {showsTeacher: status === null})}
          />
          {status === 'waiting' && (
            <Icon
              name="clock-outline"
              color={tones.warning.foreground}
              size={22}
            />
          )}
          {(status === 'paid' || status === 'ahead') && (
            <Icon name="check-circle" color={colors.income} size={22} />
          )}
        </Touchable>
        {(status === 'owing' || status === null) && (
          <Button
            label={t('students.collect')}
            accessibilityLabel={t('students.collectFrom', {name: student.name})}
            variant="tonal"
            isSmall
            onPress={() => onCollect(student)}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  card: {overflow: 'hidden', backgroundColor: colors.surface},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.card,
  },
  content: {flexDirection: 'row', alignItems: 'center'},
  link: {flex: 1},
  button: {marginEnd: spacing.cardPadding},
}));
