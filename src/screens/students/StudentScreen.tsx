import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {Notice} from '../../components/feedback/Notice';
import {ButtonRow} from '../../components/layout/ButtonRow';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {StudentHeader} from '../../components/students/StudentHeader';
import type {CurrencyUnit} from '../../domain/money';
import {
  getOwedMinor,
  type StudentView,
} from '../../domain/students/studentView';
import {useFormatters} from '../../i18n/formatters';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';

/** The props that do not depend on the user's role. */
export interface CommonStudentScreenProps {
  student: StudentView;
  currencyUnit: CurrencyUnit;
  onCollect: () => void;
  onRemind: () => void;
  onRefresh: () => Promise<unknown>;
  onBack: () => void;
}

interface StudentScreenProps extends CommonStudentScreenProps {
  children: ReactNode;
  onOpenMenu?: () => void;
}

export function StudentScreen({
  student,
  currencyUnit,
  children,
  onCollect,
  onRemind,
  onOpenMenu,
  onRefresh,
  onBack,
}: StudentScreenProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const isCompact = useIsCompactLayout();
  const owedMinor = getOwedMinor(student);
  const isOwing = owedMinor > 0;
  return (
    <Screen>
      <StackHeader
        title={student.name}
        onBack={onBack}
        action={
          onOpenMenu && (
            <IconButton
              icon="dots-horizontal"
              label={t('students.moreActions')}
              color="onHeader"
              onPress={onOpenMenu}
            />
          )
        }
      />
      <ScrollContent
        onRefresh={onRefresh}
        header={
          <StudentHeader student={student} currencyUnit={currencyUnit} />
        }>
        {student.note !== null && (
          <Notice
            tone="info"
            icon="note-text-outline"
            title={t('student.note')}
            detail={student.note}
          />
        )}
        {children}
      </ScrollContent>
      {(isOwing || !student.archived) && (
        <ScreenFooter>
          <ButtonRow>
            {isOwing && (
              <Button
                icon="export-variant"
                label={t('sharedTexts.remind')}
                variant="outlined"
                onPress={onRemind}
              />
            )}
            <Button
              label={
                isOwing && !isCompact
                  ? t('student.collectAmount', {
                      amount: formatMoney(owedMinor, currencyUnit),
                    })
                  : t('students.collect')
              }
              onPress={onCollect}
            />
          </ButtonRow>
        </ScreenFooter>
      )}
    </Screen>
  );
}
