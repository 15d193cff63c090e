import { getSavedPlanFile } from '../archiveFiles';
import { calendarEntriesFile } from '../calendarFiles';
import { favouritesFile, getCinemaListFile } from '../cinemaFiles';
import { writeFile } from '../files/disk';
import { adConsentFile, languageFile } from '../settingsFiles';
import { readSnapshot } from '../snapshotFiles';
import {
  filmMarksFile,
  filmVersionsFile,
  onlyMustSeesFile,
  pinsFile,
  plannerStateFile,
  resultViewFile,
} from '../tuningFiles';
import stored from './version2/files.json';

const READERS = {
  'ad-consent': adConsentFile.read,
  'calendar-events': calendarEntriesFile.read,
  'cinemas.A': getCinemaListFile('A').read,
  favourites: favouritesFile.read,
  'film-marks': filmMarksFile.read,
  'film-versions': filmVersionsFile.read,
  language: languageFile.read,
  'only-must-sees': onlyMustSeesFile.read,
  pins: pinsFile.read,
  'plan.p1': getSavedPlanFile('p1').read,
  'planner-state': plannerStateFile.read,
  'result-view': resultViewFile.read,
  'snapshot.2027-01-09.A-1': () => readSnapshot('2027-01-09.A-1'),
};

// The sample is what release 1.1 wrote. Never edit it: later releases have to open it.
test.each(Object.keys(stored))('%s opens whole', (name) => {
  writeFile(`${name}.a.json`, JSON.stringify(stored[name]));
  expect(READERS[name]()).toEqual(stored[name].data);
});
