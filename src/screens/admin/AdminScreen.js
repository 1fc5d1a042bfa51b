import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { MainScaffold } from '../../components/shell/MainScaffold.js';
import { navigateBack } from '../../components/shell/navigation.js';
import { Screen } from '../../components/shell/Screen.js';
import { useAccount } from '../../data/account/accountHooks.js';
import { useOverview } from '../../data/admin/adminHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { AdminGuard } from './AdminGuard.js';
import { SectionIndex, SectionSidebar, SectionTabs } from './SectionMenu.js';
import { sections } from './sections.js';

/** A link holds the route parameters that open a section, with the filter that it starts with. */
const emptyLink = {
  section: undefined,
  filter: undefined,
  actorId: undefined,
  actorName: undefined,
};

const replaceLink = (link) => router.setParams({ ...emptyLink, ...link });
const pushLink = (link) => router.push({ pathname: '/admin/[section]', params: link });

function AdminConsole({ Scaffold, onCloseSection }) {
  const styles = useStyles();
  const { isCompact, isMedium, isWide, gap } = useLayout();
  const { user } = useAccount();
  const link = useLocalSearchParams();
  const overviewQuery = useOverview();

  const linkedSection = sections.find(({ key }) => key === link.section);
  const section = linkedSection ?? (isCompact ? null : sections[0]);
  const organization = overviewQuery.data?.organization ?? user.organization;
  const headerProps =
    isCompact && section
      ? { title: section.title, subtitle: organization?.name, onBack: onCloseSection }
      : {
          title: 'Admin console',
          subtitle: [organization?.name, organization?.domain].filter(Boolean).join(' · '),
        };

  function openLink(nextLink) {
    if (isCompact) {
      pushLink(nextLink);
      return;
    }
    // The console stays mounted, so nothing else would read its figures again.
    overviewQuery.refetch();
    replaceLink(nextLink);
  }

  const menuProps = { overviewQuery, selectedKey: section?.key, onOpen: openLink };
  return (
    <Scaffold {...headerProps}>
      {isMedium && <SectionTabs {...menuProps} />}
      <View style={[styles.panes, { gap }]}>
        {isWide && <SectionSidebar {...menuProps} />}
        <View style={styles.content}>
          {section ? (
            <section.Content
              key={JSON.stringify(link)}
              overviewQuery={overviewQuery}
              link={link}
              onOpen={openLink}
            />
          ) : (
            <SectionIndex {...menuProps} />
          )}
        </View>
      </View>
    </Scaffold>
  );
}

/** The Admin destination: the whole console on a tablet, and its list of sections on a phone. */
export function AdminScreen() {
  return (
    <AdminGuard>
      <AdminConsole Scaffold={MainScaffold} onCloseSection={() => replaceLink({})} />
    </AdminGuard>
  );
}

/** One section, pushed over the list on a phone. In a wider window it is the whole console. */
export function AdminSectionScreen() {
  return (
    <AdminGuard>
      <AdminConsole Scaffold={Screen} onCloseSection={() => navigateBack('/admin')} />
    </AdminGuard>
  );
}

const useStyles = createStyles(() => ({
  panes: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, minWidth: 0 },
}));
