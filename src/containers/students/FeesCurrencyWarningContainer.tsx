import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {summarizeStudents} from '../../domain/students/studentLists';
import {useRoster} from '../../hooks/students/useRoster';
import {useFormatters} from '../../i18n/formatters';

/** Names what a change of the school's currency does to the students' fees. */
export function FeesCurrencyWarningContainer() {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const roster = useRoster().data;
  if (!roster?.students.length) {
    return null;
  }
  const {owedMinor, owingCount} = summarizeStudents(roster.students);
  return (
    <Notice
      tone="warning"
      icon="account-music-outline"
      title={t('students.currencyWarning.title')}
      detail={t('students.currencyWarning.detail', {
        count: owingCount,
        amount: formatMoney(owedMinor, roster.settings),
      })}
    />
  );
}
