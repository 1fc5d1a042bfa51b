import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, useLayout, useTheme } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { IconTile } from './IconTile.js';
import { Overlay } from './Overlay.js';

const ConfirmContext = createContext(null);

function ConfirmDialog({ options, onAnswer }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { title, message, icon, isDestructive, alternative } = options;
  const { confirmLabel = 'OK', cancelLabel = 'Cancel' } = options;

  const confirmButton = (
    <Button
      label={confirmLabel}
      variant={isDestructive ? 'danger' : 'primary'}
      onPress={() => onAnswer(true)}
    />
  );
  const cancelButton = cancelLabel && (
    <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
  );

  return (
    <View role="alertdialog" accessibilityLabel={title} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content}>
        {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'info'} />}
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {message ? <AppText color="textSecondary">{message}</AppText> : null}
        {alternative ? (
          <View style={[styles.actions, styles.stackedActions]}>
            {confirmButton}
            <Button
              label={alternative.label}
              variant={alternative.isDestructive ? 'dangerOutline' : 'secondary'}
              onPress={() => onAnswer('alternative')}
            />
            {cancelButton}
          </View>
        ) : (
          <ButtonRow isStretched={isCompact} style={styles.actions}>
            {cancelButton}
            {confirmButton}
          </ButtonRow>
        )}
      </ScrollView>
    </View>
  );
}

export function ConfirmProvider({ children }) {
  const { sizes } = useTheme();
  const [options, setOptions] = useState(null);
  const resolveRef = useRef(null);

  const confirm = useCallback((nextOptions) => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function answerConfirmation(result) {
    setOptions(null);
    resolveRef.current(result);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      <Overlay
        visible={options !== null}
        onDismiss={() => answerConfirmation(false)}
        placement="center"
        maxWidth={sizes.form}
      >
        {options && <ConfirmDialog options={options} onAnswer={answerConfirmation} />}
      </Overlay>
    </ConfirmContext>
  );
}

/**
 * Returns `confirm({title, message?, icon?, confirmLabel?, cancelLabel?, isDestructive?,
 * alternative?: {label, isDestructive?}})`, which resolves to true, to false when cancelled or
 * dismissed, or to 'alternative'. A null `cancelLabel` leaves only the confirm button.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  dialog: {
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.xxl },
  actions: { marginTop: spacing.md },
  stackedActions: { gap: spacing.sm },
}));
