import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import CodeField from '../../forms/fields/CodeField';
import PasswordField from '../../forms/fields/PasswordField';
import SubmitBar from '../../forms/SubmitBar';
import { useConfirmPasswordReset } from '../../hooks/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';

export default function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const confirmPasswordReset = useConfirmPasswordReset();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const submit = useFormSubmit(form, (values) => confirmPasswordReset({ email, ...values }));
  return (
    <Screen>
      <Header title={t('auth.reset.title')} />
      <ScrollContent>
        <Banner
          icon="email-outline"
          title={t('auth.reset.checkMail')}
          message={t('auth.reset.codeSent', { email })}
        />
        <Card>
          <CodeField
            form={form}
            name="code"
            label={t('auth.reset.code')}
            autoComplete="one-time-code"
            nextName="password"
          />
          <PasswordField form={form} label={t('auth.newPassword')} isNew onSubmit={submit.run} />
        </Card>
      </ScrollContent>
      <SubmitBar form={form} submit={submit} label={t('auth.reset.confirm')} />
    </Screen>
  );
}
