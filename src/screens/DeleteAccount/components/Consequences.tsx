import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Eraser from 'lucide-react-native/icons/eraser';
import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';
import { FeatureList, PageIntro } from '@/components';

export function Consequences() {
  const { t } = useTranslation();

  return (
    <>
      <PageIntro title={t('deletion.ready.title')} message={t('deletion.ready.message')} />
      <FeatureList
        tone="muted"
        items={[
          { icon: Power, text: t('deletion.ready.ended') },
          { icon: Eraser, text: t('deletion.ready.erased') },
          { icon: Archive, text: t('deletion.ready.retained') },
          { icon: Ban, text: t('deletion.ready.deposits') },
        ]}
      />
    </>
  );
}
