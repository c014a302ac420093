import { expect, test } from 'vitest';
import { recall, remember } from './inputs';

const phone = (id, label = 'Phone') => ({ id, label, type: 'phone' });

test('answers are recalled by label and type, and two fields with one label stay apart', () => {
  const memory = remember({}, [phone('a'), phone('b')], { a: '111111', b: '222222' });
  const otherCourse = [phone('x', 'PHONE'), { ...phone('y'), type: 'text' }, phone('z')];
  expect(recall(memory, otherCourse)).toEqual({ x: '111111', y: '', z: '222222' });
});
