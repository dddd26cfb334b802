import { Avatar, Button, Flex, IconButton, Text, TextArea } from '@radix-ui/themes';
import { useQueryClient } from '@tanstack/react-query';
import { ImagePlus, X } from 'lucide-react';
import { type KeyboardEvent, useRef } from 'react';
import { api, type Schemas, useIdempotentMutation } from '@/core/api';
import { ErrorCallout } from '../../components';
import { getLanguageName } from '../../utils/format';
import { buildFormData, IMAGE_TYPES, UPLOAD_TIMEOUT_MS } from '../../utils/formData';
import { useObjectUrl } from '../../utils/useObjectUrl';
import styles from './chats.module.css';

export interface Draft {
  text: string;
  image: File | null;
}

export const EMPTY_DRAFT: Draft = { text: '', image: null };

export interface DraftProps {
  draft: Draft;
  onDraftChange(draft: Draft): void;
}

export function Composer({
  thread,
  draft,
  onDraftChange,
}: DraftProps & { thread: Schemas['ChatThread'] }) {
  const queryClient = useQueryClient();
  const fileInputRef = useRef<HTMLInputElement>(null);
  const previewUrl = useObjectUrl(draft.image);
  const { mutate, error, isPending } = useIdempotentMutation({
    mutationKey: ['reply', thread.id],
    // A file has no JSON form, so its preview URL tells one draft's image from another's.
    mutationFn: ({ text, image }: Draft & { previewUrl?: string }, clientId) =>
      api.post('/agent/support/threads/{id}/messages', {
        path: { id: thread.id },
        body: buildFormData({ clientId, text, image }),
        timeoutMs: image ? UPLOAD_TIMEOUT_MS : undefined,
      }),
    onSuccess() {
      onDraftChange(EMPTY_DRAFT);
      queryClient.invalidateQueries({ queryKey: ['support'] });
    },
  });
  const canSend = !isPending && (draft.text.trim() !== '' || draft.image !== null);
  const send = () => mutate({ ...draft, previewUrl });
  const label = `Reply in ${getLanguageName(thread.language)}`;

  function sendOnEnter(event: KeyboardEvent) {
    // In Chinese and Korean input methods, Enter first confirms the characters being composed.
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    if (canSend) send();
  }

  return (
    <>
      <ErrorCallout error={error} />
      {draft.image && (
        <Flex align="center" gap="3">
          <Avatar src={previewUrl} alt="" fallback="" />
          <Text size="2" truncate>
            {draft.image.name}
          </Text>
          <IconButton
            variant="ghost"
            color="gray"
            aria-label="Remove image"
            onClick={() => onDraftChange({ ...draft, image: null })}
          >
            <X size={16} />
          </IconButton>
        </Flex>
      )}
      <Flex align="end" gap="2">
        <input
          ref={fileInputRef}
          type="file"
          accept={IMAGE_TYPES}
          hidden
          onChange={({ target }) => {
            onDraftChange({ ...draft, image: target.files?.[0] ?? null });
            target.value = '';
          }}
        />
        <IconButton
          size="3"
          variant="soft"
          color="gray"
          aria-label="Attach an image"
          disabled={isPending}
          onClick={() => fileInputRef.current?.click()}
        >
          <ImagePlus size={18} />
        </IconButton>
        <TextArea
          className={styles.composerInput}
          size="3"
          variant="soft"
          color="gray"
          rows={1}
          lang={thread.language}
          aria-label={label}
          placeholder={label}
          autoFocus
          readOnly={isPending}
          value={draft.text}
          onChange={(event) => onDraftChange({ ...draft, text: event.target.value })}
          onKeyDown={sendOnEnter}
        />
        <Button size="3" loading={isPending} disabled={!canSend} onClick={send}>
          Send
        </Button>
      </Flex>
    </>
  );
}
