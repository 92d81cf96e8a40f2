import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import PartialList from '../../../components/PartialList';
import Row from '../../../components/Row';
import { joinDetails } from '../../../utils/text';

export default function MissingIdsCard({ students }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card tone="warning" stripeTone="warning" gap="none">
      <Row gap="xs">
        <Icon name="alert-outline" size="sm" color="warning" />
        <AppText weight="bold" color="warning" grow>
          {t('exports.missingIds', { count: students.length })}
        </AppText>
      </Row>
      <PartialList
        items={students}
        renderItem={({ id, name, classroomName }) => (
          <Row key={id}>
            <AppText grow>{joinDetails(name, classroomName)}</AppText>
            <Button
              variant="link"
              label={t('exports.addId')}
              aria-label={`${t('exports.addId')}: ${name}`}
              onPress={() => navigation.navigate('StudentEditor', { studentId: id })}
            />
          </Row>
        )}
      />
      <AppText variant="label" color="warning">
        {t('exports.missingIdsMessage')}
      </AppText>
    </Card>
  );
}
