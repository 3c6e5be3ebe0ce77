import { join, newPlan, readPlan, swipe } from '../../dev/emulators/planning';
import { newPerson } from './people';

export * from '../../dev/emulators/planning';

const CAST = ['Maya', 'Theo', 'Jun', 'Priya'];

/** Maya organizes. Theo, Jun and Priya join in that order, then guests, up to `size` members. */
export async function planWith(size, choices = {}) {
  const members = [];
  // The Functions emulator starts a process for each concurrent call, so in turn is quicker.
  while (members.length < size) {
    members.push(await newPerson(CAST[members.length] ?? `Guest ${members.length + 1}`));
  }
  const [maya, theo, jun, priya] = members;
  const plan = await newPlan(maya, choices);
  await join(plan, ...members.slice(1));
  return { plan: await readPlan(maya, plan), members, maya, theo, jun, priya };
}

export async function allPassEverything(people, plan) {
  for (const person of people) await swipe(person, plan, 'pass', ...plan.placeIds);
}
