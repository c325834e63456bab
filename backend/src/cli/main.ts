import { DEFAULT_PROFILE } from '@dishvane/core';
import { resolveProfile } from '@dishvane/food-analysis/profile';
import { Command, Option } from 'commander';

import { printDishRows } from './dishCommand';
import { readProfileFile, UsageError } from './inputFiles';

interface Flags {
  json?: boolean;
  batch?: boolean;
  profile?: string;
  dishes?: string;
}

const EXAMPLES = `
Examples:
  npm run --silent analyze -- dev/sample-menus/thai-kitchen.jpg
  npm run --silent analyze -- --json --profile profile.json page-1.jpg page-2.jpg
  npm run --silent analyze -- --json --batch lunch.pdf dinner.html

profile.json holds any profile fields: {"dietStyle": "vegan", "allergens": ["peanuts"]}`;

async function runCommand(inputs: string[], flags: Flags): Promise<void> {
  const hasInputs = inputs.length > 0;
  if (hasInputs === (flags.dishes !== undefined)) {
    throw new UsageError('Give either inputs or --dishes FILE. --help shows examples.');
  }
  const profile = flags.profile ? await readProfileFile(flags.profile) : DEFAULT_PROFILE;
  const options = { isJson: flags.json ?? false, profile: resolveProfile(profile) };
  if (flags.dishes !== undefined) return printDishRows(flags.dishes, options);
  // Dish rows do not need the libraries and models that read a menu.
  const { printBatch, printMenu } = await import('./menuCommands');
  await (flags.batch ? printBatch : printMenu)(inputs, options);
}

// A reader such as `head` may close the pipe before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

const command = new Command('npm run --silent analyze --')
  .description('Read a menu and score its dishes. Needs no database.')
  .argument('[inputs...]', '1 to 4 images, or one PDF, HTML file or URL')
  .option('--json', 'print JSON instead of a table')
  .option('--profile <file>', 'JSON file with profile fields; the premium options apply')
  .option('--batch', 'treat each input as one menu and print one result per input')
  .addOption(
    new Option(
      '--dishes <file>',
      'analyze JSON Lines rows of id, name, description, section and language'
    ).conflicts('batch')
  )
  .addHelpText('after', EXAMPLES)
  .action(runCommand);

await command.parseAsync().catch((error: unknown) => {
  if (!(error instanceof UsageError)) throw error;
  command.error(error.message, { exitCode: 2 });
});
