import { formatDayAndTime } from '../../../components/format/formatRecentTime.js';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { AppText } from '../../../components/ui/index.js';
import { getMemberName } from '../../../data/members/memberQueries.js';
import { DetailGroup, DetailSheet, DetailValue } from '../parts/Details.js';
import { describeAccess, formatLastUse } from './describeKey.js';
import { RevokeKeyButton } from './RevokeKeyButton.js';

/** The detail of one key. Mount it while it is open. */
export function KeySheet({ apiKey, onDismiss }) {
  const timeContext = useTimeContext();
  const { label, prefix, workspaces, createdBy, createdAt, revokedAt } = apiKey;
  return (
    <DetailSheet
      title={label}
      subtitle={`Starts with ${prefix}`}
      size="small"
      onDismiss={onDismiss}
      footer={
        !revokedAt && (
          <RevokeKeyButton apiKey={apiKey} variant="dangerOutline" onRevoked={onDismiss} />
        )
      }
    >
      <DetailGroup>
        <DetailValue label="Access" value={describeAccess(apiKey)} />
        <DetailValue label="Created by" value={getMemberName(createdBy)} />
        <DetailValue label="Created" value={formatDayAndTime(createdAt, timeContext)} />
        <DetailValue label="Last used" value={formatLastUse(apiKey, timeContext)} />
        {revokedAt && (
          <DetailValue label="Revoked" value={formatDayAndTime(revokedAt, timeContext)} />
        )}
      </DetailGroup>
      <DetailGroup
        title="Workspaces"
        emptyText={
          workspaces ? 'Its workspaces were deleted.' : 'All of them, and any added later.'
        }
      >
        {workspaces?.map(({ id, name }) => (
          <AppText key={id} variant="secondaryStrong">
            {name}
          </AppText>
        ))}
      </DetailGroup>
    </DetailSheet>
  );
}
