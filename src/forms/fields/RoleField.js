import { useTranslation } from 'react-i18next';

import { useField } from './useField';
import Field from '../../components/Field';
import OptionRow from '../../components/OptionRow';

export default function RoleField({ form }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useField(form, 'role');
  return (
    <Field label={t('staff.role')} error={error}>
      {['monitor', 'admin'].map((role) => (
        <OptionRow
          key={role}
          title={t(`common.roles.${role}`)}
          subtitle={t(`staff.roleDescriptions.${role}`)}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Field>
  );
}
