// A referee's pea whistle, as 16-bit mono WAV files. The same code always gives the same sound.
import { lotFor } from '@/engine/chance';

const RATE = 32_000;
const PEAK = 0.97;
/** The chamber's note, where the ear is keenest and a phone's speaker is loudest. */
const PITCH_HZ = 3000;
/** The pea's laps a second. Each time it passes the mouth, the note dips in pitch and level. */
const TRILL_HZ = 36;
const BREATH = 0.2;
const ATTACK_S = 0.018;
const RELEASE_S = 0.06;
const GAP_S = 0.14;

/** The seconds of each blast in each file. */
const CALLS = { 'blast.wav': [0.75], 'full-time.wav': [0.42, 0.42, 1.2] };

function blast(seconds: number, noise: () => number): number[] {
  let [tone, lap, wobble, low, band] = [0, 0, 0, 0, 0];
  const tuning = 2 * Math.sin((Math.PI * PITCH_HZ) / RATE);
  return Array.from({ length: Math.round(seconds * RATE) }, (_, sample) => {
    const time = sample / RATE;
    const pressure = Math.min(1, time / ATTACK_S, (seconds - time) / RELEASE_S);
    // The pea needs a moment to get going, and never laps quite evenly.
    wobble += (noise() - wobble) * 0.002;
    lap += (2 * Math.PI * TRILL_HZ * (1 - 0.3 * Math.exp(-time / 0.05) + 4 * wobble)) / RATE;
    const pea = (0.5 - 0.5 * Math.cos(lap)) ** 2;
    tone += (2 * Math.PI * PITCH_HZ * (0.95 + 0.07 * pressure - 0.075 * pea)) / RATE;
    const note = Math.sin(tone) + 0.1 * Math.sin(2 * tone) + 0.04 * Math.sin(3 * tone);
    // Breath is noise through a wide band around the note.
    low += tuning * band;
    band += tuning * (noise() - low - 0.9 * band);
    return Math.tanh(1.3 * pressure * ((1 - 0.62 * pea) * note + BREATH * band));
  });
}

function wav(samples: readonly number[]): Buffer {
  const file = Buffer.alloc(44 + 2 * samples.length);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Mono
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(2 * RATE, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  const gain = (PEAK * 0x7fff) / samples.reduce((peak, each) => Math.max(peak, Math.abs(each)), 0);
  samples.forEach((each, index) => file.writeInt16LE(Math.round(each * gain), 44 + 2 * index));
  return file;
}

/** Each file's name and bytes. */
export function whistleFiles(): [string, Buffer][] {
  let draw = 0;
  const noise = (): number => 2 * lotFor(draw++, 'breath') - 1;
  const gap = new Array<number>(Math.round(GAP_S * RATE)).fill(0);
  return Object.entries(CALLS).map(([name, blasts]) => [
    name,
    wav(blasts.flatMap((seconds, index) => [...(index ? gap : []), ...blast(seconds, noise)])),
  ]);
}
