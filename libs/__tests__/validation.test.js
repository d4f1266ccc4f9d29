import { projectInput } from '@/test/data';

import { enforce, projectRules } from '../validation';

const check = (fields) => enforce(projectRules, projectInput(fields));

test.each(['name', 'clientName', 'categoryName', 'notes'])(
  'a %s far past its limit is refused without being normalised',
  (field) => {
    const normalize = jest.spyOn(String.prototype, 'normalize');
    expect(() => check({ [field]: `a${'\u0301\u0323'.repeat(40_000)}` })).toThrow(
      /can be at most \d+ characters; this is far more$/,
    );
    const longest = Math.max(...normalize.mock.contexts.map((text) => text.length));
    normalize.mockRestore();
    expect(longest).toBeLessThan(100);
  },
);

test.each(['x', '😀', 'e\u0301', 'ᾂ'.normalize('NFD'), '한'.normalize('NFD')])(
  '"%s" is one character, up to the limit and past it',
  (character) => {
    expect(check({ name: character.repeat(100) }).name).toBe(character.repeat(100));
    expect(() => check({ name: character.repeat(101) })).toThrow('Name can be at most 100');
  },
);

test('spaces that cleaning removes are not counted', () => {
  expect(check({ name: `Logo${' '.repeat(9000)}v2` }).name).toBe('Logo v2');
});
