import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '../../types/api.generated';
import {InitialsAvatar} from '../common/InitialsAvatar';
import {SelectField} from '../forms/SelectField';
import {OptionSheet, type SheetOption} from '../sheets/OptionSheet';

interface TeacherFieldProps {
  /** Undefined until they have loaded. */
  teachers: User[] | undefined;
  value: string | null;
  onChange: (teacherId: string | null) => void;
}

export function TeacherField({
  teachers = [],
  value,
  onChange,
}: TeacherFieldProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedValue = value ?? undefined;
  const options: SheetOption<string | undefined>[] = [
    ...teachers.map(({id, display_name: name}) => ({
      value: id,
      title: name,
      leading: <InitialsAvatar name={name} />,
    })),
    {
      value: undefined,
      title: t('enrollments.noTeacher'),
      icon: 'account-off-outline',
    },
  ];
  return (
    <>
      <SelectField
        label={t('enrollments.teacher')}
        value={
          options.find(option => option.value === selectedValue)?.title ??
          t('common.loading')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('enrollments.teacher')}
          options={options}
          selectedValue={selectedValue}
          onSelect={teacherId => {
            setIsOpen(false);
            onChange(teacherId ?? null);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
