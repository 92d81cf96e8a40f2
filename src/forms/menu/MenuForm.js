import { useTranslation } from 'react-i18next';

import CourseFields from './CourseFields';
import Card from '../../components/Card';
import TextField from '../fields/TextField';

const MAX_DINNER_SUGGESTION_LENGTH = 300;

export default function MenuForm({ form, knownDishes }) {
  const { t } = useTranslation();
  return (
    <>
      {form.getValues('courses').map(({ kind }, index) => (
        <CourseFields
          key={kind}
          form={form}
          name={`courses.${index}.dishes`}
          kind={kind}
          knownDishes={knownDishes}
        />
      ))}
      <Card>
        <TextField
          form={form}
          name="dinnerSuggestion"
          label={t('menus.dinnerSuggestion')}
          hint={t('menuAdmin.dinnerHint')}
          characterLimit={MAX_DINNER_SUGGESTION_LENGTH}
          multiline
        />
      </Card>
    </>
  );
}
