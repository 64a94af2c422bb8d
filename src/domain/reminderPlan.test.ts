import { getPeriodSchedule } from './period';
import { planReminders } from './reminderPlan';

const UNCLAIMED_PERIOD = {
  periodId: '2026-09',
  schedule: getPeriodSchedule('2026-09'),
  unclaimedTwd: 200,
};

function listInstants(kind: 'draw' | 'claim', now: string, unclaimedPeriod = UNCLAIMED_PERIOD) {
  return planReminders(new Date(now), [unclaimedPeriod])
    .filter((reminder) => reminder.kind === kind)
    .map(({ date }) => date);
}

describe('planReminders', () => {
  it('plans the next six draws at 09:00 Taiwan time', () => {
    expect(listInstants('draw', '2027-01-08T12:00+08:00')).toEqual(
      ['01', '03', '05', '07', '09', '11'].map((month) => new Date(`2027-${month}-25T09:00+08:00`)),
    );
  });

  it('includes the current draw until 09:00', () => {
    expect(listInstants('draw', '2027-01-25T08:59+08:00')[0]).toEqual(
      new Date('2027-01-25T09:00+08:00'),
    );
  });

  it('replaces the current draw with a later one at 09:00', () => {
    const instants = listInstants('draw', '2027-01-25T09:00+08:00');
    expect(instants).toHaveLength(6);
    expect(instants.at(-1)).toEqual(new Date('2028-01-25T09:00+08:00'));
  });

  it('plans the claim reminder 7 days before claimEnd', () => {
    expect(listInstants('claim', '2027-02-26T08:59+08:00')).toEqual([
      new Date('2027-02-26T09:00+08:00'),
    ]);
  });

  it('follows a claimEnd that the operator moved', () => {
    const schedule = { ...UNCLAIMED_PERIOD.schedule, claimEnd: '2027-03-08' };
    expect(
      listInstants('claim', '2027-01-08T12:00+08:00', { ...UNCLAIMED_PERIOD, schedule }),
    ).toEqual([new Date('2027-03-01T09:00+08:00')]);
  });

  it('omits a claim reminder whose time has passed', () => {
    expect(listInstants('claim', '2027-02-26T09:00+08:00')).toEqual([]);
  });
});
