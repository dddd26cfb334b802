// Configures the libraries that the console shares with the app, before any module uses them.

import i18next from 'i18next';
import { z } from 'zod';
import { setApiUrl } from '@/core/api/http';
import { common } from '@/locales/en/messages.json';

setApiUrl(window.location.origin);

// The API client translates its connection errors. The console itself is in English.
i18next.init({ lng: 'en', resources: { en: { translation: { common } } } });

// The Content-Security-Policy forbids the code generation that zod would otherwise try.
z.config({ jitless: true });
