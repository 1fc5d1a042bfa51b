import { ScrollView, View } from 'react-native';
import { WorkspaceFilesPreview } from '../../components/attachments/WorkspaceFilesPreview.js';
import { openWorkspaceTab } from '../../components/shell/navigation.js';
import { AppText, AvatarStack, Button, Card, SearchField } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { SearchResults } from './SearchResults.js';

const paneWidth = 320;
const maximumAvatarCount = 8;

function MembersPreview({ workspaceId, people }) {
  const styles = useStyles();
  if (people.length === 0) return null;
  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="itemTitle" role="heading" style={styles.fill}>
          {`Members · ${people.length}`}
        </AppText>
        <Button
          label="All"
          accessibilityLabel="All members"
          variant="text"
          onPress={() => openWorkspaceTab(workspaceId, 'members', 'chat')}
        />
      </View>
      <AvatarStack
        people={people.map(({ userId, name }) => ({ id: userId, name }))}
        maximumCount={maximumAvatarCount}
      />
    </View>
  );
}

/** Search, photos, files and members, beside the conversation on wide windows. */
export function SidePane({ workspaceId, chatSearch, people }) {
  const styles = useStyles();
  const { fontScale } = useLayout();
  return (
    <Card padding="none" style={{ width: paneWidth * fontScale }}>
      <SearchField
        placeholder="Search messages"
        value={chatSearch.text}
        onChangeText={chatSearch.setText}
        style={styles.search}
      />
      {chatSearch.search === '' ? (
        <ScrollView contentContainerStyle={styles.sections}>
          <WorkspaceFilesPreview workspaceId={workspaceId} />
          <MembersPreview workspaceId={workspaceId} people={people.activePeople} />
        </ScrollView>
      ) : (
        <View style={styles.results}>
          <SearchResults chatSearch={chatSearch} getName={people.getName} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  search: { margin: spacing.lg, marginBottom: spacing.xs },
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  results: { flex: 1, paddingHorizontal: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
}));
