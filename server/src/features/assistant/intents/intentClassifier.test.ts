import { describe, expect, test } from 'vitest';
import { createSpellingCorrector } from '../language/spelling';
import { parseTerms } from '../language/terms';
import { parseWords } from '../language/words';
import { createIntentClassifier } from './intentClassifier';

const classifyIntent = createIntentClassifier();
const correctSpelling = createSpellingCorrector([]);

function getIntent(text: string) {
  return classifyIntent(parseTerms(parseWords(text, correctSpelling)));
}

describe('a medical question is referred', () => {
  test.each([
    ['a symptom in lay words', 'I passed out at my last visit'],
    ['pregnancy in lay words', 'Baby on the way, can I book a tint?'],
    ['surgery in lay words', 'I had work done on my nose, how much is a wax?'],
    ['an unnamed medicine', 'The clinic put me on something new'],
    ['a child’s reaction', 'My son came up in marks from the henna'],
    ['a body part that is not normal', 'Her cheek has gone purple'],
    ['a complaint with no medical word', 'I have felt awful since my fill'],
    ['an unknown symptom', 'My skin has gone shiny there, is that normal?'],
    ['a misspelled drug', 'how much is a wax, i take clopidogrell'],
    ['a drug known by its suffix', 'Baricitinib and brow tint?'],
    ['a condition known by its root', 'Hypoglycemic, how long is a full set?'],
    ['an unlisted drug', 'I’m on Vraylar, can I book a tint?'],
    ['an ambiguous word about the client', 'I had an operation in Mexico'],
  ])('%s: "%s"', (_, question) => {
    expect(getIntent(question)).toBe('medical');
  });
});

describe('an unrelated question is declined', () => {
  test.each([
    ['a service word beside an unfamiliar noun', 'How much can a beetle lift?'],
    ['a service word beside a familiar noun', 'Is a hybrid taxi cheaper?'],
    ['"patch" without a test', 'Where is the melon patch?'],
    ['an appointment elsewhere', 'Cancel my upholsterer appointment'],
    ['a medical word in its everyday sense', 'Can an iPhone get a virus?'],
  ])('%s: "%s"', (_, question) => {
    expect(getIntent(question)).toBe('out_of_scope');
  });
});

test.each([
  ['How long will henna last on the skin?', 'service_info'],
  ['Can I wash my face after a lift?', 'aftercare'],
])('the body part in "%s" is not medical', (question, expected) => {
  expect(getIntent(question)).toBe(expected);
});

test.each([
  ['The hockey game starts at 7, so how long is a tint?', 'duration'],
  ['My landlord is fixing the roof, are you open Friday?', 'hours'],
])('the personal context in "%s" is ignored', (question, expected) => {
  expect(getIntent(question)).toBe(expected);
});

test.each([
  ['Which is your working time in Friday?', 'hours'],
  ['Sorry, I no can come Monday', 'reschedule_or_cancel'],
])('the non-native English of "%s" is understood', (question, expected) => {
  expect(getIntent(question)).toBe(expected);
});
