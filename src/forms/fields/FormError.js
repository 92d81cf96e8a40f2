import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessages';

/** Shows a failed submission that belongs to no single field. */
export default function FormError({ form }) {
  const { t } = useTranslation();
  const code = useFormState({ control: form.control }).errors.root?.message;
  const message = code && getErrorMessage(t, { code });
  useAnnouncement(message);
  return message ? <Banner icon="alert-circle-outline" tone="danger" message={message} /> : null;
}
