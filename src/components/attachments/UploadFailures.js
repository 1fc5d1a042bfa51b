import { AppText } from '../ui/index.js';

/** Says why the failed ones among `attachments` were not uploaded. Their tiles offer Retry. */
export function UploadFailures({ attachments }) {
  const reasons = new Set(attachments.map(({ failureReason }) => failureReason).filter(Boolean));
  return [...reasons].map((reason) => (
    <AppText key={reason} variant="metadata" color="error" aria-live="polite">
      {reason}
    </AppText>
  ));
}
