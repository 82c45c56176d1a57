import { getSeriesValue, resampleSeries } from './evenSeries';

describe('resampleSeries', () => {
  test('averages the samples nearest to each point', () => {
    expect(resampleSeries([0, 1, 9, 10], [100, 200, 300, 500], 2).values).toEqual([150, 400]);
  });

  test('interpolates between sparse samples', () => {
    expect(resampleSeries([0, 100], [10, 30], 3).values).toEqual([10, 20, 30]);
  });

  test('keeps a run of missing samples as a gap', () => {
    const series = resampleSeries([0, 1, 9, 10, 19, 20], [5, 5, NaN, NaN, 7, 7], 3);

    expect(series.values).toEqual([5, NaN, 7]);
  });

  test('gives a constant series for samples at a single x', () => {
    expect(resampleSeries([4, 4], [8, 8], 3).values).toEqual([8, 8, 8]);
  });
});

describe('getSeriesValue', () => {
  const series = { startX: 100, endX: 300, values: [0, 10, 40] };

  test('interpolates between points', () => {
    expect(getSeriesValue(series, 250)).toBe(25);
  });

  test('clamps to the last point', () => {
    expect(getSeriesValue(series, 900)).toBe(40);
  });
});
