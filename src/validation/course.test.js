import { expect, test } from 'vitest';
import { sampleCourse } from '../../dev/sampleData.js';
import { check } from './check';
import { courseInputSchema } from './course';

test.each([
  [{ name: '😀'.repeat(60), trainer: '', durationMin: '15' }, undefined],
  [{ durationMin: ' 300 ', recipient: '' }, undefined],
  [{ name: ' ' }, { name: 'required' }],
  [
    { name: 'a'.repeat(61), trainer: 'a'.repeat(61) },
    { name: 'name_too_long', trainer: 'name_too_long' },
  ],
  ...['14', '301', '', '60.5', 'long'].map((durationMin) => [
    { durationMin },
    { durationMin: 'invalid_duration' },
  ]),
  [{ startTime: '24:00' }, { startTime: 'invalid_time' }],
  [{ date: '' }, { date: 'invalid_date' }],
  [{ recipient: 'office' }, { recipient: 'invalid_email' }],
  [{ fields: [] }, { fields: 'required' }],
])('a course with %j', (changes, problems) => {
  expect(check(courseInputSchema, sampleCourse(changes)).fields).toEqual(problems);
});
