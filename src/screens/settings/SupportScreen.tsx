import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Introduction} from '../../components/common/Introduction';
import {FormTextField} from '../../components/forms/FormTextField';
import {
  getNextKeyProps,
  getRequiredTextRules,
} from '../../components/forms/fieldProps';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import type {SupportMessageRequest} from '../../types/api.generated';

interface SupportScreenProps extends FormRouteProps<SupportMessageRequest> {
  replyAddress: string;
}

export function SupportScreen({
  replyAddress,
  ...formProps
}: SupportScreenProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {subject: '', message: ''}});
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('support.title')}
      submitLabel={t('support.send')}>
      <Introduction
        icon="lifebuoy"
        title={t('support.heading')}
        message={t('support.replyAddress', {email: replyAddress})}
      />
      <FormTextField
        control={form.control}
        name="subject"
        label={t('support.subject')}
        placeholder={t('support.subjectPlaceholder')}
        rules={getRequiredTextRules(
          t('support.subjectRequired'),
          MAX_TEXT_LENGTHS.supportSubject,
        )}
        {...getNextKeyProps(form, 'message')}
      />
      <FormTextField
        control={form.control}
        name="message"
        label={t('support.message')}
        placeholder={t('support.messagePlaceholder')}
        multiline
        style={styles.message}
        rules={getRequiredTextRules(
          t('support.messageRequired'),
          MAX_TEXT_LENGTHS.supportMessage,
        )}
      />
    </GuardedFormScreen>
  );
}

const styles = StyleSheet.create({message: {minHeight: 160}});
