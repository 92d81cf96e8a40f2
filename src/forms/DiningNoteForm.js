import { useTranslation } from 'react-i18next';

import Card from '../components/Card';
import Chip from '../components/Chip';
import Field from '../components/Field';
import Row from '../components/Row';
import SelectField from './fields/SelectField';
import TextField from './fields/TextField';
import { useField } from './fields/useField';
import { buildStudentOptions } from './options';

const MAX_BODY_LENGTH = 500;

const ICONS_BY_CATEGORY = {
  ate_everything: 'emoticon-excited-outline',
  ate_well: 'emoticon-happy-outline',
  ate_little: 'emoticon-neutral-outline',
  did_not_eat: 'food-off-outline',
  tried_new_food: 'star-outline',
  was_unwell: 'emoticon-sick-outline',
};

function validateBody(body, { category }) {
  return category || body.trim() ? undefined : 'note_required';
}

export default function DiningNoteForm({ form, students }) {
  const { t } = useTranslation();
  const categoryField = useField(form, 'category');
  return (
    <Card gap="lg">
      <SelectField
        form={form}
        name="targetId"
        label={t('common.student')}
        options={buildStudentOptions(students)}
      />
      <Field label={t('notices.compose.category')}>
        <Row role="radiogroup" gap="sm" wrap>
          {Object.entries(ICONS_BY_CATEGORY).map(([category, icon]) => (
            <Chip
              key={category}
              label={t(`notices.categories.${category}`)}
              icon={icon}
              isSelected={category === categoryField.value}
              onPress={() => {
                categoryField.onChange(category === categoryField.value ? null : category);
                form.clearErrors('body');
              }}
            />
          ))}
        </Row>
      </Field>
      <TextField
        form={form}
        name="body"
        label={t('notices.compose.body')}
        placeholder={t('notices.compose.notePlaceholder')}
        characterLimit={MAX_BODY_LENGTH}
        validate={validateBody}
        multiline
      />
    </Card>
  );
}
