import type { Payload } from '@domain/notices';

export type PushSender = { send(userId: string, payload: Payload): Promise<void> };

export type Clock = () => number;

/** What an entry point hands to the functions. */
export type Dependencies = {
  push: PushSender;
  now: Clock;
  /** Folders whose subfolders are imported areas. */
  dataFolders: string[];
};
