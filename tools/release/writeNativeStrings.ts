import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { renderNativeStringFiles } from './nativeStrings';

for (const [path, content] of Object.entries(renderNativeStringFiles())) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
