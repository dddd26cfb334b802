import { Box, Flex, Heading, Text } from '@radix-ui/themes';
import type { ReactNode } from 'react';
import { Panel, Wordmark } from '../components';

interface AuthLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthLayout({ title, description, children }: AuthLayoutProps) {
  return (
    <Flex
      asChild
      direction="column"
      align="center"
      justify="center"
      gap="5"
      minHeight="100vh"
      p="5"
    >
      <main>
        <Wordmark />
        <Box width="100%" maxWidth="420px">
          <Panel>
            <div>
              <Heading size="6">{title}</Heading>
              <Text as="p" size="2" color="gray" mt="1">
                {description}
              </Text>
            </div>
            {children}
          </Panel>
        </Box>
      </main>
    </Flex>
  );
}
