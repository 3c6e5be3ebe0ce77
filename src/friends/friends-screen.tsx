import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/auth/visitor';
import { OfflineBanner } from '@/components/callout';
import { CodePanel } from '@/components/code-panel';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { NotLoaded } from '@/components/not-loaded';
import { PageFrame } from '@/components/page';
import { PageList } from '@/components/page-list';
import { Section } from '@/components/panel';
import { TabTitle } from '@/components/top-bar';
import { space } from '@/theme/measures';
import { codeLink } from '@domain/codes';
import type { Person } from '@domain/profile';

import { AddFriendForm } from './add-friend-form';
import { PersonPanel } from './person-panel';
import { useCircle, type Circle, type Tie } from './use-circle';

/** A row without a person is its section's heading. */
type Entry = { tie: Tie; title: string; person?: Person };

const sections: Entry[] = [
  { tie: 'incoming', title: 'Friend requests' },
  { tie: 'friend', title: 'Your friends' },
  { tie: 'sent', title: 'Sent requests' },
  { tie: 'blocked', title: 'Blocked' },
];

function entriesOf(circle: Circle): Entry[] {
  return sections
    .filter(({ tie }) => circle[tie].length > 0)
    .flatMap((section) => [
      section,
      ...circle[section.tie].map((person) => ({ ...section, person })),
    ]);
}

function keyOf({ tie, person }: Entry): string {
  return `${tie}/${person?.userId ?? ''}`;
}

export function FriendsScreen(): ReactNode {
  const { inviteCode } = useProfile();
  const { code: linkedCode = '' } = useLocalSearchParams<{ code?: string }>();
  const circle = useCircle();

  return (
    <PageFrame inTab header={<TabTitle title="Friends" />}>
      <PageList
        data={circle.data ? entriesOf(circle.data) : []}
        keyExtractor={keyOf}
        getItemType={({ person }) => (person ? 'person' : 'heading')}
        renderItem={({ item }) =>
          item.person ? (
            // The key keeps a recycled row from carrying an open menu over to someone else.
            <PersonPanel key={keyOf(item)} person={item.person} tie={item.tie} />
          ) : (
            <View style={styles.heading}>
              <Section title={item.title} />
            </View>
          )
        }
        ListHeaderComponent={
          <Column gap="lg" style={styles.top}>
            <OfflineBanner detail="Adding friends needs a connection." />
            <CodePanel
              label="Your code"
              code={inviteCode}
              message={`Add me on Yeswhere. My friend code is ${inviteCode}.\n${codeLink('friend', inviteCode)}`}
            />
            <AddFriendForm key={linkedCode} initialCode={linkedCode} />
          </Column>
        }
        ListEmptyComponent={
          circle.data ? (
            <EmptyState
              icon="users"
              title="No friends yet"
              detail="Swap codes once, and you can invite each other to plans with a tap."
            />
          ) : (
            <NotLoaded what="your friends" {...circle} />
          )
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  top: { paddingBottom: space.md },
  heading: { paddingTop: space.md },
});
