import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import drizzleConfig from '../../drizzle.config';
import { createServerCommand, getDatabaseUrl } from '../django/serverCommands';
import { runCommand, STDERR_ONLY } from '../tools/commands';
import { LEGAL_TEXT_PATH, serializeLegalText } from '../tools/legalText';
import { createTemporaryDirectory } from '../tools/paths';
import { runScript } from '../tools/runScript';

async function checkOpenApiFile(): Promise<void> {
  using directory = createTemporaryDirectory();
  const generatedPath = path.join(directory.path, 'openapi.yaml');
  await runCommand(
    createServerCommand(['python', 'manage.py', 'spectacular', '--file', generatedPath]),
  );
  if (readFileSync(generatedPath, 'utf8') !== readFileSync('server/openapi.yaml', 'utf8')) {
    throw new Error('server/openapi.yaml is out of date. Run `npm run generate:api`.');
  }
}

async function checkDjangoMigrations(): Promise<void> {
  const commandLine = ['python', 'manage.py', 'makemigrations', '--check', '--dry-run'];
  // The command reads the migration history, and the development database may not exist yet.
  await runCommand(createServerCommand(commandLine, { DATABASE_URL: getDatabaseUrl('postgres') }));
}

async function checkSqliteMigrations(): Promise<void> {
  using directory = createTemporaryDirectory();
  cpSync(drizzleConfig.out!, directory.path, { recursive: true });
  // drizzle-kit resolves --out against the working directory, even if it is absolute.
  const outputPath = path.relative('.', directory.path);
  await runCommand(
    {
      file: 'drizzle-kit',
      arguments: [
        'generate',
        '--dialect=sqlite',
        `--schema=${drizzleConfig.schema}`,
        `--out=${outputPath}`,
      ],
    },
    STDERR_ONLY,
  );
  if (readdirSync(directory.path).length !== readdirSync(drizzleConfig.out!).length) {
    throw new Error('The SQLite schema lacks a migration. Run `npm run generate:migration`.');
  }
}

function checkLegalText(): void {
  if (readFileSync(LEGAL_TEXT_PATH, 'utf8') !== serializeLegalText()) {
    throw new Error("The server's legal text is out of date. Run `npm run generate:legal-text`.");
  }
}

runScript(async () => {
  checkLegalText();
  await checkOpenApiFile();
  await checkDjangoMigrations();
  await checkSqliteMigrations();
});
