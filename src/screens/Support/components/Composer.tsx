import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, TextInput, useWindowDimensions, View } from 'react-native';
import { IconButton, Text, useToast } from '@/components';
import { type Photo, useDeviceServices } from '@/core/device';
import { clearChatComposer, useChatComposerStore } from '@/stores/chatQueue';
import { sizes, typeScale, useTheme } from '@/theme';

const MAX_TEXT_LENGTH = 4000;

interface ComposerProps {
  onSend: (draft: { text: string; photo?: Photo }) => void;
}

export function Composer({ onSend }: ComposerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { imagePicker } = useDeviceServices();
  const toast = useToast();
  const { text, photo } = useChatComposerStore();

  const { fontScale } = useWindowDimensions();

  // A multiline input keeps the height of the sent text unless it is reset.
  const emptyHeight = sizes.touch + typeScale.body.lineHeight * (fontScale - 1);
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const canSend = !isTooLong && (text.trim() !== '' || photo !== undefined);

  async function attachPhoto() {
    try {
      useChatComposerStore.setState({ photo: (await imagePicker.pickPhoto()) ?? photo });
    } catch {
      toast.showError(t('support.composer.pickFailed'));
    }
  }

  function sendMessage() {
    onSend({ text: text.trim(), photo });
    clearChatComposer();
  }

  return (
    <>
      {photo && (
        <View className="flex-row items-start">
          <Image
            source={photo}
            accessibilityLabel={t('support.image')}
            className="h-[72px] w-[72px] rounded-control"
          />
          <IconButton
            variant="circle"
            icon={X}
            label={t('support.composer.removeImage')}
            onPress={() => useChatComposerStore.setState({ photo: undefined })}
          />
        </View>
      )}
      {isTooLong && (
        <Text role="alert" variant="label" tone="down">
          {t('support.composer.tooLong', { limit: MAX_TEXT_LENGTH })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon={Paperclip}
          iconSize={20}
          label={t('support.composer.attach')}
          onPress={attachPhoto}
          className="rounded-full bg-raised"
        />
        <TextInput
          multiline
          aria-label={t('support.composer.label')}
          placeholder={t('support.composer.label')}
          placeholderTextColor={colors.muted}
          selectionColor={colors.brand}
          keyboardAppearance={scheme}
          value={text}
          onChangeText={(value) => useChatComposerStore.setState({ text: value })}
          style={text === '' && { height: emptyHeight }}
          className="max-h-32 min-h-touch min-w-0 flex-1 rounded-[22px] bg-raised px-4 py-3 font-regular text-body text-text outline-none"
        />
        <IconButton
          icon={ArrowUp}
          iconSize={20}
          tone="on-brand"
          label={t('support.composer.send')}
          disabled={!canSend}
          onPress={sendMessage}
          className="rounded-full bg-brand"
        />
      </View>
    </>
  );
}
