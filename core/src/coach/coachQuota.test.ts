import { computeCoachQuota, countQuestion, refundQuestion, type CoachUsage } from './coachQuota';

const JANUARY_USAGE: CoachUsage = {
  month: '2027-01',
  monthCount: 5,
  day: '2027-01-31',
  dayCount: 2,
};
const END_OF_JANUARY = new Date('2027-01-31T23:59:59.999Z');
const START_OF_FEBRUARY = new Date('2027-02-01T00:00:00.000Z');

test('a free user who has asked five questions has none left until the next UTC month', () => {
  expect(computeCoachQuota(JANUARY_USAGE, false, END_OF_JANUARY)).toEqual({
    plan: 'free',
    limit: 5,
    remainingCount: 0,
    resetsAt: '2027-02-01T00:00:00.000Z',
  });
});

test('a new month restores the free questions', () => {
  expect(computeCoachQuota(JANUARY_USAGE, false, START_OF_FEBRUARY).remainingCount).toBe(5);
});

test('a premium user is limited by the day, not the month', () => {
  const usage = { ...JANUARY_USAGE, day: '2027-01-10' };

  expect(computeCoachQuota(usage, true, new Date('2027-01-10T12:00:00Z'))).toEqual({
    plan: 'premium',
    limit: 30,
    remainingCount: 28,
    resetsAt: '2027-01-11T00:00:00.000Z',
  });
});

test('a former subscriber who asked more than five has zero left, not fewer', () => {
  const usage = { ...JANUARY_USAGE, monthCount: 40 };

  expect(computeCoachQuota(usage, false, END_OF_JANUARY).remainingCount).toBe(0);
});

test('a refund undoes the count', () => {
  const usage = countQuestion(JANUARY_USAGE, END_OF_JANUARY);

  expect(refundQuestion(usage, END_OF_JANUARY)).toEqual(JANUARY_USAGE);
});

test('refunding a question of last month leaves this month as it is', () => {
  const usage = countQuestion(JANUARY_USAGE, START_OF_FEBRUARY);

  expect(refundQuestion(usage, END_OF_JANUARY)).toMatchObject({ monthCount: 1, dayCount: 1 });
});
