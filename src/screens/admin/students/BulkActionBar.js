import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import PickerSheet from '../../../components/PickerSheet';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { buildClassroomOptions } from '../../../forms/options';
import { useUpdateStudents } from '../../../hooks/students';
import { useAction } from '../../../hooks/useAction';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

export default function BulkActionBar({ studentIds, classrooms, areArchived, onDone }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const updateStudents = useUpdateStudents();
  const [pickerProps, setPickerProps] = useState(null);
  const count = studentIds.length;

  const update = useAction(async (changes) => {
    await updateStudents({ studentIds, changes });
    showToast(t('students.updated', { count }));
    onDone();
  });
  const archive = useConfirmedAction(
    {
      title: t('students.archiveTitle', { count }),
      message: t('students.archiveMessage'),
      confirmLabel: t('students.archive'),
    },
    () => update.run({ archived: true }),
  );

  const pickClassroom = () =>
    setPickerProps({
      title: t('students.moveTitle'),
      options: buildClassroomOptions(classrooms),
      onSelect: (classroomId) => update.run({ classroomId, archived: false }),
    });
  const pickEnrolment = () =>
    setPickerProps({
      title: t('students.dining'),
      options: [
        { value: true, label: t('students.enrolInDining') },
        { value: false, label: t('students.removeFromDining') },
      ],
      onSelect: (diningEnrolled) => update.run({ diningEnrolled }),
    });

  const actions = areArchived
    ? [
        { label: t('students.restoreTo'), onPress: pickClassroom },
        { label: t('students.restore'), onPress: () => update.run({ archived: false }) },
      ]
    : [
        { label: t('students.move'), onPress: pickClassroom },
        { label: t('students.dining'), onPress: pickEnrolment },
        { label: t('students.archive'), onPress: archive.run },
      ];

  return (
    <ActionBar>
      {actions.map((action) => (
        <Button
          key={action.label}
          grow
          variant="secondary"
          disabled={count === 0 || update.isBusy}
          {...action}
        />
      ))}
      {pickerProps && <PickerSheet {...pickerProps} onClose={() => setPickerProps(null)} />}
    </ActionBar>
  );
}
