import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useProfile } from '../../contexts/ProfileContext';
import CodeSubmitBar from '../../forms/CodeSubmitBar';
import CodeField from '../../forms/fields/CodeField';
import { useLinkStudent } from '../../hooks/profile';
import { useEditor } from '../../hooks/useEditor';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRegistrationLock } from '../../hooks/useRegistrationLock';

export default function LinkChildScreen() {
  const { t } = useTranslation();
  const { school, students } = useProfile();
  const linkStudent = useLinkStudent();
  const form = useForm({ defaultValues: { studentCode: '' } });
  const closeEditor = useEditor(form);
  const { lockedUntil, sendCodeUnlessLocked } = useRegistrationLock(async (values) => {
    await linkStudent(values);
    closeEditor(t('profile.childLinked'));
  });
  const submit = useFormSubmit(form, sendCodeUnlessLocked);
  return (
    <Screen>
      <Header
        title={t(students.length > 0 ? 'profile.linkAnotherChild' : 'profile.linkChild')}
        subtitle={school.name}
      />
      <ScrollContent>
        <Card>
          <AppText>{t('home.noChildrenMessage')}</AppText>
          <CodeField
            form={form}
            name="studentCode"
            label={t('auth.studentCode')}
            onSubmit={submit.run}
          />
        </Card>
      </ScrollContent>
      <CodeSubmitBar
        form={form}
        submit={submit}
        lockedUntil={lockedUntil}
        label={t('profile.link')}
      />
    </Screen>
  );
}
