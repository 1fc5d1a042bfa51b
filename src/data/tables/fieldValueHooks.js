import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '../runtime/RuntimeContext.js';
import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { previewConversion, suggestChoiceLabels } from './conversionPreview.js';
import { getFieldUsage } from './fieldUsage.js';

/** `data` is the result of `getFieldUsage`. It stays pending while `field` is missing. */
export function useFieldUsage(field) {
  return useLiveQuery({
    key: ['fieldUsage', field?.id, field?.type],
    topics: ['rows', 'structure'],
    workspaceId: field?.workspaceId,
    enabled: Boolean(field),
    read: (reader) => getFieldUsage(reader, field),
  });
}

// The scans below are not live: in a busy table, each incoming row would restart them.

/** `data` is the result of `previewConversion`, and `checkedCount` its progress. */
export function useConversionPreview({ field, definition, enabled }) {
  const session = useSession();
  const [checkedCount, setCheckedCount] = useState(0);
  const { data, error, refetch } = useQuery({
    queryKey: [session?.storageId, 'conversionPreview', field.id, field.revisionId, definition],
    queryFn: ({ signal }) =>
      previewConversion(session, { field, definition, signal, onProgress: setCheckedCount }),
    enabled: enabled && session !== null,
  });
  return { data, error, refetch, checkedCount };
}

/** `data` is the result of `suggestChoiceLabels`. */
export function useChoiceSuggestions({ field, multiple }) {
  const session = useSession();
  return useQuery({
    queryKey: [session?.storageId, 'choiceSuggestions', field.id, field.revisionId, multiple],
    queryFn: ({ signal }) => suggestChoiceLabels(session, { field, multiple, signal }),
    enabled: session !== null,
  });
}
