import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SendBar from './SendBar';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SchoolNoticeForm from '../../forms/SchoolNoticeForm';
import { useClassroomsQuery } from '../../hooks/classrooms';
import { useRecipientCount } from '../../hooks/notices';
import { useStudentsQuery } from '../../hooks/students';
import { useNoticeComposer } from '../../hooks/useNoticeComposer';
import { useScreenQueries } from '../../hooks/useScreenQueries';

function buildRequest(values) {
  return { type: 'school', ...values };
}

export default function ComposeSchoolNoticeScreen() {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { targetType: 'classroom', targetId: null, title: '', body: '' },
  });
  const [targetType, targetId] = useWatch({
    control: form.control,
    name: ['targetType', 'targetId'],
  });
  const recipientCount = useRecipientCount({ targetType, targetId });
  const studentsQuery = useStudentsQuery();
  const classroomsQuery = useClassroomsQuery();
  const load = useScreenQueries(studentsQuery, classroomsQuery);
  const submit = useNoticeComposer(form, buildRequest);
  return (
    <Screen>
      <Header title={t('notices.schoolNotice')} subtitle={t('notices.compose.noticeSubtitle')} />
      {/* The text can be written before the pickers' options have loaded. */}
      <ScrollContent load={{ ...load, status: 'ready' }}>
        <SchoolNoticeForm
          form={form}
          students={studentsQuery.data ?? []}
          classrooms={classroomsQuery.data ?? []}
          recipientCount={recipientCount}
        />
      </ScrollContent>
      <SendBar form={form} submit={submit} />
    </Screen>
  );
}
