import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n/formatters';
import type {ImportPreview, ImportStudent} from '../../types/api.generated';
import {Footnote} from '../common/Footnote';
import {ListRow} from '../layout/ListRow';
import {BottomSheet} from '../sheets/BottomSheet';
import {SheetRows} from '../sheets/OptionSheet';

export function StudentSheet({
  preview,
  onDismiss,
}: {
  preview: ImportPreview;
  onDismiss: () => void;
}) {
  const {t} = useTranslation();
  const {locale, formatMoney} = useFormatters();
  const students = preview.roster?.students ?? [];
  const unlistedCount = preview.row_count - students.length;

  function describeLessons({subject, fee_minor: feeMinor}: ImportStudent) {
    const fee =
      feeMinor > 0 &&
      t('importReview.studentFee', {amount: formatMoney(feeMinor, preview)});
    return [subject, fee].filter(Boolean).join(' · ') || undefined;
  }

  function describeBalance({owed_minor: owedMinor}: ImportStudent) {
    if (!owedMinor) {
      return undefined;
    }
    const amount = formatMoney(Math.abs(owedMinor), preview);
    return owedMinor > 0
      ? t('importReview.studentOwes', {amount})
      : t('importReview.studentCredit', {amount});
  }

  return (
    <BottomSheet title={t('imports.students.name')} onDismiss={onDismiss}>
      <SheetRows>
        {students.map((student, index) => (
          <ListRow
            key={index}
            title={student.name}
            subtitle={describeLessons(student)}
            value={describeBalance(student)}
          />
        ))}
      </SheetRows>
      {unlistedCount > 0 && (
        <Footnote
          text={t('importReview.moreStudents', {count: unlistedCount, locale})}
        />
      )}
    </BottomSheet>
  );
}
