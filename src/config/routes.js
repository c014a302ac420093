import { router } from 'expo-router';

const to = (pathname) => (id, params) => ({ pathname, params: { id, ...params } });

export const routes = {
  home: '/',
  scan: '/scan',
  settings: '/settings',
  newCourse: (params) => ({ pathname: '/new', params }),
  join: ({ token, server }) => ({
    pathname: '/join',
    params: server ? { t: token, s: server } : { t: token },
  }),
  // These take a course's id.
  course: to('/course/[id]'),
  edit: to('/course/[id]/edit'),
  history: to('/course/[id]/history'),
  attendance: to('/course/[id]/attendance'),
  people: to('/course/[id]/people'),
  import: to('/course/[id]/import'),
  // These take a session's id.
  person: to('/session/[id]/person'),
  regulars: to('/session/[id]/regulars'),
  qr: to('/session/[id]/qr'),
};

export const goTo = (route) => router.navigate(route);

export const goHome = () => router.dismissTo(routes.home);

/** After a reload or a deep link there is no screen to go back to, so `parent` takes its place. */
export function goBack(parent = routes.home) {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export const sessionRoute = ({ courseId, id }) => routes.course(courseId, { session: id });
