import { loadBundledCatalog } from '../../scripts/support/load-catalog';
import { describeMapRendering } from '../support/describe-map-rendering';

const { bundledCatalog, source } = loadBundledCatalog();

it('runs on the built network', () => {
  expect(source).toBe('built');
});

describeMapRendering(() => bundledCatalog);
