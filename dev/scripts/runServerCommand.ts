import { createServerCommand } from '../django/serverCommands';
import { runCommand } from '../tools/commands';
import { runScript } from '../tools/runScript';

runScript(() => runCommand(createServerCommand(process.argv.slice(2))));
