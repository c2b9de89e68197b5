import { Command } from 'commander';

import {
  runAddCommand,
  runApproveCommand,
  runListCommand,
  runRemoveCommand,
  runUpdateCommand,
} from './commands';
import { runImportCommand } from './runImportCommand';
import { openDatabase } from '../database/openDatabase';
import { createLibraryRepository, type LibraryRepository } from '../library/libraryRepository';
import { readDatabaseUrl } from '../settings';

/** The database opens only once a command runs, so that help and usage errors need none. */
function createAction<Arguments extends unknown[]>(
  runCommand: (repository: LibraryRepository, ...commandArguments: Arguments) => Promise<void>,
): (...commandArguments: Arguments) => Promise<void> {
  return async (...commandArguments) => {
    const database = await openDatabase(readDatabaseUrl());
    try {
      await runCommand(createLibraryRepository(database), ...commandArguments);
    } finally {
      await database.close();
    }
  };
}

export function createProgram(): Command {
  const program = new Command('npm run library --').description(
    'Curate the skin library in the PostgreSQL database at DATABASE_URL.',
  );
  program
    .command('add <file>')
    .description('add a 64x64 or 64x32 PNG and approve it')
    .option('--title <title>', 'the title (default: the file name)')
    .option('--tags <tags>', 'comma-separated tags')
    .option('--model <model>', 'classic or slim (default: detected)')
    .option('--pending', 'keep the skin hidden until it is approved')
    .action(createAction(runAddCommand));
  program
    .command('import <directory>')
    .description('add the items in index.json as approved, and other PNGs as pending')
    .action(createAction(runImportCommand));
  program
    .command('list')
    .description('print id, status, model, title and tags, separated by tabs')
    .option('--pending', 'only the skins that await approval')
    .action(createAction(runListCommand));
  program
    .command('approve <id...>')
    .description('publish pending skins')
    .action(createAction(runApproveCommand));
  program
    .command('update <id>')
    .description('change the title, tags or model of a skin')
    .option('--title <title>', 'the new title')
    .option('--tags <tags>', 'comma-separated tags that replace the current ones')
    .option('--model <model>', 'classic or slim')
    .action(createAction(runUpdateCommand));
  program
    .command('remove <id...>')
    .description('delete skins')
    .action(createAction(runRemoveCommand));
  return program;
}
