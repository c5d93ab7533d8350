import { readdirSync } from 'node:fs';

const ROUTE_DIRECTORY = 'mobile/src/app';
const NOT_FOUND_FILE = '+not-found.tsx';

/** Returns the route files that none of `pathnames` resolves to. */
export function findUncapturedRoutes(pathnames: string[]) {
  const routes = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    // Layouts have no screen, and the root index only redirects.
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx') && file !== 'index.tsx')
    .map((file) => ({ file, pattern: createPathPattern(file) }))
    // As in the router, `/deliveries/new` takes precedence over `/deliveries/[id]`.
    .sort((first, second) => first.file.split('[').length - second.file.split('[').length);

  const capturedFiles = new Set(
    pathnames.map((pathname) => routes.find(({ pattern }) => pattern.test(pathname))?.file ?? NOT_FOUND_FILE),
  );
  return routes.map(({ file }) => file).filter((file) => !capturedFiles.has(file));
}

function createPathPattern(file: string) {
  const segments = file
    .replace(/\.tsx$/, '')
    .split(/[/\\]/)
    .filter((segment) => segment !== 'index' && !segment.startsWith('('))
    .map((segment) => (segment.startsWith('[') ? '[^/]+' : segment.replace('+', '\\+')));
  return new RegExp(`^/${segments.join('/')}$`);
}
