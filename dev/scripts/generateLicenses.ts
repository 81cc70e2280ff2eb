import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { sortBy } from 'es-toolkit';
import { getProjectLicenses } from 'generate-license-file';

import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY } from '../tools/paths';
import { listBundledModules, PLATFORMS } from '../tools/releaseBundles';
import { runScript } from '../tools/runScript';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/generated/licenses.json');
const PACKAGE_NAME_PATTERN = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** The direct dependencies and all bundled packages. This leaves out Expo's build tools. */
function getShippedPackageNames(): Set<string> {
  const bundledNames = PLATFORMS.flatMap(listBundledModules).flatMap(
    (modulePath) => PACKAGE_NAME_PATTERN.exec(modulePath)?.[1] ?? [],
  );
  return new Set([...Object.keys(dependencies), ...bundledNames]);
}

/** Joins hard-wrapped lines, so that a paragraph wraps to the width of the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

runScript(async () => {
  const shippedNames = getShippedPackageNames();
  const licenses = await getProjectLicenses(path.join(PROJECT_DIRECTORY, 'package.json'), {
    omitVersions: true,
  });
  const entries = licenses
    .map((license) => ({
      packages: [...new Set(license.dependencies)].filter((name) => shippedNames.has(name)).sort(),
      text: unwrapParagraphs([license.content, ...license.notices].join('\n\n')),
    }))
    .filter((entry) => entry.packages.length > 0);
  const sortedEntries = sortBy(entries, [(entry) => entry.packages[0]]);
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(sortedEntries, null, 2)}\n`);
});
