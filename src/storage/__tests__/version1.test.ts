import { getSavedPlanFile } from '../archiveFiles';
import { getCinemaListFile, readSnapshot } from '../cacheFiles';
import { calendarEntriesFile, favouritesFile, filmMarksFile } from '../collectionFiles';
import { writeFile } from '../disk';
import { adConsentFile, languageFile, plannerStateFile, resultViewFile } from '../preferenceFiles';
import stored from './version1/files.json';

// The sample is what the first release wrote. Never edit it: later releases have to open it.
test.each([
  ['planner-state', plannerStateFile.read],
  ['result-view', resultViewFile.read],
  ['language', languageFile.read],
  ['ad-consent', adConsentFile.read],
  ['favourites', favouritesFile.read],
  ['film-marks', filmMarksFile.read],
  ['calendar-events', calendarEntriesFile.read],
  ['plan.p1', getSavedPlanFile('p1').read],
  ['cinemas.A', getCinemaListFile('A').read],
  ['snapshot.2027-01-09.A-1', () => readSnapshot('2027-01-09.A-1')],
])('%s opens whole', (name, read) => {
  writeFile(`${name}.a.json`, JSON.stringify(stored[name]));
  expect(read()).toEqual(stored[name].data);
});
