import { Tabs } from '@radix-ui/themes';
import type { ReactNode } from 'react';

interface FilterTabsProps<Value extends string> {
  label: string;
  /** The text of each tab, by value. */
  options: Partial<Record<NoInfer<Value>, string>>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
  children: ReactNode;
}

/** Underlined tabs above the content that they select. */
export function FilterTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: FilterTabsProps<Value>) {
  return (
    <Tabs.Root value={value} onValueChange={(tab) => onChange(tab as Value)}>
      <Tabs.List aria-label={label} color="gray" highContrast mb="4">
        {(Object.keys(options) as Value[]).map((tab) => (
          <Tabs.Trigger key={tab} value={tab}>
            {options[tab]}
          </Tabs.Trigger>
        ))}
      </Tabs.List>
      <Tabs.Content key={value} value={value}>
        {children}
      </Tabs.Content>
    </Tabs.Root>
  );
}
