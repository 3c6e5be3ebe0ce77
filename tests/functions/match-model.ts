export const CARDS = [0, 1, 2];

/**
 * The swipe and match rules for three people and three cards, with no tallies or operation ids.
 * Each member has, for each card, what they chose, latest last.
 */
export class Model {
  members = new Map([0, 1, 2].map((who) => [who, [[], [], []]]));
  waitFor = 2;
  match = null;

  likes(who, card) {
    return this.members.get(who)[card].at(-1) === 'like';
  }

  check() {
    if (this.members.size < this.waitFor) return;
    const everyone = [...this.members.keys()];
    this.match ??= CARDS.find((card) => everyone.every((who) => this.likes(who, card))) ?? null;
  }

  swipe({ who, moves }) {
    const choices = this.members.get(who);
    if (!choices || this.match !== null) return;
    for (const [action, card] of moves) {
      const past = choices[card];
      const hadSecondLook = past.slice(0, -1).includes('pass');
      if (action !== 'undo') past.push(action);
      else choices[card] = hadSecondLook ? ['pass'] : [];
    }
    this.check();
  }

  resend() {}

  join({ who }) {
    if (this.match === null && !this.members.has(who)) this.members.set(who, [[], [], []]);
  }

  leave({ who }) {
    const wasComplete = this.members.size >= this.waitFor;
    if (this.members.delete(who) && wasComplete) this.waitFor = 2;
    this.check();
  }

  wait({ count }) {
    if (this.match === null) this.waitFor = count;
    this.check();
  }

  state() {
    const swipes = [0, 1, 2].map((who) => this.members.get(who)?.map((past) => past.at(-1)));
    return { match: this.match, swipes };
  }
}
