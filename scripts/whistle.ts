// Writes the whistle's sounds into assets/sounds.
import { writeFileSync } from 'node:fs';
import { whistleFiles } from './peaWhistle';

for (const [name, bytes] of whistleFiles()) writeFileSync(`assets/sounds/${name}`, bytes);
