import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/core/api';
import { useUpdateSettings, useUser } from '@/core/query/user';
import { SegmentedControl } from './SegmentedControl';
import { useToast } from './Toast';

const MODES = ['lite', 'pro'] as const;

/** Switches the account between Lite and Pro. Switching to Pro opens the Trade tab. */
export function ModeToggle() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const updateSettings = useUpdateSettings();
  const uiMode = useUser().data?.uiMode;
  const isTradeRequested = useRef(false);

  // The Trade route exists only after the tab navigator has rendered in Pro mode.
  useEffect(() => {
    if (uiMode === 'pro' && isTradeRequested.current) {
      isTradeRequested.current = false;
      navigation.navigate('Tabs', { screen: 'Trade' });
    }
  }, [uiMode, navigation]);

  function selectMode(mode: (typeof MODES)[number]) {
    if (mode === uiMode) return;
    isTradeRequested.current = mode === 'pro';
    updateSettings
      .mutateAsync({ uiMode: mode })
      .catch((error) => toast.showError(getErrorMessage(error)));
  }

  return (
    <SegmentedControl
      label={t('trade.mode.label')}
      options={MODES.map((value) => ({ value, label: t(`trade.mode.${value}`) }))}
      value={uiMode}
      onChange={selectMode}
    />
  );
}
