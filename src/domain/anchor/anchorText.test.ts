import { describeEndedAlarm } from './anchorText';

const ENDED_ALARM = {
  startedAtMs: new Date(2027, 0, 10, 3, 12).getTime(),
  endedAtMs: new Date(2027, 0, 10, 3, 20).getTime(),
  maximumDistanceM: 71.6,
};

it('says when a drift alarm happened and how far the boat went', () => {
  expect(describeEndedAlarm({ ...ENDED_ALARM, cause: 'drift' })).toEqual({
    title: 'The alarm went off at 03:12',
    body: 'The boat went 72 m from the anchor. The alarm ended at 03:20.',
  });
});

it('says when GPS was lost and where the boat was afterwards', () => {
  expect(describeEndedAlarm({ ...ENDED_ALARM, cause: 'gpsLost' })).toEqual({
    title: 'GPS was lost at 03:12',
    body: 'It came back at 03:20, with the boat 72 m from the anchor.',
  });
});
