import { useTranslation } from 'react-i18next';

import Card from '../components/Card';
import SwitchRow from '../components/SwitchRow';
import AllergensField from './fields/AllergensField';
import SelectField from './fields/SelectField';
import TextField from './fields/TextField';
import { useField } from './fields/useField';
import { buildClassroomOptions } from './options';
import { validateName } from './validators';

export default function StudentForm({ form, classrooms }) {
  const { t } = useTranslation();
  const diningField = useField(form, 'diningEnrolled');
  return (
    <>
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('students.name')}
          validate={validateName}
          autoComplete="off"
          autoCapitalize="words"
          nextName="regionalId"
        />
        <TextField
          form={form}
          name="regionalId"
          label={t('students.regionalId')}
          hint={t('students.regionalIdHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <SelectField
          form={form}
          name="classroomId"
          label={t('common.classroom')}
          options={buildClassroomOptions(classrooms)}
        />
      </Card>
      <Card>
        <SwitchRow
          title={t('students.diningEnrolled')}
          subtitle={t('students.diningEnrolledHint')}
          value={diningField.value}
          onChange={diningField.onChange}
        />
        <AllergensField form={form} name="allergens" />
        <TextField
          form={form}
          name="dietNote"
          label={t('students.dietNote')}
          placeholder={t('students.dietNotePlaceholder')}
        />
      </Card>
    </>
  );
}
