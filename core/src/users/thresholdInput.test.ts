import { formatThresholdInput, formatThresholdRange, parseThresholdInput } from './thresholdInput';

test.each(['72,5', ' 72.5 ', '72.5 kg', '72,50KG', '７２.５'])(
  'reads the weight %j as 72.5 kg',
  (text) => {
    expect(parseThresholdInput('weightKg', text, 'metric')).toEqual({ value: 72.5 });
  },
);

test('converts a weight in pounds', () => {
  expect(parseThresholdInput('weightKg', '160', 'imperial')).toEqual({ value: 72.57 });
});

test.each(['', 'heavy', '72.5.1', '-70', '1e2', '160 lb'])(
  'refuses the metric weight %j',
  (text) => {
    expect(parseThresholdInput('weightKg', text, 'metric')).toEqual({ problem: 'format' });
  },
);

test('reports an FTP outside its range', () => {
  expect(parseThresholdInput('ftpW', '2500', 'metric')).toEqual({ problem: 'range' });
});

test('reads an empty optional field as no value', () => {
  expect(parseThresholdInput('ftpW', '  ', 'metric')).toEqual({ value: null });
});

test.each(['4:30', ' 04:30 ', `4'30"`])('reads the pace %j as 270 s per km', (text) => {
  expect(parseThresholdInput('thresholdPaceSecPerKm', text, 'metric')).toEqual({ value: 270 });
});

test('converts a pace per mile', () => {
  expect(parseThresholdInput('thresholdPaceSecPerKm', '8:03', 'imperial')).toEqual({ value: 300 });
});

test.each(['4.30', '4:75', '430'])('refuses the ambiguous pace %j', (text) => {
  expect(parseThresholdInput('thresholdPaceSecPerKm', text, 'metric')).toEqual({
    problem: 'format',
  });
});

test('shows a stored weight as the pounds that were typed', () => {
  expect(formatThresholdInput('weightKg', 72.57, 'imperial')).toBe('160');
});

test('states a weight range in pounds whose ends are both accepted', () => {
  expect(formatThresholdRange('weightKg', 'imperial')).toEqual({ min: '56', max: '551' });
});
