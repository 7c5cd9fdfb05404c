import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Enrollment} from '../../types/api.generated';
import {TextLink} from '../common/TextLink';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';
import {EmptyCard} from './EmptyCard';
import {formatEnrollmentTitle, useStudentTexts} from './studentTexts';

interface EnrollmentSectionProps {
  enrollments: Enrollment[];
  /** The remaining props are for admins. */
  endedEnrollments?: Enrollment[];
  onAdd?: () => void;
  onOpen?: (enrollment: Enrollment) => void;
}

export function EnrollmentSection({
  enrollments,
  endedEnrollments = [],
  onAdd,
  onOpen,
}: EnrollmentSectionProps) {
  const {t} = useTranslation();
  const {formatFee, formatPeriod} = useStudentTexts();
  const [isExpanded, setIsExpanded] = useState(false);
  const showsEnded = isExpanded || enrollments.length === 0;
  const rows = showsEnded ? [...enrollments, ...endedEnrollments] : enrollments;

  function formatSubtitle(enrollment: Enrollment) {
    const {fee_minor: feeMinor, interval_months: intervalMonths} = enrollment;
    return feeMinor === null
      ? formatPeriod(enrollment)
      : `${formatFee(feeMinor, intervalMonths, enrollment)} ${formatPeriod(enrollment)}`;
  }

  return (
    <Section
      title={t('enrollments.title')}
      link={onAdd && {label: t('enrollments.add'), onPress: onAdd}}>
      {rows.length === 0 ? (
        <EmptyCard text={t('enrollments.empty')} />
      ) : (
        <ListGroup>
          {rows.map(enrollment => (
            <ListRow
              // Until the statement is refetched, an extended enrollment is in both lists.
              key={`${enrollment.id}/${enrollment.last_month ?? ''}`}
              icon={enrollments.includes(enrollment) ? 'music-note' : 'history'}
              title={formatEnrollmentTitle(enrollment)}
              subtitle={formatSubtitle(enrollment)}
              onPress={onOpen && (() => onOpen(enrollment))}
            />
          ))}
          {!showsEnded && endedEnrollments.length > 0 && (
            <TextLink
              label={t('enrollments.showEnded')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ListGroup>
      )}
    </Section>
  );
}
