import { roles } from '@fieldstone/domain';
import { ActionMenu, Icon, Pill, Spinner, Touchable } from '../../components/ui/index.js';
import { getMemberName } from '../../data/members/memberQueries.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { roleDetails } from '../../components/members/roleDetails.js';
import { useMemberActions } from './useMemberActions.js';

/** A member's role, as a button that lets an owner change it or remove the member. */
export function RoleMenu({ workspace, member }) {
  const styles = useStyles();
  const { iconSizes } = useTheme();
  const { changeRole, remove, isRunning } = useMemberActions(workspace, member);
  const name = getMemberName(member);
  const { label, color } = roleDetails[member.role];

  const roleActions = roles.map((role) => ({
    label: roleDetails[role].label,
    description: roleDetails[role].description,
    icon: roleDetails[role].icon,
    isSelected: role === member.role,
    onPress: () => changeRole(role),
  }));
  const removeAction = member.id !== workspace.membershipId && {
    label: member.status === 'invited' ? 'Cancel invitation' : 'Remove from workspace',
    icon: 'account-remove-outline',
    isDestructive: true,
    onPress: remove,
  };

  return (
    <ActionMenu
      title={name}
      actions={[...roleActions, removeAction]}
      renderAnchor={(openMenu) => (
        <Touchable
          accessibilityLabel={`${label}. Change access for ${name}`}
          disabled={isRunning}
          onPress={openMenu}
          style={styles.anchor}
        >
          <Pill label={label} color={color} />
          {isRunning ? <Spinner size={iconSizes.md} /> : <Icon name="chevron-down" />}
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  anchor: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
}));
