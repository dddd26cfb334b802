import { Callout } from '@radix-ui/themes';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

export function WarningCallout({ children }: { children: ReactNode }) {
  return (
    <Callout.Root color="amber" size="1" role="status">
      <Callout.Icon>
        <TriangleAlert size={16} />
      </Callout.Icon>
      <Callout.Text>{children}</Callout.Text>
    </Callout.Root>
  );
}
