import { createStyles } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchField({ value, onChangeText, placeholder = 'Search', ...props }) {
  const styles = useStyles();
  return (
    <TextField
      accessibilityLabel={placeholder}
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      frameStyle={styles.frame}
      leading={<Icon name="magnify" />}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        ) : null
      }
    />
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  frame: { minHeight: sizes.touchTarget },
  clearButton: { marginRight: -spacing.md, marginVertical: -1 },
}));
