import { useTranslation } from 'react-i18next';

import DateField from './DateField';

/** The fields `startDate` and `endDate`. The end follows the start, so it is never earlier. */
export default function DateRangeFields({ form, isSelectable = () => true }) {
  const { t } = useTranslation();

  function keepEndAfterStart(startDate) {
    if (form.getValues('endDate') < startDate) {
      form.setValue('endDate', startDate, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <DateField
        form={form}
        name="startDate"
        label={t('common.from')}
        isSelectable={isSelectable}
        onSelect={keepEndAfterStart}
      />
      <DateField
        form={form}
        name="endDate"
        label={t('common.until')}
        isSelectable={(date) => date >= form.getValues('startDate') && isSelectable(date)}
      />
    </>
  );
}
