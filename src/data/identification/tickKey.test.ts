import { GENERA } from '../sightings/contract/genera';
import { matchGenera } from './tickKey';

test('"can’t tell" excludes nothing', () => {
  expect(matchGenera([null, null, null, null])).toEqual({ genera: [...GENERA], isExact: true });
});

test.each([
  [['shieldPlain', 'mouthpartsLong', 'legsPlain', 'sizeSmall'], ['Ixodes']],
  [['shieldMarbled', 'mouthpartsShort', null, null], ['Dermacentor']],
  [['shieldSpot', null, null, null], ['Amblyomma']],
  [['shieldPlain', 'mouthpartsFlared', null, null], ['Haemaphysalis']],
  [['shieldPlain', 'mouthpartsLong', 'legsBanded', 'sizeLarge'], ['Hyalomma']],
  [
    ['shieldPlain', 'mouthpartsShort', 'legsPlain', 'sizeSmall'],
    ['Rhipicephalus', 'Haemaphysalis'],
  ],
])('%j leaves %j', (answers, genera) => {
  expect(matchGenera(answers)).toEqual({ genera, isExact: true });
});

test('contradictory answers leave the closest genera', () => {
  expect(matchGenera(['shieldPlain', 'mouthpartsLong', 'legsPlain', 'sizeLarge'])).toEqual({
    genera: ['Ixodes', 'Amblyomma', 'Hyalomma'],
    isExact: false,
  });
});
