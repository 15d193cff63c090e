import { type SavedPlan, savedPlanSchema } from '@/lib/models';

import { defineJsonFile, type JsonFile, listFileKeys } from './files/jsonFile';

// A file per plan: saving costs the same in a full archive, and never rewrites another plan.
export function getSavedPlanFile(id: string): JsonFile<SavedPlan> {
  return defineJsonFile(`plan.${id}`, 'archive', savedPlanSchema);
}

/** Reads only the files that `known` lacks, such as those from another browser tab. */
export function readSavedPlans(known: readonly SavedPlan[] = []): SavedPlan[] {
  const knownById = new Map(known.map((plan) => [plan.id, plan]));
  return listFileKeys('plan').flatMap((id) => knownById.get(id) ?? getSavedPlanFile(id).read() ?? []);
}
