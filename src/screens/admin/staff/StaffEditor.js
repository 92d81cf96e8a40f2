import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ScrollContent from '../../../components/ScrollContent';
import RoleField from '../../../forms/fields/RoleField';
import SubmitBar from '../../../forms/SubmitBar';
import { useUpdateStaff } from '../../../hooks/staff';
import { useAction } from '../../../hooks/useAction';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useEditor } from '../../../hooks/useEditor';
import { useFormSubmit } from '../../../hooks/useFormSubmit';

export default function StaffEditor({ user }) {
  const { t } = useTranslation();
  const updateStaff = useUpdateStaff();
  const form = useForm({ defaultValues: { role: user.role } });
  const closeEditor = useEditor(form);

  async function saveChanges(changes) {
    await updateStaff({ id: user.id, ...changes });
    closeEditor();
  }

  const submit = useFormSubmit(form, saveChanges);
  const reactivate = useAction(() => saveChanges({ ...form.getValues(), active: true }));
  const deactivate = useConfirmedAction(
    {
      title: t('staff.deactivateTitle', { name: user.name }),
      message: t('staff.deactivateMessage'),
      confirmLabel: t('staff.deactivate'),
    },
    () => saveChanges({ active: false }),
  );

  return (
    <>
      <ScrollContent>
        <Card>
          <RoleField form={form} />
        </Card>
        {user.active ? (
          <Button
            variant="dangerLink"
            icon="account-off-outline"
            label={t('staff.deactivate')}
            onPress={deactivate.run}
          />
        ) : (
          <Banner
            icon="account-off-outline"
            tone="warning"
            title={t('staff.inactive')}
            actionLabel={t('staff.reactivate')}
            onPress={reactivate.run}
          />
        )}
      </ScrollContent>
      <SubmitBar form={form} submit={submit} label={t('common.save')} />
    </>
  );
}
