import { Banner } from '../../../components/ui/index.js';
import { getErrorMessage } from '../../../data/runtime/CommandError.js';

/** Says that the data of `query` cannot be refreshed, and renders nothing while it can. */
export function StaleBanner({ query: { data, error, isOffline, refetch } }) {
  if (data === undefined) return null;
  if (isOffline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title="You’re offline"
        message="This may be out of date, and changes need a connection."
      />
    );
  }
  if (!error) return null;
  return (
    <Banner
      tone="error"
      title="This may be out of date"
      message={getErrorMessage(error)}
      actions={[{ label: 'Retry', onPress: () => refetch() }]}
    />
  );
}
