import { getNavigationLocation } from './destinations.js';

test('a workspace tab belongs to the Workspaces destination', () => {
  expect(getNavigationLocation('/workspaces/a1/members')).toEqual({
    destinationKey: 'workspaces',
    workspaceId: 'a1',
    workspaceTabKey: 'members',
  });
});

test('a detail screen has no workspace tab', () => {
  expect(getNavigationLocation('/workspaces/a1/rows/b2').workspaceTabKey).toBeUndefined();
});
