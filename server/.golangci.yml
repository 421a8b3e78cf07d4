version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    [
      bodyclose,
      depguard,
      errorlint,
      forbidigo,
      gocritic,
      modernize,
      nilerr,
      revive,
      testifylint,
      unconvert,
      unparam,
    ]
  settings:
    forbidigo:
      forbid:
        - pattern: ^time\.(Now|Since|Until)$
          msg: read the injected clock
    depguard:
      rules:
        features:
          files: ['**/internal/**', '!**/internal/router/**', '!$test']
          deny:
            - {
                pkg: hudur.app/server/internal/account,
                desc: &feature only the router imports a feature,
              }
            - { pkg: hudur.app/server/internal/class, desc: *feature }
            - { pkg: hudur.app/server/internal/register, desc: *feature }
        production:
          files:
            [
              '**/cmd/**',
              '**/internal/**',
              '!**/internal/testserver/**',
              '!$test',
            ]
          deny:
            - {
                pkg: hudur.app/server/dev,
                desc: &dev the production binary holds no stand-in or seed,
              }
            - { pkg: hudur.app/server/internal/devdb, desc: *dev }
            - { pkg: hudur.app/server/internal/factory, desc: *dev }
            - { pkg: hudur.app/server/internal/testserver, desc: *dev }
  exclusions:
    presets: [std-error-handling]
    rules:
      - { path: benchmark/, linters: [forbidigo] }
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [hudur.app/server]
