import { Card, IconTile, ListRow } from '../../../components/ui/index.js';
import { QueryState } from '../parts/QueryState.js';
import { SectionScroll } from '../parts/SectionScroll.js';
import { StaleBanner } from '../parts/StaleBanner.js';
import { StatCards } from '../parts/StatCards.js';
import { ActivityCard } from './ActivityCard.js';
import { getStats } from './getStats.js';
import { GuestPolicyCard } from './GuestPolicyCard.js';
import { listAttentionItems } from './listAttentionItems.js';

const sectionsByStat = {
  users: 'users',
  devices: 'devices',
  workspaces: 'workspaces',
  storage: 'workspaces',
};

function AttentionCard({ items, onOpen }) {
  if (items.length === 0) {
    return (
      <Card padding="list">
        <ListRow
          title="Nothing needs attention"
          subtitle="Every workspace has an owner, and every device synced this week."
          leading={<IconTile icon="check" tone="success" size={36} />}
        />
      </Card>
    );
  }
  return (
    <Card title="Needs attention" padding="list">
      {items.map(({ icon, title, subtitle, link }) => (
        <ListRow
          key={link.section}
          role="link"
          accessibilityLabel={title}
          accessibilityHint={subtitle}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} tone="warning" size={36} />}
          hasChevron
          onPress={() => onOpen(link)}
        />
      ))}
    </Card>
  );
}

function Overview({ overview, onOpen }) {
  const statsByName = getStats(overview);
  const stats = Object.entries(sectionsByStat).map(([name, section]) => ({
    ...statsByName[name],
    onPress: () => onOpen({ section }),
  }));
  return (
    <>
      <StatCards stats={stats} />
      <AttentionCard items={listAttentionItems(overview)} onOpen={onOpen} />
      <ActivityCard days={overview.activity} />
      <GuestPolicyCard policy={overview.policy} />
    </>
  );
}

export function OverviewSection({ overviewQuery, onOpen }) {
  return (
    <SectionScroll>
      <StaleBanner query={overviewQuery} />
      <QueryState query={overviewQuery} noun="overview">
        {(overview) => <Overview overview={overview} onOpen={onOpen} />}
      </QueryState>
    </SectionScroll>
  );
}
