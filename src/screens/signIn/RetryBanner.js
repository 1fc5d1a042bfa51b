import { Banner } from '../../components/ui/index.js';

/** Shows a failed request's `message` with Retry, or nothing without a message. */
export function RetryBanner({ message, onRetry }) {
  if (!message) return null;
  return <Banner tone="error" message={message} actions={[{ label: 'Retry', onPress: onRetry }]} />;
}
