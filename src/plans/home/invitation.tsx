import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { defineLook } from '@/theme/look';
import { corners, space } from '@/theme/measures';
import type { PlanInvite } from '@domain/friends';

export function Invitation({ invite }: { invite: PlanInvite }): ReactNode {
  const styles = useLook();
  return (
    <View style={styles.card}>
      <ListRow
        leading={<Avatar person={invite.from} />}
        title={invite.planTitle}
        detail={`${invite.from.displayName} invited you`}
        trailing={
          <Button
            small
            label="View"
            spokenLabel={`View invite to ${invite.planTitle}`}
            onPress={() => router.navigate(`/join/${invite.planCode}`)}
          />
        }
      />
    </View>
  );
}

const useLook = defineLook((colors) => ({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corners.card,
    backgroundColor: colors.brandWash,
  },
}));
