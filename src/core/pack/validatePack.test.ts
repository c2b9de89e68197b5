import { createEntryNameAllocator } from './packText';
import { validatePack } from './validatePack';
import { createMcpackFixture } from '../../../test/packFixtures';

const DUPLICATE_MESSAGE = 'Another skin already has this name';

test('requires a name, a creator and an entry, but no description', () => {
  expect(validatePack({ name: '', creator: ' \n', description: '', entries: [] })).toEqual({
    fields: {
      name: 'Enter a pack name',
      creator: 'Enter a creator name',
      entries: 'Add at least one skin',
    },
    entryNames: {},
  });
});

test('a name that would be written as nothing is missing, not a duplicate', () => {
  const { entryNames } = validatePack(createMcpackFixture(['', '§a', '\u200b']));
  expect(Object.values(entryNames)).toEqual(Array(3).fill('Enter a skin name'));
});

test('lengths count code points', () => {
  const createPack = (nameLength, descriptionLength) => ({
    ...createMcpackFixture(['🐉'.repeat(nameLength)]),
    name: ` §a${'🐉'.repeat(nameLength)} `,
    creator: 'e\u0301'.repeat(nameLength),
    description: '🐉'.repeat(descriptionLength),
  });
  const expectedMessage = 'Use 32 characters or fewer';

  expect(validatePack(createPack(32, 200))).toBeNull();
  expect(validatePack(createPack(33, 201))).toEqual({
    fields: {
      name: expectedMessage,
      creator: expectedMessage,
      description: 'Use 200 characters or fewer',
    },
    entryNames: { 0: expectedMessage },
  });
});

test.each([
  ['Knight', 'Knight'],
  ['Red Knight', ' red  KNIGHT '],
  ['Zoé', 'Zoe\u0301'],
  ['Knight', '§cKnight'],
  ['100%', '100％'],
])('%j and %j are duplicates', (firstName, secondName) => {
  expect(validatePack(createMcpackFixture([firstName, 'Archer', secondName]))).toEqual({
    fields: {},
    entryNames: { 2: DUPLICATE_MESSAGE },
  });
});

test('reports duplicates together with other errors', () => {
  expect(validatePack({ ...createMcpackFixture(['A', '', 'A', 'A']), name: '' })).toEqual({
    fields: { name: 'Enter a pack name' },
    entryNames: { 1: 'Enter a skin name', 2: DUPLICATE_MESSAGE, 3: DUPLICATE_MESSAGE },
  });
});

test('allocated names are shortened and unique', () => {
  const allocateName = createEntryNameAllocator(['Knight', 'Knight 2']);
  expect(['knight', ' ', 'x'.repeat(40), 'x'.repeat(41)].map(allocateName)).toEqual([
    'knight 3',
    'Skin',
    'x'.repeat(32),
    `${'x'.repeat(30)} 2`,
  ]);
});
