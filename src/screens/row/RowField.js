import { memo, useState } from 'react';
import { View } from 'react-native';
import { FieldInput } from '../../components/inputs/FieldInput.js';
import { FormField } from '../../components/ui/index.js';
import { getFieldTypeIcon } from '../../components/values/fieldTypeIcons.js';
import { useValueFormatter } from '../../components/values/formatValue.js';
import { ReadableValue } from '../../components/values/ReadableValue.js';
import { SyncMark } from '../../components/values/SyncMark.js';
import { createStyles } from '../../theme/index.js';
import { FailedChangeNote } from './FailedChangeNote.js';
import { FailedMarkButton } from './FailedMarkButton.js';
import { getFieldError, hasRemoteChange } from './rowEdits.js';

const hintValueLength = 60;

function describeRemoteChange(text) {
  if (text === '') return 'Cleared elsewhere. Saving keeps yours.';
  const excerpt = text.length > hintValueLength ? `${text.slice(0, hintValueLength)}…` : text;
  return `Changed elsewhere to “${excerpt}”. Saving keeps yours.`;
}

function EditableValue({ field, rowData, edit, marks, hasFailed, ...props }) {
  const { isNewRow, isSaveBlocked, onInput } = props;
  const formatValue = useValueFormatter();
  const [isTyping, setIsTyping] = useState(false);

  // Half-typed input such as "-" is not an error yet, nor is a new row's untouched field.
  const isErrorShown = isSaveBlocked || (!isTyping && (Boolean(edit) || !isNewRow));
  const error = isErrorShown ? getFieldError(field, edit, rowData) : null;
  const isOverwriting = edit && !isNewRow && hasRemoteChange(field, edit, rowData);

  function handleChange(data, { problem, text }) {
    setIsTyping(true);
    onInput({ field, data, problem, text, rowData });
  }

  return (
    <FieldInput
      field={field}
      value={edit ? edit.data : rowData}
      initialText={edit?.text}
      onChange={handleChange}
      onBlur={() => setIsTyping(false)}
      marks={marks}
      error={error}
      hasError={Boolean(error) || (hasFailed && !edit)}
      hint={isOverwriting ? describeRemoteChange(formatValue(field, rowData)) : undefined}
    />
  );
}

/** Every prop keeps its identity while the user types in another field, so this does not render. */
export const RowField = memo(function RowField({
  failedChanges,
  isPending,
  isShort,
  isEditable,
  registerField,
  ...valueProps
}) {
  const { field, rowData } = valueProps;
  const styles = useStyles();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const hasFailed = Boolean(failedChanges);

  const marks = (
    <>
      {isPending && <SyncMark state="pending" />}
      {hasFailed && (
        <FailedMarkButton
          fieldName={field.name}
          isExpanded={isNoteOpen}
          onPress={() => setIsNoteOpen(!isNoteOpen)}
        />
      )}
    </>
  );

  return (
    <View
      ref={(view) => registerField(field.id, view)}
      collapsable={false}
      style={[styles.field, isShort && !hasFailed && styles.shortField]}
    >
      {isEditable ? (
        <EditableValue {...valueProps} marks={marks} hasFailed={hasFailed} />
      ) : (
        <FormField label={field.name} icon={getFieldTypeIcon(field.type)} marks={marks}>
          <ReadableValue field={field} data={rowData} />
        </FormField>
      )}
      {isNoteOpen &&
        failedChanges?.map((change) => <FailedChangeNote key={change.id} change={change} />)}
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  field: { flexBasis: '100%', flexGrow: 1, minWidth: 0, gap: spacing.xs },
  // Two fit on a line and three do not. One without a neighbour grows to the full width.
  shortField: { flexBasis: '40%' },
}));
