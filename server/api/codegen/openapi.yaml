package: api
output: openapi.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
import-mapping:
  records.yaml: '-'
  mutations.yaml: '-'
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The types of these routes are generated from records.yaml and mutations.yaml.
  exclude-tags: [records]
