import { useTranslation } from 'react-i18next';

import { validateName } from '../validators';
import TextField from './TextField';

export default function OwnNameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      label={t('auth.yourName')}
      validate={validateName}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
