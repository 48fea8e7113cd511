import fc from 'fast-check';

import { getMapFrame, type MapFrameInput } from './map-frame';

const INPUT: MapFrameInput = {
  screenHeight: 800,
  controlsBottom: 100,
  footerHeight: 80,
  sheetRatio: 0.5,
  hasMapButton: false,
};

const inputArbitrary = fc.record({
  screenHeight: fc.integer({ min: 480, max: 960 }),
  controlsBottom: fc.integer({ min: 60, max: 160 }),
  footerHeight: fc.integer({ min: 0, max: 180 }),
  sheetRatio: fc.double({ min: 0.2, max: 0.9, noNaN: true }),
  hasMapButton: fc.boolean(),
});

it('keeps the focus clear of the controls and the sheet', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { padding, collapsedHeight } = getMapFrame(input);

      expect(padding.top).toBeGreaterThan(input.controlsBottom);
      expect(padding.bottom + input.footerHeight).toBeGreaterThan(
        collapsedHeight
      );
    }),
    { seed: 1 }
  );
});

it('leaves room to fit a line, however tall the sheet asks to be', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { padding } = getMapFrame(input);
      const mapHeight = input.screenHeight - input.footerHeight;

      expect(mapHeight - padding.top - padding.bottom).toBeGreaterThanOrEqual(
        32
      );
    }),
    { seed: 1 }
  );
});

it('does not move the sheet when the footer grows', () => {
  expect(getMapFrame({ ...INPUT, footerHeight: 150 }).collapsedHeight).toBe(
    400
  );
});

it('leaves the attribution visible above the expanded sheet', () => {
  expect(getMapFrame(INPUT).expandedHeight).toBe(800 - 100 - 32);
});
