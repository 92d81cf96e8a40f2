import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import RegistrationForm from '../../forms/RegistrationForm';
import SubmitBar from '../../forms/SubmitBar';
import { useRegisterParent } from '../../hooks/auth';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useFormSubmit } from '../../hooks/useFormSubmit';

export default function RegistrationScreen() {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { schoolCode: '', studentCode: '', name: '', email: '', password: '' },
  });
  const submit = useFormSubmit(form, useRegisterParent());
  useDiscardPrompt(form.formState.isDirty);
  return (
    <Screen>
      <Header title={t('auth.registration.title')} subtitle={t('auth.registration.subtitle')} />
      <ScrollContent>
        <RegistrationForm form={form} onSubmit={submit.run} />
      </ScrollContent>
      <SubmitBar form={form} submit={submit} label={t('auth.createAccount')} />
    </Screen>
  );
}
