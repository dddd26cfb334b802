import '@radix-ui/themes/styles.css';
import './styles/theme.css';
import './setup';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { restoreSession } from '@/stores/session';
import { App } from './App';

// The session ends with its browser tab, so a shared computer keeps no staff token.
await restoreSession({
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
