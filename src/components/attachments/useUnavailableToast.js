import { useAdapters } from '../../adapters/AdapterContext.js';
import { useToast } from '../ui/index.js';

/** Returns `showUnavailable(explanation)`, for a feature that is denied or unsupported. */
export function useUnavailableToast() {
  const { systemSettings } = useAdapters();
  const showToast = useToast();
  return (explanation) =>
    showToast(`Not available – ${explanation}`, {
      tone: 'error',
      action: { label: 'Settings', onPress: () => systemSettings.open() },
    });
}
