import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FamilyAccessCard from './FamilyAccessCard';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ScrollContent from '../../../components/ScrollContent';
import { useFeedback } from '../../../contexts/FeedbackContext';
import StudentForm from '../../../forms/StudentForm';
import SubmitBar from '../../../forms/SubmitBar';
import { useSaveStudent } from '../../../hooks/students';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useEditor } from '../../../hooks/useEditor';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { getChangedValues } from '../../../utils/collections';

function getDefaultValues(student) {
  return {
    name: student?.name ?? '',
    classroomId: student?.classroomId ?? null,
    regionalId: student?.regionalId ?? '',
    diningEnrolled: student?.diningEnrolled ?? true,
    allergens: student?.allergens ?? [],
    dietNote: student?.dietNote ?? '',
  };
}

/** `student` is undefined for a new student. */
export default function StudentEditor({ student, classrooms }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const saveStudent = useSaveStudent();
  const form = useForm({ defaultValues: getDefaultValues(student) });
  const closeEditor = useEditor(form);

  async function createStudent(values) {
    const { id } = await saveStudent(values);
    showToast(t('students.created'));
    // The editor stays open to show the new registration code.
    navigation.setParams({ studentId: id });
  }

  async function updateStudent(values) {
    // Unchanged fields are omitted, so that they cannot overwrite another admin's edit.
    const changes = getChangedValues(values, form.formState.defaultValues);
    await saveStudent({ id: student.id, ...changes, ...(student.archived && { archived: false }) });
    closeEditor();
  }

  const submit = useFormSubmit(form, student ? updateStudent : createStudent);
  const archive = useConfirmedAction(
    {
      title: t('students.archiveTitle', { count: 1 }),
      message: t('students.archiveMessage'),
      confirmLabel: t('students.archive'),
    },
    async () => {
      await saveStudent({ id: student.id, archived: true });
      closeEditor();
    },
  );

  const isActive = student?.archived === false;
  return (
    <>
      <ScrollContent>
        {student?.archived && (
          <Banner icon="archive-outline" tone="warning" message={t('students.archivedMessage')} />
        )}
        {isActive && <FamilyAccessCard student={student} />}
        <StudentForm form={form} classrooms={classrooms} />
        {isActive && (
          <Button
            variant="dangerLink"
            icon="archive-outline"
            label={t('students.archive')}
            onPress={archive.run}
          />
        )}
      </ScrollContent>
      <SubmitBar
        form={form}
        submit={submit}
        label={t(student?.archived ? 'students.restore' : 'common.save')}
      />
    </>
  );
}
