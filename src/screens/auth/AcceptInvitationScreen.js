import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import CodeSubmitBar from '../../forms/CodeSubmitBar';
import CodeField from '../../forms/fields/CodeField';
import OwnNameField from '../../forms/fields/OwnNameField';
import PasswordField from '../../forms/fields/PasswordField';
import { useAcceptInvitation } from '../../hooks/auth';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRegistrationLock } from '../../hooks/useRegistrationLock';

export default function AcceptInvitationScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { invitationCode: '', name: '', password: '' } });
  const { lockedUntil, sendCodeUnlessLocked } = useRegistrationLock(useAcceptInvitation());
  const submit = useFormSubmit(form, sendCodeUnlessLocked);
  useDiscardPrompt(form.formState.isDirty);
  return (
    <Screen>
      <Header title={t('auth.invitation.title')} subtitle={t('auth.invitation.subtitle')} />
      <ScrollContent>
        <Card>
          <CodeField
            form={form}
            name="invitationCode"
            label={t('auth.invitation.code')}
            hint={t('auth.invitation.codeHint')}
            nextName="name"
          />
          <OwnNameField form={form} nextName="password" />
          <PasswordField form={form} isNew onSubmit={submit.run} />
        </Card>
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
