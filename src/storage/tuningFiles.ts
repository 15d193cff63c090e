import { chainSchema } from '@cinema/showtimes';
import * as z from 'zod/mini';

import {
  filmFilterSchema,
  filmVersionsSchema,
  pinSchema,
  plannerStateSchema,
  resultViewSchema,
  steeringSchema,
} from '@/lib/models';
import { toChainFilmKey, toPinKey } from '@/utils/tuning/filmChoices';

import { joinBy } from './files/fileFormat';
import { defineJsonFile } from './files/jsonFile';

function addSteering(state: object): object {
  return {
    ...state,
    finishBy: null,
    lunch: false,
    dinner: false,
    mealMin: 40,
    minSeats: 0,
    skipSpecialHalls: false,
  };
}

export const plannerStateFile = defineJsonFile('planner-state', {
  topic: 'settings',
  schema: plannerStateSchema,
  migrations: [addSteering],
  join: (returned, since) => ({ ...since, ...steeringSchema.parse(returned) }),
});

export const resultViewFile = defineJsonFile('result-view', { topic: 'settings', schema: resultViewSchema });

export const filmMarksFile = defineJsonFile('film-marks', {
  topic: 'filmMarks',
  schema: z.array(filmFilterSchema),
  join: joinBy((mark) => toChainFilmKey(mark)),
});

export const filmVersionsFile = defineJsonFile('film-versions', {
  topic: 'filmMarks',
  schema: z.array(filmVersionsSchema),
  join: joinBy((choice) => toChainFilmKey(choice)),
});

/** The chains at which the switch is on. */
export const onlyMustSeesFile = defineJsonFile('only-must-sees', {
  topic: 'filmMarks',
  schema: z.array(chainSchema),
});

export const pinsFile = defineJsonFile('pins', {
  topic: 'pins',
  schema: z.array(pinSchema),
  join: joinBy(toPinKey),
});
