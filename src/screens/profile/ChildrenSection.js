import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DietBadges from '../../components/DietBadges';
import Hint from '../../components/Hint';
import ListRow from '../../components/ListRow';
import SectionTitle from '../../components/SectionTitle';
import { useProfile } from '../../contexts/ProfileContext';
import { joinDetails } from '../../utils/text';

export default function ChildrenSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { students } = useProfile();
  return (
    <>
      <SectionTitle>{t('profile.children')}</SectionTitle>
      <Card gap="none" isCompact>
        {students.map((student, index) => (
          <ListRow
            key={student.id}
            leading={<Avatar name={student.name} colorIndex={index} />}
            title={student.name}
            subtitle={joinDetails(
              student.classroomName,
              student.allergens.length === 0 && t('menus.noAllergens'),
            )}
          >
            <DietBadges student={student} />
          </ListRow>
        ))}
        <Button
          variant="link"
          icon="plus"
          label={t(students.length > 0 ? 'profile.linkAnotherChild' : 'profile.linkChild')}
          onPress={() => navigation.navigate('LinkChild')}
        />
      </Card>
      {students.length > 0 && <Hint>{t('profile.allergensHint')}</Hint>}
    </>
  );
}
