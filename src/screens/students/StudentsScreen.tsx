import {useTranslation} from 'react-i18next';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {FailureNotice, Notice} from '../../components/feedback/Notice';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {StudentList} from '../../components/students/StudentList';
import type {StudentRowActions} from '../../components/students/StudentRow';
import type {ApiFailure} from '../../domain/failure';
import type {Roster} from '../../domain/students/studentView';
import type {Role} from '../../types/api.generated';

interface StudentsScreenProps extends StudentRowActions {
  roster: Roster;
  role: Role;
  isExporting: boolean;
  exportFailure: ApiFailure | null;
  onAdd: () => void;
  onOpenMenu: () => void;
  onRefresh: () => Promise<void>;
  onBack: () => void;
}

export function StudentsScreen({
  role,
  isExporting,
  exportFailure,
  onAdd,
  onOpenMenu,
  onBack,
  ...listProps
}: StudentsScreenProps) {
  const {t} = useTranslation();
  const isAdmin = role === 'admin';
  return (
    <Screen>
      <StackHeader
        title={t('students.title')}
        onBack={onBack}
        action={
          isAdmin && (
            <IconButton
              icon="dots-horizontal"
              label={t('students.moreActions')}
              color="onHeader"
              onPress={onOpenMenu}
            />
          )
        }
      />
      {listProps.roster.students.length > 0 ? (
        <StudentList {...listProps} hasFilters={isAdmin} />
      ) : (
        <ScrollContent onRefresh={listProps.onRefresh}>
          <EmptyState
            icon="account-music-outline"
            title={t('students.emptyTitle')}
            message={t(`students.emptyMessage.${role}`)}
          />
        </ScrollContent>
      )}
      {isAdmin && (
        <ScreenFooter>
          {isExporting && (
            <Notice
              tone="info"
              icon="tray-arrow-up"
              title={t('students.exporting')}
            />
          )}
          <FailureNotice failure={exportFailure} />
          <Button icon="plus" label={t('students.add')} onPress={onAdd} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
