import { useTranslation } from 'react-i18next';

import Button from '../components/Button';
import EmailField from './fields/EmailField';
import FormError from './fields/FormError';
import PasswordField from './fields/PasswordField';

export default function SignInForm({ form, submit }) {
  const { t } = useTranslation();
  return (
    <>
      <EmailField form={form} nextName="password" />
      <PasswordField form={form} onSubmit={submit.run} />
      <FormError form={form} />
      <Button label={t('auth.signIn')} isBusy={submit.isBusy} onPress={submit.run} />
    </>
  );
}
