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
            - pkg: hudur.app/server/internal/socket
              desc: &feature only the router imports a feature
            - { pkg: hudur.app/server/internal/absence, desc: *feature }
            - { pkg: hudur.app/server/internal/account, desc: *feature }
            - { pkg: hudur.app/server/internal/calendar, desc: *feature }
            - { pkg: hudur.app/server/internal/class, desc: *feature }
            - { pkg: hudur.app/server/internal/export, desc: *feature }
            - { pkg: hudur.app/server/internal/file, desc: *feature }
            - { pkg: hudur.app/server/internal/homework, desc: *feature }
            - { pkg: hudur.app/server/internal/importer, desc: *feature }
            - { pkg: hudur.app/server/internal/invite, desc: *feature }
            - { pkg: hudur.app/server/internal/member, desc: *feature }
            - { pkg: hudur.app/server/internal/notice, desc: *feature }
            - { pkg: hudur.app/server/internal/notification, desc: *feature }
            - { pkg: hudur.app/server/internal/office, desc: *feature }
            - { pkg: hudur.app/server/internal/onboarding, desc: *feature }
            - { pkg: hudur.app/server/internal/quiz, desc: *feature }
            - { pkg: hudur.app/server/internal/register, desc: *feature }
            - { pkg: hudur.app/server/internal/resource, desc: *feature }
            - { pkg: hudur.app/server/internal/verse, desc: *feature }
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
      - { path: benchmark/|testserver/request\.go, linters: [forbidigo] }
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [hudur.app/server]
