import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import { useUnlinkParent } from '../../../hooks/students';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

export default function LinkedParentRow({ student, parent }) {
  const { t } = useTranslation();
  const unlinkParent = useUnlinkParent();
  const label = t('students.unlink');
  const unlink = useConfirmedAction(
    {
      title: t('students.unlinkTitle', { name: parent.name }),
      message: t('students.unlinkMessage', { name: student.name }),
      confirmLabel: label,
    },
    () => unlinkParent({ studentId: student.id, userId: parent.id }),
  );
  return (
    <ListRow
      title={parent.name}
      subtitle={parent.email}
      trailing={
        <Button
          variant="dangerLink"
          label={label}
          aria-label={`${label}: ${parent.name}`}
          onPress={unlink.run}
        />
      }
    />
  );
}
