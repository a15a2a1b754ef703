import { memoizeBounded } from './boundedCache';

it('computes a cached key once', () => {
  const compute = jest.fn((key: number) => key * 2);
  const getDouble = memoizeBounded(2, compute);

  expect([getDouble(0), getDouble(0)]).toEqual([0, 0]);
  expect(compute).toHaveBeenCalledTimes(1);
});

it('evicts the oldest key when full', () => {
  const compute = jest.fn((key: number) => key * 2);

  [1, 2, 3, 2, 1].forEach(memoizeBounded(2, compute));

  expect(compute.mock.calls.flat()).toEqual([1, 2, 3, 1]);
});
