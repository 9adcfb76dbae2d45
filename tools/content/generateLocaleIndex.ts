import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { format, resolveConfig } from 'prettier';

const localesDirectory = 'src/data/content/locales';
const outputPath = 'src/data/content/i18n/localeIndex.ts';

function readLanguageName(language: string): string {
  const common = JSON.parse(readFileSync(`${localesDirectory}/${language}/common.json`, 'utf8'));
  return common.languageName;
}

function renderLocaleIndex(): string {
  const languages = readdirSync(localesDirectory).sort();
  const namespaces = readdirSync(`${localesDirectory}/en`)
    .map((fileName) => basename(fileName, '.json'))
    .sort();
  const renderLoaders = (language: string): string =>
    namespaces.map((name) => `${name}: () => import('../locales/${language}/${name}.json')`).join();

  return `// Generated from the locales directory by \`npm run content:index\`.
    ${namespaces.map((name) => `import type ${name} from '../locales/en/${name}.json';`).join('\n')}

    export const LANGUAGES = ${JSON.stringify(languages)} as const;

    export type Language = (typeof LANGUAGES)[number];

    export const LANGUAGE_NAMES: Record<Language, string> = {
      ${languages.map((language) => `${language}: '${readLanguageName(language)}'`).join()}
    };

    export interface Resources {
      ${namespaces.map((name) => `${name}: typeof ${name};`).join('\n')}
    }

    export type Namespace = keyof Resources;

    export const NAMESPACES: Namespace[] = ${JSON.stringify(namespaces)};

    export const localeLoaders: Record<Language, Record<Namespace, () => Promise<{ default: object }>>> = {
      ${languages.map((language) => `${language}: {${renderLoaders(language)}}`).join()}
    };`;
}

async function generateLocaleIndex(): Promise<void> {
  const options = { ...(await resolveConfig(outputPath)), filepath: outputPath };
  writeFileSync(outputPath, await format(renderLocaleIndex(), options));
}

void generateLocaleIndex();
