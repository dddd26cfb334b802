import { CommonActions } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';
import { navigationRef } from '@/navigation/navigationRef';
import { setPreferences } from '@/stores';
import { App } from '../../App';
import { browserServices } from '../device/browserServices';
import type { PreviewControls } from './controls';
import { setFontScale } from './fontScale';

const apiUrl = window.sternaApiUrl ?? import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8080';

window.sternaPreview = {
  isReady: () => navigationRef.isReady(),
  navigate: (screenName, params) =>
    navigationRef.dispatch(CommonActions.navigate(screenName, params)),
  setLanguage: (language) => setPreferences({ language }),
  setFontScale,
} satisfies PreviewControls;

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={browserServices} apiUrl={apiUrl} />,
);
