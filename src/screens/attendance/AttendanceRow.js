import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import StateToggle from './StateToggle';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import DietBadges from '../../components/DietBadges';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { spacing } from '../../theme/metrics';
import { absenceReportSymbol } from '../../theme/symbols';

function AttendanceRow({ row, draftState, isEditable, onChangeState, onPressName }) {
  const { t } = useTranslation();
  const { student, conflicts, rejectionCode, isFormerDiner } = row;
  const state = draftState ?? row.state;
  return (
    <Card stripeTone={rejectionCode && 'danger'} gap="xs" isCompact style={styles.card}>
      <Row gap="sm">
        <Touchable
          accessibilityHint={t('attendance.noteHint')}
          disabled={isFormerDiner}
          style={styles.details}
          onPress={() => onPressName(student.id)}
        >
          <AppText weight="medium">{student.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`attendance.states.${state ?? 'unmarked'}`)}
          </AppText>
        </Touchable>
        <StateToggle
          studentName={student.name}
          value={state}
          disabled={!isEditable || isFormerDiner}
          onChange={(newState) => onChangeState(student.id, newState)}
        />
      </Row>
      <DietBadges student={student} conflicts={conflicts} />
      {row.isAbsenceReported && (
        <Row>
          <Badge
            icon={absenceReportSymbol.icon}
            tone="warning"
            label={t('absences.familyReported')}
          />
        </Row>
      )}
      {isFormerDiner && (
        <AppText variant="caption" color="textSecondary">
          {t('attendance.formerDiner')}
        </AppText>
      )}
      {rejectionCode && (
        <AppText variant="caption" color="danger">
          {t([`attendance.rejections.${rejectionCode}`, 'errors.unknown'])}
        </AppText>
      )}
    </Card>
  );
}

export default memo(AttendanceRow);

const styles = StyleSheet.create({
  card: { paddingRight: spacing.sm },
  details: { flex: 1, gap: spacing.xs / 2, paddingVertical: spacing.xs },
});
