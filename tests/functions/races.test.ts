import { races } from '../../dev/stress/races';
import { runRace, warmUp } from '../../dev/stress/run-race';
import '../support/admin';

beforeAll(() => warmUp(2));

// `npm run stress` runs the same races hundreds of times. Each rejects on a wrong result.
test.each(races)(
  '$name',
  (race) => expect(runRace(race)).resolves.toMatch(/open|matched|closed/),
  180_000,
);
