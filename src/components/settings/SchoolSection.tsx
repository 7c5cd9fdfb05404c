import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n/formatters';
import type {Settings} from '../../types/api.generated';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {Section} from '../layout/Section';

/** A value is undefined until it has loaded. */
interface SchoolSectionProps {
  settings: Settings | undefined;
  userCount: number | undefined;
  deletionRequestCount: number;
  studentCount: number | undefined;
  categoryCount: number | undefined;
  paymentMethodCount: number | undefined;
  onOpen: (
    route:
      | 'Users'
      | 'Students'
      | 'Balances'
      | 'BalancesSetup'
      | 'Categories'
      | 'PaymentMethods'
      | 'RecurringList'
      | 'Imports'
      | 'School'
      | 'CloseBooks',
  ) => void;
}

export function SchoolSection({
  settings,
  userCount,
  deletionRequestCount,
  studentCount,
  categoryCount,
  paymentMethodCount,
  onOpen,
}: SchoolSectionProps) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const closedThroughDate = settings?.closed_through_date;
  const balancesStartDate = settings?.balances_start_date;
  return (
    <Section title={t('settings.sections.school')}>
      <ListGroup>
        <ListRow
          icon="account-multiple-outline"
          title={t('users.title')}
          subtitle={
            deletionRequestCount > 0
              ? t('deletionRequests.shortCount', {count: deletionRequestCount})
              : undefined
          }
          value={userCount?.toString()}
          onPress={() => onOpen('Users')}
        />
        <ListRow
          icon="account-music-outline"
          title={t('students.title')}
          subtitle={studentCount === 0 ? t('students.settingsHint') : undefined}
          value={studentCount ? String(studentCount) : undefined}
          onPress={() => onOpen('Students')}
        />
        <ListRow
          icon="bank-outline"
          title={t('balances.title')}
          subtitle={
            balancesStartDate
              ? t('balances.settingsSince', {
                  date: formatShortDate(balancesStartDate),
                })
              : t('balances.settingsHint')
          }
          onPress={() =>
            onOpen(balancesStartDate ? 'Balances' : 'BalancesSetup')
          }
        />
        <ListRow
          icon="calendar-sync-outline"
          title={t('recurring.title')}
          subtitle={t('recurring.explanation')}
          onPress={() => onOpen('RecurringList')}
        />
        <ListRow
          icon="shape-outline"
          title={t('categories.title')}
          value={categoryCount?.toString()}
          onPress={() => onOpen('Categories')}
        />
        <ListRow
          icon="credit-card-outline"
          title={t('paymentMethods.title')}
          value={paymentMethodCount?.toString()}
          onPress={() => onOpen('PaymentMethods')}
        />
        <ListRow
          icon="school-outline"
          title={t('school.row')}
          subtitle={t('school.rowHint')}
          value={settings?.currency}
          onPress={() => onOpen('School')}
        />
        <ListRow
          icon="file-import-outline"
          title={t('imports.title')}
          subtitle={t('imports.settingsHint')}
          onPress={() => onOpen('Imports')}
        />
        <ListRow
          icon="book-lock-outline"
          title={t('closing.title')}
          subtitle={
            closedThroughDate
              ? t('closing.closedThrough', {
                  date: formatShortDate(closedThroughDate),
                })
              : undefined
          }
          onPress={() => onOpen('CloseBooks')}
        />
      </ListGroup>
    </Section>
  );
}
