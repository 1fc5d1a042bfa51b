import { View } from 'react-native';
import { AppText, Avatar, Pill } from '../../components/ui/index.js';
import { getMemberName } from '../../data/members/memberQueries.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { roleDetails } from '../../components/members/roleDetails.js';
import { RoleMenu } from './RoleMenu.js';

const statusColumnWidth = 150;
const roleColumnWidth = 96;
const maximumInlineFontScale = 1.4;

function useColumnStyles() {
  const { isCompact, fontScale } = useLayout();
  return {
    status: { width: statusColumnWidth * fontScale },
    role: isCompact ? null : { width: roleColumnWidth * fontScale },
  };
}

export function MemberColumnHeaders() {
  const styles = useStyles();
  const columnStyles = useColumnStyles();
  const textProps = { variant: 'metadataStrong', color: 'textSecondary' };
  return (
    <View aria-hidden style={[styles.row, styles.headers]}>
      <AppText {...textProps} style={styles.fill}>
        Person
      </AppText>
      <AppText {...textProps} style={columnStyles.status}>
        Status
      </AppText>
      <AppText {...textProps} style={columnStyles.role}>
        Role
      </AppText>
    </View>
  );
}

function StatusPills({ member: { status, isGuest }, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.pills, style]}>
      {status === 'invited' && <Pill label="Invited" icon="email-outline" />}
      {status === 'deactivated' && <Pill label="Deactivated" icon="account-off-outline" />}
      {isGuest && <Pill label="Guest" tone="warning" />}
      {status === 'active' && !isGuest && (
        <AppText variant="secondary" color="textSecondary">
          Member
        </AppText>
      )}
    </View>
  );
}

export function MemberRow({ workspace, member, isEditable }) {
  const styles = useStyles();
  const columnStyles = useColumnStyles();
  const { isCompact, fontScale } = useLayout();
  const isRoleBelowName = isCompact && fontScale > maximumInlineFontScale;
  const name = getMemberName(member);
  const isActive = member.status === 'active';
  const isInvited = member.status === 'invited';
  const isSelf = member.id === workspace.membershipId;
  const { label, color } = roleDetails[member.role];
  const subtitle = isInvited ? 'Hasn’t signed in yet' : member.displayName && member.email;
  const role = (
    <View style={[styles.role, columnStyles.role, isRoleBelowName && styles.pillsBelowName]}>
      {isEditable ? (
        <RoleMenu key={member.id} workspace={workspace} member={member} />
      ) : (
        <Pill label={label} color={color} />
      )}
    </View>
  );

  return (
    <View role="group" accessibilityLabel={name} style={[styles.row, styles.member]}>
      <Avatar name={name} colorKey={member.userId} isMuted={!isActive} size={40} />
      <View style={styles.fill}>
        <AppText variant="itemTitle">{isSelf ? `${name} (you)` : name}</AppText>
        {subtitle ? (
          <AppText variant="metadata" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isCompact && (!isActive || member.isGuest) && (
          <StatusPills member={member} style={styles.pillsBelowName} />
        )}
        {isRoleBelowName && role}
      </View>
      {!isCompact && <StatusPills member={member} style={columnStyles.status} />}
      {!isRoleBelowName && role}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  headers: { paddingVertical: spacing.md, backgroundColor: colors.muted },
  member: { minHeight: sizes.touchTarget + spacing.xl, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  pillsBelowName: { marginTop: spacing.xs },
  role: { alignItems: 'flex-start' },
}));
