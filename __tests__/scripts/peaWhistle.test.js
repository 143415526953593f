import { readFileSync } from 'node:fs';
import { whistleFiles } from '../../scripts/peaWhistle';

const samplesOf = (file) =>
  Array.from({ length: file.readUInt32LE(40) / 2 }, (_, index) => file.readInt16LE(44 + 2 * index) / 0x8000);
const shipped = (name) => readFileSync(`assets/sounds/${name}`);
const RATE = shipped('blast.wav').readUInt32LE(24);
const blast = samplesOf(shipped('blast.wav'));

const sum = (values) => values.reduce((total, each) => total + each, 0);
const rms = (samples) => Math.sqrt(sum(samples.map((each) => each * each)) / samples.length);
const steps = (from, to, by) => Array.from({ length: (to - from) / by }, (_, index) => from + index * by);

/** The level of each 2 ms. */
const ENVELOPE_RATE = 500;
function envelope(samples) {
  const size = RATE / ENVELOPE_RATE;
  return steps(0, samples.length, size).map((from) => rms(samples.slice(from, from + size)));
}

/** Goertzel's filter, under a Hann window. */
function spectrum(samples, rate, frequencies) {
  const windowed = samples.map((each, index) => each * Math.sin((Math.PI * index) / samples.length) ** 2);
  return frequencies.map((hz) => {
    const turn = 2 * Math.cos((2 * Math.PI * hz) / rate);
    const [a, b] = windowed.reduce(([last, before], each) => [each + turn * last - before, last], [0, 0]);
    return { hz, power: a * a + b * b - turn * a * b };
  });
}
const strongest = (bins) => bins.reduce((best, bin) => (bin.power > best.power ? bin : best)).hz;

test.each(whistleFiles())('%s is what the script makes, loud and unclipped', (name, made) => {
  const [samples, wanted] = [shipped(name), made].map(samplesOf);
  expect(samples).toHaveLength(wanted.length);
  expect(rms(samples.map((each, index) => each - wanted[index]))).toBeLessThan(1e-4);
  const peak = samples.reduce((most, each) => Math.max(most, Math.abs(each)), 0);
  expect(peak).toBeGreaterThan(0.95);
  expect(peak).toBeLessThan(1);
  expect(20 * Math.log10(rms(samples))).toBeGreaterThan(-7);
});

test('the note is near 3 kHz, with breath around it', () => {
  const bins = spectrum(blast.slice(4000, 8000), RATE, steps(0, RATE / 2, 10));
  const share = (from, to) =>
    sum(bins.map(({ hz, power }) => (hz >= from && hz < to ? power : 0))) /
    sum(bins.map(({ power }) => power));
  expect(Math.abs(strongest(bins) - 3000)).toBeLessThan(150);
  expect(share(2600, 3400)).toBeGreaterThan(0.9);
  // No harmonic lies here, so this is the noise.
  expect(share(3800, 5000)).toBeGreaterThan(0.001);
});

test('the pea trills it 25 to 45 times a second', () => {
  const levels = envelope(blast).slice(50, -50);
  const mean = sum(levels) / levels.length;
  const trill = strongest(
    spectrum(
      levels.map((level) => level - mean),
      ENVELOPE_RATE,
      steps(5, 120, 1),
    ),
  );
  expect(trill).toBeGreaterThan(25);
  expect(trill).toBeLessThan(45);
  expect(Math.min(...levels) / Math.max(...levels)).toBeLessThan(0.65);
});

test.each([
  ['blast.wav', 1],
  ['full-time.wav', 3],
])('%s has %i blasts', (name, count) => {
  const sounding = envelope(samplesOf(shipped(name))).map((level) => level > 0.001);
  expect(sounding.filter((on, index) => on && !sounding[index - 1])).toHaveLength(count);
});
