import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { useDeleteMenuDay, useUnpublishMenuDay } from '../../../hooks/menus';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

export default function MenuDayActions({ menuDay, onDone }) {
  const { t } = useTranslation();
  const unpublishMenuDay = useUnpublishMenuDay();
  const deleteMenuDay = useDeleteMenuDay();

  const unpublish = useConfirmedAction(
    {
      title: t('menuAdmin.unpublishTitle'),
      message: t('menuAdmin.unpublishMessage'),
      confirmLabel: t('menuAdmin.unpublish'),
    },
    async () => {
      await unpublishMenuDay(menuDay.date);
      onDone(t('menuAdmin.unpublished'));
    },
  );
  const remove = useConfirmedAction(
    {
      title: t('menuAdmin.deleteTitle'),
      message: t('menuAdmin.deleteMessage'),
      confirmLabel: t('menuAdmin.delete'),
    },
    async () => {
      await deleteMenuDay(menuDay.date);
      onDone(t('menuAdmin.deleted'));
    },
  );

  return (
    <Row justify="space-evenly" wrap>
      {menuDay.status === 'published' && (
        <Button
          variant="link"
          icon="eye-off-outline"
          label={t('menuAdmin.unpublish')}
          onPress={unpublish.run}
        />
      )}
      <Button
        variant="dangerLink"
        icon="trash-can-outline"
        label={t('menuAdmin.delete')}
        onPress={remove.run}
      />
    </Row>
  );
}
