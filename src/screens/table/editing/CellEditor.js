import { areValuesEqual } from '@fieldstone/domain';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldInput } from '../../../components/inputs/FieldInput.js';
import { AppText, IconButton, useBackHandler } from '../../../components/ui/index.js';
import { useModalRegistration } from '../../../components/ui/ModalHost.js';
import { createStyles, useLayout, useTheme } from '../../../theme/index.js';
import { clamp } from '../grid/gridLayout.js';
import { canListChoices, ChoiceOptions } from './ChoiceOptions.js';
import { useValueEntry } from './useValueEntry.js';

const minimumEditorWidth = 300;

/** Lays the editor over `frame`, moved as far as needed to stay in the window above the keyboard. */
function useEditorPosition(frame) {
  const { spacing } = useTheme();
  const { width: windowWidth, height: windowHeight, fontScale } = useLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [editorHeight, setEditorHeight] = useState(0);

  const margin = spacing.sm;
  const width = Math.min(
    Math.max(frame.width + 2 * margin, minimumEditorWidth * fontScale),
    windowWidth - 2 * margin,
  );
  const minimumTop = insets.top + margin;
  const bottom = windowHeight - Math.max(keyboardHeight, insets.bottom) - margin;
  return {
    style: {
      width,
      maxHeight: bottom - minimumTop,
      left: clamp(frame.x - margin, margin, windowWidth - width - margin),
      top: clamp(frame.y - margin, minimumTop, bottom - editorHeight),
    },
    onLayout: (event) => setEditorHeight(event.nativeEvent.layout.height),
  };
}

function EditorLayer({ cell: { row, rowTitle, field, frame }, onInput, onSave, onClose }) {
  const styles = useStyles();
  const position = useEditorPosition(frame);
  const initialData = row.values[field.id];
  const entry = useValueEntry(field, initialData);
  const isSavedOnChange =
    field.type === 'date' || (field.type === 'list' && !field.options.multiple);
  const Input = canListChoices(field) ? ChoiceOptions : FieldInput;

  // An untouched value is not written, or it would overwrite a colleague's change made meanwhile.
  function finishEditing({ data, problem } = entry) {
    if (!problem && areValuesEqual(data, initialData)) onClose();
    else entry.submitValue(onSave, { data, problem });
  }

  function changeValue(data, details) {
    entry.changeValue(data, details);
    if (isSavedOnChange) finishEditing({ data });
    else onInput(data, details);
  }

  useBackHandler(true, () => finishEditing());

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={() => finishEditing()}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        testID="cell-editor-backdrop"
        accessible={false}
        focusable={false}
        onPress={() => finishEditing()}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        accessibilityLabel={`Edit ${field.name}`}
        onLayout={position.onLayout}
        style={[styles.editor, position.style]}
      >
        <Input
          field={field}
          value={entry.data}
          error={entry.errorMessage}
          isLabelHidden
          autoFocus
          onChange={changeValue}
          onSubmit={() => finishEditing()}
        />
        <View style={styles.footer}>
          <View style={styles.caption}>
            <AppText variant="metadataStrong" numberOfLines={1}>
              {field.name}
            </AppText>
            <AppText variant="metadata" color="textSecondary" numberOfLines={1}>
              {rowTitle}
            </AppText>
          </View>
          <IconButton icon="close" accessibilityLabel="Cancel" onPress={onClose} />
          {!isSavedOnChange && (
            <IconButton
              icon="check"
              variant="filled"
              accessibilityLabel="Save"
              loading={entry.isSaving}
              onPress={() => finishEditing()}
            />
          )}
        </View>
      </View>
    </View>
  );
}

/**
 * Edits one value on top of its cell. Leaving it in any way but Cancel saves, and a value that
 * cannot be saved keeps it open with the reason.
 */
export function CellEditor(props) {
  useModalRegistration(true);
  return (
    <Portal>
      <EditorLayer {...props} />
    </Portal>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  editor: {
    position: 'absolute',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flex: 1, paddingLeft: spacing.sm },
}));
