import fc from 'fast-check';
import { memoryPages } from '../../cli/node/pages';
import { SEEDED } from '../support/arbitraries';

const hash = fc.constantFrom('a'.repeat(64), '0f'.repeat(32), 'ab'.repeat(8), null);
const result = fc.record(
  {
    path: fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('ab', 'AB', 'abc', '\ud800')),
    status: fc.constantFrom('match', 'differ'),
    leftHash: hash,
    rightHash: hash,
    leftSize: fc.option(fc.maxSafeNat()),
    note: fc.option(fc.record({ kind: fc.constant('moved'), path: fc.string() })),
    readAt: fc.double({ noNaN: true })
  },
  { requiredKeys: ['path', 'status', 'leftHash', 'rightHash', 'leftSize', 'note'] }
);

test('pages come back as they were put, early or late, each log apart', async () => {
  const page = fc.array(result, { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(page, page, fc.constantFrom(0, 5000), async (first, second, number) => {
      const pages = memoryPages();
      pages.put('job/1', number, first);
      pages.put('job/2', number, second);
      expect(await pages.get('job/1', number)).toEqual(first);
      expect(await pages.get('job/2', number)).toEqual(second);
      expect(await pages.get('job/2', number + 1)).toBeNull();
    }),
    { ...SEEDED, numRuns: 500 }
  );
});
