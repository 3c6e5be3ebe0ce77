import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { openOutside } from '@/components/outside';
import { Tappable } from '@/components/tappable';
import { dotted } from '@/components/wording';
import type { Formats } from '@/device/formats';
import { useFormats } from '@/device/use-formats';
import { sizes } from '@/theme/measures';
import type { AreaInfo } from '@domain/place';

import { websiteLink } from './links';
import { dateWithYearWords } from './time-words';

export function creditWords({ credit, dataDate }: AreaInfo, formats: Formats): string {
  return dotted(credit, dataDate && `Data from ${dateWithYearWords(dataDate, formats)}`);
}

/** Whose data this is and how old, linked to its licence. */
export function DataCredit({ area }: { area: AreaInfo }): ReactNode {
  const formats = useFormats();
  const link = websiteLink(area.creditUrl);
  const words = (
    <AppText variant="fine" color="secondary" centered>
      {creditWords(area, formats)}
    </AppText>
  );

  if (!link) return words;
  return (
    <Tappable role="link" onPress={() => openOutside(link)} style={styles.link}>
      {words}
    </Tappable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: sizes.tap, justifyContent: 'center' } });
