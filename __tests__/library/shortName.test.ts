import { shortName } from '../../src/components/people/shortName';

test('a drawer goes by the given name, unless two people share it', () => {
  const names = [
    'Dr Madhav Ranade',
    'K. S. Lakshmi',
    'मीरा रानडे',
    'Riya Nair',
    'Riya Menon',
    'A B',
  ];
  const family = names.map((displayName) => ({ displayName }));

  expect(family.map((person) => shortName(person, family))).toEqual([
    'Madhav',
    'Lakshmi',
    'मीरा',
    'Riya Nair',
    'Riya Menon',
    'A B',
  ]);
});
