import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export type Supervisor = {
  /** Aborts as soon as everything is to stop. */
  signal: AbortSignal;
  /** Starts a process whose end, for any reason, stops all the others. */
  start: (name: string, command: string, args: string[], options: SpawnOptions) => ChildProcess;
  /** Sends each process one SIGTERM. Only the first call counts. */
  stop: (failure?: Error) => void;
  /** Settles once every process is gone, with the failure that stopped them if there was one. */
  finished: Promise<Error | undefined>;
};

export function createSupervisor(): Supervisor {
  const stopping = new AbortController();
  const { signal } = stopping;
  const exits: Promise<unknown>[] = [];
  let firstFailure: Error | undefined;

  const stop: Supervisor['stop'] = (failure) => {
    if (signal.aborted) return;
    firstFailure = failure;
    stopping.abort();
  };

  const start: Supervisor['start'] = (name, command, args, options) => {
    signal.throwIfAborted();
    const child = spawn(command, args, { ...options, signal });
    child.on('error', (error) => stop(new Error(`${name} could not start: ${error.message}`)));
    child.on('exit', (code, killedBy) => {
      const cause = code === null ? String(killedBy) : `exit code ${code}`;
      stop(code === 0 ? undefined : new Error(`${name} stopped with ${cause}.`));
    });
    // One that could not start has no id, and never exits.
    if (child.pid) exits.push(new Promise((resolve) => child.on('exit', resolve)));
    return child;
  };

  const finished = once(signal, 'abort')
    .then(() => Promise.all(exits))
    .then(() => firstFailure);

  return { signal, start, stop, finished };
}
