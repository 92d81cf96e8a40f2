import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import { validateNewPassword } from '../validators';
import TextField from './TextField';

export default function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const purposeProps = isNew
    ? { autoComplete: 'new-password', hint: t('auth.passwordHint'), validate: validateNewPassword }
    : { autoComplete: 'current-password', validate: (value) => (value ? undefined : 'required') };
  return (
    <TextField
      name="password"
      label={t('auth.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...purposeProps}
      {...props}
    />
  );
}
