import { scalePoints } from './chartGeometry';

const getOrdinates = (values: number[], minRange?: number) =>
  scalePoints(values, 100, 100, 0, minRange).map((point) => point.y);

describe('scalePoints', () => {
  it('fills the height with the range of the values', () => {
    expect(getOrdinates([10, 12, 11])).toEqual([100, 0, 50]);
  });

  it('centres equal values', () => {
    expect(getOrdinates([5, 5])).toEqual([50, 50]);
  });

  it('centres values whose range is below minRange', () => {
    expect(getOrdinates([10, 12], 8)).toEqual([62.5, 37.5]);
  });
});
