import { hasPhrase, togglePhrase } from './notePhrases';

test('a phrase becomes the whole of an empty note', () => {
  expect(togglePhrase('', 'New noise')).toBe('New noise');
});

test('a phrase follows typed text', () => {
  expect(togglePhrase('Since Monday ', 'New noise')).toBe('Since Monday, New noise');
});

test('a second toggle removes the phrase and keeps typed text', () => {
  expect(togglePhrase('Cold, wet, New noise, at idle', 'New noise')).toBe('Cold, wet, at idle');
});

test('a phrase inside a typed sentence is not selected', () => {
  expect(hasPhrase('New noise from the left wheel', 'New noise')).toBe(false);
});
