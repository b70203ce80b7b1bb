openapi: 3.0.3
info:
  title: Trimline mutations
  version: 1.0.0
  description: >-
    The body of POST /sync. The server validates each payload against the schema that MutationType names for it in
    x-payload-schemas, and the app's forms read their limits from the same schemas.
paths: {}
components:
  schemas:
    PushRequest:
      type: object
      description: At most 2 MiB. Each item is validated on its own, so a malformed one is a rejection.
      required: [mutations]
      properties:
        mutations: {type: array, maxItems: 1000, items: {$ref: '#/components/schemas/Mutation'}}

    PushResponse:
      type: object
      required: [appliedIds, rejection]
      properties:
        appliedIds: {type: array, items: {type: string, format: uuid}}
        rejection: {$ref: '#/components/schemas/Rejection'}

    Rejection:
      type: object
      nullable: true
      required: [mutationId, code, message]
      properties:
        mutationId: {type: string, format: uuid}
        code: {type: string}
        message: {type: string}
        fields: {type: object, additionalProperties: {type: string}}

    Mutation:
      type: object
      additionalProperties: false
      required: [id, type, recordId, createdAt, payload]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/MutationType'}
        recordId: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        payload: {type: object, additionalProperties: true}
        version:
          {type: integer, nullable: true, description: Version of the copy that the user saw. Absent on a create.}
        baseMutationId: {type: string, format: uuid, nullable: true, description: lastMutationId of that copy.}
        evaluationVersion: {type: integer, nullable: true, description: submitOrder only.}
        evaluationBaseMutationId: {type: string, format: uuid, nullable: true, description: submitOrder only.}
        expectedStatus: {type: string, nullable: true, description: Commands only. The order status that the user saw.}
        submissionId: {type: string, format: uuid, nullable: true, description: Commands only.}

    MutationType:
      type: string
      enum:
        - savePatient
        - deletePatient
        - restorePatient
        - saveEvaluation
        - deleteEvaluation
        - saveScan
        - deleteScan
        - saveCatalogItem
        - savePreset
        - deletePreset
        - saveFabricator
        - saveOrder
        - deleteOrder
        - submitOrder
        - withdrawOrder
        - advanceOrder
        - holdOrder
        - resumeOrder
        - cancelOrder
        - returnOrder
        - updateFabrication
        - addOrderScan
        - scheduleDelivery
        - saveDelivery
        - completeDelivery
        - failDelivery
        - cancelDelivery
        - deliverOrder
        - addComment
        - addAttachment
        - deleteAttachment
        - recordAccess
      x-payload-schemas:
        savePatient: PatientInput
        deletePatient: EmptyInput
        restorePatient: EmptyInput
        saveEvaluation: EvaluationInput
        deleteEvaluation: EmptyInput
        saveScan: ScanInput
        deleteScan: EmptyInput
        saveCatalogItem: CatalogItemInput
        savePreset: PresetInput
        deletePreset: EmptyInput
        saveFabricator: FabricatorInput
        saveOrder: OrderInput
        deleteOrder: EmptyInput
        submitOrder: EmptyInput
        withdrawOrder: EmptyInput
        advanceOrder: FabricationInput
        holdOrder: HoldInput
        resumeOrder: EmptyInput
        cancelOrder: CancelInput
        returnOrder: ReturnInput
        updateFabrication: FabricationInput
        addOrderScan: OrderScanInput
        scheduleDelivery: ScheduleDeliveryInput
        saveDelivery: DeliveryInput
        completeDelivery: CompleteDeliveryInput
        failDelivery: FailDeliveryInput
        cancelDelivery: CancelDeliveryInput
        deliverOrder: DeliverOrderInput
        addComment: CommentInput
        addAttachment: AttachmentInput
        deleteAttachment: EmptyInput
        recordAccess: AccessInput

    Side: {type: string, enum: [left, right, bilateral, na]}
    LimbSide: {type: string, enum: [left, right, na]}
    BodyRegion:
      type: string
      enum: [foot, lowerLeg, wholeLeg, knee, hand, torso, head, transtibial, transfemoral, transradial]
    Sex: {type: string, enum: [f, m, x, unknown]}
    DeviceCategory: {type: string, enum: [orthosis, prosthesis]}
    MeasurementKind: {type: string, enum: [circumference, length, width, depth]}
    MeasurementSource: {type: string, enum: [manual, scan]}
    MeasurementUnit: {type: string, enum: [mm, cm]}
    ScanSource: {type: string, enum: [lidar, import]}
    ScanFormat: {type: string, enum: [obj, usdz]}
    OptionType: {type: string, enum: [choice, color, number, toggle, text]}
    FabricatorKind: {type: string, enum: [workshop, external]}
    LocationType: {type: string, enum: [clinic, home, facility]}
    EvaluationStatus: {type: string, enum: [draft, complete]}
    Key: {type: string, minLength: 1, maxLength: 100}
    Sha256: {type: string, pattern: '^[0-9a-f]{64}$'}

    EmptyInput: {type: object, additionalProperties: false}

    PatientInput:
      type: object
      additionalProperties: false
      required: [firstName, lastName, dob, sex]
      properties:
        firstName: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}
        lastName: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}
        dob: {type: string, format: date}
        sex: {$ref: '#/components/schemas/Sex'}
        mrn: {type: string, maxLength: 50}
        phone: {type: string, maxLength: 40}
        email: {type: string, maxLength: 254, pattern: '^$|^[^@\s]+@[^@\s]+$'}
        address: {type: string, maxLength: 300}
        payer: {type: string, maxLength: 100}
        materialAllergies: {type: string, maxLength: 300}
        notes: {type: string, maxLength: 5000}
        emailOptIn: {type: boolean}

    Diagnosis:
      type: object
      additionalProperties: false
      required: [code, system, label]
      properties:
        code: {type: string, minLength: 1, maxLength: 16}
        system: {type: string, enum: [ICD-10-CM]}
        label: {type: string, maxLength: 500}

    Measurement:
      type: object
      description: A draft may hold any value. submitOrder requires above 0 and at most 2000 mm.
      additionalProperties: false
      required: [key, name, side, value, unit, source]
      properties:
        key: {$ref: '#/components/schemas/Key'}
        name: {type: string, maxLength: 100}
        side: {$ref: '#/components/schemas/LimbSide'}
        value: {type: number, format: double, minimum: -1000000, maximum: 1000000}
        unit: {$ref: '#/components/schemas/MeasurementUnit'}
        source: {$ref: '#/components/schemas/MeasurementSource'}

    EvaluationInput:
      type: object
      description: The status complete needs a side and a device.
      additionalProperties: false
      required: [patientId, status, diagnoses, catalogItemIds, measurements]
      properties:
        patientId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/EvaluationStatus'}
        side: {type: string, nullable: true, enum: [left, right, bilateral, na, null]}
        level: {type: string, maxLength: 100}
        diagnoses: {type: array, maxItems: 30, items: {$ref: '#/components/schemas/Diagnosis'}}
        catalogItemIds: {type: array, maxItems: 20, uniqueItems: true, items: {type: string, format: uuid}}
        weightKg: {type: number, format: double, nullable: true, minimum: 0, exclusiveMinimum: true, maximum: 700}
        activityLevel: {type: string, nullable: true, enum: [K0, K1, K2, K3, K4, null]}
        notes: {type: string, maxLength: 5000}
        measurements: {type: array, maxItems: 500, items: {$ref: '#/components/schemas/Measurement'}}

    Landmark:
      type: object
      additionalProperties: false
      required: [name, x, 'y', z]
      properties:
        name: {$ref: '#/components/schemas/Key'}
        x: {type: number, format: double}
        'y': {type: number, format: double}
        z: {type: number, format: double}
        normal: {type: array, nullable: true, minItems: 3, maxItems: 3, items: {type: number, format: double}}

    ScanInput:
      type: object
      description: After the create, only bodySegment, side and landmarks can change.
      additionalProperties: false
      required: [evaluationId, bodySegment, side, source, format, vertexCount, byteCount, sha256, capturedAt, landmarks]
      properties:
        evaluationId: {type: string, format: uuid}
        bodySegment: {$ref: '#/components/schemas/BodyRegion'}
        side: {$ref: '#/components/schemas/LimbSide'}
        source: {$ref: '#/components/schemas/ScanSource'}
        format: {$ref: '#/components/schemas/ScanFormat'}
        vertexCount: {type: integer, minimum: 5000, maximum: 3000000}
        byteCount: {type: integer, format: int64, minimum: 1, maximum: 134217728}
        sha256: {$ref: '#/components/schemas/Sha256'}
        capturedAt: {type: string, format: date-time}
        landmarks: {type: array, maxItems: 200, items: {$ref: '#/components/schemas/Landmark'}}

    MeasurementDefinition:
      type: object
      additionalProperties: false
      required: [key, label, kind, minMm, maxMm]
      properties:
        key: {$ref: '#/components/schemas/Key'}
        label: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}
        hint: {type: string, maxLength: 300}
        kind: {$ref: '#/components/schemas/MeasurementKind'}
        minMm: {type: number, format: double, minimum: 0, maximum: 2000}
        maxMm: {type: number, format: double, minimum: 0, maximum: 2000}

    OptionChoice:
      type: object
      additionalProperties: false
      required: [value, label]
      properties:
        value: {$ref: '#/components/schemas/Key'}
        label: {type: string, minLength: 1, maxLength: 100}
        color: {type: string, nullable: true, maxLength: 30}

    OptionDefinition:
      type: object
      additionalProperties: false
      required: [key, label, type]
      properties:
        key: {$ref: '#/components/schemas/Key'}
        label: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}
        type: {$ref: '#/components/schemas/OptionType'}
        isPerSide: {type: boolean}
        defaultValue: {$ref: '#/components/schemas/OptionValue'}
        choices: {type: array, maxItems: 50, items: {$ref: '#/components/schemas/OptionChoice'}}
        min: {type: number, format: double, nullable: true}
        max: {type: number, format: double, nullable: true}
        unit: {type: string, maxLength: 20}

    OptionValue:
      nullable: true
      anyOf:
        - {type: string, maxLength: 500}
        - {type: number, format: double}
        - {type: boolean}

    OptionValues:
      type: object
      description: By option key. A value is {left, right} only for an isPerSide option of a bilateral order.
      maxProperties: 100
      additionalProperties:
        nullable: true
        anyOf:
          - {$ref: '#/components/schemas/OptionValue'}
          - type: object
            additionalProperties: false
            properties:
              left: {$ref: '#/components/schemas/OptionValue'}
              right: {$ref: '#/components/schemas/OptionValue'}

    CatalogBillingCode:
      type: object
      additionalProperties: false
      required: [code, description]
      properties:
        code: {type: string, minLength: 1, maxLength: 16}
        description: {type: string, maxLength: 300}
        isDefault: {type: boolean}

    CatalogItemInput:
      type: object
      additionalProperties: false
      required:
        [category, name, bodyRegion, leadTimeDays, measurementTemplate, optionalMeasurements, options, billingCodes]
      properties:
        category: {$ref: '#/components/schemas/DeviceCategory'}
        name: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}
        bodyRegion: {$ref: '#/components/schemas/BodyRegion'}
        leadTimeDays: {type: integer, minimum: 0, maximum: 365}
        measurementTemplate: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/MeasurementDefinition'}}
        optionalMeasurements: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/MeasurementDefinition'}}
        options: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/OptionDefinition'}}
        billingCodes: {type: array, maxItems: 50, items: {$ref: '#/components/schemas/CatalogBillingCode'}}
        isArchived: {type: boolean}

    PresetInput:
      type: object
      additionalProperties: false
      required: [catalogItemId, name, options]
      properties:
        catalogItemId: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}
        options: {$ref: '#/components/schemas/OptionValues'}

    FabricatorInput:
      type: object
      additionalProperties: false
      required: [name, kind]
      properties:
        name: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}
        kind: {$ref: '#/components/schemas/FabricatorKind'}
        phone: {type: string, maxLength: 40}
        email: {type: string, maxLength: 254, pattern: '^$|^[^@\s]+@[^@\s]+$'}
        isArchived: {type: boolean}

    BillingLine:
      type: object
      additionalProperties: false
      required: [code, description, quantity, side]
      properties:
        code: {type: string, minLength: 1, maxLength: 16}
        description: {type: string, maxLength: 300}
        quantity: {type: integer, minimum: 1, maximum: 99}
        side: {$ref: '#/components/schemas/LimbSide'}

    OrderInput:
      type: object
      description: At most one of labClinicId and fabricatorId is set. patientId never changes.
      additionalProperties: false
      required: [patientId, evaluationId, side, options, scanIds]
      properties:
        patientId: {type: string, format: uuid}
        evaluationId: {type: string, format: uuid}
        catalogItemId: {type: string, format: uuid, nullable: true}
        labClinicId: {type: string, format: uuid, nullable: true}
        fabricatorId: {type: string, format: uuid, nullable: true}
        side: {$ref: '#/components/schemas/Side'}
        options: {$ref: '#/components/schemas/OptionValues'}
        labInstructions: {type: string, maxLength: 5000}
        dueDate: {type: string, format: date, nullable: true}
        scanIds: {type: array, maxItems: 20, uniqueItems: true, items: {type: string, format: uuid}}
        isRush: {type: boolean}
        billingCodes: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/BillingLine'}}
        sourceOrderId: {type: string, format: uuid, nullable: true}
        sourceKind: {type: string, nullable: true, enum: [reorder, remake, null]}
        remakeReason: {type: string, maxLength: 500}
        areMeasurementsConfirmed: {type: boolean}

    FabricationInput:
      type: object
      description: advanceOrder keeps the value of an absent, null or empty field. updateFabrication replaces all three.
      additionalProperties: false
      properties:
        promisedDate: {type: string, format: date, nullable: true}
        carrier: {type: string, maxLength: 100}
        trackingNumber: {type: string, maxLength: 100}

    HoldInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: {type: string, maxLength: 500, description: May be empty only when problem is set.}
        problem: {type: string, nullable: true, enum: [rescanNeeded, measurementUnclear, materialUnavailable, null]}

    CancelInput:
      type: object
      additionalProperties: false
      properties:
        reason: {type: string, maxLength: 500}

    ReturnInput:
      type: object
      additionalProperties: false
      required: [note, dueDate]
      properties:
        note: {type: string, minLength: 1, maxLength: 5000, pattern: '\S'}
        dueDate: {type: string, format: date}

    OrderScanInput:
      type: object
      additionalProperties: false
      required: [scanId]
      properties:
        scanId: {type: string, format: uuid}

    DeliveryInput:
      type: object
      additionalProperties: false
      required: [scheduledAt, locationType, recipient]
      properties:
        scheduledAt: &scheduledAt {type: string, format: date-time}
        locationType: &locationType {$ref: '#/components/schemas/LocationType'}
        address: &address {type: string, maxLength: 300}
        recipient: &recipient {type: string, minLength: 1, maxLength: 201, pattern: '\S'}
        note: &note {type: string, maxLength: 5000}

    ScheduleDeliveryInput:
      type: object
      additionalProperties: false
      required: [deliveryId, scheduledAt, locationType, recipient]
      properties:
        deliveryId: {type: string, format: uuid}
        scheduledAt: *scheduledAt
        locationType: *locationType
        address: *address
        recipient: *recipient
        note: *note

    ProofOfDelivery:
      type: object
      nullable: true
      additionalProperties: false
      required: [signerName, signaturePath, patientName, address, deviceName, items, signedAt]
      properties:
        signerName: {type: string, minLength: 1, maxLength: 201, pattern: '\S'}
        signerRelationship: {type: string, maxLength: 100, description: Empty when the patient signs.}
        signaturePath:
          type: string
          description: SVG path data in a 600 by 240 box.
          minLength: 1
          maxLength: 100000
          pattern: '^[MLQCZmlqcz0-9 ,.\-]+$'
        patientName: {type: string, minLength: 1, maxLength: 201}
        address: {type: string, maxLength: 300}
        deviceName: {type: string, maxLength: 100}
        items: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/BillingLine'}}
        signedAt: {type: string, format: date-time}

    CompleteDeliveryInput:
      type: object
      additionalProperties: false
      required: [deliveryId]
      properties:
        deliveryId: {type: string, format: uuid}
        fittingNote: &fittingNote {type: string, maxLength: 5000}
        proofOfDelivery: {$ref: '#/components/schemas/ProofOfDelivery'}

    FailDeliveryInput:
      type: object
      additionalProperties: false
      required: [deliveryId, failReason]
      properties:
        deliveryId: {type: string, format: uuid}
        failReason: {type: string, minLength: 1, maxLength: 500, pattern: '\S'}

    CancelDeliveryInput:
      type: object
      additionalProperties: false
      required: [deliveryId]
      properties:
        deliveryId: {type: string, format: uuid}

    DeliverOrderInput:
      type: object
      additionalProperties: false
      required: [deliveryId, recipient]
      properties:
        deliveryId: {type: string, format: uuid}
        recipient: *recipient
        fittingNote: *fittingNote
        proofOfDelivery: {$ref: '#/components/schemas/ProofOfDelivery'}

    CommentInput:
      type: object
      additionalProperties: false
      required: [orderId, body]
      properties:
        orderId: {type: string, format: uuid}
        body: {type: string, minLength: 1, maxLength: 5000, pattern: '\S'}

    AttachmentInput:
      type: object
      additionalProperties: false
      required: [orderId, name, mime, byteCount, sha256]
      properties:
        orderId: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 255}
        mime: {type: string, enum: [image/jpeg, image/png, image/heic, image/heif, image/webp, application/pdf]}
        byteCount: {type: integer, format: int64, minimum: 1, maximum: 26214400}
        sha256: {$ref: '#/components/schemas/Sha256'}

    AccessInput:
      type: object
      description: recordId is the record that was printed or exported, or the clinic for a list export.
      additionalProperties: false
      required: [action, recordType]
      properties:
        action: {type: string, enum: [print, export]}
        recordType: {type: string, enum: [clinic, patient, order, scan, attachment, delivery]}
