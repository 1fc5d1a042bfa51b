import { View } from 'react-native';
import { IconTile, ListRow } from '../../components/ui/index.js';
import { createStyles } from '../../theme/index.js';

const statusDetails = {
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  existing: { icon: 'account-outline', tone: 'neutral', text: 'Already a member or invited' },
  active: { icon: 'account-check-outline', tone: 'success', text: 'Has access now' },
  invited: { icon: 'email-check-outline', tone: 'success', text: 'Invitation on its way' },
};

/** Lists the result of `inviteMembers`, failures first. */
export function InviteOutcomes({ outcomes }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.list}>
      {Object.entries(statusDetails).flatMap(([status, { icon, tone, text }]) =>
        outcomes
          .filter((outcome) => outcome.status === status)
          .map(({ email, errorMessage }) => (
            <ListRow
              key={email}
              role="group"
              accessibilityLabel={email}
              title={email}
              subtitle={text ?? errorMessage}
              leading={<IconTile icon={icon} tone={tone} size={36} />}
            />
          )),
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ list: { marginHorizontal: -spacing.md } }));
