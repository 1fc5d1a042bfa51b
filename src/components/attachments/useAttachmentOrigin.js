import { useAccount } from '../../data/account/accountHooks.js';
import { useAuthors } from '../../data/members/memberHooks.js';
import { getMemberName } from '../../data/members/memberQueries.js';
import { formatRecentTime } from '../format/formatRecentTime.js';
import { useTimeContext } from '../format/useTimeContext.js';

/** Returns `describeOrigin(attachment)`, which gives text such as "Tom Becker · Yesterday". */
export function useAttachmentOrigin(workspaceId) {
  const { user } = useAccount();
  const { data: authors = [] } = useAuthors(workspaceId);
  const timeContext = useTimeContext();

  return function describeOrigin({ createdBy, createdAt }) {
    const author = authors.find(({ userId }) => userId === createdBy);
    const authorName = createdBy === user?.id ? 'You' : author && getMemberName(author);
    return [authorName, createdAt && formatRecentTime(createdAt, timeContext)]
      .filter(Boolean)
      .join(' · ');
  };
}
