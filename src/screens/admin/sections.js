import { accentColors } from '@fieldstone/domain';
import { formatCount } from '../../components/format/formatCount.js';
import { formatRecentTime } from '../../components/format/formatRecentTime.js';
import { formatFileSize } from '../../data/attachments/formatFileSize.js';
import { AuditSection } from './audit/AuditSection.js';
import { DevicesSection } from './devices/DevicesSection.js';
import { KeysSection } from './keys/KeysSection.js';
import { listAttentionItems } from './overview/listAttentionItems.js';
import { OverviewSection } from './overview/OverviewSection.js';
import { SsoSection } from './sso/SsoSection.js';
import { UsersSection } from './users/UsersSection.js';
import { WorkspacesSection } from './workspaces/WorkspacesSection.js';

const [blue, teal, orange, rose, violet, slate] = accentColors;

function describeAttention({ overview }) {
  const count = listAttentionItems(overview).length;
  if (count === 0) return 'Nothing needs attention';
  return `${formatCount(count, 'thing needs', 'things need')} attention`;
}

function describeSingleSignOn({ ssoSettings }) {
  if (!ssoSettings) return null;
  if (!ssoSettings.provider) return 'Off';
  return `${ssoSettings.isRequired ? 'Required' : 'On'} for ${ssoSettings.domain}`;
}

/**
 * The console's sections, in order. `describe({overview, ssoSettings, timeContext})` returns the
 * live subtitle. `Content` receives `overviewQuery`, the `link` that opened it, and `onOpen(link)`.
 */
export const sections = [
  {
    key: 'overview',
    title: 'Overview',
    icon: 'chart-box-outline',
    color: slate,
    describe: describeAttention,
    Content: OverviewSection,
  },
  {
    key: 'users',
    title: 'Users',
    icon: 'account-multiple-outline',
    color: blue,
    describe: ({ overview: { users } }) =>
      `${formatCount(users.memberCount, 'member')} · ${formatCount(users.guestCount, 'guest')}`,
    Content: UsersSection,
  },
  {
    key: 'devices',
    title: 'Devices',
    icon: 'tablet-cellphone',
    color: rose,
    describe: ({ overview }) => `${overview.devices.signedInCount.toLocaleString()} signed in`,
    Content: DevicesSection,
  },
  {
    key: 'sso',
    title: 'Single sign-on',
    icon: 'login-variant',
    color: violet,
    describe: describeSingleSignOn,
    Content: SsoSection,
  },
  {
    key: 'keys',
    title: 'API keys',
    icon: 'key-outline',
    color: orange,
    describe: ({ overview: { activeKeyCount } }) =>
      activeKeyCount > 0 ? `${activeKeyCount.toLocaleString()} active` : 'None active',
    Content: KeysSection,
  },
  {
    key: 'workspaces',
    title: 'Workspaces',
    icon: 'view-grid-outline',
    color: teal,
    describe: ({ overview: { workspaces } }) =>
      `${workspaces.count.toLocaleString()} · ${formatFileSize(workspaces.storageBytes)}`,
    Content: WorkspacesSection,
  },
  {
    key: 'audit',
    title: 'Audit log',
    icon: 'text-box-search-outline',
    color: slate,
    describe: ({ overview: { lastAuditEntryAt }, timeContext }) =>
      lastAuditEntryAt
        ? `Last entry ${formatRecentTime(lastAuditEntryAt, timeContext)}`
        : 'No entries yet',
    Content: AuditSection,
  },
];
