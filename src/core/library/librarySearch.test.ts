import { createSearchIndex, searchLibrary } from './librarySearch';
import { createLibrarySkin } from '../../../test/libraryFixtures';

const searchIndex = createSearchIndex([
  createLibrarySkin('squire', { title: 'Squire', tags: ['fantasy', 'knight'] }),
  createLibrarySkin('knight', { title: 'Ember  Knight', tags: ['Fantasy', 'fantasy', 'armor'] }),
  createLibrarySkin('chef', { title: "Café Chef's Hat", tags: ['métier'] }),
  createLibrarySkin('ninja', { title: 'ニンジャ 🥷', tags: ['dark fantasy'] }),
  createLibrarySkin('robot', { title: 'Robot (v2.0)' }),
]);

function searchIds(searchText, tagKey = null) {
  return searchLibrary(searchIndex, { searchText, tagKey }).map(({ id }) => id);
}

test.each([
  ['', ['squire', 'knight', 'chef', 'ninja', 'robot']],
  [' \u3000\t', ['squire', 'knight', 'chef', 'ninja', 'robot']],
  ['EMB', ['knight']],
  ['  ember \u00a0 knight ', ['knight']],
  ['knight ember', ['knight']],
  ['ember armor', ['knight']],
  ['#armor, #fantasy', ['knight']],
  ['cafe', ['chef']],
  ['CAFE\u0301', ['chef']],
  ['metier', ['chef']],
  ['chef’s', ['chef']],
  ['röbot', ['robot']],
  ['ｒｏｂｏｔ', ['robot']],
  ['(v2.0)', ['robot']],
  ['ﾆﾝｼﾞｬ', ['ninja']],
  ['🥷', ['ninja']],
  ['.*', []],
  ['ember robot', []],
])('searchText %j matches %j', (searchText, expectedIds) => {
  expect(searchIds(searchText)).toEqual(expectedIds);
});

test('title matches precede tag matches', () => {
  expect(searchIds('knight')).toEqual(['knight', 'squire']);
});

test('tagKey matches whole tags and combines with searchText', () => {
  expect(searchIds('', 'fantasy')).toEqual(['squire', 'knight']);
  expect(searchIds('squ', 'fantasy')).toEqual(['squire']);
  expect(searchIds('robot', 'fantasy')).toEqual([]);
});

test('tags merge their spellings, count a skin once, and sort by frequency and then key', () => {
  expect(searchIndex.tags.map(({ label, skinCount }) => [label, skinCount])).toEqual([
    ['fantasy', 2],
    ['armor', 1],
    ['dark fantasy', 1],
    ['knight', 1],
    ['métier', 1],
  ]);
});
