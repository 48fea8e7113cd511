import { createTestNetworks } from '../../../../tests/support/create-test-catalog';
import { type CatalogFiles, createCatalogFiles } from './catalog-files';
import { createCatalog } from './create-catalog';
import { readBundledCatalog } from './read-bundled-catalog';

const files = createCatalogFiles(
  createTestNetworks({ stops: [{ id: 'kmb-A' }, { id: 'ctb-A' }], routes: [] })
);

const createFileLoader = () =>
  jest.fn((fileName: keyof CatalogFiles) => files[fileName]);

describe('readBundledCatalog', () => {
  it('gives a usable empty catalog without files', () => {
    const catalog = createCatalog(readBundledCatalog(() => undefined));

    expect(catalog.fetchedAtByFeed).toEqual({});
    expect(catalog.getTimetable('kmb-1-out-1')).toBeUndefined();
  });

  it('ignores the files of another version', () => {
    const { feeds } = readBundledCatalog(() => ({
      ...files['catalog.json'],
      version: 0,
    }));

    expect(feeds).toEqual([]);
  });

  it('loads only the feeds in use, and no detail, at start-up', () => {
    const loadFile = createFileLoader();
    const { feeds, details } = readBundledCatalog(loadFile);

    createCatalog({
      feeds: feeds.filter(({ feedId }) => feedId === 'ctb'),
      details,
    });

    expect(loadFile.mock.calls.flat()).toEqual([
      'catalog.json',
      'feed-ctb.json',
    ]);
  });

  it('loads a detail file once', () => {
    const loadFile = createFileLoader();
    const { details } = readBundledCatalog(loadFile);

    details.readShapeCoords('kmb-1-out-1');
    details.readShapeCoords('kmb-2-out-1');

    expect(loadFile.mock.calls.flat()).toEqual(['catalog.json', 'shapes.json']);
  });
});
