import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '../../components/brand/Cover.js';
import { Logo } from '../../components/brand/Logo.js';
import { AppText, FormScroll, Icon } from '../../components/ui/index.js';
import { createStyles, useLayout, useTheme } from '../../theme/index.js';

// Leaves room above the keyboard for an error and the button below the input.
const inputClearance = 120;

const features = [
  { icon: 'cloud-off-outline', text: 'Add and edit rows with no connection' },
  { icon: 'sync', text: 'Every value syncs when you are back online' },
  { icon: 'account-multiple-outline', text: 'Share with colleagues, clients and partners' },
];

function SideCover() {
  const { brand } = useTheme();
  const styles = useStyles();
  return (
    <Cover sceneHeight="48%" style={styles.sideCover}>
      <AppText variant="display" color={brand.text}>
        The work goes on where the signal ends.
      </AppText>
      <View style={styles.features}>
        {features.map(({ icon, text }) => (
          <View key={icon} style={styles.feature}>
            <Icon name={icon} color={brand.sun} />
            <AppText color={brand.textSecondary} style={styles.fill}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Cover>
  );
}

/** The page of sign-in, the name prompt and invitations: the cover above or beside one short form. */
export function SignInLayout({ title, message, footer, children }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { isCompact, width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const isSplit = !isCompact && width > height && height > 600;
  const coverHeight = Math.round(height * (!isCompact && height > width ? 0.36 : 0.26));
  const gutter = isCompact ? spacing.md : spacing.lg;
  const padding = {
    paddingTop: insets.top + gutter,
    paddingLeft: insets.left + gutter,
    paddingRight: insets.right + gutter,
  };
  const bottomInset = Math.max(insets.bottom, gutter);

  return (
    <View style={[styles.page, padding]}>
      {isSplit && (
        <View style={[styles.fill, { paddingBottom: bottomInset }]}>
          <SideCover />
        </View>
      )}
      <FormScroll
        inputClearance={inputClearance}
        showsVerticalScrollIndicator={false}
        contentStyle={{ paddingBottom: bottomInset }}
      >
        {!isSplit && <Cover style={{ height: coverHeight }} />}
        <View style={[styles.form, !isCompact && styles.centeredForm]}>
          <Logo size={56} />
          <View style={styles.heading}>
            <AppText variant="display" role="heading" maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          {children}
        </View>
        {footer}
      </FormScroll>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  page: { flex: 1, flexDirection: 'row', gap: spacing.lg, backgroundColor: colors.page },
  fill: { flex: 1 },
  sideCover: { flex: 1, gap: spacing.xxl, padding: spacing.xxl * 2, paddingTop: spacing.xxxl * 2 },
  features: { gap: spacing.md },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  form: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.form,
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
  },
  centeredForm: { justifyContent: 'center' },
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
}));
