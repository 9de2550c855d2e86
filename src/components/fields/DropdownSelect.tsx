import { useContext, useLayoutEffect, useMemo, useRef } from 'react';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useTheme } from '../../hooks/theme/useTheme';
import { toTint } from '../../themes/colors';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { IsCoveredContext } from '../feedback/IsCoveredContext';
import { Text } from '../text/Text';
import type { Option, SelectProps } from './field-props';
import { OptionRow } from './OptionRow';
import { PickerButton } from './PickerButton';

// The library's trigger and rows have no accessibility role or selected state,
// so both are replaced through its render props.
export function DropdownSelect({
  label,
  options,
  selectedOption,
  isInvalid,
  isDisabled,
  onChange,
}: SelectProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const dropdownRef = useRef<IDropdownRef>(null);
  const isCovered = useContext(IsCoveredContext);
  // Copied because the library writes an `_index` property to each item.
  const items = useMemo(
    () => options.map(option => ({ ...option })),
    [options],
  );

  useLayoutEffect(() => {
    if (isCovered) {
      dropdownRef.current?.close();
    }
  }, [isCovered]);

  function selectOption(option: Option) {
    if (!option.isDisabled) {
      onChange(option.value);
    }
    dropdownRef.current?.close();
  }

  return (
    <Dropdown
      ref={dropdownRef}
      // The anchored mode adds the status bar's height to its position, and
      // can extend under the navigation bar of an edge-to-edge window.
      mode="modal"
      data={items}
      labelField="label"
      valueField="value"
      value={selectedOption?.value}
      onChange={selectOption}
      disable={isDisabled}
      autoScroll={false}
      inverted={false}
      backgroundColor={colors.backdrop}
      activeColor={toTint(colors.accent)}
      containerStyle={styles.list}
      itemContainerStyle={styles.item}
      placeholderStyle={styles.hidden}
      selectedTextStyle={styles.hidden}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: label,
        ListHeaderComponent: (
          <Text variant="section" style={styles.title}>
            {label}
          </Text>
        ),
      }}
      renderRightIcon={() => null}
      renderLeftIcon={() => (
        <PickerButton
          label={label}
          valueText={selectedOption?.label}
          detail={selectedOption?.detail}
          isInvalid={isInvalid}
          isDisabled={isDisabled}
          onPress={() => dropdownRef.current?.open()}
        />
      )}
      renderItem={(option: Option) => (
        <OptionRow
          option={option}
          isSelected={option.value === selectedOption?.value}
          onPress={() => selectOption(option)}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    maxHeight: scaleSize(460),
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.dayCard,
  },
  title: { padding: spacing.lg, paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  hidden: { display: 'none' },
}));
