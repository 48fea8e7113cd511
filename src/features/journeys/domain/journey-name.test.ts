import fc from 'fast-check';

import {
  countNameCharacters,
  createUniqueName,
  findNameError,
} from './journey-name';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('findNameError', () => {
  it.each(['', '   ', '\u3000', '\n\t', '\u200B'])(
    'refuses the blank name %j',
    (name) => {
      expect(findNameError(name)).toBe('nameEmpty');
    }
  );

  it.each(['a', '家', '𣾷', '🇭🇰', FAMILY_EMOJI, 'e\u0301'])(
    'accepts 30 of %s',
    (character) => {
      expect(findNameError(character.repeat(30))).toBeNull();
    }
  );

  it.each(['a', '家', FAMILY_EMOJI])('refuses 31 of %s', (character) => {
    expect(findNameError(character.repeat(31))).toBe('nameTooLong');
  });

  it('does not count the spaces around a name', () => {
    expect(findNameError(` ${'a'.repeat(30)} `)).toBeNull();
  });

  it('refuses one character with thousands of combining marks', () => {
    expect(findNameError(`a${'\u0301'.repeat(5_000)}`)).toBe('nameTooLong');
  });
});

describe('createUniqueName', () => {
  it('keeps a free name as plain text', () => {
    expect(createUniqueName('<b>{{x}}</b> %s', ['Work'])).toBe(
      '<b>{{x}}</b> %s'
    );
  });

  it('collapses whitespace', () => {
    expect(createUniqueName(' To\u3000\n work ', [])).toBe('To work');
  });

  it('takes the next free suffix', () => {
    expect(createUniqueName('Work', ['Work', 'Work (2)', 'Work (4)'])).toBe(
      'Work (3)'
    );
  });

  it('replaces a suffix instead of adding a second', () => {
    expect(createUniqueName('Work (2)', ['Work', 'Work (2)'])).toBe('Work (3)');
  });

  it.each(['work 1', 'WORK  1', 'Ｗｏｒｋ １'])(
    'treats %s as a duplicate of "Work 1"',
    (name) => {
      expect(createUniqueName(name, ['Work 1'])).toMatch(/ \(2\)$/);
    }
  );

  it('shortens a name by whole characters to fit the suffix', () => {
    const name = FAMILY_EMOJI.repeat(30);

    expect(createUniqueName(name, [name])).toBe(
      `${FAMILY_EMOJI.repeat(26)} (2)`
    );
  });

  it('gives distinct names of at most 30 characters to any number of copies', () => {
    const nameArbitrary = fc
      .string({ unit: 'grapheme', minLength: 1, maxLength: 30 })
      .filter((name) => findNameError(name) === null);

    fc.assert(
      fc.property(nameArbitrary, (name) => {
        const names: string[] = [];
        while (names.length < 12) names.push(createUniqueName(name, names));

        expect(new Set(names).size).toBe(12);
        expect(Math.max(...names.map(countNameCharacters))).toBeLessThanOrEqual(
          30
        );
      }),
      { seed: 30 }
    );
  });
});
