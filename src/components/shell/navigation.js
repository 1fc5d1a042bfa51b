import { router } from 'expo-router';
import { mainDestinations, workspaceTabs } from './destinations.js';

export function openWorkspaceList() {
  router.dismissTo('/');
}

/** Opens a top-level screen. Switching between two of them adds no history entry. */
export function openDestination(key, currentKey) {
  const { path } = mainDestinations.find((destination) => destination.key === key);
  if (key === 'workspaces') openWorkspaceList();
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
