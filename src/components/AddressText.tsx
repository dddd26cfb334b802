import { Text, type TextProps } from './Text';

const EMPHASIZED_GROUP_COUNT = 2;

/** `bc1qw5…v8f3t4`, for a list row. A confirmation always shows `AddressText`. */
export function shortenAddress(address: string): string {
  return `${address.slice(0, 6)}…${address.slice(-6)}`;
}

interface AddressTextProps extends Omit<TextProps, 'children'> {
  address: string;
  /** Dims the middle groups. Leave it off where the user must check a recipient. */
  emphasizeEnds?: boolean;
}

/** A whole address, in groups of four characters. */
export function AddressText({ address, emphasizeEnds = false, ...props }: AddressTextProps) {
  const groups = address.match(/.{1,4}/g) ?? [];
  const head = groups.slice(0, EMPHASIZED_GROUP_COUNT).join(' ');
  const middle = groups.slice(EMPHASIZED_GROUP_COUNT, -EMPHASIZED_GROUP_COUNT).join(' ');
  const tail = groups.slice(-EMPHASIZED_GROUP_COUNT).join(' ');

  return (
    <Text weight="semibold" {...props}>
      {emphasizeEnds && middle ? (
        <>
          {`${head} `}
          <Text variant={props.variant} weight="medium" tone="muted">
            {middle}
          </Text>
          {` ${tail}`}
        </>
      ) : (
        groups.join(' ')
      )}
    </Text>
  );
}
