import { useTranslation } from 'react-i18next';

import InvitationCard from './InvitationCard';
import ActionBar from '../../../components/ActionBar';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Header from '../../../components/Header';
import Row from '../../../components/Row';
import RowCard from '../../../components/RowCard';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SectionTitle from '../../../components/SectionTitle';
import { useInvitationsQuery, useStaffQuery } from '../../../hooks/staff';
import { useScreenQueries } from '../../../hooks/useScreenQueries';

export default function StaffScreen({ navigation }) {
  const { t } = useTranslation();
  const staffQuery = useStaffQuery();
  const invitationsQuery = useInvitationsQuery();
  const load = useScreenQueries(staffQuery, invitationsQuery);
  return (
    <Screen>
      <Header title={t('staff.title')} subtitle={t('staff.subtitle')} />
      <ScrollContent load={load}>
        {invitationsQuery.data?.length > 0 && <SectionTitle>{t('staff.invitations')}</SectionTitle>}
        {invitationsQuery.data?.map((invitation) => (
          <InvitationCard key={invitation.email} invitation={invitation} />
        ))}
        <SectionTitle>{t('staff.team')}</SectionTitle>
        {staffQuery.data?.map(({ id, name, email, role, active }, index) => (
          <RowCard
            key={id}
            leading={<Avatar name={name} colorIndex={index} />}
            title={name}
            subtitle={email}
            onPress={() => navigation.navigate('StaffEditor', { userId: id })}
          >
            <Row gap="xs" wrap>
              <Badge
                tone={role === 'admin' ? 'primary' : 'neutral'}
                label={t(`common.roles.${role}`)}
              />
              {!active && (
                <Badge tone="warning" icon="account-off-outline" label={t('staff.inactive')} />
              )}
            </Row>
          </RowCard>
        ))}
      </ScrollContent>
      <ActionBar>
        <Button
          grow
          icon="email-plus-outline"
          label={t('staff.invite')}
          onPress={() => navigation.navigate('InviteStaff')}
        />
      </ActionBar>
    </Screen>
  );
}
