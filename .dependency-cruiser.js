const layers = ['app', 'features', 'ui', 'services', 'documents', 'domain'];
const folders = (names) => `^src/(${names.join('|')})/`;

module.exports = {
  forbidden: [
    {
      name: 'no-cycle',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    ...layers.slice(1).map((layer, index) => ({
      name: `${layer}-imports-downwards`,
      severity: 'error',
      from: { path: folders([layer]) },
      to: { path: folders(layers.slice(0, index + 1)) },
    })),
    {
      name: 'i18n-needs-only-domain',
      severity: 'error',
      from: { path: folders(['i18n']) },
      to: { path: folders(layers.slice(0, -1)) },
    },
    {
      name: 'core-runs-under-plain-node',
      severity: 'error',
      from: { path: folders(['services', 'documents', 'domain', 'i18n']) },
      to: { path: 'node_modules/(react|expo|@expo|mobx|formik|@op-engineering|@legendapp|lucide)' },
    },
    {
      name: 'only-boot-imports-platform',
      severity: 'error',
      from: { path: '^src/', pathNot: ['^src/Boot\\.tsx$', folders(['platform'])] },
      to: { path: folders(['platform']) },
    },
    {
      name: 'node-built-ins-stay-in-node-ports',
      severity: 'error',
      from: { path: '^src/', pathNot: '\\.node\\.ts$' },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
