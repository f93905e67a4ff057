import { useTranslation } from 'react-i18next';

import {
  BottomBar,
  Button,
  Column,
  EmptyState,
  ListCard,
  QueryContent,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useTeamQuery } from '../../../queries/team';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { InviteRow } from '../components/InviteRow';
import { MemberRow } from '../components/MemberRow';

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useTeamQuery();
  return (
    <PropertyScreen title={t('team.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <Column isFlexible>
        <QueryContent
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonBlock width="35%" height={22} />
              <SkeletonCard />
            </Skeleton>
          }
        >
          {(team) => <TeamLists team={team} onRefresh={query.refetch} />}
        </QueryContent>
      </Column>
      <BottomBar>
        <Button
          label={t('team.invite')}
          icon="account-plus-outline"
          requiresConnection
          onPress={() => navigation.navigate('NewInvite')}
        />
      </BottomBar>
    </PropertyScreen>
  );
}

function TeamLists({ team: { members, invites }, onRefresh }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <SectionHeader title={t('team.members', { count: members.length })} />
      <ListCard>
        {members.map((member) => (
          <MemberRow key={member.userId} member={member} />
        ))}
      </ListCard>
      {invites.length > 0 && (
        <>
          <SectionHeader title={t('team.invites', { count: invites.length })} />
          <ListCard>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </ListCard>
        </>
      )}
      {members.length === 1 && invites.length === 0 && (
        <EmptyState
          icon="account-group-outline"
          title={t('team.emptyTitle')}
          message={t('team.emptyMessage')}
        />
      )}
    </ScreenScrollView>
  );
}
