import { roles } from '@fieldstone/domain';
import { AppText, Button, Card, IconTile, ListRow } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { roleDetails } from '../../components/members/roleDetails.js';

export function RolesCard() {
  return (
    <Card title="What each role can do" padding="list">
      {roles.map((role) => {
        const { label, description, icon, color } = roleDetails[role];
        const leading = <IconTile icon={icon} color={color} size={36} />;
        return <ListRow key={role} title={label} subtitle={description} leading={leading} />;
      })}
    </Card>
  );
}

function describeOwnRole(role, isOnlyOwner) {
  if (isOnlyOwner) return 'You’re the only owner. To leave, make someone else an owner first.';
  if (role === 'owner') return 'You’re an owner, so you can invite people and change their roles.';
  return `You’re ${roleDetails[role].phrase}. Ask an owner to invite someone or change a role.`;
}

export function OwnAccessCard({ role, isOnlyOwner, canLeave, onLeave }) {
  const styles = useStyles();
  const { isMedium } = useLayout();
  return (
    <Card style={styles.card}>
      <AppText variant="itemTitle" role="heading">
        Your access
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {describeOwnRole(role, isOnlyOwner)}
      </AppText>
      <Button
        label="Leave workspace"
        icon="exit-to-app"
        variant="dangerOutline"
        style={[styles.button, isMedium && styles.narrowButton]}
        disabled={!canLeave || isOnlyOwner}
        onPress={onLeave}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  button: { marginTop: spacing.xs },
  narrowButton: { alignSelf: 'flex-start' },
}));
