import { useTranslation } from 'react-i18next';

import { validateEmail } from '../validators';
import TextField from './TextField';

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      validate={validateEmail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
