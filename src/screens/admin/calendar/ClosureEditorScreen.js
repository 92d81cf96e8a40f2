import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useToday } from '../../../contexts/ProfileContext';
import DateRangeFields from '../../../forms/fields/DateRangeFields';
import TextField from '../../../forms/fields/TextField';
import SubmitBar from '../../../forms/SubmitBar';
import { validateName } from '../../../forms/validators';
import { useCalendarQuery, useDeleteClosure, useSaveClosure } from '../../../hooks/school';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useEditor } from '../../../hooks/useEditor';
import { useFormSubmit } from '../../../hooks/useFormSubmit';

export default function ClosureEditorScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const closure = useCalendarQuery().data?.closures.find(
    ({ id }) => id === route.params?.closureId,
  );
  const saveClosure = useSaveClosure();
  const deleteClosure = useDeleteClosure();
  const form = useForm({
    defaultValues: closure ?? { name: '', startDate: today, endDate: today },
  });
  const closeEditor = useEditor(form);

  const submit = useFormSubmit(form, async (values) => {
    await saveClosure(values);
    closeEditor();
  });
  const remove = useConfirmedAction(
    {
      title: t('calendar.deleteTitle'),
      message: t('calendar.deleteMessage'),
      confirmLabel: t('calendar.deleteClosure'),
    },
    async () => {
      await deleteClosure(closure.id);
      closeEditor();
    },
  );

  return (
    <Screen>
      <Header
        title={closure?.name ?? t('calendar.newClosure')}
        subtitle={t('calendar.closureHint')}
      />
      <ScrollContent>
        <Card>
          <TextField
            form={form}
            name="name"
            label={t('common.name')}
            placeholder={t('calendar.namePlaceholder')}
            validate={validateName}
          />
          <DateRangeFields form={form} />
        </Card>
        {closure && (
          <Button
            variant="dangerLink"
            icon="trash-can-outline"
            label={t('calendar.deleteClosure')}
            onPress={remove.run}
          />
        )}
      </ScrollContent>
      <SubmitBar form={form} submit={submit} label={t('common.save')} />
    </Screen>
  );
}
