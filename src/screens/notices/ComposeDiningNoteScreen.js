import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SendBar from './SendBar';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import DiningNoteForm from '../../forms/DiningNoteForm';
import { useStudentsQuery } from '../../hooks/students';
import { useNoticeComposer } from '../../hooks/useNoticeComposer';
import { useScreenQueries } from '../../hooks/useScreenQueries';

function buildRequest(values) {
  return { type: 'dining', targetType: 'student', ...values };
}

export default function ComposeDiningNoteScreen({ route }) {
  const { t } = useTranslation();
  const studentsQuery = useStudentsQuery();
  const load = useScreenQueries(studentsQuery);
  const form = useForm({
    defaultValues: { targetId: route.params?.studentId ?? null, category: null, body: '' },
  });
  const submit = useNoticeComposer(form, buildRequest);
  return (
    <Screen>
      <Header title={t('notices.diningNote')} subtitle={t('notices.compose.noteSubtitle')} />
      <ScrollContent load={load}>
        <DiningNoteForm form={form} students={studentsQuery.data} />
      </ScrollContent>
      {load.status === 'ready' && <SendBar form={form} submit={submit} />}
    </Screen>
  );
}
