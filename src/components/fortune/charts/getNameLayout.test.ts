import { getNameLayout } from './getNameLayout';

function createCharacters(name: string) {
  return [...name].map((character) => ({ character, strokeCount: 5 }));
}

it('brackets the last family character and the first given character as 人格', () => {
  const { spans } = getNameLayout({
    familyName: createCharacters('佐々木'),
    givenName: createCharacters('花子'),
  });

  expect(spans).toEqual({
    heaven: { firstIndex: 0, lastIndex: 2 },
    person: { firstIndex: 2, lastIndex: 3 },
    earth: { firstIndex: 3, lastIndex: 4 },
    outer: { firstIndex: 0, lastIndex: 4 },
  });
});

it('puts the added stroke of a one-character name at the outer end', () => {
  const { rows } = getNameLayout({ familyName: createCharacters('林'), givenName: createCharacters('愛') });

  expect(rows.map(({ character }) => character)).toEqual([null, '林', '愛', null]);
});
