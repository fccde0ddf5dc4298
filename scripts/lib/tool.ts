import { Command } from 'commander';

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function printLine(value: object): void {
  console.log(JSON.stringify(value));
}

/** A command that exits 2 with its usage line when called wrongly, and 1 when it fails. */
class Tool extends Command {
  run(): void {
    this.showHelpAfterError(`usage: ${this.name()} ${this.usage()}`)
      .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : 2))
      .parseAsync()
      .catch((error) => {
        console.error(messageOf(error));
        process.exitCode = 1;
      });
  }
}

export function createTool(script: string): Tool {
  return new Tool(`npm run -s ${script} --`);
}
