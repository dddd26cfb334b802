import { useState } from 'react';
import type { IconComponent } from './Icon';
import { OptionSheet, type SheetOption } from './OptionSheet';
import { SettingsRow } from './SettingsSection';

interface ChoiceRowProps<Value extends string> {
  icon: IconComponent;
  title: string;
  /** An explanation at the top of the sheet. */
  subtitle?: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting that shows its value, and opens a sheet of the alternatives. */
export function ChoiceRow<Value extends string>({
  icon,
  onChange,
  ...sheetProps
}: ChoiceRowProps<Value>) {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onSelect={(selected) => selected !== value && onChange(selected)}
        onClose={() => setIsOpen(false)}
        {...sheetProps}
      />
    </>
  );
}
