version: '2'

linters:
  default: standard
  enable:
    - copyloopvar
    - depguard
    - errorlint
    - forbidigo
    - nilerr
    - nolintlint
    - rowserrcheck
    - unconvert
    - usestdlibvars
  settings:
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.Save$
          msg: Save falls back to an upsert, which defeats the version check. Use Create or Updates.
        - pattern: ^gorm\.DB\.(AutoMigrate|Debug)$
          msg: Migrations are SQL files, and SQL is never logged.
    depguard:
      rules:
        fiber-only-in-httpapi:
          files: ['$all', '!**/internal/httpapi/**']
          deny:
            - {pkg: github.com/gofiber, desc: Only httpapi imports Fiber.}
            - {pkg: github.com/valyala/fasthttp, desc: Only httpapi imports fasthttp.}
        no-stand-ins-in-release:
          files: ['$all', '!$test', '!**/server/dev/**', '!**/internal/*test/**']
          deny:
            - {pkg: trimline/server/dev, desc: The release builds without dev/.}
            - {pkg: github.com/stretchr/testify, desc: Test libraries stay in tests.}
        contract:
          files: ['**/server/api/**', '**/internal/model/**']
          deny:
            - {pkg: trimline/server/internal, desc: api and model are the lowest layer.}
        shared-packages:
          files:
            - '**/internal/{audit,changefeed,filestore,mail,notification,outbox,recordstore,throttle}/*'
            - '!$test'
          deny: &subjects
            - {
                pkg: trimline/server/internal/attachment,
                desc: &rule 'Compose subjects in mutation, httpapi, jobs or app.',
              }
            - {pkg: trimline/server/internal/auth, desc: *rule}
            - {pkg: trimline/server/internal/catalog, desc: *rule}
            - {pkg: trimline/server/internal/clinic, desc: *rule}
            - {pkg: trimline/server/internal/delivery, desc: *rule}
            - {pkg: trimline/server/internal/evaluation, desc: *rule}
            - {pkg: trimline/server/internal/order, desc: *rule}
            - {pkg: trimline/server/internal/patient, desc: *rule}
            - {pkg: trimline/server/internal/scan, desc: *rule}
            - {pkg: trimline/server/internal/terminology, desc: *rule}
            - {pkg: trimline/server/internal/mutation, desc: *rule}
            - {pkg: trimline/server/internal/httpapi, desc: *rule}
            - {pkg: trimline/server/internal/jobs, desc: *rule}
        subjects:
          files:
            - '**/internal/{attachment,auth,catalog,clinic,evaluation,order,patient,patientmail,scan,terminology}/*'
            - '!$test'
          deny: *subjects
        delivery:
          files: ['**/internal/delivery/*', '!$test']
          list-mode: lax
          allow:
            - trimline/server/internal/changefeed
            - trimline/server/internal/model
            - trimline/server/internal/order
            - trimline/server/internal/outbox
            - trimline/server/internal/recordstore
          deny:
            - {pkg: trimline/server/internal, desc: The only subject that delivery imports is order.}
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt]
