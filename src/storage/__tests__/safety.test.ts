import { File } from 'expo-file-system';
import { createStore } from 'jotai';

import { savedPlansAtom, savePlanAtom } from '@/atoms/archive/savedPlans';
import { toastAtom } from '@/atoms/toast';

import { inventPlan, showing } from '../../../testing/timetables';
import { getSavedPlanFile, readSavedPlans } from '../archiveFiles';
import { listFiles, readFile, writeFile } from '../files/disk';
import { listenForProblems } from '../files/problems';
import { languageFile } from '../settingsFiles';

const { write } = File.prototype;
const planOf = (film) => inventPlan(showing(film, '10:00-12:00'), showing('Y', '12:20-14:00'));

/** The numbered write stops part-way, and nothing after it reaches the disk. */
function cutPowerAt(step, share) {
  let writes = 0;
  jest.spyOn(File.prototype, 'delete').mockImplementation(() => {});
  jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
    if (++writes < step) return write.call(this, text);
    if (writes === step && share !== null) write.call(this, text.slice(0, text.length * share));
    throw new Error('power cut');
  });
}

test.each([
  [1, null, 'ko'],
  [1, 0, 'ko'],
  [1, 0.5, 'ko'],
  [1, 1, 'en'],
  [2, null, 'en'],
  [2, 0, 'en'],
  [2, 0.5, 'en'],
])('a cut in write %i at %p leaves %s, also after a second cut', (step, share, expected) => {
  languageFile.save('ko');
  cutPowerAt(step, share);
  const failures = [];
  for (const language of ['en', 'ko']) {
    try {
      languageFile.save(language);
    } catch {
      failures.push(language);
    }
    jest.restoreAllMocks();
    cutPowerAt(1, 0.5);
  }
  jest.restoreAllMocks();
  expect(failures).toEqual(step === 1 ? ['en', 'ko'] : ['ko']);
  expect(languageFile.read()).toBe(expected);
});

test('a full disk loses no plan and never says saved', () => {
  const store = createStore();
  store.set(savePlanAtom, planOf('A'));
  jest.spyOn(File.prototype, 'write').mockImplementation(function () {
    write.call(this, '');
    throw new Error('no space left');
  });
  store.set(savePlanAtom, planOf('B'));
  expect(store.get(toastAtom).key).toBe('storage.writeFailed');
  expect(store.get(savedPlansAtom)).toHaveLength(1);
  expect(readSavedPlans()).toEqual(store.get(savedPlansAtom));
});

test.each([0, 1])('damage to copy %i of a plan is kept aside, reported and mended', async (copy) => {
  createStore().set(savePlanAtom, planOf('A'));
  writeFile(listFiles()[copy], 'damage');
  const problems = [];
  const stop = listenForProblems((problem) => problems.push(problem));
  expect(readSavedPlans()).toMatchObject([planOf('A')]);
  await new Promise((resolve) => setTimeout(resolve));
  stop();
  expect(problems).toContainEqual({ topic: 'archive', cause: 'restored' });
  expect(listFiles().map(readFile)).toContain('damage');
  expect(listFiles()).toHaveLength(3);
});

test('a file that an editor began with a byte-order mark reads whole', () => {
  languageFile.save('ko');

  // The in-memory disk drops the mark by itself, which Android does not.
  const text = readFile('language.a.json');
  jest.spyOn(File.prototype, 'textSync').mockReturnValue(`\ufeff${text}`);
  expect(languageFile.read()).toBe('ko');
});

test('a file of a newer version is never overwritten', () => {
  writeFile('language.a.json', '{"version":2}');
  languageFile.save('ko');
  expect(listFiles().map(readFile)).toContain('{"version":2}');
});

test('the 201st plan is refused and evicts nothing', () => {
  const store = createStore();
  const savedAt = new Date().toISOString();
  for (let id = 0; id < 199; id++)
    getSavedPlanFile(`${id}`).save({ ...planOf(`F${id}`), id: `${id}`, savedAt });
  store.set(savePlanAtom, planOf('last'));
  store.set(savePlanAtom, planOf('one too many'));
  expect(store.get(toastAtom).key).toBe('archive.full');
  expect(readSavedPlans()).toHaveLength(200);
});
