import { usePreventRemove } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Button,
  Card,
  Checkbox,
  PageIntro,
  Screen,
  Text,
  useCopyText,
  useToast,
} from '@/components';
import { getErrorMessage } from '@/core/api';
import { useDeviceServices } from '@/core/device';
import { joinClasses } from '@/utils';

const FILE_NAME = 'sterna-recovery-codes.txt';
/** In points at the default font size. */
const MIN_TWO_COLUMN_WINDOW_WIDTH = 320;

export function RecoveryCodesStep({ codes, onDone }: { codes: string[]; onDone: () => void }) {
  const { t } = useTranslation();
  const { share } = useDeviceServices();
  const toast = useToast();
  const copyText = useCopyText();
  const [isSaved, setIsSaved] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WINDOW_WIDTH;
  const content = codes.join('\n');

  // The codes cannot be shown again.
  usePreventRemove(!isSaved, () => toast.showInfo(t('twoFactor.codes.saveFirst')));

  function saveFile() {
    share
      .shareFile({ fileName: FILE_NAME, mimeType: 'text/plain', content })
      .catch((error) => toast.showError(getErrorMessage(error)));
  }

  return (
    <Screen
      className="gap-4"
      footer={
        <>
          <Checkbox label={t('twoFactor.codes.saved')} value={isSaved} onValueChange={setIsSaved} />
          <Button label={t('twoFactor.codes.done')} disabled={!isSaved} onPress={onDone} />
        </>
      }
    >
      <PageIntro title={t('twoFactor.codes.title')} message={t('twoFactor.codes.message')} />
      <Card padding="none" className="flex-row flex-wrap gap-y-3 py-4">
        {codes.map((code) => (
          <Text
            key={code}
            selectable
            weight="semibold"
            className={joinClasses('text-center', hasTwoColumns ? 'w-1/2' : 'w-full')}
          >
            {code}
          </Text>
        ))}
      </Card>
      <View className="flex-row gap-3">
        <Button
          label={t('components.copy')}
          icon={Copy}
          variant="secondary"
          size="medium"
          className="flex-1"
          onPress={() => copyText(content)}
        />
        <Button
          label={t('twoFactor.codes.save')}
          icon={Download}
          variant="secondary"
          size="medium"
          className="flex-1"
          onPress={saveFile}
        />
      </View>
    </Screen>
  );
}
