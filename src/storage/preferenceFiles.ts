import { z } from 'zod';

import { adConsentSchema, LANGUAGES, plannerStateSchema, resultViewSchema } from '@/lib/models';

import { defineJsonFile } from './jsonFile';

export const plannerStateFile = defineJsonFile('planner-state', 'settings', plannerStateSchema);
export const resultViewFile = defineJsonFile('result-view', 'settings', resultViewSchema);
export const languageFile = defineJsonFile('language', 'settings', z.enum(LANGUAGES));
export const adConsentFile = defineJsonFile('ad-consent', 'settings', adConsentSchema);
