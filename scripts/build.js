// `npm run build` makes all three bundles in dist/. It also takes a platform, and then a folder.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { palettes } from '../src/theme/tokens.js';
import { runExpo } from './expo.js';

const [PLATFORM = 'all', DIST = 'dist'] = process.argv.slice(2);

async function makeInstallable() {
  const manifest = {
    name: 'Hallroll',
    short_name: 'Hallroll',
    start_url: '/',
    display: 'standalone',
    background_color: palettes.dark.page,
    theme_color: palettes.dark.page,
    icons: [192, 512].map((side) => ({
      src: `/icon-${side}.png`,
      sizes: `${side}x${side}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  };
  await writeFile(join(DIST, 'manifest.webmanifest'), JSON.stringify(manifest));
  await writeFile(
    join(DIST, 'offline.js'),
    "addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));\n",
  );
  const page = await readFile(join(DIST, 'index.html'), 'utf8');
  const tags =
    '<link rel="manifest" href="/manifest.webmanifest"><script defer src="/offline.js"></script>';
  await writeFile(join(DIST, 'index.html'), page.replace('</head>', `${tags}</head>`));

  const { warnings } = await generateSW({
    globDirectory: DIST,
    globPatterns: [
      '*.{html,js,ico,png,webmanifest}',
      '_expo/static/js/web/*.js',
      'assets/**/*.{ttf,wasm}',
    ],
    // The fonts are under assets/node_modules, which Workbox would skip.
    globIgnores: [],
    swDest: join(DIST, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(j|sessions|health)(\/|$)/],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(file) {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
}

// Store builds compile their own bytecode, and Hermes' compiler does not run on Arm Linux.
await runExpo(['export', '--platform', PLATFORM, '--no-bytecode', '--output-dir', DIST]);
await makeInstallable();

const isForBrowsers = (file) =>
  /\.(js|ttf|wasm)$/.test(file) && !/[\\/](ios|android)[\\/]/.test(file);
const files = await readdir(DIST, { recursive: true });
await Promise.all(files.filter(isForBrowsers).map((file) => compress(join(DIST, file))));
