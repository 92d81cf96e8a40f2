import { useTranslation } from 'react-i18next';

import { buildClassroomOptions, buildStudentOptions } from './options';
import { validateRequired } from './validators';
import Banner from '../components/Banner';
import Card from '../components/Card';
import Field from '../components/Field';
import Row from '../components/Row';
import { useField } from './fields/useField';
import Chip from '../components/Chip';
import SelectField from './fields/SelectField';
import TextField from './fields/TextField';

const MAX_TITLE_LENGTH = 80;
const MAX_BODY_LENGTH = 2000;

const LABEL_KEYS_BY_TARGET_TYPE = {
  student: 'common.student',
  classroom: 'common.classroom',
  school: 'common.wholeSchool',
};

export default function SchoolNoticeForm({ form, students, classrooms, recipientCount }) {
  const { t } = useTranslation();
  const { value: targetType, onChange } = useField(form, 'targetType');

  function changeTargetType(newTargetType) {
    if (newTargetType !== targetType) {
      form.setValue('targetId', null);
      form.clearErrors('targetId');
      onChange(newTargetType);
    }
  }

  return (
    <>
      <Card>
        <Field label={t('notices.compose.target')}>
          <Row role="radiogroup" gap="sm" wrap>
            {Object.entries(LABEL_KEYS_BY_TARGET_TYPE).map(([type, labelKey]) => (
              <Chip
                key={type}
                label={t(labelKey)}
                isSelected={type === targetType}
                onPress={() => changeTargetType(type)}
              />
            ))}
          </Row>
        </Field>
        {targetType !== 'school' && (
          <SelectField
            form={form}
            name="targetId"
            label={t(LABEL_KEYS_BY_TARGET_TYPE[targetType])}
            options={
              targetType === 'student'
                ? buildStudentOptions(students)
                : buildClassroomOptions(classrooms)
            }
          />
        )}
        {recipientCount !== undefined && (
          <Banner
            icon={recipientCount === 0 ? 'alert-outline' : 'account-multiple-outline'}
            tone={recipientCount === 0 ? 'warning' : 'success'}
            message={t('notices.compose.recipientCount', { count: recipientCount })}
          />
        )}
      </Card>
      <Card>
        <TextField
          form={form}
          name="title"
          label={t('notices.compose.title')}
          characterLimit={MAX_TITLE_LENGTH}
          validate={validateRequired}
          nextName="body"
        />
        <TextField
          form={form}
          name="body"
          label={t('notices.compose.body')}
          characterLimit={MAX_BODY_LENGTH}
          validate={validateRequired}
          multiline
        />
      </Card>
    </>
  );
}
