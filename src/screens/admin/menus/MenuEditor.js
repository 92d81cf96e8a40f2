import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import MenuConflictSheet from './MenuConflictSheet';
import MenuDayActions from './MenuDayActions';
import ScrollContent from '../../../components/ScrollContent';
import { useFeedback } from '../../../contexts/FeedbackContext';
import MenuForm from '../../../forms/menu/MenuForm';
import { buildMenuRequest, buildMenuValues } from '../../../forms/menu/menuValues';
import SubmitBar from '../../../forms/SubmitBar';
import {
  useKnownDishesQuery,
  usePreviewAllergenAlerts,
  useSaveMenuDay,
} from '../../../hooks/menus';
import { useEditor } from '../../../hooks/useEditor';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { formatAllergenNames } from '../../../utils/allergens';

/** `menuDay` is undefined for a date without a stored menu. */
export default function MenuEditor({ date, menuDay }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const saveMenuDay = useSaveMenuDay();
  const previewAlerts = usePreviewAllergenAlerts();
  const knownDishes = useKnownDishesQuery().data ?? [];
  const form = useForm({ defaultValues: buildMenuValues(menuDay) });
  const closeEditor = useEditor(form);
  const [conflict, setConflict] = useState(null);

  async function confirmAlerts(request) {
    const alerts = await previewAlerts(request);
    return (
      alerts.length === 0 ||
      requestConfirmation({
        title: t('menuAdmin.alertTitle', { count: alerts.length }),
        message: [
          t('menuAdmin.alertMessage'),
          ...alerts.map(
            ({ studentName, allergens }) =>
              `• ${studentName} (${formatAllergenNames(t, allergens)})`,
          ),
        ].join('\n'),
        confirmLabel: t('menuAdmin.saveAndNotify'),
      })
    );
  }

  const submit = useFormSubmit(form, async (values) => {
    const request = { date, ...buildMenuRequest(values) };
    if (!(await confirmAlerts(request))) {
      return;
    }
    try {
      await saveMenuDay(request);
      closeEditor();
    } catch (error) {
      if (error.code !== 'menu_outdated') {
        throw error;
      }
      setConflict(error.body);
    }
  });

  return (
    <>
      <ScrollContent>
        <MenuForm form={form} knownDishes={knownDishes} />
        {menuDay && <MenuDayActions menuDay={menuDay} onDone={closeEditor} />}
      </ScrollContent>
      <SubmitBar form={form} submit={submit} label={t('common.save')} />
      {conflict && (
        <MenuConflictSheet
          form={form}
          storedDay={conflict.storedDay}
          onClose={() => setConflict(null)}
        />
      )}
    </>
  );
}
