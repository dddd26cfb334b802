import { Button } from '@radix-ui/themes';
import type { ComponentProps } from 'react';

export function SecondaryButton(props: ComponentProps<typeof Button>) {
  return <Button type="button" variant="soft" color="gray" highContrast {...props} />;
}
