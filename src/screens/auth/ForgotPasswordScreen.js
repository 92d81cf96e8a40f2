import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import EmailField from '../../forms/fields/EmailField';
import SubmitBar from '../../forms/SubmitBar';
import { useRequestPasswordReset } from '../../hooks/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const requestPasswordReset = useRequestPasswordReset();
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });
  const submit = useFormSubmit(form, async ({ email }) => {
    await requestPasswordReset({ email });
    navigation.navigate('ResetPassword', { email: email.trim() });
  });
  return (
    <Screen>
      <Header title={t('auth.reset.title')} />
      <ScrollContent>
        <Card>
          <AppText>{t('auth.reset.instructions')}</AppText>
          <EmailField form={form} onSubmit={submit.run} />
        </Card>
      </ScrollContent>
      <SubmitBar form={form} submit={submit} label={t('auth.reset.sendCode')} />
    </Screen>
  );
}
