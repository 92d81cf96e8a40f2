import { useTranslation } from 'react-i18next';

import ActionBar from '../../../components/ActionBar';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import IconTile from '../../../components/IconTile';
import List from '../../../components/List';
import Row from '../../../components/Row';
import RowCard from '../../../components/RowCard';
import Screen from '../../../components/Screen';
import { useClassroomDetails } from '../../../hooks/useClassroomDetails';

export default function ClassroomsScreen({ navigation }) {
  const { t } = useTranslation();
  const { classrooms, load } = useClassroomDetails();
  return (
    <Screen>
      <Header
        title={t('classrooms.title')}
        subtitle={load.status === 'ready' && t('classrooms.count', { count: classrooms.length })}
      />
      <List
        load={load}
        data={classrooms}
        emptyState={
          <EmptyState
            icon="google-classroom"
            title={t('classrooms.empty')}
            message={t('classrooms.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <RowCard
            leading={<IconTile icon="google-classroom" />}
            title={item.name}
            subtitle={t('students.count', { count: item.students.length })}
            onPress={() => navigation.navigate('ClassroomEditor', { classroomId: item.id })}
          >
            <Row gap="xs" wrap>
              {item.monitors.length === 0 && (
                <Badge tone="warning" icon="alert-outline" label={t('classrooms.noMonitor')} />
              )}
              {item.monitors.map(({ id, name }) => (
                <Badge key={id} icon="account-outline" label={name} />
              ))}
            </Row>
          </RowCard>
        )}
      />
      <ActionBar>
        <Button
          grow
          icon="plus"
          label={t('classrooms.add')}
          onPress={() => navigation.navigate('ClassroomEditor')}
        />
      </ActionBar>
    </Screen>
  );
}
