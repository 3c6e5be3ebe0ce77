import type { Plan } from '@domain/plan';
import type { Person } from '@domain/profile';

export function aboutPlan(plan: Plan): { planId: string; planTitle: string } {
  return { planId: plan.id, planTitle: plan.title };
}

export function fromPerson(person: Person): { fromUserId: string; fromName: string } {
  return { fromUserId: person.userId, fromName: person.displayName };
}
