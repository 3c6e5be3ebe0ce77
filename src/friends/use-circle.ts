import { useAccount } from '@/api/account';
import { blocksFeed, friendshipsFeed } from '@/api/friends';
import { useFeed, type Live } from '@/api/use-feed';
import type { Block, Friendship } from '@domain/friends';
import type { Person } from '@domain/profile';

export type Tie = 'incoming' | 'friend' | 'sent' | 'blocked';

/** Everyone this person has a tie with, by name. */
export type Circle = Record<Tie, Person[]>;

function circleOf(userId: string, friendships: Friendship[], blocks: Block[]): Circle {
  const blocked = blocks.map((block) => ({ ...block, avatarUrl: null }));
  const circle: Circle = { incoming: [], friend: [], sent: [], blocked };

  for (const { status, requester, addressee } of friendships) {
    const asked = requester.userId === userId;
    const other = asked ? addressee : requester;
    // A trigger ends a blocked friendship, a moment after the block shows here.
    if (blocked.some((person) => person.userId === other.userId)) continue;
    if (status === 'accepted') circle.friend.push(other);
    if (status === 'pending') circle[asked ? 'sent' : 'incoming'].push(other);
  }
  for (const people of Object.values(circle))
    people.sort((a, b) => a.displayName.localeCompare(b.displayName));
  return circle;
}

export function useCircle(): Live<Circle> {
  const account = useAccount();
  const friendships = useFeed(friendshipsFeed(account));
  const { data: blocks = [] } = useFeed(blocksFeed(account));
  return {
    ...friendships,
    data: friendships.data && circleOf(account.userId, friendships.data, blocks),
  };
}
