import { getSavedPlanFile } from '../archiveFiles';
import { calendarEntriesFile } from '../calendarFiles';
import { getCinemaListFile } from '../cinemaFiles';
import { favouritesFile } from '../cinemaFiles';
import { writeFile } from '../files/disk';
import { adConsentFile, languageFile } from '../settingsFiles';
import { readSnapshot } from '../snapshotFiles';
import { filmMarksFile } from '../tuningFiles';
import { plannerStateFile, resultViewFile } from '../tuningFiles';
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
