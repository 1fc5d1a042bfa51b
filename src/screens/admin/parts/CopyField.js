import { useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/AdapterContext.js';
import { AppText, Button, FormField } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

/** A read-only value with a Copy button. */
export function CopyField({ label, value, hint, onCopy }) {
  const styles = useStyles();
  const { clipboard } = useAdapters();
  const [copiedValue, setCopiedValue] = useState(null);
  const isCopied = copiedValue === value;

  async function copyValue() {
    await clipboard.setText(value);
    setCopiedValue(value);
    onCopy?.();
  }

  return (
    <FormField label={label} hint={hint}>
      <View style={styles.frame}>
        <AppText variant="code" selectable style={styles.value}>
          {value}
        </AppText>
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          icon={isCopied ? 'check' : 'content-copy'}
          variant="tonal"
          onPress={copyValue}
        />
      </View>
    </FormField>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.row,
    backgroundColor: colors.muted,
  },
  value: { flex: 1, minWidth: 0, paddingVertical: spacing.xs },
}));
