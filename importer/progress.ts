import { Presets, SingleBar } from 'cli-progress';

/** Told how far a step has come, from 0 to 1. */
export type Progress = (step: string, share: number) => void;

/** Draws a bar on standard error while `work` runs, if that is a terminal. */
export async function withProgressBar<Result>(
  work: (progress: Progress) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    { format: '{bar} {percentage}% {step}', clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  bar.start(1, 0, { step: 'Starting' });
  try {
    return await work((step, share) => bar.update(share, { step }));
  } finally {
    bar.stop();
  }
}
