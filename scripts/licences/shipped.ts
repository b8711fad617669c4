export interface Lock {
  packages: Record<string, { license?: string; dependencies?: Record<string, string> }>;
}

// The lock file does not tell these from what runs on the phone.
const SERVER = /^(fastify|@fastify\/.*|pg|node-pg-migrate|tsx)$/;
const BROWSER = /^(react-dom|react-native-web|vaul|@radix-ui\/react-tabs|html2canvas)$/;
const AXIOS_ON_NODE = /^(follow-redirects|form-data|https-proxy-agent|proxy-from-env)$/;
// Only `react-native-svg/css` imports these.
const SVG_STYLE_SHEETS = /^css-(select|tree)$/;
const BUILD_TOOLS = [
  /^(@types\/|@babel\/(?!runtime$)|babel-)/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build.*|metro|metro-config|plist|schema-utils)$/,
  /^@react-native\/(codegen|.*-plugin)$/,
  /^expo-(build-properties|dev-client|modules-autolinking)$/,
  /^(commander|convert-source-map|hermes-compiler|metro-source-map|pretty-format)$/,
  /^(react-devtools-core|react-refresh|tinyglobby|type-fest|ws|xml2js|yargs)$/,
];
const LEFT_BEHIND = [SERVER, BROWSER, AXIOS_ON_NODE, SVG_STYLE_SHEETS, ...BUILD_TOOLS];

const NESTING = 'node_modules/';

export const packageName = (path: string) => path.slice(path.lastIndexOf(NESTING) + NESTING.length);

/** The copy that Node would find from a package's folder. */
function nearest(lock: Lock, from: string, name: string): string {
  const path = `${from && `${from}/`}${NESTING}${name}`;
  if (lock.packages[path]) return path;
  if (!from) throw new Error(`The lock file lacks ${name}.`);
  return nearest(lock, from.slice(0, Math.max(0, from.lastIndexOf(NESTING) - 1)), name);
}

/** The folders of the packages that the phone app depends on, directly or not. */
export function shippedPackages(lock: Lock): string[] {
  const reached = new Set(['']);
  for (const path of reached) {
    for (const name of Object.keys(lock.packages[path]?.dependencies ?? {})) {
      if (!LEFT_BEHIND.some((pattern) => pattern.test(name)))
        reached.add(nearest(lock, path, name));
    }
  }
  return [...reached].slice(1);
}
