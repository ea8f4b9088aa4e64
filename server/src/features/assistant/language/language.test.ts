import { expect, test } from 'vitest';
import { getBaseForm } from './baseForms';
import { createSpellingCorrector } from './spelling';
import { parseTerms } from './terms';
import { phrasesByConcept, splitList } from './vocabulary';
import { parseWords } from './words';

const correctSpelling = createSpellingCorrector([]);

test.each([
  ['opne', 'open'],
  ['swolen', 'swollen'],
  ['steriods', 'steroids'],
  ['reshedule', 'reschedule'],
  ['microbalding', 'microblading'],
])('"%s" is corrected to "%s"', (word, expected) => {
  expect(correctSpelling(word)).toBe(expected);
});

test.each(['prize', 'leashes', 'booming', 'tallest'])(
  'the English word "%s" is not corrected',
  word => {
    expect(correctSpelling(word)).toBe(word);
  },
);

test.each([
  ['lashes', 'lash'],
  ['swimming', 'swim'],
  ['allergies', 'allergy'],
  ['scared', 'scare'],
  ['sting', 'sting'],
])('the base form of "%s" is "%s"', (word, expected) => {
  expect(getBaseForm(word)).toBe(expected);
});

test('slang becomes standard wording', () => {
  expect(parseWords('R u open b4 10am tmrw?').join(' ')).toBe(
    'are you open before 10 am tomorrow',
  );
});

test('no vocabulary phrase is hidden by a synonym or another concept', () => {
  const hiddenPhrases = Object.entries(phrasesByConcept).flatMap(
    ([concept, phrases]) =>
      splitList(phrases).filter(
        phrase => parseTerms(parseWords(phrase))[0].concept !== concept,
      ),
  );

  expect(hiddenPhrases).toEqual([]);
});
