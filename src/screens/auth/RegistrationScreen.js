import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import CodeSubmitBar from '../../forms/CodeSubmitBar';
import RegistrationForm from '../../forms/RegistrationForm';
import { useRegisterParent } from '../../hooks/auth';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRegistrationLock } from '../../hooks/useRegistrationLock';

export default function RegistrationScreen() {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { schoolCode: '', studentCode: '', name: '', email: '', password: '' },
  });
  const { lockedUntil, sendCodeUnlessLocked } = useRegistrationLock(useRegisterParent());
  const submit = useFormSubmit(form, sendCodeUnlessLocked);
  useDiscardPrompt(form.formState.isDirty);
  return (
    <Screen>
      <Header title={t('auth.registration.title')} subtitle={t('auth.registration.subtitle')} />
      <ScrollContent>
        <RegistrationForm form={form} onSubmit={submit.run} />
      </ScrollContent>
      <CodeSubmitBar
        form={form}
        submit={submit}
        lockedUntil={lockedUntil}
        label={t('auth.createAccount')}
      />
    </Screen>
  );
}
