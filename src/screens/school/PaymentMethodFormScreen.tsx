import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Introduction} from '../../components/common/Introduction';
import {FormTextField} from '../../components/forms/FormTextField';
import {getPaymentMethodIcon} from '../../components/transactions/paymentMethodIcon';
import {
  getRequiredTextRules,
  getSubmitKeyProps,
} from '../../components/forms/fieldProps';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import type {
  CreatePaymentMethodRequest,
  PaymentMethod,
} from '../../types/api.generated';

interface PaymentMethodFormScreenProps extends FormRouteProps<CreatePaymentMethodRequest> {
  /** Undefined for a new payment method. */
  paymentMethod: PaymentMethod | undefined;
  archiveRow: ReactNode;
}

export function PaymentMethodFormScreen({
  paymentMethod,
  archiveRow,
  ...formProps
}: PaymentMethodFormScreenProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {name: paymentMethod?.name ?? ''}});
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={
        paymentMethod
          ? t('paymentMethods.editTitle')
          : t('paymentMethods.newTitle')
      }
      submitLabel={t('common.save')}
      fieldsByFailureCode={{name_taken: 'name'}}>
      <Introduction
        icon={getPaymentMethodIcon(paymentMethod?.name ?? '')}
        title={paymentMethod?.name ?? t('paymentMethods.heading')}
        message={t('paymentMethods.message')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('paymentMethods.name')}
        placeholder={t('paymentMethods.namePlaceholder')}
        hint={paymentMethod && t('paymentMethods.renameHint')}
        rules={getRequiredTextRules(
          t('paymentMethods.nameRequired'),
          MAX_TEXT_LENGTHS.paymentMethodName,
        )}
        {...getSubmitKeyProps(form, formProps.onSubmit)}
      />
      {archiveRow}
    </GuardedFormScreen>
  );
}
