import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n/formatters';
import type {ImportTeacher} from '../../types/api.generated';
import {Badge} from '../common/Badge';
import {Footnote} from '../common/Footnote';
import {InitialsAvatar} from '../common/InitialsAvatar';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';

export function TeacherSection({teachers}: {teachers: ImportTeacher[]}) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  if (teachers.length === 0) {
    return null;
  }
  return (
    <Section title={t('importReview.teachers')}>
      <ListGroup>
        {teachers.map(({name, user_id: userId, row_count: count}) => (
          <ListRow
            key={name}
            leading={
              <InitialsAvatar
                name={name}
                variant={userId ? 'tinted' : 'muted'}
              />
            }
            title={name}
            subtitle={t('imports.students.count', {count, locale})}
            trailing={
              userId ? (
                <Badge label={t('importReview.linked')} tone="success" />
              ) : (
                <Badge label={t('importReview.unlinked')} tone="warning" />
              )
            }
          />
        ))}
      </ListGroup>
      {teachers.some(teacher => teacher.user_id === null) && (
        <Footnote text={t('importReview.unlinkedHint')} />
      )}
    </Section>
  );
}
