import { useState } from 'react';
import { useTimeContext } from '../../../components/format/useTimeContext.js';
import { Button, IconTile, Pill } from '../../../components/ui/index.js';
import { useApiKeys } from '../../../data/admin/adminHooks.js';
import { useLayout } from '../../../theme/index.js';
import { getEmptyState } from '../parts/getEmptyState.js';
import { ListToolbar } from '../parts/ListToolbar.js';
import { SectionList } from '../parts/SectionList.js';
import { ColumnHeaders, TableRow } from '../parts/TableRow.js';
import { useListControls } from '../parts/useListControls.js';
import { CreatedKeySheet } from './CreatedKeySheet.js';
import { describeAccess, describeScope, formatLastUse } from './describeKey.js';
import { KeySheet } from './KeySheet.js';
import { NewKeySheet } from './NewKeySheet.js';
import { RevokeKeyButton } from './RevokeKeyButton.js';

const purpose = 'Create a key to let another system read or update your tables.';

const filters = [
  { value: 'all', label: 'All', emptyState: { title: 'No API keys yet', message: purpose } },
  { value: 'active', label: 'Active', emptyState: { title: 'No active keys', message: purpose } },
  {
    value: 'revoked',
    label: 'Revoked',
    emptyState: { title: 'No revoked keys', message: 'A revoked key stays here for the record.' },
  },
];

const columns = {
  title: 'Key',
  cells: [
    { title: 'Access', width: 88 },
    { title: 'Workspaces', width: 128 },
    { title: 'Last used', width: 84 },
  ],
  action: { width: 76, isEndAligned: true },
};

const revokedFlag = { label: 'Revoked', tone: 'error' };

function KeyRow({ apiKey, timeContext, onPress }) {
  const { isCompact } = useLayout();
  const access = describeAccess(apiKey);
  const scope = describeScope(apiKey);
  const lastUse = formatLastUse(apiKey, timeContext);
  const isRevoked = Boolean(apiKey.revokedAt);
  const accessTone = isRevoked || apiKey.isReadOnly ? 'neutral' : 'info';
  const action = isRevoked ? (
    <Pill {...revokedFlag} />
  ) : (
    <RevokeKeyButton key={apiKey.id} apiKey={apiKey} variant="dangerText" />
  );

  return (
    <TableRow
      columns={columns}
      leading={
        <IconTile
          icon={isRevoked ? 'key-remove' : 'key-variant'}
          tone={isRevoked ? 'neutral' : 'info'}
          size={38}
        />
      }
      title={apiKey.label}
      subtitle={`${apiKey.prefix}…`}
      cells={[<Pill key="access" label={access} tone={accessTone} />, scope, lastUse]}
      summary={`${access} · ${scope}\nLast used: ${lastUse}`}
      flag={isCompact && isRevoked ? revokedFlag : null}
      action={!isCompact && action}
      onPress={onPress}
    />
  );
}

export function KeysSection({ link }) {
  const timeContext = useTimeContext();
  const controls = useListControls(filters, link.filter);
  const list = useApiKeys(controls.parameters);
  const [isCreating, setIsCreating] = useState(false);
  const [createdKey, setCreatedKey] = useState(null);
  const [openKey, setOpenKey] = useState(null);

  function showCreatedKey(apiKey) {
    setIsCreating(false);
    setCreatedKey(apiKey);
    controls.resetControls();
  }

  const createButton = (
    <Button
      label="New key"
      icon="plus"
      disabled={list.isOffline}
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <>
      <SectionList
        list={list}
        noun="API keys"
        toolbar={
          <ListToolbar controls={controls} placeholder="Search keys" action={createButton} />
        }
        columnHeaders={<ColumnHeaders columns={columns} />}
        emptyState={getEmptyState(controls, 'key-variant')}
        renderItem={(apiKey) => (
          <KeyRow apiKey={apiKey} timeContext={timeContext} onPress={() => setOpenKey(apiKey)} />
        )}
      />
      {isCreating && (
        <NewKeySheet onCreated={showCreatedKey} onDismiss={() => setIsCreating(false)} />
      )}
      {createdKey && <CreatedKeySheet apiKey={createdKey} onDismiss={() => setCreatedKey(null)} />}
      {openKey && <KeySheet apiKey={openKey} onDismiss={() => setOpenKey(null)} />}
    </>
  );
}
