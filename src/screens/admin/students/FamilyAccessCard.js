import { useTranslation } from 'react-i18next';

import LetterButtons from './LetterButtons';
import LinkedParentRow from './LinkedParentRow';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Field from '../../../components/Field';
import Hint from '../../../components/Hint';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import { useProfile } from '../../../contexts/ProfileContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useRegenerateCode } from '../../../hooks/students';
import { useAction } from '../../../hooks/useAction';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

/** The student's registration code, their letter, and the parents who have used the code. */
export default function FamilyAccessCard({ student }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { school } = useProfile();
  const regenerateCode = useRegenerateCode();

  const share = useAction(() =>
    sharing.shareText(
      t('students.codeText', {
        name: student.name,
        schoolCode: school.code,
        studentCode: student.registrationCode,
      }),
    ),
  );
  const regenerate = useConfirmedAction(
    {
      title: t('students.regenerateTitle'),
      message: t('students.regenerateMessage'),
      confirmLabel: t('students.regenerate'),
    },
    () => regenerateCode(student.id),
  );

  return (
    <Card>
      <Row gap="none">
        <Stack gap="none" grow>
          <Hint>{t('auth.studentCode')}</Hint>
          <AppText variant="title" color="primary" selectable isInFixedArea>
            {student.registrationCode}
          </AppText>
          <Hint>{`${t('auth.schoolCode')}: ${school.code}`}</Hint>
        </Stack>
        <IconButton
          icon="refresh"
          label={t('students.regenerate')}
          isBusy={regenerate.isBusy}
          onPress={regenerate.run}
        />
        <IconButton
          icon="share-variant-outline"
          label={t('students.shareCode')}
          onPress={share.run}
        />
      </Row>
      <LetterButtons students={[student]} />
      <Field label={t('students.parentCount', { count: student.parents.length })}>
        {student.parents.map((parent) => (
          <LinkedParentRow key={parent.id} student={student} parent={parent} />
        ))}
      </Field>
    </Card>
  );
}
