import { router } from 'expo-router';
import { mainDestinations, workspaceTabs } from './destinations.js';

export function openWorkspaceList() {
  router.dismissTo('/');
}

function hasRoute(navigationState, name) {
  return navigationState.routes.some(
    (route) => route.name === name || (route.state && hasRoute(route.state, name)),
  );
}

/**
 * Opens a top-level screen. Switching between two of them adds no history entry, and one that is
 * already in `navigationState` is returned to, with its scroll position.
 */
export function openDestination(key, currentKey, navigationState) {
  const { path } = mainDestinations.find((destination) => destination.key === key);
  const isInHistory = key !== currentKey && hasRoute(navigationState, key);
  if (key === 'workspaces' || isInHistory) router.dismissTo(path);
  else if (currentKey === 'workspaces') router.push(path);
  else if (key !== currentKey) router.replace(path);
}

export function openWorkspaceTab(workspaceId, key, currentKey) {
  if (key === currentKey) return;
  const { suffix } = workspaceTabs.find((tab) => tab.key === key);
  router.replace(`/workspaces/${workspaceId}${suffix}`);
}

/** Goes back, or to `fallbackPath` when a link opened the screen and there is no history. */
export function navigateBack(fallbackPath = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}
