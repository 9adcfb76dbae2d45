import { writeFileSync } from 'node:fs';

import { creditsPath, renderCredits } from './credits';
import { buildBundle, listLinkedLibraries, platforms } from './reactNativeCli';

const modulePaths = platforms.flatMap((platform) => buildBundle(platform));
writeFileSync(creditsPath, renderCredits(modulePaths, listLinkedLibraries()));
