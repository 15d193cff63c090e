import { putInDocuments } from '../../../testing/deviceDisk';
import { getSavedPlanFile } from '../archiveFiles';
import { calendarEntriesFile } from '../calendarFiles';
import { favouritesFile, getCinemaListFile } from '../cinemaFiles';
import { adConsentFile, languageFile } from '../settingsFiles';
import { readSnapshot } from '../snapshotFiles';
import { filmMarksFile, plannerStateFile, resultViewFile } from '../tuningFiles';
import stored from './version1/files.json';

const NO_STEERING = {
  finishBy: null,
  lunch: false,
  dinner: false,
  mealMin: 40,
  minSeats: 0,
  skipSpecialHalls: false,
};

// The sample is what the first release wrote. Never edit it: later releases have to open it.
test.each([
  ['planner-state', plannerStateFile.read, NO_STEERING],
  ['result-view', resultViewFile.read],
  ['language', languageFile.read],
  ['ad-consent', adConsentFile.read],
  ['favourites', favouritesFile.read],
  ['film-marks', filmMarksFile.read],
  ['calendar-events', calendarEntriesFile.read],
  ['plan.p1', getSavedPlanFile('p1').read, { meals: [], seatsReadAt: null }],
  ['cinemas.A', getCinemaListFile('A').read],
  [
    'snapshot.2027-01-09.A-1',
    () => readSnapshot('2027-01-09.A-1'),
    { unconfirmedIds: [], isWithdrawn: false },
  ],
])('%s opens whole', (name, read, added = null) => {
  putInDocuments(`${name}.a.json`, stored[name]);
  expect(read()).toEqual(added ? { ...stored[name].data, ...added } : stored[name].data);
});
