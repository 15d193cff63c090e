import { existsSync, readFileSync } from 'node:fs';

import { CHAIN_NAMES, CHAINS } from '@cinema/showtimes';
import { assemble, disassemble, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { decode } from 'html-entities';

import { SAMPLE_CINEMAS } from '../../../../server/sample/cinemas';
import { inventCinema } from '../../../../testing/timetables';
import { searchCinemas } from '../cinemaSearch';
import { createScorer } from '../createScorer';
import { toKeys } from '../spelling';

const RECORDED = '../shared/chains';

/** What the field holds after each key of a Korean keyboard: ㄱ, 거, 건, 건ㄷ, 건대, 건댕, 건대이… */
function listStages(text) {
  return [...text.matchAll(/[가-힣]+|./gu)].flatMap(({ 0: run, index }) => {
    const keys = [...disassemble(run)];
    return keys.map((_, count) => text.slice(0, index) + assemble(keys.slice(0, count + 1)));
  });
}

// The scorer is asked itself, since the search forgives a last key that matches nothing.
function listLosingStages(cinema) {
  const { name, nameEn = '', region } = cinema;
  const chain = CHAIN_NAMES[cinema.chain].ko;
  const initials = name.replace(/[가-힣]/g, (syllable) => getChoseong(syllable));
  return [`${name}점`, `${name}역`, name + chain, `${chain} ${name}`, `${region} ${name}`, initials, nameEn]
    .flatMap(listStages)
    .filter((stage) => createScorer(stage.split(' ').map(toKeys))(cinema) < 0);
}

function expectToBeFound(cinemas) {
  expect(cinemas.flatMap(listLosingStages)).toEqual([]);
  const firsts = cinemas.map(({ name }) => toKeys(searchCinemas(cinemas, name).named[0].name));
  expect(firsts).toEqual(cinemas.map(({ name }) => toKeys(name)));
}

test('the keyboard of these tests composes as a real one does', () => {
  expect(listStages('일산 W과').join()).toBe('ㅇ,이,일,잀,일사,일산,일산 ,일산 W,일산 Wㄱ,일산 W고,일산 W과');
});

test('no key loses a sample branch, and its whole name puts it first', () => {
  expectToBeFound(CHAINS.flatMap((chain) => SAMPLE_CINEMAS[chain].map((cinema) => ({ ...cinema, chain }))));
});

test('no key loses a branch, whatever its name', () => {
  const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));
  const unit = fc.oneof({ arbitrary: syllable, weight: 5 }, fc.constantFrom(...'AK1 ()&'));
  const name = fc.string({ unit, minLength: 2, maxLength: 8 }).filter((text) => /[가-힣]{2}/.test(text));
  fc.assert(
    fc.property(fc.constantFrom(...CHAINS), name, (chain, name) => {
      expect(listLosingStages(inventCinema(chain, '1', name, 'Somewhere'))).toEqual([]);
    }),
    { seed: 12, numRuns: 200 },
  );
});

// The recordings are the chains' data, and are kept outside the project.
(existsSync(RECORDED) ? test : test.skip)('no key loses a recorded branch', () => {
  const read = (file) => JSON.parse(readFileSync(`${RECORDED}/${file}`, 'utf8').trim());
  const lotte = read('lotte-cinemas-2020-04.json')
    .Cinemas.Cinemas.Items.filter((row) => row.DivisionCode === 1)
    .map((row) => inventCinema('B', `${row.CinemaID}`, row.CinemaNameKR, row.CinemaNameUS));
  const megabox = read('megabox-showings-and-cinemas-0059-2025-08-28.json').areaBrchList.map((row) =>
    inventCinema('C', row.brchNo, decode(row.brchNm), decode(row.brchEngNm)),
  );
  expect([lotte.length, megabox.length]).toEqual([130, 122]);
  expectToBeFound([...lotte, ...megabox]);
});
