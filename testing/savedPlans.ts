import { screen } from '@testing-library/react-native';

import { getSavedPlanFile } from '@/storage/archiveFiles';

import { openApp, openTab } from './deviceApp';

/** Starts the app with these plans saved, and opens the archive, which lists those of a date in this order. */
export async function openArchive(plans, languageCode = 'en') {
  for (const [index, plan] of plans.entries()) {
    const [id, savedAt] = [`p${index}`, new Date(Date.now() - index).toISOString()];
    getSavedPlanFile(id).save({ ...plan, id, savedAt });
  }
  const backend = openApp([], languageCode);
  const tab = { en: 'Archive', ko: '보관함' }[languageCode];
  await screen.findAllByLabelText(tab);
  await openTab(tab);
  return backend;
}
