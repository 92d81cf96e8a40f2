import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Header from '../../components/Header';
import Hint from '../../components/Hint';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import PasswordField from '../../forms/fields/PasswordField';
import SubmitBar from '../../forms/SubmitBar';
import { useChangePassword } from '../../hooks/profile';
import { useEditor } from '../../hooks/useEditor';
import { useFormSubmit } from '../../hooks/useFormSubmit';

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const closeEditor = useEditor(form);
  const submit = useFormSubmit(form, async (values) => {
    await changePassword(values);
    closeEditor(t('profile.passwordChanged'));
  });
  return (
    <Screen>
      <Header title={t('profile.changePassword')} />
      <ScrollContent>
        <Card>
          <PasswordField
            form={form}
            name="currentPassword"
            label={t('profile.currentPassword')}
            nextName="newPassword"
          />
          <PasswordField
            form={form}
            name="newPassword"
            label={t('auth.newPassword')}
            isNew
            onSubmit={submit.run}
          />
        </Card>
        <Hint>{t('profile.changePasswordHint')}</Hint>
      </ScrollContent>
      <SubmitBar form={form} submit={submit} label={t('common.save')} />
    </Screen>
  );
}
