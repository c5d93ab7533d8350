module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'domain-is-independent',
      severity: 'error',
      from: { path: '^domain/' },
      to: { path: '^(server|mobile|dev|test|bench)/|node_modules/react' },
    },
    {
      name: 'domain-has-no-node-built-ins',
      severity: 'error',
      from: { path: '^domain/' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'server-imports-only-domain',
      severity: 'error',
      from: { path: '^server/' },
      to: { path: '^(mobile|dev|test|bench)/' },
    },
    {
      name: 'mobile-imports-only-domain',
      severity: 'error',
      from: { path: '^mobile/' },
      to: { path: '^(server|dev|test|bench)/' },
    },
    {
      name: 'only-entry-points-import-adapters',
      severity: 'error',
      from: {
        pathNot: [
          '^(server|mobile)/src/adapters/',
          '^server/src/main\\.ts$',
          '^mobile/index\\.ts$',
          '^dev/(server|mobile/index)\\.tsx?$',
          '^test/(server|mobile)/adapters/',
          '^test/(support/|server/payments/stripe)',
        ],
      },
      to: { path: '^(server|mobile)/src/adapters/' },
    },
    {
      name: 'ui-imports-no-feature',
      severity: 'error',
      from: { path: '^mobile/src/ui/' },
      to: { path: '^(mobile/src/(features|sync|app)|domain)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/(mobile/)?(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
