import { Flex, Text } from '@radix-ui/themes';
import { logoPath } from '@/theme/tokens';

export function Wordmark() {
  return (
    <Flex align="center" gap="2">
      <svg viewBox="0 0 48 48" width={26} height={26} aria-hidden="true">
        <path d={logoPath} fill="var(--sterna-brand)" />
      </svg>
      <Text size="4" weight="bold">
        Sterna
      </Text>
    </Flex>
  );
}
