import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DishFields from './DishFields';
import { buildDishValues } from './menuValues';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import { courseIcons } from '../../theme/symbols';

const MAX_DISH_COUNT = 10;

export default function CourseFields({ form, name, kind, knownDishes }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name });
  const course = t(`menus.courses.${kind}`);
  return (
    <Card gap="lg">
      <Row>
        <IconTile icon={courseIcons[kind]} />
        <SectionTitle grow>{course}</SectionTitle>
        <IconButton
          icon="plus-circle-outline"
          label={`${course}: ${t('menuAdmin.addDish')}`}
          disabled={fields.length >= MAX_DISH_COUNT}
          onPress={() => append(buildDishValues())}
        />
      </Row>
      {fields.map((field, index) => (
        <DishFields
          key={field.id}
          form={form}
          name={`${name}.${index}`}
          label={index === 0 ? course : `${course} ${index + 1}`}
          knownDishes={knownDishes}
          onRemove={() => remove(index)}
        />
      ))}
    </Card>
  );
}
