import { canManageMembers } from '@fieldstone/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { openWorkspaceList } from '../../components/shell/navigation.js';
import { WorkspaceScaffold } from '../../components/shell/WorkspaceScaffold.js';
import { Banner, Button, Card, ErrorState, SkeletonList } from '../../components/ui/index.js';
import { useWorkspaceActions } from '../../components/workspaces/useWorkspaceActions.js';
import { useCurrentMembers } from '../../data/members/memberHooks.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useConnection } from '../../data/sync/syncHooks.js';
import { useWorkspace } from '../../data/workspaces/workspaceHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { OwnAccessCard, RolesCard } from './AccessCards.js';
import { getSharingNotice } from './getSharingNotice.js';
import { InviteSheet } from './InviteSheet.js';
import { MemberList } from './MemberList.js';

const sideColumnWidth = 320;

function Members({ workspace }) {
  const styles = useStyles();
  const { isWide, gap, fontScale } = useLayout();
  const { members, error, refetch } = useCurrentMembers(workspace);
  const { confirmLeave } = useWorkspaceActions({ onRemoved: openWorkspaceList });
  const notice = getSharingNotice(workspace, useConnection());
  const [isInviting, setIsInviting] = useState(false);
  const isManager = canManageMembers(workspace.role);
  const banner = notice && <Banner {...notice} />;

  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  if (members.length === 0) {
    return (
      <>
        {banner}
        <Card padding="list">
          <SkeletonList accessibilityLabel="Loading members" />
        </Card>
      </>
    );
  }

  const owners = members.filter(({ role, status }) => role === 'owner' && status === 'active');
  const accessCards = (
    <>
      <RolesCard />
      <OwnAccessCard
        role={workspace.role}
        isOnlyOwner={isManager && owners.length === 1}
        canLeave={!notice}
        onLeave={() => confirmLeave(workspace)}
      />
    </>
  );
  const inviteButton = (
    <Button
      label="Invite"
      icon="account-plus-outline"
      disabled={Boolean(notice)}
      onPress={() => setIsInviting(true)}
    />
  );

  return (
    <View style={[styles.columns, { gap }]}>
      <View style={[styles.fill, { gap }]}>
        {isWide && banner}
        <MemberList
          workspace={workspace}
          members={members}
          isEditable={isManager && !notice}
          action={isManager && inviteButton}
          header={!isWide && banner}
          footer={!isWide && accessCards}
        />
      </View>
      {isWide && (
        <View style={{ width: sideColumnWidth * fontScale }}>
          <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={{ gap }}>
            {accessCards}
          </ScrollView>
        </View>
      )}
      {isInviting && (
        <InviteSheet workspace={workspace} notice={notice} onDismiss={() => setIsInviting(false)} />
      )}
    </View>
  );
}

export function MembersScreen() {
  const { workspaceId } = useLocalSearchParams();
  const { data: workspace } = useWorkspace(workspaceId);
  return (
    <WorkspaceScaffold workspaceId={workspaceId} activeTab="members">
      {workspace && <Members workspace={workspace} />}
    </WorkspaceScaffold>
  );
}

const useStyles = createStyles(() => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
}));
