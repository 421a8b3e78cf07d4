// Fails if the release bundle whose source map is the first argument contains development code.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_MODULE =
  /^(dev|e2e)\/|^src\/.*\.test\.|^node_modules\/(react-native-web|sql\.js)\//;

const sourceMapPath = process.argv[2];
const modules = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(
  source =>
    source
      .replace(process.cwd(), '')
      .replaceAll(path.sep, '/')
      .replace(/^\//, ''),
);

if (!modules.includes('src/platform/native/index.ts')) {
  throw new Error(
    `${sourceMapPath} does not list src/platform/native/index.ts`,
  );
}
const devModules = modules.filter(module => DEV_MODULE.test(module));
if (devModules.length > 0) {
  throw new Error(
    `${sourceMapPath} lists development modules: ${devModules.join(', ')}`,
  );
}
console.log(
  `${sourceMapPath}: ${modules.length} modules, none for development`,
);
