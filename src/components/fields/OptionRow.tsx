import Check from 'lucide-react-native/icons/check';
import { SettingsRow } from '../cards/SettingsRow';
import { Icon } from '../text/Icon';
import type { Option } from './field-props';

interface OptionRowProps {
  option: Option;
  isSelected: boolean;
  onPress(): void;
}

/** One choice in a dropdown's list or in a `BottomSheet`. */
export function OptionRow({ option, isSelected, onPress }: OptionRowProps) {
  return (
    <SettingsRow
      role="radio"
      aria-checked={isSelected}
      label={option.label}
      description={option.description ?? option.detail}
      accessory={isSelected ? <Icon icon={Check} color="good" /> : null}
      isDisabled={option.isDisabled}
      onPress={onPress}
    />
  );
}
