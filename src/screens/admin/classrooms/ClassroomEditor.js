import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import RowCard from '../../../components/RowCard';
import ScrollContent from '../../../components/ScrollContent';
import ClassroomForm from '../../../forms/ClassroomForm';
import SubmitBar from '../../../forms/SubmitBar';
import { useRemoveClassroom, useSaveClassroom } from '../../../hooks/classrooms';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useEditor } from '../../../hooks/useEditor';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import LetterButtons from '../students/LetterButtons';

/** `classroom` is undefined for a new classroom. */
export default function ClassroomEditor({ classroom, staff }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveClassroom = useSaveClassroom();
  const removeClassroom = useRemoveClassroom();
  const form = useForm({
    defaultValues: { name: classroom?.name ?? '', monitorIds: classroom?.monitorIds ?? [] },
  });
  const closeEditor = useEditor(form);

  const submit = useFormSubmit(form, async (values) => {
    await saveClassroom({ id: classroom?.id, ...values });
    closeEditor();
  });
  const remove = useConfirmedAction(
    {
      title: t('classrooms.removeTitle'),
      message: t('classrooms.removeMessage'),
      confirmLabel: t('classrooms.remove'),
    },
    async () => {
      await removeClassroom(classroom.id);
      closeEditor(t('classrooms.removed'));
    },
  );

  return (
    <>
      <ScrollContent>
        <ClassroomForm form={form} staff={staff} />
        {classroom?.students.length > 0 && (
          <Card>
            <LetterButtons students={classroom.students} />
          </Card>
        )}
        {classroom && (
          <>
            <RowCard
              leading={<IconTile icon="clipboard-check-outline" />}
              title={t('attendance.title')}
              subtitle={t('classrooms.attendanceHint')}
              onPress={() => navigation.navigate('AttendanceSheet', { classroomId: classroom.id })}
            />
            <Button
              variant="dangerLink"
              icon="trash-can-outline"
              label={t('classrooms.remove')}
              onPress={remove.run}
            />
          </>
        )}
      </ScrollContent>
      <SubmitBar form={form} submit={submit} label={t('common.save')} />
    </>
  );
}
