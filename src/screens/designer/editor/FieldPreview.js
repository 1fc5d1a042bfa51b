import { convertValue, validateValue } from '@fieldstone/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldInput } from '../../../components/inputs/FieldInput.js';
import { AppText } from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

/** The field's real input, to try out. What is entered here is never saved. */
export function FieldPreview({ values }) {
  const styles = useStyles();
  const [entry, setEntry] = useState({ data: null });
  const field = { ...values, id: 'preview', name: values.name || 'New field' };
  const data = convertValue(field, entry.data);
  const error = entry.problem ?? (data === null ? null : validateValue(field, data)?.reason);

  return (
    <View style={styles.preview}>
      <AppText variant="metadataStrong" color="textSecondary">
        Preview · try it out, nothing is saved
      </AppText>
      <FieldInput
        field={field}
        value={data}
        error={error}
        onChange={(enteredData, { problem } = {}) => setEntry({ data: enteredData, problem })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  preview: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.row,
    backgroundColor: colors.muted,
  },
}));
