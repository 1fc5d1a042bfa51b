import { useLayout } from '../../theme/index.js';

const shortWindowHeight = 500;

/** True for a phone in landscape, where every bar above the grid costs one of few visible rows. */
export function useIsShortWindow() {
  return useLayout().height < shortWindowHeight;
}
