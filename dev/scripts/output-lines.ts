import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

/** Hands over each line that a process prints to its piped streams. */
export function onEachLine(child: ChildProcess, listener: (line: string) => void): void {
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on('line', listener);
  }
}
