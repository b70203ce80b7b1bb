import {useState} from 'react';
import {SelectSheet} from '../overlays/SelectSheet';
import {PickerField} from './PickerField';

export function SelectField({options, value, onChange, ...fieldProps}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField text={selectedOption?.label} onPress={() => setIsOpen(true)} {...fieldProps} />
      <SelectSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
