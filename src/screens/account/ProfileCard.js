import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, Button, Card, IconButton, Pill } from '../../components/ui/index.js';
import { getMemberName } from '../../data/members/memberQueries.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { NameSheet } from './NameSheet.js';

export function ProfileCard({ user }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const [isEditing, setIsEditing] = useState(false);
  const name = getMemberName(user);
  const editProps = { icon: 'pencil-outline', onPress: () => setIsEditing(true) };

  return (
    <Card style={[styles.card, !isCompact && styles.largeCard]}>
      <Avatar name={name} colorKey={user.id} size={isCompact ? 56 : 72} />
      <View style={styles.identity}>
        <AppText variant={isCompact ? 'section' : 'title'}>{name}</AppText>
        <AppText variant="secondary" color="textSecondary" selectable>
          {user.email}
        </AppText>
        {user.isAdmin && (
          <Pill label="Admin" icon="shield-account-outline" tone="info" style={styles.pill} />
        )}
      </View>
      {isCompact ? (
        <IconButton accessibilityLabel="Change name" style={styles.editButton} {...editProps} />
      ) : (
        <Button label="Change name" variant="secondary" {...editProps} />
      )}
      {isEditing && (
        <NameSheet initialName={user.displayName ?? ''} onDismiss={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  largeCard: { gap: spacing.xl, padding: spacing.xxl },
  identity: { flex: 1 },
  pill: { alignSelf: 'flex-start', marginTop: spacing.xs },
  editButton: { marginHorizontal: -spacing.sm },
}));
