import { appRoutes } from './app-routes';
import type { LayoutData } from './layout-data';

export interface AppView {
  getPath: (data: LayoutData) => string;
  /** The names of the buttons and tabs to press, in order. */
  controlNames?: (string | RegExp)[];
}

function defineView(routeName: string, ...controlNames: (string | RegExp)[]): AppView {
  return { getPath: appRoutes[routeName].getPath, controlNames };
}

const getOwnAskPath = ({ ownPosts }: LayoutData) => `/posts/${ownPosts.ask.id}`;

/** The sheets, tabs and post types that the paths of `appRoutes` do not show. */
export const appViews: Record<string, AppView> = {
  guide: { getPath: ({ friendPosts }) => `/posts/${friendPosts.guide.id}` },
  'answers by place': { getPath: getOwnAskPath, controlNames: [/^By place/] },
  ask: { getPath: ({ friendPosts }) => `/posts/${friendPosts.ask.id}` },
  'ask link sheet': { getPath: getOwnAskPath, controlNames: ['Share your ask'] },
  'search without a query': { getPath: () => '/search' },
  'trip map': defineView('trips/[id]/index', 'Map'),
  'create menu': defineView('(tabs)/trips', 'Create'),
  'item sheet': defineView('trips/[id]/index', /^1 /),
  'save sheet': defineView('posts/[id]', /^Saved in/),
  'note form': defineView('trips/[id]/index', 'Add', /^Write a note/),
  'report sheet': defineView('posts/[id]', 'More options', 'Report tip'),
  'move sheet': defineView('trips/[id]/index', /^Move:/),
  'invite sheet': defineView('trips/[id]/members', 'Invite by link'),
  'export sheet': defineView('trips/[id]/index', 'Trip options', 'Export'),
  'confirmation dialog': defineView('trips/[id]/members', 'Delete trip'),
  'date picker': defineView('trips/new', /Add dates/),
  'country picker': defineView('asks/new', 'Choose a country'),
  'pin picker': defineView('tips/new', /^Pin/),
};
