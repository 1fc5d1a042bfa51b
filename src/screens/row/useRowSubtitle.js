import { formatRecentTime } from '../../components/format/formatRecentTime.js';
import { useTimeContext } from '../../components/format/useTimeContext.js';
import { useAccount } from '../../data/account/accountHooks.js';
import { getMemberName } from '../../data/members/memberQueries.js';

/** Returns text such as "Visits · Edited by Marco Rossi · 09:31". */
export function useRowSubtitle({ table, authors, row, canWrite }, { hasTableName }) {
  const { user } = useAccount();
  const timeContext = useTimeContext();
  if (!row) return table?.name;

  const author = authors.find(({ userId }) => userId === row.updatedBy);
  const authorName = row.updatedBy === user?.id ? 'you' : author && getMemberName(author);
  const verb = row.updatedAt === row.createdAt ? 'Added' : 'Edited';
  return [
    canWrite ? hasTableName && table?.name : 'View only',
    authorName ? `${verb} by ${authorName}` : verb,
    formatRecentTime(row.updatedAt, timeContext),
  ]
    .filter(Boolean)
    .join(' · ');
}
