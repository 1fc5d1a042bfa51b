import { View } from 'react-native';
import { AppText, Banner, Icon } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

const checkLabels = {
  discovery: 'Issuer',
  signingKeys: 'Signing keys',
  credentials: 'Client ID and secret',
};

const statusIcons = {
  passed: { name: 'check', color: 'success', accessibilityLabel: 'Passed' },
  failed: { name: 'close', color: 'error', accessibilityLabel: 'Failed' },
  skipped: { name: 'minus', color: 'textSecondary', accessibilityLabel: 'Not checked' },
};

/** Shows the latest run of `useTestConnection`, or nothing before one has finished. */
export function TestResult({ connectionTest: { result, errorMessage } }) {
  const styles = useStyles();
  if (errorMessage)
    return <Banner tone="error" title="The test didn’t run" message={errorMessage} />;
  if (!result) return null;

  const { isOk, checks } = result;
  return (
    <Banner
      tone={isOk ? 'success' : 'error'}
      title={isOk ? 'The connection works' : 'The connection failed'}
      message={checks.find(({ message }) => message)?.message}
    >
      <View style={styles.checks}>
        {checks.map(({ name, status }) => (
          <View key={name} style={styles.check}>
            <Icon size="sm" {...statusIcons[status]} />
            <AppText variant="secondary" color={status === 'skipped' ? 'textSecondary' : 'text'}>
              {checkLabels[name]}
            </AppText>
          </View>
        ))}
      </View>
    </Banner>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  checks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xxs,
    marginTop: spacing.xxs,
  },
  check: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
