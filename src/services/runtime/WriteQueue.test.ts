import { WriteQueue } from './WriteQueue';

let queue: WriteQueue;
let writtenValues: string[];
let isFailing: boolean;

beforeEach(() => {
  writtenValues = [];
  queue = new WriteQueue((nextIsFailing) => (isFailing = nextIsFailing));
});

function enqueueValue(key: string, value: string, failureCount = 0) {
  let attemptCount = 0;
  queue.enqueueWrite(key, async () => {
    attemptCount += 1;
    if (attemptCount <= failureCount) throw new Error('disk I/O error');
    writtenValues.push(value);
  });
}

it('replaces a waiting write with a later one of the same key', async () => {
  enqueueValue('a', 'a1');
  enqueueValue('b', 'b1');
  enqueueValue('c', 'c1');
  enqueueValue('b', 'b2');
  await queue.waitUntilSettled();
  expect(writtenValues).toEqual(['a1', 'c1', 'b2']);
});

it('runs a write that has the key of the running one', async () => {
  enqueueValue('a', 'a1');
  enqueueValue('a', 'a2');
  await queue.waitUntilSettled();
  expect(writtenValues).toEqual(['a1', 'a2']);
});

it('continues after the failure of a write that was already replaced', async () => {
  enqueueValue('a', 'a1', 1);
  enqueueValue('a', 'a2');
  await queue.waitUntilSettled();
  expect({ writtenValues, isFailing }).toEqual({ writtenValues: ['a2'], isFailing: false });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    enqueueValue('a', 'a1', 1);
    enqueueValue('b', 'b1');
    await queue.waitUntilSettled();
  });

  it('blocks the later writes', () => {
    expect({ writtenValues, isFailing }).toEqual({ writtenValues: [], isFailing: true });
  });

  it('resumes in order at a retry', async () => {
    queue.retryWrites();
    await queue.waitUntilSettled();
    expect({ writtenValues, isFailing }).toEqual({ writtenValues: ['a1', 'b1'], isFailing: false });
  });

  it('drops every write at a discard', async () => {
    queue.discardWrites();
    await queue.waitUntilSettled();
    expect({ writtenValues, isFailing }).toEqual({ writtenValues: [], isFailing: false });
  });
});
