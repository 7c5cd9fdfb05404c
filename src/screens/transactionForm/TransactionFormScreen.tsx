import type {ReactNode, Ref} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {
  StackHeader,
  StackHeaderExtension,
} from '../../components/layout/StackHeader';
import {AmountField} from '../../components/transactionForm/AmountField';
import {CategoryField} from '../../components/transactionForm/CategoryField';
import {CurrencyChangeNotice} from '../../components/transactionForm/CurrencyChangeNotice';
import {DescriptionField} from '../../components/transactionForm/DescriptionField';
import type {FormControl} from '../../components/transactionForm/formControl';
import {PaymentMethodField} from '../../components/transactionForm/PaymentMethodField';
import {TypeField} from '../../components/transactionForm/TypeField';
import type {FormChoices} from '../../domain/transactionForm/formChoices';
import {spacing} from '../../styles/metrics';
import type {TransactionType} from '../../types/api.generated';

interface TransactionFormScreenProps {
  title: string;
  control: FormControl;
  choices: FormChoices;
  scrollRef: Ref<ScrollView>;
  focusesAmount: boolean;
  notice: ReactNode;
  sharesField?: ReactNode;
  dateField?: ReactNode;
  /** The content after the description. */
  children?: ReactNode;
  footer: ReactNode;
  onChangeType: (type: TransactionType) => void;
  onChangeCategory: (categoryId: string) => void;
  onClose: () => void;
}

/** The form of a transaction, of its correction and of a recurring transaction. */
export function TransactionFormScreen({
  title,
  control,
  choices,
  scrollRef,
  focusesAmount,
  notice,
  sharesField,
  dateField,
  children,
  footer,
  onChangeType,
  onChangeCategory,
  onClose,
}: TransactionFormScreenProps) {
  return (
    <Screen>
      <StackHeader title={title} isModal onBack={onClose} />
      <ScrollContent
        ref={scrollRef}
        gap={12}
        header={
          <StackHeaderExtension>
            <TypeField control={control} onChange={onChangeType} />
            <AmountField
              control={control}
              currencyUnit={choices.currencyUnit}
              autoFocus={focusesAmount}
            />
          </StackHeaderExtension>
        }>
        <CurrencyChangeNotice
          control={control}
          currency={choices.currencyUnit.currency}
        />
        {notice}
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
          {dateField}
          <DescriptionField control={control} />
        </View>
        {children}
      </ScrollContent>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({inputGroup: {gap: spacing.cardGap}});
