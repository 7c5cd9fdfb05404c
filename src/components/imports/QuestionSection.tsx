import isEqual from 'fast-deep-equal';
import {View} from 'react-native';
import {buildAnswer} from '../../domain/imports/questions';
import type {ImportDraft} from '../../hooks/imports/useImportDraft';
import {useFormatters} from '../../i18n/formatters';
import {spacing} from '../../styles/metrics';
import type {ImportQuestion, PaymentMethod} from '../../types/api.generated';
import {Footnote} from '../common/Footnote';
import {TouchGuard} from '../common/TouchGuard';
import {RadioRow} from '../forms/RadioRow';
import {ListGroup} from '../layout/ListGroup';
import {Section} from '../layout/Section';
import {ColumnRow} from './ColumnRow';
import {describeOption, describeQuestion} from './questionTexts';

interface QuestionSectionProps {
  draft: ImportDraft;
  question: ImportQuestion;
  paymentMethods: PaymentMethod[];
}

export function QuestionSection(props: QuestionSectionProps) {
  const {draft, question} = props;
  const {title, hint} = describeQuestion(question, useFormatters());
  return (
    <TouchGuard>
      <Section title={title}>
        {question.field ? (
          <ListGroup>
            <ColumnRow draft={draft} field={question.field} />
          </ListGroup>
        ) : (
          <View role="radiogroup" aria-label={title}>
            <QuestionOptions {...props} />
          </View>
        )}
        {hint !== undefined && <Footnote text={hint} />}
      </Section>
    </TouchGuard>
  );
}

function QuestionOptions({
  draft,
  question,
  paymentMethods,
}: QuestionSectionProps) {
  const formatters = useFormatters();
  const options =
    question.code === 'default_payment_method_id'
      ? paymentMethods
          .filter(method => !method.archived)
          .map(method => ({value: method.id, title: method.name}))
      : question.options.map(option => ({
          value: option.value,
          ...describeOption(option, draft.preview, formatters),
        }));
  const pendingOption = options.find(({value}) =>
    isEqual(buildAnswer(question, value), draft.pendingAnswers),
  );
  const selectedValue = pendingOption?.value ?? question.answer;
  return (
    <ListGroup dividerInset={spacing.cardPadding}>
      {options.map(({value, ...texts}) => (
        <RadioRow
          key={value}
          {...texts}
          isSelected={value === selectedValue}
          onPress={() => draft.submitAnswers(buildAnswer(question, value))}
        />
      ))}
    </ListGroup>
  );
}
