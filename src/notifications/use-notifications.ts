import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAccount } from '@/api/account';
import { deleteNotice, noticesFeed } from '@/api/notices';
import { useListener } from '@/api/use-feed';
import { useProfile } from '@/auth/visitor';
import { showToast } from '@/components/toast';
import { useServices } from '@/device/services';
import { useFormats } from '@/device/use-formats';
import { usePermission } from '@/device/use-permission';
import type { Plan } from '@domain/plan';

import { deliverNotice } from './deliver';
import { openWhenInside } from './destinations';
import { remindersFor } from './reminders';

export function useIncomingNotices(): void {
  const account = useAccount();
  const services = useServices();
  const underWay = useRef(new Set<string>());

  useListener(noticesFeed(account), (notices) => {
    for (const notice of notices.filter(({ id }) => !underWay.current.has(id))) {
      underWay.current.add(notice.id);
      // With the app in front, the Match screen itself breaks that news.
      const onScreen = notice.payload.kind === 'match' && focusManager.isFocused();
      const delivery = onScreen
        ? deleteNotice(account, notice.id)
        : deliverNotice(account, services, notice);
      // A notice that fails stays on the server, and the next answer or check tries it again.
      void Promise.allSettled([delivery]).then(() => underWay.current.delete(notice.id));
    }
  });
}

export function useNotificationTaps(): void {
  const { push } = useServices();
  useEffect(() => push.onMatch((planId) => openWhenInside({ screen: 'match', planId })), [push]);
  useEffect(() => push.onOtherTap(openWhenInside), [push]);
}

export function useReminders(plans: Plan[] | undefined): void {
  const { push, clock } = useServices();
  const profile = useProfile();
  const formats = useFormats();
  const allowed = usePermission('notifications').permission === 'granted';

  useEffect(() => {
    if (!plans || !allowed) return;
    push
      .setReminders(remindersFor(plans, profile, clock.now(), formats))
      .catch(() => showToast("This phone couldn't schedule your reminders."));
  }, [plans, profile, formats, allowed, push, clock]);
}
