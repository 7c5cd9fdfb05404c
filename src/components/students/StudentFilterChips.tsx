import isEqual from 'fast-deep-equal';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  listTeachers,
  type StudentFilter,
} from '../../domain/students/studentLists';
import {spacing} from '../../styles/metrics';
import type {Student} from '../../types/api.generated';
import {ChipRow, RadioChip} from '../forms/Chip';

interface StudentFilterChipsProps {
  students: Student[];
  filter: StudentFilter;
  onChange: (filter: StudentFilter) => void;
}

export function StudentFilterChips({
  students,
  filter,
  onChange,
}: StudentFilterChipsProps) {
  const {t} = useTranslation();

  function renderChip(label: string, option: StudentFilter) {
    return (
      <RadioChip
        key={JSON.stringify(option)}
        label={label}
        isSelected={isEqual(option, filter)}
        onPress={() => onChange(option)}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <ChipRow role="radiogroup" aria-label={t('students.filter')}>
        {renderChip(t('students.allStudents'), {kind: 'all'})}
        {listTeachers(students).map(({id, name}) =>
          renderChip(name, {kind: 'teacher', teacherId: id}),
        )}
        {students.some(({archived}) => archived) &&
          renderChip(t('students.archived'), {kind: 'archived'})}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {paddingHorizontal: spacing.screen, paddingTop: 10, marginBottom: -10},
});
