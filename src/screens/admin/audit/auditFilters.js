import { addDays, format, parseISO, subDays } from 'date-fns';
import { formatShortDate } from '../../../components/format/formatRecentTime.js';

/**
 * @typedef {object} AuditFilters Each is null when it is not set.
 * @property {{ id: string, name: string } | null} actor
 * @property {string | null} category A key of `auditCategories`.
 * @property {{ firstDay: string | null, lastDay: string | null, label?: string } | null} period
 *   Local days as YYYY-MM-DD, both included.
 */

export const emptyFilters = { actor: null, category: null, period: null };

export const auditCategories = {
  signIn: { label: 'Sign-ins', icon: 'login' },
  membership: { label: 'Membership', icon: 'account-multiple-outline' },
  structure: { label: 'Workspaces and tables', icon: 'table-large' },
  apiKeys: { label: 'API keys', icon: 'key-variant' },
  singleSignOn: { label: 'Single sign-on', icon: 'shield-key-outline' },
  administration: { label: 'Admin actions', icon: 'shield-account-outline' },
};

const recentDayCounts = { Today: 1, 'Last 7 days': 7, 'Last 30 days': 30 };

export function listRecentPeriods(now) {
  return Object.entries(recentDayCounts).map(([label, dayCount]) => ({
    label,
    firstDay: format(subDays(now, dayCount - 1), 'yyyy-MM-dd'),
    lastDay: null,
  }));
}

export function describePeriod({ label, firstDay, lastDay }, timeContext) {
  const formatDay = (day) => formatShortDate(parseISO(day), timeContext);
  if (label) return label;
  if (!lastDay) return `From ${formatDay(firstDay)}`;
  if (!firstDay) return `Until ${formatDay(lastDay)}`;
  if (firstDay === lastDay) return formatDay(firstDay);
  return `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
}

/** Returns the query parameters of `GET /admin/audit`, whose `to` is exclusive. */
export function getAuditParameters({ actor, category, period }) {
  return {
    actorId: actor?.id,
    category: category ?? undefined,
    from: period?.firstDay ? parseISO(period.firstDay).toISOString() : undefined,
    to: period?.lastDay ? addDays(parseISO(period.lastDay), 1).toISOString() : undefined,
  };
}
