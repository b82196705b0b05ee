import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPictureRows, getAspectRatio } from '@/utils/picture-rows';

const arbitraryPictures = (edge) =>
  fc.array(fc.record({ width: fc.integer(edge), height: fc.integer(edge) }), { maxLength: 10 });

test('every picture has one cell, in order', () => {
  const property = fc.property(arbitraryPictures({ min: 1, max: 2048 }), (pictures) => {
    const cells = buildPictureRows(pictures, false).flatMap((row) => row.cells);
    expect(cells).toMatchObject(pictures.map((picture, index) => ({ picture, index })));
  });
  fc.assert(property, { seed: 5 });
});

test('expanded rows crop no picture with an aspect ratio from 1:2 to 2:1', () => {
  const property = fc.property(arbitraryPictures({ min: 1024, max: 2048 }), (pictures) => {
    const cellRatios = buildPictureRows(pictures, true).flatMap(({ aspectRatio, cells }) =>
      cells.map(({ widthShare }) => aspectRatio * widthShare),
    );
    expect(cellRatios).toEqual(pictures.map(({ width, height }) => expect.closeTo(width / height)));
  });
  fc.assert(property, { seed: 5 });
});

test('a very tall picture is cropped to 4:5 on a card', () => {
  expect(buildPictureRows([{ width: 10, height: 2048 }], false)[0].aspectRatio).toBe(0.8);
});

test('a video of unknown dimensions is square', () => {
  expect(getAspectRatio({ width: 0, height: 0 }, false)).toBe(1);
});
