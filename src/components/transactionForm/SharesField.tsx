import {useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatAmountInput} from '../../domain/amountText';
import type {CurrencyUnit} from '../../domain/money';
import {createShare} from '../../domain/students/fees';
import type {Roster, StudentView} from '../../domain/students/studentView';
import {
  findShareProblem,
  MAX_SHARE_COUNT,
  resolveShares,
  type Share,
} from '../../domain/transactionForm/shares';
import {useFormatters} from '../../i18n/formatters';
import type {Category} from '../../types/api.generated';
import {TextLink} from '../common/TextLink';
import {TouchGuard} from '../common/TouchGuard';
import {FieldLabel, FieldMessage} from '../forms/FieldText';
import {ListGroup} from '../layout/ListGroup';
import {ListRow} from '../layout/ListRow';
import {useDividerInset} from '../students/rowStyles';
import {StudentPickerSheet} from '../students/StudentPickerSheet';
import {ExcessDiscountSwitch} from './ExcessDiscountSwitch';
import type {FormControl} from './formControl';
import {ShareRow} from './ShareRow';

interface SharesFieldProps {
  control: FormControl;
  roster: Roster;
  categories: Category[];
  /** The transaction's, which for an older one may not be the roster's. */
  currencyUnit: CurrencyUnit;
  onChange: (shares: Share[]) => void;
}

/** Shows the existing shares, and offers students for a fee category. */
export function SharesField({
  control,
  roster,
  categories,
  currencyUnit,
  onChange,
}: SharesFieldProps) {
  const {t} = useTranslation();
  const {getAmountFormat, formatMoney, today} = useFormatters();
  const dividerInset = useDividerInset();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fields = useWatch({control, name: 'fields'});
  const {isSubmitted} = useFormState({control});
  const {shares} = fields;
  const category = categories.find(
    ({id, type}) => id === fields.categoryId && type === fields.type,
  );
  const canAdd =
    category?.is_student_fee &&
    shares.length < MAX_SHARE_COUNT &&
    currencyUnit.currency === roster.settings.currency &&
    roster.students.some(({archived}) => !archived);
  if (shares.length === 0 && !canAdd) {
    return null;
  }

  const format = getAmountFormat(currencyUnit);
  const amounts = resolveShares(fields, format);
  const openPicker = () => setIsPickerOpen(true);

  function addStudent(student: StudentView) {
    setIsPickerOpen(false);
    onChange([...shares, createShare(student, currencyUnit.currency, today)]);
  }

  function getError() {
    const problem = findShareProblem(fields, format);
    if (problem?.kind === 'mismatch') {
      return t('shares.mismatch', {
        sum: formatMoney(problem.sumMinor, currencyUnit),
        amount: formatMoney(problem.totalMinor, currencyUnit),
      });
    }
    return problem && isSubmitted ? t('shares.incomplete') : undefined;
  }

  function renderShare(share: Share, index: number) {
    const amountMinor = amounts[index];
    const derivedText = amountMinor
      ? formatAmountInput(amountMinor, format)
      : '';
    return (
      <ShareRow
        key={share.studentId}
        student={roster.students.find(({id}) => id === share.studentId)}
        currencyUnit={currencyUnit}
        balanceUnit={roster.settings}
        amountText={
          shares.length > 1 ? (share.amountText ?? derivedText) : undefined
        }
        onChangeAmount={amountText =>
          onChange(
            shares.map(other =>
              other === share ? {...share, amountText} : other,
            ),
          )
        }
        onRemove={() => onChange(shares.filter(other => other !== share))}
      />
    );
  }

  return (
    // Removing a row moves the next one's button under the finger.
    <TouchGuard resetKey={String(shares.length)} style={styles.field}>
      <View style={styles.labelRow}>
        <FieldLabel text={t('students.title')} />
        {canAdd && shares.length > 0 && (
          <TextLink
            label={t('shares.add')}
            onPress={openPicker}
            style={styles.link}
          />
        )}
      </View>
      <ListGroup dividerInset={dividerInset}>
        {shares.map(renderShare)}
        {shares.length === 0 && (
          <ListRow
            icon="account-music-outline"
            title={t('shares.choose')}
            onPress={openPicker}
          />
        )}
      </ListGroup>
      <FieldMessage error={getError()} />
      {fields.type === 'expense' && (
        <ExcessDiscountSwitch control={control} currencyUnit={currencyUnit} />
      )}
      {isPickerOpen && (
        <StudentPickerSheet
          roster={roster}
          chosenIds={shares.map(({studentId}) => studentId)}
          onSelect={addStudent}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </TouchGuard>
  );
}

const styles = StyleSheet.create({
  field: {gap: 7, paddingTop: 4},
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  link: {marginVertical: -13},
});
