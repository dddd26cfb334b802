import { Button } from '@radix-ui/themes';
import { Plus } from 'lucide-react';
import type { ComponentProps } from 'react';

export function AddButton({ children, ...props }: ComponentProps<typeof Button>) {
  return (
    <Button size="3" {...props}>
      <Plus size={16} /> {children}
    </Button>
  );
}
