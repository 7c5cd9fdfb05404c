import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {
  StackHeader,
  StackHeaderExtension,
} from '../../components/layout/StackHeader';
import {CorrectionNotice} from '../../components/transactionDetail/CorrectionNotice';
import {AmountField} from '../../components/transactionForm/AmountField';
import {CategoryField} from '../../components/transactionForm/CategoryField';
import {CurrencyChangeNotice} from '../../components/transactionForm/CurrencyChangeNotice';
import {
  DateField,
  type DateFieldProps,
} from '../../components/transactionForm/DateField';
import {DescriptionField} from '../../components/transactionForm/DescriptionField';
import {PaymentMethodField} from '../../components/transactionForm/PaymentMethodField';
import {TypeField} from '../../components/transactionForm/TypeField';
import type {FormChoices} from '../../domain/transactionForm/formChoices';
import type {OpenForm} from '../../domain/transactionForm/transactionForm';
import {spacing} from '../../styles/metrics';
import type {TransactionType} from '../../types/api.generated';

interface TransactionFormScreenProps extends DateFieldProps {
  initialForm: OpenForm;
  choices: FormChoices;
  scrollRef: Ref<ScrollView>;
  sharesField: ReactNode;
  attachmentsField: ReactNode;
  footer: ReactNode;
  onChangeType: (type: TransactionType) => void;
  onChangeCategory: (categoryId: string) => void;
  onClose: () => void;
}

export function TransactionFormScreen({
  control,
  initialForm: {original, fields},
  choices,
  scrollRef,
  sharesField,
  attachmentsField,
  footer,
  onChangeType,
  onChangeCategory,
  onClose,
  ...dateFieldProps
}: TransactionFormScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <StackHeader
        title={
          original
            ? t('transactionForm.editTitle')
            : t('transactionForm.newTitle')
        }
        isModal
        onBack={onClose}
      />
      <ScrollContent
        ref={scrollRef}
        gap={12}
        header={
          <StackHeaderExtension>
            <TypeField control={control} onChange={onChangeType} />
            <AmountField
              control={control}
              currencyUnit={choices.currencyUnit}
              autoFocus={fields.amountText === ''}
            />
          </StackHeaderExtension>
        }>
        <CurrencyChangeNotice
          control={control}
          currency={choices.currencyUnit.currency}
        />
        {original && <CorrectionNotice transaction={original} />}
        <CategoryField
          control={control}
          categories={choices.categories}
          onChange={onChangeCategory}
        />
        {sharesField}
        <PaymentMethodField
          control={control}
          paymentMethods={choices.paymentMethods}
        />
        <View style={styles.inputGroup}>
          <DateField control={control} {...dateFieldProps} />
          <DescriptionField control={control} />
        </View>
        {attachmentsField}
      </ScrollContent>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({inputGroup: {gap: spacing.cardGap}});
