import { useTranslation } from 'react-i18next';

import Button from './Button';
import { useServices } from '../contexts/ServicesContext';
import { useAction } from '../hooks/useAction';

export default function PrintButtons({ fileName, renderHtml }) {
  const { t } = useTranslation();
  const { printer } = useServices();
  const print = useAction(() =>
    printer.printHtml(renderHtml({ isDuplex: printer.isDuplexByDefault })),
  );
  const share = useAction(() => printer.sharePdf(`${fileName}.pdf`, renderHtml()));
  return (
    <>
      <Button
        grow
        variant="secondary"
        icon="printer-outline"
        label={t('common.print')}
        isBusy={print.isBusy}
        onPress={print.run}
      />
      <Button
        grow
        variant="secondary"
        icon="file-pdf-box"
        label={t('common.sharePdf')}
        isBusy={share.isBusy}
        onPress={share.run}
      />
    </>
  );
}
