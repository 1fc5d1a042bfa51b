import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/index.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { canPairFields, isShortField } from './fieldLayout.js';
import { RowField } from './RowField.js';

function indexChangesByFieldId(changes) {
  const changesByFieldId = {};
  for (const change of changes) (changesByFieldId[change.fieldId] ??= []).push(change);
  return changesByFieldId;
}

/**
 * The fields in one wrapping row, where two neighbouring short ones share a line. They stay
 * siblings, so a field keeps its focus when a remote change pairs them differently.
 */
export function RowFields({ source, form, isSaveBlocked, registerField }) {
  const { fields, row, isNew, failedChanges } = source;
  const styles = useStyles();
  const canPair = canPairFields(useLayout());
  const changesByFieldId = useMemo(() => indexChangesByFieldId(failedChanges), [failedChanges]);

  if (fields.length === 0) {
    return (
      <AppText variant="secondary" color="textSecondary">
        This table has no fields yet. An owner can add them in the table designer.
      </AppText>
    );
  }

  return (
    <View style={[styles.fields, !form.isEditable && styles.readOnlyFields]}>
      {fields.map((field) => (
        <RowField
          key={field.id}
          field={field}
          rowData={form.rowValues[field.id] ?? null}
          edit={form.activeEdits[field.id]}
          failedChanges={changesByFieldId[field.id]}
          isPending={row?.pendingFieldIds.includes(field.id)}
          isShort={canPair && isShortField(field)}
          isEditable={form.isEditable}
          isNewRow={isNew}
          isSaveBlocked={isSaveBlocked}
          onInput={form.changeField}
          registerField={registerField}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  readOnlyFields: { rowGap: spacing.xl },
}));
