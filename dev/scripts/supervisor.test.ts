import { createSupervisor } from './supervisor';

const FOREVER = 'setInterval(() => {}, 1000)';

const startNode = (supervisor, name, code) =>
  supervisor.start(name, process.execPath, ['-e', code], { stdio: 'ignore' });

test('stopping ends every process', async () => {
  const supervisor = createSupervisor();
  const children = ['One', 'Other'].map((name) => startNode(supervisor, name, FOREVER));

  supervisor.stop();
  await supervisor.finished;

  expect(children.map(({ signalCode }) => signalCode)).toEqual(['SIGTERM', 'SIGTERM']);
});

test('being stopped is not a failure', async () => {
  const supervisor = createSupervisor();
  startNode(supervisor, 'Steady', FOREVER);

  supervisor.stop();

  expect(await supervisor.finished).toBeUndefined();
});

test.each([0, 3])('a process that exits with %i takes the others with it', async (code) => {
  const supervisor = createSupervisor();
  const steady = startNode(supervisor, 'Steady', FOREVER);

  startNode(supervisor, 'Brief', `process.exit(${code})`);
  await supervisor.finished;

  expect(steady.signalCode).toBe('SIGTERM');
});

test('the failure names the process that caused it', async () => {
  const supervisor = createSupervisor();
  startNode(supervisor, 'Steady', FOREVER);

  startNode(supervisor, 'Brief', 'process.exit(3)');

  expect((await supervisor.finished).message).toBe('Brief stopped with exit code 3.');
});

test('a command that does not exist is a failure', async () => {
  const supervisor = createSupervisor();

  supervisor.start('Ghost', 'no-such-command', [], {});

  expect((await supervisor.finished).message).toMatch(/^Ghost could not start/);
});

test('nothing starts after a stop', () => {
  const supervisor = createSupervisor();

  supervisor.stop();

  expect(() => startNode(supervisor, 'Late', FOREVER)).toThrow('aborted');
});
