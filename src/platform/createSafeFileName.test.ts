import { createSafeFileName } from './createSafeFileName';

test.each([
  ['Knight v1.2.png', 'Knight v1.2.png'],
  ['騎士 🛡.png', '騎士 🛡.png'],
  ['فارس.png', 'فارس.png'],
  ['../a\\b:c?.png', '_a_b_c_.png'],
  ['100% #1\n.png', '100_ _1.png'],
  ['a\u202egnp.png', 'a_gnp.png'],
  ['a\ud83d.png', 'a_.png'],
  ['....png', 'skin.png'],
  [`${'🛡'.repeat(100)}.png`, `${'🛡'.repeat(60)}.png`],
  ['Héros v1.2!.mcpack', 'heros_v1_2.mcpack'],
  ['騎士.mcpack', 'pack.mcpack'],
])('names %j as %j', (name, expected) => {
  expect(createSafeFileName(name)).toBe(expected);
});
