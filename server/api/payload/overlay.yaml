overlay: 1.0.0
info:
  title: Go types for mutations.yaml
  version: 1.0.0
actions:
  - description: Stored values are encoded with every key.
    target: $.components.schemas.*.properties[?(@.type)]
    update: {x-omitempty: false}
  - description: Only a nullable value is a pointer.
    target: $.components.schemas.*.properties[?(@.nullable == true)]
    update: {x-go-type-skip-optional-pointer: false}
  - target: $.components.schemas.*.properties.proofOfDelivery
    update: {x-go-type-skip-optional-pointer: false}
  - description: The generator would name a constant for the null of a nullable enum.
    target: $.components.schemas.*.properties[?(@.nullable == true && @.enum)]
    update: {x-go-type: string}
  - target: $.components.schemas.*.properties[?(@.format == 'date')]
    update: {x-go-type: Date}
  - target: $.components.schemas.*.properties[?(@.format == 'date-time')]
    update: {x-go-type: api.Instant, x-go-type-import: {path: trimline/server/api}}
  - target: $.components.schemas.Mutation.properties.payload
    update: {x-go-type: json.RawMessage}
  - target: $.components.schemas.OptionValue
    update: {x-go-type: any}
  - target: $.components.schemas.OptionValues
    update: {x-go-type: 'map[string]any'}
  - target: $.components.schemas.PushResponse.properties.rejection
    update: {x-go-type-skip-optional-pointer: false}
  - target: $.components.schemas.Rejection.properties.fields
    update: {x-omitempty: true}
