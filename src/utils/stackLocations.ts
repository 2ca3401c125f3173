export type StackLocation = {
  /** Stable for as long as the screen is open, whatever its parameters. */
  id: string;
  /** A route template, such as `/pools/[poolId]`. */
  pathname: string;
  params: object | undefined;
};

type NavigatorState = {
  type?: string;
  index?: number;
  routes: readonly { key?: string; name: string; params?: object; state?: NavigatorState }[];
};

/** Route groups, index routes and expo-router's root add nothing to a path. */
const PATHLESS_SEGMENT = /^(\(.+\)|index|__root)$/;

/** Flattens nested navigators into the open screens, bottom first. Tabs count as one screen. */
export function listStackLocations(
  { type, index = 0, routes }: NavigatorState,
  parent = { key: '', segments: [] as string[] },
): StackLocation[] {
  const isTabs = type === 'tab';
  return (isTabs ? routes.slice(index, index + 1) : routes).flatMap((route) => {
    const key = isTabs ? parent.key : (route.key ?? '');
    const segments = [...parent.segments, ...route.name.split('/')];
    if (route.state) return listStackLocations(route.state, { key, segments });
    const pathname = `/${segments.filter((segment) => !PATHLESS_SEGMENT.test(segment)).join('/')}`;
    return { id: `${key}${pathname}`, pathname, params: route.params };
  });
}
