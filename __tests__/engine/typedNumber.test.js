import * as fc from 'fast-check';
import { profileSchema } from '@/engine/profile';
import { playerValuesSchema } from '@/engine/roster';
import { SCAN_TESTS, scanValuesSchema } from '@/engine/scans/scanTests';
import { readTypedNumber } from '@/engine/typedNumber';
import { forAll } from '../support/property';

const FORMS = [
  [
    scanValuesSchema,
    { date: '2027-03-01', sprint10m: '2', agility: '12', juggles: '5', heightCm: '', note: '' },
  ],
  [
    playerValuesSchema('2027-03-01'),
    { name: 'Noor', birthYear: '2016', shirtNumber: '', position: 'ANY', isKeeper: false, photoUri: '' },
  ],
  [profileSchema, { name: 'Sam', photoUri: '', paceMetres: '0.8' }],
];

function typeInto(field, text) {
  const [schema, sound] = FORMS.find(([, values]) => field in values);
  return schema.safeParse({ ...sound, [field]: text });
}

test.each(['2,35', '2.35', ' 2.35 s'])('case Scans: a sprint typed as "%s" is 2.35', (text) => {
  expect(typeInto('sprint10m', text).data.sprint10m).toBe(2.35);
});

test.each([
  ['sprint10m', '235', /sprint in seconds/],
  ['heightCm', '1,42', /height in whole centimetres/],
])('case Scans: %s "%s" gets a message that names the field and its unit', (field, text, message) => {
  expect(typeInto(field, text).error.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(message) },
  ]);
});

test.each([
  ['agility', '12, 5\u00A0SEC.', 12.5],
  ['sprint10m', '2.349', 2.35],
  ['juggles', '0', 0],
  ['juggles', '12x', 12],
  ['heightCm', '142CM', 142],
  ['heightCm', '1,42 m', 142],
  ['heightCm', '  ', undefined],
  ['birthYear', ' 2016 ', 2016],
  ['shirtNumber', '#07', 7],
  ['shirtNumber', '', undefined],
  ['paceMetres', ',75', 0.75],
  ['paceMetres', '75 cm', 0.75],
])('%s typed as "%s" is %s', (field, text, value) => {
  expect(typeInto(field, text).data[field]).toBe(value);
});

test.each([
  ...['', '.', 's', '-2', '2 35', '2:35', '2.3.5', '2e0', '2 cm', '2 constructor'].map((text) => [
    'sprint10m',
    text,
  ]),
  ...['', '1,000', '2.5', '0x10'].map((text) => ['juggles', text]),
  ['birthYear', '16'],
  ['birthYear', '2027'],
  ['shirtNumber', '100'],
  ['paceMetres', '80'],
])('%s typed as "%s" is refused on that field', (field, text) => {
  expect(typeInto(field, text).error.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(/^Enter .+, from [\d.]+ to [\d.]+\.$/) },
  ]);
});

test('every value in range reads the same however it is spaced, separated and cased', () => {
  const space = fc.constantFrom('', ' ', '\u00A0 ');
  forAll(
    fc.integer({ min: 100, max: 1000 }),
    fc.constantFrom(',', '.'),
    space,
    fc.constantFrom('', 's', 'S', 'Sec', 'seconds'),
    (hundredths, mark, gap, unit) => {
      const text = gap + (hundredths / 100).toFixed(2).replace('.', mark) + gap + unit;
      expect(readTypedNumber(text, SCAN_TESTS.sprint10m.rule)).toBe(hundredths / 100);
    },
  );
});

test('whatever is typed gives a number that can be stored, or none', () => {
  forAll(fc.string({ unit: fc.constantFrom(...'0129., -#cme'), maxLength: 6 }), (text) => {
    const height = readTypedNumber(text, SCAN_TESTS.heightCm.rule);
    expect(height === undefined || (Number.isInteger(height) && height >= 80 && height <= 220)).toBe(true);
  });
});
