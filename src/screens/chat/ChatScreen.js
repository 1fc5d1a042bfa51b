import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { usePeople } from '../../components/chat/usePeople.js';
import { WorkspaceScaffold } from '../../components/shell/WorkspaceScaffold.js';
import { Card, IconButton } from '../../components/ui/index.js';
import { useWorkspace } from '../../data/workspaces/workspaceHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { Conversation } from './Conversation.js';
import { KeyboardSpacer } from './KeyboardSpacer.js';
import { ResultStepper, SearchBar } from './SearchBars.js';
import { SearchResults } from './SearchResults.js';
import { SidePane } from './SidePane.js';
import { useChatSearch } from './useChatSearch.js';

function ChatPanes({ workspace, chatSearch, conversationRef }) {
  const styles = useStyles();
  const { isCompact, isWide } = useLayout();
  const people = usePeople(workspace.id);
  const hasSearchBar = chatSearch.isOpen && !isWide;
  const isCovered = hasSearchBar && chatSearch.selectedId === null;

  return (
    <View style={styles.fill}>
      {hasSearchBar && <SearchBar chatSearch={chatSearch} />}
      {hasSearchBar && !isCovered && <ResultStepper chatSearch={chatSearch} />}
      <View style={styles.panes}>
        <View
          aria-hidden={isCovered}
          style={[isCompact ? styles.compactPanel : styles.panel, isCovered && styles.covered]}
        >
          <Conversation
            ref={conversationRef}
            workspace={workspace}
            people={people}
            search={isCovered ? '' : chatSearch.search}
            isCovered={isCovered}
          />
        </View>
        {isWide && <SidePane workspaceId={workspace.id} chatSearch={chatSearch} people={people} />}
        {isCovered && (
          <Card padding="list" style={StyleSheet.absoluteFill}>
            <SearchResults chatSearch={chatSearch} getName={people.getName} />
          </Card>
        )}
      </View>
      <KeyboardSpacer />
    </View>
  );
}

export function ChatScreen() {
  const { workspaceId } = useLocalSearchParams();
  const { isWide } = useLayout();
  const { data: workspace } = useWorkspace(workspaceId);
  const conversationRef = useRef(null);
  const chatSearch = useChatSearch(workspaceId, (messageId) => {
    Keyboard.dismiss();
    conversationRef.current?.showMessage(messageId);
  });

  const searchButton = !isWide && (
    <IconButton
      icon="magnify"
      accessibilityLabel="Search messages"
      isActive={chatSearch.isOpen}
      onPress={chatSearch.isOpen ? chatSearch.close : chatSearch.open}
    />
  );
  const filesAction = {
    label: 'Photos and files',
    icon: 'folder-multiple-image',
    onPress: () => router.push(`/workspaces/${workspaceId}/files`),
  };

  return (
    <WorkspaceScaffold
      workspaceId={workspaceId}
      activeTab="chat"
      actions={searchButton}
      compactActions={searchButton}
      menuActions={[filesAction]}
    >
      {workspace && (
        <ChatPanes
          key={workspace.id}
          workspace={workspace}
          chatSearch={chatSearch}
          conversationRef={conversationRef}
        />
      )}
    </WorkspaceScaffold>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.md },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.boardColumn,
  },
  // The list takes the screen's gutters, so that a swipe and a highlight reach the window's edges.
  compactPanel: {
    flex: 1,
    marginHorizontal: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  covered: { opacity: 0, pointerEvents: 'none' },
}));
