import { useTranslation } from 'react-i18next';

import Avatar from '../components/Avatar';
import Card from '../components/Card';
import Field from '../components/Field';
import OptionRow from '../components/OptionRow';
import { toggleItem } from '../utils/collections';
import TextField from './fields/TextField';
import { useField } from './fields/useField';
import { validateName } from './validators';

export default function ClassroomForm({ form, staff }) {
  const { t } = useTranslation();
  const { value: monitorIds, error, onChange } = useField(form, 'monitorIds');
  const monitors = staff.filter(
    ({ id, role, active }) => monitorIds.includes(id) || (active && role === 'monitor'),
  );
  return (
    <Card gap="lg">
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        placeholder={t('classrooms.namePlaceholder')}
        validate={validateName}
        autoCorrect={false}
      />
      <Field
        label={t('classrooms.monitors')}
        hint={monitors.length === 0 && t('classrooms.noMonitorsHint')}
        error={error}
      >
        {monitors.map(({ id, name }, index) => (
          <OptionRow
            key={id}
            role="checkbox"
            leading={<Avatar name={name} colorIndex={index} />}
            title={name}
            isSelected={monitorIds.includes(id)}
            onPress={() => onChange(toggleItem(monitorIds, id))}
          />
        ))}
      </Field>
    </Card>
  );
}
