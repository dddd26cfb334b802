import { Box, Flex, Heading, Link, Text } from '@radix-ui/themes';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link as RouterLink } from 'react-router';
import styles from './components.module.css';

interface SectionProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

interface PageProps extends SectionProps {
  /** The list that this page belongs to. */
  parent?: { label: string; path: string };
}

function Header({
  title,
  description,
  actions,
  level,
}: Omit<SectionProps, 'children'> & { level: 'h1' | 'h2' }) {
  return (
    <Flex align="start" justify="between" gap="4">
      <Box minWidth="0">
        <Heading as={level} size={level === 'h1' ? '6' : '4'} className={styles.wrapping}>
          {title}
        </Heading>
        {description && (
          <Text as="p" size="2" color="gray" mt="1">
            {description}
          </Text>
        )}
      </Box>
      <Flex gap="2" flexShrink="0">
        {actions}
      </Flex>
    </Flex>
  );
}

export function Page({ parent, children, ...header }: PageProps) {
  return (
    <Flex direction="column" gap="5" className={styles.page}>
      <title>{`${header.title} · Sterna console`}</title>
      <div>
        {parent && (
          <Flex asChild align="center" width="fit-content" mb="2" ml="-1">
            <Link asChild size="2" weight="medium">
              <RouterLink to={parent.path}>
                <ChevronLeft size={16} />
                {parent.label}
              </RouterLink>
            </Link>
          </Flex>
        )}
        <Header {...header} level="h1" />
      </div>
      {children}
    </Flex>
  );
}

export function Section({ children, ...header }: SectionProps) {
  return (
    <Flex asChild direction="column" gap="3" minWidth="0">
      <section aria-label={header.title}>
        <Header {...header} level="h2" />
        {children}
      </section>
    </Flex>
  );
}

export function Panel({ children }: { children: ReactNode }) {
  return (
    <Flex direction="column" gap="4" p="5" className={styles.panel}>
      {children}
    </Flex>
  );
}
