/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'lib', 'services', 'utils', 'constants'];
const TEST_FILE = '\\.test\\.tsx?$';

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-no-higher-layer`,
  severity: 'error',
  from: { path: `^${layer}/`, pathNot: TEST_FILE },
  to: {
    path: `^(${LAYERS.slice(0, index + 1).join('|')})/`,
    // Pure functions take API records as arguments.
    ...(layer === 'utils' && { dependencyTypesNot: ['type-only'] }),
  },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'shipped-code-imports-no-tooling',
      severity: 'error',
      from: { path: `^((${LAYERS.join('|')})/|App\\.tsx$|index\\.tsx$)`, pathNot: TEST_FILE },
      to: { path: '^(benchmarks|dev|e2e|test-support)/' },
    },
    {
      name: 'no-import-cycles',
      severity: 'error',
      from: { pathNot: '^services/api/' },
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
