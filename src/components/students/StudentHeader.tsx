import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import {
  getCreditMinor,
  getOwedMinor,
  getStudentStatus,
  type StudentView,
} from '../../domain/students/studentView';
import {useFormatters} from '../../i18n/formatters';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {LargeFigure} from '../common/LargeFigure';
import {StackHeaderExtension} from '../layout/StackHeader';
import {formatReference, joinDetails} from './studentTexts';

interface StudentHeaderProps {
  student: StudentView;
  currencyUnit: CurrencyUnit;
}

export function StudentHeader({student, currencyUnit}: StudentHeaderProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const status = getStudentStatus(student);
  const figureMinor =
    status === 'ahead' ? getCreditMinor(student) : getOwedMinor(student);
  const pendingMinor = student.pending_minor ?? 0;
  const details = joinDetails([
    student.archived && t('students.archived'),
    formatReference(student),
  ]);
  return (
    <StackHeaderExtension>
      <View accessible testID="student-header">
        {status && (
          <LargeFigure
            variant="hero"
            isCentered
            text={formatMoney(figureMinor, currencyUnit)}
          />
        )}
        <AppText color="onHeader" isCentered>
          {status
            ? t(`student.figureCaptions.${status}`)
            : t('student.hiddenBalance')}
        </AppText>
      </View>
      {(pendingMinor > 0 || details !== '') && (
        <View style={styles.badges}>
          {pendingMinor > 0 && (
            <Badge
              tone="warning"
              label={t('student.pending', {
                amount: formatMoney(pendingMinor, currencyUnit),
              })}
            />
          )}
          {details !== '' && <Badge tone="neutral" label={details} />}
        </View>
      )}
    </StackHeaderExtension>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    marginTop: 4,
  },
});
