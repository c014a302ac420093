import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cutIntoChunks } from './format';

test('chunks always hold everyone in order, and one edit writes at most two', () => {
  const edit = fc.record({ at: fc.nat(), remove: fc.nat(1), add: fc.nat(1) });
  fc.assert(
    fc.property(fc.nat(200), fc.array(edit, { maxLength: 30 }), (size, edits) => {
      const people = Array.from({ length: size }, () => ({}));
      const save = (chunks) => chunks.map((chunk) => ({ id: 'saved', ...chunk }));
      let stored = save(cutIntoChunks(people, []));
      for (const { at, remove, add } of edits) {
        people.splice(at % (people.length + 1), remove, ...(add ? [{}] : []));
        const chunks = cutIntoChunks(people, stored);
        const listed = chunks.flatMap((chunk) => chunk.people);
        expect(listed.length === people.length && listed.every((p, i) => p === people[i])).toBe(
          true,
        );
        expect(chunks.filter(({ id }) => !id).length).toBeLessThanOrEqual(2);
        stored = save(chunks);
      }
    }),
  );
});
