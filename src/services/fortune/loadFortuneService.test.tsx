jest.mock('@/domain/fortune', () => {
  throw new Error('The fortune domain was evaluated');
});

it.each(['@/components/fortune/FortuneTeaser', '@/services/fortune/appleFortuneWriter', '@/store/openStore'])(
  'evaluates %s without the fortune domain',
  (modulePath) => {
    expect(() => require(modulePath)).not.toThrow();
  },
);

it('cannot evaluate the fortune service without the fortune domain', () => {
  expect(() => require('@/services/fortune')).toThrow('The fortune domain was evaluated');
});
