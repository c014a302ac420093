import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useMemo, useState } from 'react';
import { showToast } from '@/components/common/Toasts';
import { goTo, routes } from '@/config/routes';
import {
  isCurrent,
  newestFirst,
  reminderFor,
  sessionToOpen,
} from '@/features/sessions/sessions.rules';
import { useAction } from '@/hooks/useAction';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useTexts } from '@/hooks/useTexts';
import { groupInto, moveItem } from '@/lib/lists';
import { useDevice, useRecords } from '@/providers/DeviceProvider';
import { sortCourses } from '../courses.rules';
import { ORDER, orderOf } from '../courses.store';

function listItems(tables, order, now) {
  const byCourse = groupInto([...tables.session.values()].sort(newestFirst), (s) => s.courseId);
  return sortCourses(tables.course.values(), order).map((course, index) => {
    const sessions = byCourse.get(course.id) ?? [];
    const { date, session } = sessionToOpen(course, sessions, now);
    const current = isCurrent(course, sessions, now);
    const whenNotOpen = current ? 0 : null;
    return {
      id: course.id,
      index,
      course,
      date,
      current,
      count: session?.status === 'open' ? session.count : whenNotOpen,
      reminders: [...new Set(sessions.map((s) => reminderFor(s, now)).filter(Boolean))],
    };
  });
}

export function useCourseList() {
  const { t } = useTexts();
  const device = useDevice();
  const now = useNow();
  const { run } = useAction();
  const isSidebar = useIsWide();
  const isHome = usePathname() === routes.home;
  const { id: shownId } = useGlobalSearchParams();
  const tables = useRecords((state) => state.tables);
  const unreadable = useRecords((state) => state.unreadable);
  const [dismissed, setDismissed] = useState(false);
  const [reordering, setReordering] = useState(false);
  // Shown while it is being saved, so that a dropped row does not jump back for a moment.
  const [droppedOrder, setDroppedOrder] = useState(null);

  const order = droppedOrder ?? tables.order.get(ORDER);
  const items = useMemo(() => listItems(tables, order, now), [tables, order, now]);

  // From the sidebar, a course takes the place of whatever is open beside it.
  const open = ({ id }) => (isHome ? goTo : router.dismissTo)(routes.course(id));

  async function move(from, to) {
    const moved = moveItem(items, from, to);
    setDroppedOrder(orderOf(moved));
    await device.courses.reorder(moved).finally(() => setDroppedOrder(null));
    const place = { name: moved[to].course.name, place: to + 1, total: items.length };
    if (reordering) showToast({ text: t('courses.moved', place) });
  }

  const shortcut = (item, screen) =>
    run(async () => {
      const started = await device.sessions.start(item.id, item.date);
      if (!started.ok) return started;
      open(item);
      goTo(routes[screen](started.id));
    });

  return {
    items,
    current: items.filter((item) => item.current),
    selectedId: isSidebar ? (tables.session.get(shownId)?.courseId ?? shownId) : null,
    open,
    move,
    shortcut: isSidebar ? undefined : shortcut,
    reordering: reordering && items.length > 1,
    toggleReordering: () => setReordering(!reordering),
    hasUnreadable: unreadable > 0 && !dismissed,
    dismissUnreadable: () => setDismissed(true),
  };
}
