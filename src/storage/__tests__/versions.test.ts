import { File } from 'expo-file-system';
import * as z from 'zod/mini';

import { DEFAULT_STATE } from '@/lib/models';

import { DATE, inventPlan, OLD_TOWN, RIVERSIDE, showing } from '../../../testing/timetables';
import { getSavedPlanFile, readSavedPlans } from '../archiveFiles';
import { listFiles, readFile } from '../files/disk';
import { joinBy } from '../files/fileFormat';
import { defineJsonFile } from '../files/jsonFile';
import { plannerStateFile } from '../tuningFiles';

const addOne = (numbers) => numbers.map((number) => number + 1);
const double = (numbers) => numbers.map((number) => number * 2);

/** One file, as the releases with these migrations define it. */
const defineRelease = (...migrations) =>
  defineJsonFile('numbers', {
    topic: 'settings',
    schema: z.array(z.int()),
    migrations,
    join: joinBy(String),
  });

const defineFirstVersion = (name) => defineJsonFile(name, { topic: 'settings', schema: z.unknown() });

test('a file goes through the migrations that it has not had, in order and once', () => {
  defineRelease().save([1]);
  expect(defineRelease(addOne, double).read()).toEqual([4]);
  defineRelease(addOne).save([1]);
  expect(defineRelease(addOne, double).read()).toEqual([2]);
  defineRelease(addOne, double).save([1]);
  expect(defineRelease(addOne, double).read()).toEqual([1]);
});

test('a file that cannot be migrated is kept aside whole', () => {
  defineFirstVersion('numbers').save('no list');
  expect(defineRelease(addOne).read()).toBeNull();
  expect(listFiles().map((name) => JSON.parse(readFile(name)).data)).toEqual(['no list', 'no list']);
});

test('a file set aside as newer comes back once a release can read it', () => {
  defineRelease(addOne, double).save([7]);
  expect(defineRelease().read()).toBeNull();
  expect(defineRelease(addOne).read()).toBeNull();
  expect(defineRelease(addOne, double).read()).toEqual([7]);
  expect(listFiles().sort()).toEqual(['numbers.a.json', 'numbers.b.json']);
});

test('it is joined with what the older release saved since, and only once', () => {
  const [older, newer] = [defineRelease(), defineRelease(addOne)];
  newer.save([7, 2]);
  older.save([1, 4]);
  expect(newer.read()).toEqual([7, 2, 5]);
  newer.save([]);
  expect(newer.read()).toEqual([]);
});

test('what two older releases set aside in turn all comes back', () => {
  const same = (numbers) => numbers;
  jest.spyOn(Date, 'now').mockReturnValue(1);
  defineRelease(same, same).save([3]);
  defineRelease(same).save([2]);
  Date.now.mockReturnValue(2);
  defineRelease().save([1]);
  expect(defineRelease(same, same).read()).toEqual([3, 2, 1]);
});

test('a file that could not be read for a moment is not lost to the next save', () => {
  const file = defineRelease();
  file.save([1]);
  jest.spyOn(File.prototype, 'textSync').mockImplementation(() => {
    throw new Error('the device is locked');
  });
  expect(file.read()).toBeNull();
  jest.restoreAllMocks();
  file.save([2]);
  expect(file.read()).toEqual([1, 2]);
});

test('after a spell on the first version, steering returns beside the later settings', () => {
  plannerStateFile.save({ ...DEFAULT_STATE, date: DATE, cinema: RIVERSIDE, finishBy: 1380 });
  defineFirstVersion('planner-state').save({ ...DEFAULT_STATE, date: DATE, cinema: OLD_TOWN });
  expect(plannerStateFile.read()).toMatchObject({ cinema: OLD_TOWN, finishBy: 1380 });
});

test('a plan that was set aside returns to the archive, and stays deleted once deleted', () => {
  const showings = [showing('X', '10:00-12:00'), showing('Y', '12:20-14:00')];
  const plan = { ...inventPlan(...showings), id: 'p', savedAt: new Date().toISOString() };
  getSavedPlanFile('p').save(plan);
  expect(defineFirstVersion('plan.p').read()).toBeNull();
  expect(readSavedPlans()).toEqual([plan]);
  getSavedPlanFile('p').delete();
  expect(readSavedPlans()).toEqual([]);
});
