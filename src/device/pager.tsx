import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

export type PagerProps = { page: number; children: ReactElement[] };

/** Turns only when `page` changes, so it never takes a drag away from the card around it. */
export function Pager({ page, children }: PagerProps): ReactNode {
  const pager = useRef<PagerView>(null);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (reducedMotion) pager.current?.setPageWithoutAnimation(page);
    else pager.current?.setPage(page);
  }, [page, reducedMotion]);

  return (
    <PagerView ref={pager} style={StyleSheet.absoluteFill} scrollEnabled={false}>
      {children}
    </PagerView>
  );
}
