import { useTranslation } from 'react-i18next';

import Card from '../components/Card';
import Hint from '../components/Hint';
import SectionTitle from '../components/SectionTitle';
import CodeField from './fields/CodeField';
import EmailField from './fields/EmailField';
import OwnNameField from './fields/OwnNameField';
import PasswordField from './fields/PasswordField';

export default function RegistrationForm({ form, onSubmit }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <SectionTitle>{t('auth.registration.codes')}</SectionTitle>
        <Hint>{t('auth.registration.codesHint')}</Hint>
        <CodeField
          form={form}
          name="schoolCode"
          label={t('auth.schoolCode')}
          nextName="studentCode"
        />
        <CodeField
          form={form}
          name="studentCode"
          label={t('auth.studentCode')}
          hint={t('auth.studentCodeHint')}
          nextName="name"
        />
      </Card>
      <Card>
        <SectionTitle>{t('auth.registration.account')}</SectionTitle>
        <OwnNameField form={form} nextName="email" />
        <EmailField form={form} nextName="password" />
        <PasswordField form={form} isNew onSubmit={onSubmit} />
      </Card>
    </>
  );
}
