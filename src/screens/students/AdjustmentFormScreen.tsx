import {useState, type ComponentType} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {getRequiredTextRules} from '../../components/forms/fieldProps';
import {FormAmountInput} from '../../components/forms/FormAmountInput';
import {FormTextField} from '../../components/forms/FormTextField';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {RadioRow} from '../../components/forms/RadioRow';
import {SelectField} from '../../components/forms/SelectField';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {EARLIEST_DATE, getLatestTransactionDate} from '../../domain/dates';
import type {CurrencyUnit} from '../../domain/money';
import type {AdjustmentFields} from '../../domain/students/adjustmentFields';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import {useFormatters} from '../../i18n/formatters';
import type {DatePickerProps} from '../../platform/views';

const KINDS = [
  {kind: 'charge', icon: 'plus'},
  {kind: 'discount', icon: 'tag-outline'},
] as const;

interface AdjustmentFormScreenProps extends FormRouteProps<AdjustmentFields> {
  initialFields: AdjustmentFields;
  currencyUnit: CurrencyUnit;
  DatePicker: ComponentType<DatePickerProps>;
  /** Undefined for a new adjustment. */
  onRemove: (() => void) | undefined;
}

export function AdjustmentFormScreen({
  initialFields,
  currencyUnit,
  DatePicker,
  onRemove,
  ...formProps
}: AdjustmentFormScreenProps) {
  const {t} = useTranslation();
  const {formatDate, today} = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm({defaultValues: initialFields});
  const {control} = form;
  const {value: selectedKind, onChange: changeKind} = useController({
    control,
    name: 'kind',
  }).field;
  const {value: date, onChange: changeDate} = useController({
    control,
    name: 'date',
  }).field;
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('adjustments.title')}
      submitLabel={t('common.save')}>
      <View role="radiogroup" aria-label={t('adjustments.kind')}>
        <ListGroup>
          {KINDS.map(({kind, icon}) => (
            <RadioRow
              key={kind}
              icon={icon}
              title={t(`adjustments.kinds.${kind}`)}
              subtitle={t(`adjustments.kindHints.${kind}`)}
              isSelected={kind === selectedKind}
              onPress={() => changeKind(kind)}
            />
          ))}
        </ListGroup>
      </View>
      <FormAmountInput
        control={control}
        name="amountText"
        label={t('transactionForm.amount')}
        currencyUnit={currencyUnit}
        hint={t('adjustments.footnote')}
        requiredMessage={t('adjustments.amountRequired')}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('adjustments.reason')}
        placeholder={t(`adjustments.reasonPlaceholders.${selectedKind}`)}
        rules={getRequiredTextRules(
          t('adjustments.reasonRequired'),
          MAX_TEXT_LENGTHS.adjustmentReason,
        )}
      />
      <SelectField
        label={t('transactionForm.date')}
        icon="calendar-blank-outline"
        value={formatDate(date, 'full')}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('transactionForm.date')}
          date={date}
          minimumDate={EARLIEST_DATE}
          maximumDate={getLatestTransactionDate(today)}
          onSelect={selectedDate => {
            setIsPickerOpen(false);
            changeDate(selectedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {onRemove && (
        <ListGroup>
          <ListRow
            icon="trash-can-outline"
            title={t('adjustments.remove')}
            isDestructive
            trailing={null}
            onPress={onRemove}
          />
        </ListGroup>
      )}
    </GuardedFormScreen>
  );
}
