import { readFileSync } from 'node:fs';

const ID_BY_PREFIX = {
  monument: 'monument',
  'diary/visit': 'visit',
  'agenda/event': 'event',
  'collections/mine': 'list',
  'collections/shared': 'publicList',
};

/** `[name, address, params]` of every screen in the app's own table, for the ids that `furnish` gives. */
export function everyScreen(ids) {
  const table = readFileSync('mobile/src/navigation/screens.ts', 'utf8');
  return [...table.matchAll(/name: Route\.(\w+),\s+component: \w+,\s+path: '([^']*)'/g)].map(
    ([, name, path]) => {
      const id = ids[ID_BY_PREFIX[path.split('/:id')[0]]];
      const page = path.includes(':page') ? 'terms' : undefined;
      return [name, `/${path.replace(':id', id).replace(':page', page)}`, { id, page }];
    },
  );
}
