import { normalizeSearchText } from '@fieldstone/domain';
import { Fragment, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createStyles, useLayout } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { FormField } from './FormField.js';
import { Icon } from './Icon.js';
import { InputFrame } from './InputFrame.js';
import { SearchField } from './SearchField.js';
import { OptionLabel, SelectOption } from './SelectOption.js';

const maximumListHeight = 340;
const searchThreshold = 8;
const clearOption = { value: null, label: 'None' };

const renderDefaultOption = (option) => <OptionLabel option={option} />;
const renderNothing = () => null;

/**
 * A dropdown over `options: [{value, label, icon?, color?, description?}]`.
 * `value` is one option value or null; with `isMultiple` it is an array.
 * `isClearable` adds a "None" option that reports null.
 */
export function SelectField({
  options,
  value,
  onChange,
  isMultiple = false,
  isClearable = false,
  isSearchable = options.length > searchThreshold,
  placeholder = 'Choose',
  renderOption = renderDefaultOption,
  disabled = false,
  hasError,
  accessibilityLabel,
  testID,
  ...fieldProps
}) {
  const styles = useStyles();
  const { height: windowHeight } = useLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const anchorRef = useRef(null);
  const dropdownRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const [listPosition, setListPosition] = useState('bottom');
  const [query, setQuery] = useState('');

  const selectedValues = isMultiple ? (value ?? []) : [value];
  const selectedOptions = selectedValues
    .map((selectedValue) => options.find((option) => option.value === selectedValue))
    .filter(Boolean);
  const hasClearOption = isClearable && !isMultiple && selectedOptions.length > 0;

  // Dropdown writes an index into each item, so it receives wrappers and not the caller's objects.
  const items = useMemo(() => {
    const searchText = normalizeSearchText(query.trim());
    const matches = options.filter((option) =>
      normalizeSearchText(option.label).includes(searchText),
    );
    const listedOptions = hasClearOption && !searchText ? [clearOption, ...matches] : matches;
    return listedOptions.map((option, index) => ({ index, option }));
  }, [options, query, hasClearOption]);

  function openList() {
    Keyboard.dismiss();
    setQuery('');
    anchorRef.current.measureInWindow((_left, top, _width, height) => {
      const spaceBelow = windowHeight - top - height;
      setListPosition(spaceBelow < maximumListHeight && top > spaceBelow ? 'top' : 'bottom');
    });
    dropdownRef.current.open();
  }

  function closeList() {
    dropdownRef.current.close();
  }

  function selectOption(option) {
    if (!isMultiple) {
      closeList();
      onChange(option.value);
    } else if (selectedValues.includes(option.value)) {
      onChange(selectedValues.filter((selectedValue) => selectedValue !== option.value));
    } else {
      onChange([...selectedValues, option.value]);
    }
  }

  function renderListHeader() {
    return (
      <View style={styles.listHeader}>
        {isSearchable ? (
          <SearchField value={query} onChangeText={setQuery} style={styles.fill} />
        ) : (
          <AppText variant="label" color="textSecondary" style={styles.selectionCount}>
            {selectedOptions.length} selected
          </AppText>
        )}
        {isMultiple && <Button variant="text" label="Done" onPress={closeList} />}
      </View>
    );
  }

  function renderItem({ option }) {
    return (
      <SelectOption
        option={option}
        isSelected={selectedValues.includes(option.value)}
        isMultiple={isMultiple}
        onPress={() => selectOption(option)}
      >
        {option === clearOption ? (
          <AppText color="textSecondary">{option.label}</AppText>
        ) : (
          renderOption(option)
        )}
      </SelectOption>
    );
  }

  // Dropdown's own trigger has no role and shows only text. It lies empty under an InputFrame,
  // where it still positions the list.
  return (
    <FormField {...fieldProps}>
      <View ref={anchorRef} collapsable={false}>
        <Dropdown
          ref={dropdownRef}
          mode="auto"
          data={items}
          valueField="index"
          labelField="label"
          placeholder=""
          onChange={({ option }) => selectOption(option)}
          onFocus={() => setIsOpen(true)}
          onBlur={() => setIsOpen(false)}
          search={isSearchable || isMultiple}
          renderInputSearch={renderListHeader}
          renderItem={renderItem}
          renderRightIcon={renderNothing}
          dropdownPosition={isKeyboardVisible ? 'auto' : listPosition}
          maxHeight={Math.min(maximumListHeight, windowHeight * 0.45)}
          inverted={false}
          autoScroll={false}
          activeColor="transparent"
          style={StyleSheet.absoluteFill}
          containerStyle={styles.list}
          flatListProps={{
            accessibilityLabel: 'Options',
            ListEmptyComponent: (
              <AppText variant="secondary" color="textSecondary" style={styles.emptyText}>
                {query ? 'Nothing matches your search' : 'Nothing to choose from yet'}
              </AppText>
            ),
          }}
        />
        <InputFrame
          testID={testID}
          role="combobox"
          accessibilityLabel={accessibilityLabel ?? fieldProps.label}
          aria-valuetext={selectedOptions.map((option) => option.label).join(', ') || placeholder}
          aria-expanded={isOpen}
          isFocused={isOpen}
          hasError={hasError ?? Boolean(fieldProps.error)}
          disabled={disabled}
          onPress={openList}
        >
          <View style={styles.selection}>
            {selectedOptions.length === 0 && <AppText color="textSecondary">{placeholder}</AppText>}
            {selectedOptions.map((option) => (
              <Fragment key={option.value}>{renderOption(option)}</Fragment>
            ))}
          </View>
          {!disabled && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        </InputFrame>
      </View>
    </FormField>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  fill: { flex: 1 },
  selection: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  list: {
    marginVertical: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  listHeader: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  selectionCount: { flex: 1, paddingHorizontal: spacing.sm },
  emptyText: { padding: spacing.md },
}));
