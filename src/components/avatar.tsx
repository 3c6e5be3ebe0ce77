import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { faceColors } from '@/theme/colors';
import { corners, faceSizes } from '@/theme/measures';
import type { Person } from '@domain/profile';

import { AppText } from './app-text';

type Props = { person: Person; size?: keyof typeof faceSizes };

const initialVariants = { sm: 'pill', md: 'strong', lg: 'hero' } as const;

function groundFor(userId: string): string | undefined {
  const sum = Array.from(userId).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return faceColors[sum % faceColors.length];
}

/** The picture lies over the initial, which shows through if the picture fails. */
export function Avatar({ person, size = 'md' }: Props): ReactNode {
  const [initial] = Array.from(person.displayName.trim());
  const circle = {
    width: faceSizes[size],
    height: faceSizes[size],
    backgroundColor: groundFor(person.userId),
  };
  return (
    <View aria-hidden style={[styles.face, circle]}>
      <AppText variant={initialVariants[size]} color="onPicture" allowFontScaling={false}>
        {initial?.toUpperCase()}
      </AppText>
      {person.avatarUrl && (
        <Image source={{ uri: person.avatarUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    borderRadius: corners.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
