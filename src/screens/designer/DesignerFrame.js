import { View } from 'react-native';

import { navigateBack } from '../../components/shell/navigation.js';
import { Screen } from '../../components/shell/Screen.js';
import { useBottomInset } from '../../components/shell/screenInsets.js';
import { SyncSubtitle } from '../../components/shell/SyncSubtitle.js';
import { createStyles } from '../../theme/index.js';

export function leaveDesigner(workspace) {
  navigateBack(`/workspaces/${workspace.id}`);
}

/** The designer's page in every state. */
export function DesignerFrame({ workspace, onBack = () => leaveDesigner(workspace), children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Screen
      title="Table designer"
      subtitle={<SyncSubtitle workspaceId={workspace.id} />}
      onBack={onBack}
    >
      <View style={[styles.content, { marginBottom: bottomInset }]}>{children}</View>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ content: { flex: 1 } }));
