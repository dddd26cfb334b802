import { Avatar, Flex, Text } from '@radix-ui/themes';
import { ImageIcon } from 'lucide-react';
import { useRef } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { SecondaryButton } from '../components';
import { IMAGE_TYPES } from '../utils/formData';
import { useObjectUrl } from '../utils/useObjectUrl';
import { FieldFrame, type FieldProps } from './fields';

interface ImageFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Shown until a file is chosen. */
  currentUrl?: string | null;
}

/** Its value is a `File`, or null. */
export function ImageField<Values extends FieldValues>({
  currentUrl,
  ...props
}: ImageFieldProps<Values>) {
  const inputRef = useRef<HTMLInputElement>(null);
  const file: File | null = useWatch({ control: props.control, name: props.name });
  const previewUrl = useObjectUrl(file);
  return (
    <FieldFrame {...props}>
      {(field, attributes) => (
        <Flex align="center" gap="3">
          <Avatar
            src={previewUrl ?? currentUrl ?? undefined}
            alt=""
            color="gray"
            fallback={<ImageIcon size={18} />}
          />
          <input
            ref={inputRef}
            type="file"
            accept={IMAGE_TYPES}
            hidden
            onChange={(event) => field.onChange(event.target.files?.[0] ?? null)}
            {...attributes}
          />
          <SecondaryButton ref={field.ref} onClick={() => inputRef.current?.click()}>
            Choose image
          </SecondaryButton>
          <Text size="2" color="gray" truncate>
            {file?.name}
          </Text>
        </Flex>
      )}
    </FieldFrame>
  );
}
