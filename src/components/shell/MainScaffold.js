import { useNavigation, useRoute } from 'expo-router';
import { navigateBack } from './navigation.js';
import { Screen } from './Screen.js';
import { BottomBarContext } from './screenInsets.js';

function useIsAboveWorkspace() {
  const { routes } = useNavigation().getState();
  const { key } = useRoute();
  const index = routes.findIndex((route) => route.key === key);
  return index > 0 && routes[index - 1].name.startsWith('workspaces/');
}

/** A Screen for a top-level destination. Opened from a workspace, it offers the way back there. */
export function MainScaffold(props) {
  const isAboveWorkspace = useIsAboveWorkspace();
  return (
    <BottomBarContext value>
      <Screen onBack={isAboveWorkspace ? navigateBack : undefined} {...props} />
    </BottomBarContext>
  );
}
