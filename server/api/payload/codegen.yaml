package: payload
output: payload.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
  additional-initialisms: [DOB, MRN]
  overlay:
    path: overlay.yaml
