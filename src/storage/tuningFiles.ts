import { z } from 'zod';

import { filmFilterSchema, plannerStateSchema, resultViewSchema } from '@/lib/models';

import { defineJsonFile } from './files/jsonFile';

export const plannerStateFile = defineJsonFile('planner-state', 'settings', plannerStateSchema);
export const resultViewFile = defineJsonFile('result-view', 'settings', resultViewSchema);
export const filmMarksFile = defineJsonFile('film-marks', 'filmMarks', z.array(filmFilterSchema));
