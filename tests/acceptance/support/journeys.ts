// Several taps that many tests begin with.
import { swipe } from '../../support/plans';
import { see, tap, type } from './hands';
import { openDeck } from './phone';
import { townPlan } from './town';

export async function reachTypesStep() {
  await tap('New plan');
  await tap('Use my current location');
  await see('Around Old Harbour');
  await tap('Next');
}

export async function reachRadiusStep(kind = 'Restaurants') {
  await reachTypesStep();
  await tap(kind);
  await tap('Next');
}

export async function reachTimeStep(kind) {
  await reachRadiusStep(kind);
  await tap('Next');
}

export async function reachTitleStep() {
  await reachTimeStep();
  await tap('Next');
}

export async function enterCode(text) {
  await tap('Join with code');
  await type('Plan code', text);
  await tap('Find plan');
}

/** Picks a destructive option from the plan's menu, and confirms it. */
export async function confirmPlanOption(label) {
  await tap('Plan options');
  await tap(label);
  await tap(label);
}

/** Opens Maya's deck at that place, or for `null` at the first. */
export async function openCard(placeId, choices, services) {
  const group = await townPlan(2, choices);
  const { plan, maya, cards } = group;
  const position = placeId ? plan.placeIds.indexOf(placeId) : 0;
  if (position > 0) await swipe(maya, plan, 'pass', ...plan.placeIds.slice(0, position));
  const phone = await openDeck(maya, plan, services);
  await see(cards[position].name);
  return { ...group, phone, card: cards[position], next: cards[position + 1] };
}

/** From Plans. */
export async function signOut() {
  await tap('Settings');
  await tap('Sign out');
  await tap('Sign out');
  await see('Continue with Google');
}
