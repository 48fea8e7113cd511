import { array, string } from 'yup';

import { createFakeStorage } from '../../../dev/storage.fake';
import { createStoredValue } from './stored-value';

function createFixture() {
  const storage = createFakeStorage();
  const onUnreadable = jest.fn();
  const storedValue = createStoredValue(
    storage,
    { key: 'names', version: 1, schema: array(string().defined()).required() },
    onUnreadable
  );
  const getBackups = () =>
    [...storage.items]
      .filter(([key]) => key.startsWith('names.backup.'))
      .map(([, text]) => text);
  return { storage, storedValue, onUnreadable, getBackups };
}

it('reads back what it wrote', async () => {
  const { storedValue } = createFixture();
  await storedValue.write(['返工']);
  expect((await storedValue.read())._unsafeUnwrap()).toEqual(['返工']);
});

it('reads undefined when nothing is stored', async () => {
  const { storedValue } = createFixture();
  expect((await storedValue.read())._unsafeUnwrap()).toBeUndefined();
});

describe.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a schema mismatch', '{"version":1,"value":[1]}'],
  ['an unknown version', '{"version":2,"value":[]}'],
])('with %s', (_description, text) => {
  it('keeps the text under a backup key', async () => {
    const { storage, storedValue, getBackups } = createFixture();
    storage.items.set('names', text);
    await storedValue.read();
    expect(getBackups()).toEqual([text]);
  });

  it('reports the value as unreadable', async () => {
    const { storage, storedValue, onUnreadable } = createFixture();
    storage.items.set('names', text);
    await storedValue.read();
    expect(onUnreadable).toHaveBeenCalledWith(
      expect.objectContaining({ kind: 'unreadable', key: 'names' })
    );
  });
});

it('makes a failed backup before the next write', async () => {
  const { storage, storedValue, getBackups } = createFixture();
  storage.items.set('names', 'corrupt');
  storage.isFull = true;
  await storedValue.read();
  storage.isFull = false;
  await storedValue.write(['Work']);
  expect(getBackups()).toEqual(['corrupt']);
});

it('returns writeFailed when storage is full', async () => {
  const { storage, storedValue } = createFixture();
  storage.isFull = true;
  const result = await storedValue.write(['Work']);
  expect(result._unsafeUnwrapErr().kind).toBe('writeFailed');
});

it('removes backups with the value', async () => {
  const { storage, storedValue } = createFixture();
  storage.items.set('names', 'corrupt');
  await storedValue.read();
  await storedValue.remove();
  expect(storage.items.size).toBe(0);
});
