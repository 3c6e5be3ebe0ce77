import { ImportError } from './import-error';
import { withProgressBar } from './progress';
import { runImport } from './run-import';

/** The operator's input, or the system's refusal, such as a full disk. Anything else is a bug. */
function isForOperator(error: unknown): error is Error {
  return error instanceof ImportError || (error instanceof Error && 'syscall' in error);
}

withProgressBar((progress) => runImport(process.argv.slice(2), progress)).then(
  console.log,
  (error: unknown) => {
    console.error(isForOperator(error) ? error.message : error);
    process.exitCode = 1;
  },
);
