import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import EmailField from '../../../forms/fields/EmailField';
import RoleField from '../../../forms/fields/RoleField';
import SubmitBar from '../../../forms/SubmitBar';
import { useSendInvitation } from '../../../hooks/staff';
import { useEditor } from '../../../hooks/useEditor';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useInvitationDelivery } from '../../../hooks/useInvitationDelivery';

export default function InviteStaffScreen() {
  const { t } = useTranslation();
  const sendInvitation = useSendInvitation();
  const deliverInvitation = useInvitationDelivery();
  const form = useForm({ defaultValues: { email: '', role: 'monitor' } });
  const closeEditor = useEditor(form);
  const submit = useFormSubmit(form, async (values) =>
    closeEditor(await deliverInvitation(await sendInvitation(values))),
  );
  return (
    <Screen>
      <Header title={t('staff.invite')} />
      <ScrollContent>
        <Card gap="lg">
          <EmailField form={form} hint={t('staff.emailHint')} autoComplete="off" />
          <RoleField form={form} />
        </Card>
      </ScrollContent>
      <SubmitBar form={form} submit={submit} icon="send" label={t('staff.sendInvitation')} />
    </Screen>
  );
}
