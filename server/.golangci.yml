version: '2'
run:
  allow-parallel-runners: true
linters:
  enable: [depguard, errorlint, gocritic, modernize, nilerr, paralleltest, revive, testifylint, unconvert, unparam]
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/server/dev/**', '!**/internal/servertest/**']
          deny:
            - { pkg: headland/dev, desc: production code must not import stand-ins }
            - { pkg: headland/internal/servertest, desc: production code must not import test helpers }
    paralleltest:
      ignore-missing-subtests: true
    staticcheck:
      dot-import-whitelist: [headland/internal/servertest]
  exclusions:
    presets: [std-error-handling]
    rules:
      - { path: _test\.go, linters: [revive], text: dot-imports }
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [headland]
