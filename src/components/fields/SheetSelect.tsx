import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../feedback/BottomSheet';
import { Text } from '../text/Text';
import type { Option, SelectProps } from './field-props';
import { OptionList } from './OptionList';
import { PickerButton } from './PickerButton';
import { TextBox } from './TextBox';

interface SheetSelectProps extends SelectProps {
  isSearchable: boolean;
}

/** Without letter case and Latin accents, so that "dolar" finds "Dólar". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function matchesSearch(option: Option, searchText: string): boolean {
  const { label, description, keywords } = option;
  const optionText = normalizeSearchText(
    [label, description, keywords].join(' '),
  );
  return normalizeSearchText(searchText)
    .split(' ')
    .every(word => optionText.includes(word));
}

export function SheetSelect({
  label,
  options,
  selectedOption,
  isInvalid,
  isDisabled,
  isSearchable,
  onChange,
}: SheetSelectProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(option =>
    matchesSearch(option, searchText),
  );

  function openSheet() {
    setSearchText('');
    setIsOpen(true);
  }

  function selectValue(value: string) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={selectedOption?.label}
        detail={selectedOption?.detail}
        isInvalid={isInvalid}
        isDisabled={isDisabled}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        searchBox={
          isSearchable ? (
            <TextBox
              icon={Search}
              label={t('fields.search')}
              placeholder={t('fields.search')}
              autoCorrect={false}
              returnKeyType="search"
              value={searchText}
              onChangeText={setSearchText}
            />
          ) : undefined
        }
        onClose={() => setIsOpen(false)}
      >
        {matchingOptions.length > 0 ? (
          <OptionList
            label={label}
            options={matchingOptions}
            value={selectedOption?.value ?? ''}
            onChange={selectValue}
          />
        ) : (
          <Text color="muted" align="center">
            {t('fields.noMatch')}
          </Text>
        )}
      </BottomSheet>
    </>
  );
}
