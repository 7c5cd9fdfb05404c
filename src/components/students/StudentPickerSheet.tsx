import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {listCandidates} from '../../domain/students/studentLists';
import type {Roster, StudentView} from '../../domain/students/studentView';
import {Footnote} from '../common/Footnote';
import {Introduction} from '../common/Introduction';
import {Touchable} from '../common/Touchable';
import {TextField} from '../forms/TextField';
import {BottomSheet} from '../sheets/BottomSheet';
import {SheetRows} from '../sheets/OptionSheet';
import {rowStyles} from './rowStyles';
import {StudentSummary} from './StudentSummary';
import {describeStudent} from './studentTexts';

const MAX_ROW_COUNT = 30;

interface StudentPickerSheetProps {
  roster: Roster;
  chosenIds: string[];
  onSelect: (student: StudentView) => void;
  onDismiss: () => void;
}

export function StudentPickerSheet({
  roster,
  chosenIds,
  onSelect,
  onDismiss,
}: StudentPickerSheetProps) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const [query, setQuery] = useState('');
  const candidates = listCandidates(roster.students, chosenIds, query);
  return (
    <BottomSheet title={t('shares.choose')} onDismiss={onDismiss}>
      <TextField
        role="searchbox"
        label={t('students.search')}
        placeholder={t('students.search')}
        isLabelHidden
        icon="magnify"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {/* The minimum height keeps the search field in place while the matches change. */}
      <View style={{minHeight: height}}>
        <SheetRows>
          {candidates.slice(0, MAX_ROW_COUNT).map(student => (
            <Touchable
              key={student.id}
              onPress={() => onSelect(student)}
              style={rowStyles.row}>
              <StudentSummary
                student={student}
                currencyUnit={roster.settings}
                detail={describeStudent(student, {showsTeacher: true})}
              />
            </Touchable>
          ))}
        </SheetRows>
        {candidates.length > MAX_ROW_COUNT && (
          <Footnote
            text={t('shares.moreMatches', {
              count: candidates.length - MAX_ROW_COUNT,
            })}
          />
        )}
        {candidates.length === 0 && (
          <Introduction
            icon="magnify"
            title={t('students.noMatchTitle')}
            message={t('students.noMatchMessage')}
          />
        )}
      </View>
    </BottomSheet>
  );
}
