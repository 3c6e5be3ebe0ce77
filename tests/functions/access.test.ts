import { newPerson } from '../support/people';
import { planWith } from '../support/plans';
import { refusalOf } from '../support/refusals';

const inputs = {
  updatePlan: { title: 'Mine now' },
  previewNewTime: { scheduledFor: '2030-01-01T20:00' },
  setWaitFor: { waitFor: 3 },
  goOnWithout: { userIds: [] },
  removeMember: { userId: 'someone' },
  inviteFriends: { userIds: ['someone'] },
};
const forOrganizer = [
  'updatePlan',
  'previewNewTime',
  'setWaitFor',
  'goOnWithout',
  'removeMember',
  'closePlan',
  'deletePlan',
];
const forMembers = ['inviteFriends', 'remindMembers', 'startNewRound'];
const whileOpen = [
  'updatePlan',
  'previewNewTime',
  'setWaitFor',
  'goOnWithout',
  'inviteFriends',
  'remindMembers',
];

const attempt = (person, name, plan) =>
  refusalOf(person.call(name, { planId: plan.id, ...inputs[name] }));

test.each(forOrganizer)('%s is refused to a member who is not the organizer', async (name) => {
  const { plan, theo } = await planWith(2);
  expect(await attempt(theo, name, plan)).toBe('not-organizer');
});

test.each([...forOrganizer, ...forMembers])(
  '%s does not tell an outsider whether the plan exists',
  async (name) => {
    const { plan } = await planWith(1);
    const noor = await newPerson('Noor');
    expect(await attempt(noor, name, plan)).toBe('not-a-member');
    expect(await attempt(noor, name, { id: 'missing' })).toBe('not-a-member');
  },
);

test.each(whileOpen)('%s is refused once the plan is closed', async (name) => {
  const { plan, maya } = await planWith(1);
  await maya.call('closePlan', { planId: plan.id });
  expect(await attempt(maya, name, plan)).toBe('plan-ended');
});
