import { accentColors } from '@fieldstone/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/AdapterContext.js';
import { formatServerUrl } from '../../components/format/formatServerUrl.js';
import { EmailSwitchCard } from '../../components/notifications/EmailSwitchCard.js';
import { MainScaffold } from '../../components/shell/MainScaffold.js';
import { Banner, Card, IconTile, ListRow, SegmentedControl } from '../../components/ui/index.js';
import { useAccount, useAppearance } from '../../data/account/accountHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { ProfileCard } from './ProfileCard.js';
import { SignOutCard } from './SignOutCard.js';

const [blue, teal, , , violet] = accentColors;

const minimumWidthForIcons = 360;

const appearanceOptions = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

function AppearanceCard() {
  const [appearance, setAppearance] = useAppearance();
  const { width, fontScale } = useLayout();
  const hasRoomForIcons = width / fontScale >= minimumWidthForIcons;
  return (
    <Card title="Appearance">
      <SegmentedControl
        accessibilityLabel="Appearance"
        options={
          hasRoomForIcons
            ? appearanceOptions
            : appearanceOptions.map(({ value, label }) => ({ value, label }))
        }
        value={appearance}
        onChange={setAppearance}
      />
    </Card>
  );
}

function DetailsCard({ organization, serverUrl }) {
  const styles = useStyles();
  const { device } = useAdapters();
  const details = [
    ['Organization', organization?.name ?? 'None', 'domain', blue],
    ['Server', formatServerUrl(serverUrl), 'server-outline', teal],
    ['Version', `Fieldstone ${device.getInfo().appVersion}`, 'information-outline', violet],
  ];
  return (
    <Card title="Details" padding="list" style={styles.details}>
      {details.map(([title, text, icon, color]) => (
        <ListRow
          key={title}
          title={title}
          subtitle={text}
          leading={<IconTile icon={icon} color={color} size={36} />}
        />
      ))}
    </Card>
  );
}

export function AccountScreen() {
  const styles = useStyles();
  const { isWide, gap } = useLayout();
  const { user, serverUrl, isSessionExpired } = useAccount();
  // Signing out clears the user one render before the navigator leaves this screen.
  if (!user) return null;

  const columnStyle = [{ gap }, isWide && styles.column];
  return (
    <MainScaffold title="Account" scroll>
      {isSessionExpired && (
        <Banner
          tone="warning"
          icon="lock-clock"
          title="Your session has ended"
          message="Your work is saved on this device and syncs after you sign in."
          actions={[{ label: 'Sign in', onPress: () => router.push('/sign-in') }]}
        />
      )}
      <ProfileCard user={user} />
      <View style={[{ gap }, isWide && styles.columns]}>
        <View style={columnStyle}>
          <EmailSwitchCard title="Notifications" />
          <DetailsCard organization={user.organization} serverUrl={serverUrl} />
        </View>
        <View style={columnStyle}>
          <AppearanceCard />
          <SignOutCard email={user.email} />
        </View>
      </View>
    </MainScaffold>
  );
}

const useStyles = createStyles(() => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  details: { flexGrow: 1 },
}));
