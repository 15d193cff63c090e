import { type SavedPlan, savedPlanSchema } from '@/lib/models';

import { defineJsonFile, type JsonFile, listFileKeys } from './files/jsonFile';

function addMealsAndSeatsTime(plan: object): object {
  return { ...plan, meals: [], seatsReadAt: null };
}

// A file per plan: saving costs the same in a full archive, and never rewrites another plan.
export function getSavedPlanFile(id: string): JsonFile<SavedPlan> {
  return defineJsonFile(`plan.${id}`, {
    topic: 'archive',
    schema: savedPlanSchema,
    migrations: [addMealsAndSeatsTime],
  });
}

/** Reads only the files that `known` lacks, such as those from another browser tab. */
export function readSavedPlans(known: readonly SavedPlan[] = []): SavedPlan[] {
  const knownById = new Map(known.map((plan) => [plan.id, plan]));
  return listFileKeys('plan').flatMap((id) => knownById.get(id) ?? getSavedPlanFile(id).read() ?? []);
}
