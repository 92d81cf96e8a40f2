import { usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import BulkActionBar from './BulkActionBar';
import StudentFilters from './StudentFilters';
import StudentRow from './StudentRow';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import List from '../../../components/List';
import OptionRow from '../../../components/OptionRow';
import Screen from '../../../components/Screen';
import { useClassroomsQuery } from '../../../hooks/classrooms';
import { useStudentsQuery } from '../../../hooks/students';
import { useScreenQueries } from '../../../hooks/useScreenQueries';
import { toggleItem } from '../../../utils/collections';
import { joinDetails, matchesSearch } from '../../../utils/text';

function filterStudents(students, { search, classroomId }) {
  return students.filter(
    (student) =>
      (classroomId === null || student.classroomId === classroomId) &&
      matchesSearch(joinDetails(student.name, student.regionalId), search),
  );
}

export default function StudentsScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({ search: '', classroomId: null, archived: false });
  // Null while the list is not in selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const studentsQuery = useStudentsQuery(filters.archived);
  const classroomsQuery = useClassroomsQuery();
  const load = useScreenQueries(studentsQuery, classroomsQuery);

  const deferredFilters = useDeferredValue(filters);
  const students = useMemo(
    () => filterStudents(studentsQuery.data ?? [], deferredFilters),
    [studentsQuery.data, deferredFilters],
  );
  const classrooms = classroomsQuery.data ?? [];
  const isSelecting = selectedIds !== null;
  const selection = new Set(selectedIds);
  const areAllSelected = students.every(({ id }) => selection.has(id));
  const emptyKey = filters.archived || studentsQuery.data?.length > 0 ? 'noMatches' : 'empty';

  usePreventRemove(isSelecting, () => setSelectedIds(null));

  function changeFilters(changes) {
    // A selection survives a search, but not a change to another set of students.
    if (isSelecting && !('search' in changes)) {
      setSelectedIds([]);
    }
    setFilters({ ...filters, ...changes });
  }

  return (
    <Screen>
      <Header
        title={t('students.title')}
        subtitle={
          isSelecting
            ? t('students.selectedCount', { count: selection.size })
            : load.status === 'ready' && t('students.count', { count: students.length })
        }
        actions={
          <IconButton
            icon={isSelecting ? 'close' : 'checkbox-multiple-marked-outline'}
            label={t(isSelecting ? 'students.cancelSelection' : 'students.select')}
            color="onHeader"
            onPress={() => setSelectedIds(isSelecting ? null : [])}
          />
        }
      >
        <StudentFilters filters={filters} classrooms={classrooms} onChange={changeFilters} />
      </Header>
      <List
        load={load}
        data={students}
        header={
          isSelecting &&
          students.length > 0 && (
            <Card tone="primary" isCompact>
              <OptionRow
                role="checkbox"
                title={t('students.selectAll')}
                isSelected={areAllSelected}
                onPress={() => setSelectedIds(areAllSelected ? [] : students.map(({ id }) => id))}
              />
            </Card>
          )
        }
        emptyState={
          <EmptyState
            icon="account-school-outline"
            title={t(`students.${emptyKey}.title`)}
            message={t(`students.${emptyKey}.message`)}
          />
        }
        renderItem={({ item }) => (
          <StudentRow
            student={item}
            isSelecting={isSelecting}
            isSelected={selection.has(item.id)}
            onToggle={() => setSelectedIds(toggleItem(selectedIds ?? [], item.id))}
          />
        )}
      />
      {isSelecting ? (
        <BulkActionBar
          studentIds={selectedIds}
          classrooms={classrooms}
          areArchived={filters.archived}
          onDone={() => setSelectedIds(null)}
        />
      ) : (
        <ActionBar>
          <Button
            grow
            variant="secondary"
            label={t('imports.import')}
            onPress={() => navigation.navigate('ImportStudents')}
          />
          <Button
            grow
            icon="plus"
            label={t('students.add')}
            onPress={() => navigation.navigate('StudentEditor')}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
