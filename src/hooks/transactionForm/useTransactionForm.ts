import {useRef} from 'react';
import {useForm, type ResolverResult} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import type {AmountFormat} from '../../domain/amountText';
import {type FormChoices} from '../../domain/transactionForm/formChoices';
import {parseFormFields} from '../../domain/transactionForm/formFields';
import type {
  OpenForm,
  FormInputs,
} from '../../domain/transactionForm/transactionForm';
import type {TransactionValues} from '../../domain/transactions/transactionValues';
import {useFormatters} from '../../i18n/formatters';
import {selectCreditMinor} from '../../store/students/studentSelectors';
import type {TransactionType} from '../../types/api.generated';
import {useAppSelector} from '../useAppStore';

function validateInputs(
  inputs: FormInputs,
  choices: FormChoices,
  amountFormat: AmountFormat,
): ResolverResult<FormInputs, TransactionValues> {
  const result = parseFormFields(inputs.fields, choices, amountFormat);
  return result.isValid
    ? {values: result.values, errors: {}}
    : {
        values: {},
        errors: {fields: {[result.invalidField]: {type: 'validate'}}},
      };
}

/** Holds the form's inputs. `screenProps` connects them to `TransactionFormScreen`. */
export function useTransactionForm(
  initialForm: OpenForm,
  choices: FormChoices,
) {
  const scrollRef = useRef<ScrollView>(null);
  const {getAmountFormat} = useFormatters();
  const {paymentMethodIds} = useAppSelector(
    state => state.session.formDefaults,
  );
  const getDefaultMethodId = (type: TransactionType) =>
    paymentMethodIds[type] ?? choices.paymentMethods[0]?.id ?? null;
  const {fields, addedAttachments, removedAttachmentIds} = initialForm;
  const paymentMethodId =
    fields.paymentMethodId ?? getDefaultMethodId(fields.type);
  const creditMinor = useAppSelector(
    state =>
      fields.creditMinor ??
      selectCreditMinor(state, fields.shares[0]?.studentId),
  );
  const form = useForm<FormInputs, unknown, TransactionValues>({
    defaultValues: {
      fields: {...fields, paymentMethodId, creditMinor},
      addedAttachments,
      removedAttachmentIds,
    },
    resolver: inputs =>
      validateInputs(inputs, choices, getAmountFormat(choices.currencyUnit)),
  });
  const {getFieldState, getValues, setValue} = form;

  const clearShares = () => setValue('fields.shares', [], {shouldDirty: true});

  /** An income keeps its students only in a fee category, or if it had no category before. */
  function changeCategory(categoryId: string) {
    const category = choices.categories.find(({id}) => id === categoryId);
    const previousId = getValues('fields.categoryId') ?? categoryId;
    if (
      category?.type === 'income' &&
      !category.is_student_fee &&
      previousId !== categoryId
    ) {
      clearShares();
    }
  }

  /** Also preselects the payment method of `type`, unless the current one was chosen. */
  function changeType(type: TransactionType) {
    const current = getValues('fields');
    const isMethodPreselected =
      initialForm.original === null &&
      !getFieldState('fields.paymentMethodId').isTouched &&
      current.paymentMethodId === getDefaultMethodId(current.type);
    if (type !== current.type) {
      clearShares();
    }
    setValue('fields.type', type, {shouldDirty: true});
    if (isMethodPreselected) {
      setValue('fields.paymentMethodId', getDefaultMethodId(type), {
        shouldDirty: true,
      });
    }
  }

  return {
    form,
    scrollToTop: () => scrollRef.current?.scrollTo({y: 0}),
    screenProps: {
      control: form.control,
      choices,
      scrollRef,
      focusesAmount: fields.amountText === '',
      onChangeType: changeType,
      onChangeCategory: changeCategory,
    },
  };
}
