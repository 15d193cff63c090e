import * as z from 'zod/mini';

import { adConsentSchema, LANGUAGES } from '@/lib/models';

import { defineJsonFile } from './files/jsonFile';

export const languageFile = defineJsonFile('language', { topic: 'settings', schema: z.enum(LANGUAGES) });
export const adConsentFile = defineJsonFile('ad-consent', { topic: 'settings', schema: adConsentSchema });
