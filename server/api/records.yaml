openapi: 3.0.3
info:
  title: Trimline records
  version: 1.0.0
  description: The records of a clinic's change feed.
paths: {}
components:
  schemas:
    PullResponse:
      type: object
      additionalProperties: false
      required: [changes, cursor, hasMore, remainingCount, isReset]
      properties:
        changes: {type: array, items: {$ref: '#/components/schemas/FeedChange'}}
        cursor: {type: string}
        hasMore: {type: boolean}
        remainingCount: {type: integer, description: Feed rows after this page.}
        isReset: {type: boolean, description: The cursor has another clinic or epoch. This page starts from zero.}

    FeedChange:
      type: object
      additionalProperties: false
      required: [type, id, record]
      properties:
        type: {$ref: '#/components/schemas/RecordType'}
        id: {type: string, format: uuid}
        record:
          description: Null is a tombstone.
          nullable: true
          anyOf:
            - {$ref: '#/components/schemas/Clinic'}
            - {$ref: '#/components/schemas/Member'}
            - {$ref: '#/components/schemas/LabLink'}
            - {$ref: '#/components/schemas/CatalogItem'}
            - {$ref: '#/components/schemas/Preset'}
            - {$ref: '#/components/schemas/Fabricator'}
            - {$ref: '#/components/schemas/Patient'}
            - {$ref: '#/components/schemas/Evaluation'}
            - {$ref: '#/components/schemas/Scan'}
            - {$ref: '#/components/schemas/Order'}
            - {$ref: '#/components/schemas/OrderEvent'}
            - {$ref: '#/components/schemas/Comment'}
            - {$ref: '#/components/schemas/Attachment'}
            - {$ref: '#/components/schemas/Delivery'}

    RecordType:
      type: string
      enum:
        - clinic
        - member
        - labLink
        - catalogItem
        - preset
        - fabricator
        - patient
        - evaluation
        - scan
        - order
        - orderEvent
        - comment
        - attachment
        - delivery

    OrderStatus:
      type: string
      enum: [draft, submitted, in_fabrication, ready, delivery_scheduled, delivered, on_hold, cancelled]

    UploadState: {type: string, enum: [pending, done]}

    Clinic:
      type: object
      additionalProperties: false
      required: [id, version, lastMutationId, name, kind, orderPrefix, timeZone, address, phone, labCode]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        name: {type: string}
        kind: {type: string, enum: [practice, lab]}
        orderPrefix: {type: string}
        timeZone: {type: string}
        address: {type: string}
        phone: {type: string}
        labCode: {type: string, nullable: true}

    Member:
      type: object
      additionalProperties: false
      required: [id, version, lastMutationId, displayName, role, state]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        displayName: {type: string}
        role: {type: string, nullable: true, enum: [admin, clinician, technician, null]}
        state: {type: string, enum: [pending, active, removed]}

    LabLink:
      type: object
      additionalProperties: false
      required: [id, version, lastMutationId, labClinicId, labName, labAddress, labPhone, unlinkedAt]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        labClinicId: {type: string, format: uuid}
        labName: {type: string}
        labAddress: {type: string}
        labPhone: {type: string}
        unlinkedAt: {type: string, format: date-time, nullable: true}

    CatalogItem:
      type: object
      additionalProperties: false
      required:
        [
          id,
          version,
          lastMutationId,
          category,
          name,
          bodyRegion,
          leadTimeDays,
          measurementTemplate,
          optionalMeasurements,
          options,
          billingCodes,
          sortIndex,
          archivedAt,
        ]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        category: {$ref: 'mutations.yaml#/components/schemas/DeviceCategory'}
        name: {type: string}
        bodyRegion: {$ref: 'mutations.yaml#/components/schemas/BodyRegion'}
        leadTimeDays: {type: integer}
        measurementTemplate: {type: array, items: {$ref: 'mutations.yaml#/components/schemas/MeasurementDefinition'}}
        optionalMeasurements: {type: array, items: {$ref: 'mutations.yaml#/components/schemas/MeasurementDefinition'}}
        options: {type: array, items: {$ref: 'mutations.yaml#/components/schemas/OptionDefinition'}}
        billingCodes: {type: array, items: {$ref: 'mutations.yaml#/components/schemas/CatalogBillingCode'}}
        sortIndex: {type: integer}
        archivedAt: {type: string, format: date-time, nullable: true}

    Preset:
      type: object
      additionalProperties: false
      required: [id, version, lastMutationId, catalogItemId, name, options]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        catalogItemId: {type: string, format: uuid}
        name: {type: string}
        options: {$ref: 'mutations.yaml#/components/schemas/OptionValues'}

    Fabricator:
      type: object
      additionalProperties: false
      required: [id, version, lastMutationId, name, kind, phone, email, archivedAt]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        name: {type: string}
        kind: {$ref: 'mutations.yaml#/components/schemas/FabricatorKind'}
        phone: {type: string}
        email: {type: string}
        archivedAt: {type: string, format: date-time, nullable: true}

    Patient:
      type: object
      description: A deleted patient stays in the feed, with deletedAt, until the purge.
      additionalProperties: false
      required:
        [
          id,
          version,
          lastMutationId,
          firstName,
          lastName,
          dob,
          sex,
          mrn,
          phone,
          email,
          address,
          payer,
          materialAllergies,
          notes,
          emailOptIn,
          createdBy,
          updatedAt,
          deletedAt,
        ]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        firstName: {type: string}
        lastName: {type: string}
        dob: {type: string, format: date}
        sex: {$ref: 'mutations.yaml#/components/schemas/Sex'}
        mrn: {type: string}
        phone: {type: string}
        email: {type: string}
        address: {type: string}
        payer: {type: string}
        materialAllergies: {type: string}
        notes: {type: string}
        emailOptIn: {type: boolean}
        createdBy: {type: string, format: uuid}
        updatedAt: {type: string, format: date-time}
        deletedAt: {type: string, format: date-time, nullable: true}

    Evaluation:
      type: object
      additionalProperties: false
      required:
        [
          id,
          version,
          lastMutationId,
          patientId,
          clinicianId,
          status,
          side,
          level,
          diagnoses,
          catalogItemIds,
          weightKg,
          activityLevel,
          notes,
          measurements,
          createdAt,
          updatedAt,
          completedAt,
        ]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        patientId: {type: string, format: uuid}
        clinicianId: {type: string, format: uuid}
        status: {$ref: 'mutations.yaml#/components/schemas/EvaluationStatus'}
        side: {type: string, nullable: true, enum: [left, right, bilateral, na, null]}
        level: {type: string}
        diagnoses: {type: array, items: {$ref: 'mutations.yaml#/components/schemas/Diagnosis'}}
        catalogItemIds: {type: array, items: {type: string, format: uuid}}
        weightKg: {type: number, format: double, nullable: true}
        activityLevel: {type: string, nullable: true, enum: [K0, K1, K2, K3, K4, null]}
        notes: {type: string}
        measurements: {type: array, items: {$ref: 'mutations.yaml#/components/schemas/Measurement'}}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        completedAt: {type: string, format: date-time, nullable: true}

    Scan:
      type: object
      description: evaluationId is null in a lab's copy.
      additionalProperties: false
      required:
        [
          id,
          version,
          lastMutationId,
          evaluationId,
          bodySegment,
          side,
          source,
          format,
          vertexCount,
          byteCount,
          sha256,
          capturedAt,
          landmarks,
          uploadState,
        ]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        evaluationId: {type: string, format: uuid, nullable: true}
        bodySegment: {$ref: 'mutations.yaml#/components/schemas/BodyRegion'}
        side: {$ref: 'mutations.yaml#/components/schemas/LimbSide'}
        source: {$ref: 'mutations.yaml#/components/schemas/ScanSource'}
        format: {$ref: 'mutations.yaml#/components/schemas/ScanFormat'}
        vertexCount: {type: integer}
        byteCount: {type: integer}
        sha256: {type: string}
        capturedAt: {type: string, format: date-time}
        landmarks: {type: array, items: {$ref: 'mutations.yaml#/components/schemas/Landmark'}}
        uploadState: {$ref: '#/components/schemas/UploadState'}

    Order:
      type: object
      description: >-
        A lab's copy has null patientId, evaluationId, catalogItemId, createdBy and sourceOrderId, empty options
        and billingCodes, and adds practice.
      additionalProperties: false
      required:
        [
          id,
          version,
          lastMutationId,
          number,
          clinicId,
          patientId,
          evaluationId,
          catalogItemId,
          labClinicId,
          fabricatorId,
          side,
          options,
          labInstructions,
          dueDate,
          scanIds,
          additionalScanIds,
          status,
          holdReason,
          problem,
          statusBeforeHold,
          submissionId,
          snapshot,
          isRush,
          promisedDate,
          carrier,
          trackingNumber,
          billingCodes,
          sourceOrderId,
          sourceKind,
          remakeReason,
          areMeasurementsConfirmed,
          createdBy,
          createdAt,
          updatedAt,
        ]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        number: {type: string, nullable: true}
        clinicId: {type: string, format: uuid}
        patientId: {type: string, format: uuid, nullable: true}
        evaluationId: {type: string, format: uuid, nullable: true}
        catalogItemId: {type: string, format: uuid, nullable: true}
        labClinicId: {type: string, format: uuid, nullable: true}
        fabricatorId: {type: string, format: uuid, nullable: true}
        side: {$ref: 'mutations.yaml#/components/schemas/Side'}
        options: {$ref: 'mutations.yaml#/components/schemas/OptionValues'}
        labInstructions: {type: string}
        dueDate: {type: string, format: date, nullable: true}
        scanIds: {type: array, items: {type: string, format: uuid}}
        additionalScanIds: {type: array, items: {type: string, format: uuid}}
        status: {$ref: '#/components/schemas/OrderStatus'}
        holdReason: {type: string}
        problem: {type: string, nullable: true, enum: [rescanNeeded, measurementUnclear, materialUnavailable, null]}
        statusBeforeHold:
          {type: string, nullable: true, enum: [submitted, in_fabrication, ready, delivery_scheduled, null]}
        submissionId: {type: string, format: uuid, nullable: true}
        snapshot: {$ref: '#/components/schemas/OrderSnapshot'}
        isRush: {type: boolean}
        promisedDate: {type: string, format: date, nullable: true}
        carrier: {type: string}
        trackingNumber: {type: string}
        billingCodes: {type: array, items: {$ref: 'mutations.yaml#/components/schemas/BillingLine'}}
        sourceOrderId: {type: string, format: uuid, nullable: true}
        sourceKind: {type: string, nullable: true, enum: [reorder, remake, null]}
        remakeReason: {type: string}
        areMeasurementsConfirmed: {type: boolean}
        createdBy: {type: string, format: uuid, nullable: true}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        practice: {$ref: '#/components/schemas/PracticeContact'}

    PracticeContact:
      type: object
      additionalProperties: false
      required: [name, address, phone]
      properties:
        name: {type: string}
        address: {type: string}
        phone: {type: string}

    OrderSnapshot:
      type: object
      description: What submitOrder freezes for the fabricator. Null in a draft.
      nullable: true
      additionalProperties: false
      required:
        [
          deviceName,
          category,
          bodyRegion,
          side,
          options,
          measurements,
          diagnoses,
          level,
          activityLevel,
          scanIds,
          labInstructions,
          clinicianName,
          labName,
          patient,
        ]
      properties:
        deviceName: {type: string}
        category: {$ref: 'mutations.yaml#/components/schemas/DeviceCategory'}
        bodyRegion: {$ref: 'mutations.yaml#/components/schemas/BodyRegion'}
        side: {$ref: 'mutations.yaml#/components/schemas/Side'}
        options: {type: array, items: {$ref: '#/components/schemas/SnapshotOption'}}
        measurements: {type: array, items: {$ref: '#/components/schemas/SnapshotMeasurement'}}
        diagnoses: {type: array, items: {$ref: 'mutations.yaml#/components/schemas/Diagnosis'}}
        level: {type: string}
        activityLevel: {type: string, nullable: true, enum: [K0, K1, K2, K3, K4, null]}
        scanIds: {type: array, items: {type: string, format: uuid}}
        labInstructions: {type: string}
        clinicianName: {type: string}
        labName: {type: string}
        patient: {$ref: '#/components/schemas/SnapshotPatient'}

    SnapshotOption:
      type: object
      additionalProperties: false
      required: [key, label, side, text]
      properties:
        key: {type: string}
        label: {type: string}
        side: {type: string, nullable: true, enum: [left, right, null]}
        text: {type: string}

    SnapshotMeasurement:
      type: object
      additionalProperties: false
      required: [key, label, kind, side, valueMm, source]
      properties:
        key: {type: string}
        label: {type: string}
        kind: {$ref: 'mutations.yaml#/components/schemas/MeasurementKind'}
        side: {$ref: 'mutations.yaml#/components/schemas/LimbSide'}
        valueMm: {type: number, format: double}
        source: {$ref: 'mutations.yaml#/components/schemas/MeasurementSource'}

    SnapshotPatient:
      type: object
      additionalProperties: false
      required: [initials, ageYears, ageMonths, sex, weightKg, materialAllergies]
      properties:
        initials: {type: string}
        ageYears: {type: integer}
        ageMonths: {type: integer, description: The whole age in months.}
        sex: {$ref: 'mutations.yaml#/components/schemas/Sex'}
        weightKg: {type: number, format: double, nullable: true}
        materialAllergies: {type: string}

    OrderEvent:
      type: object
      description: id is the id of the mutation that made the event, and action is its type.
      additionalProperties: false
      required:
        [
          id,
          version,
          lastMutationId,
          orderId,
          action,
          fromStatus,
          toStatus,
          actorId,
          actorName,
          actorClinicKind,
          note,
          problem,
          at,
        ]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        orderId: {type: string, format: uuid}
        action: {$ref: 'mutations.yaml#/components/schemas/MutationType'}
        fromStatus: {$ref: '#/components/schemas/OrderStatus'}
        toStatus: {$ref: '#/components/schemas/OrderStatus'}
        actorId: {type: string, format: uuid}
        actorName: {type: string}
        actorClinicKind: {type: string, enum: [practice, lab]}
        note: {type: string}
        problem: {type: string, nullable: true, enum: [rescanNeeded, measurementUnclear, materialUnavailable, null]}
        at: {type: string, format: date-time}

    Comment:
      type: object
      additionalProperties: false
      required: [id, version, lastMutationId, orderId, authorId, authorName, authorClinicKind, body, at]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        orderId: {type: string, format: uuid}
        authorId: {type: string, format: uuid}
        authorName: {type: string}
        authorClinicKind: {type: string, enum: [practice, lab]}
        body: {type: string}
        at: {type: string, format: date-time}

    Attachment:
      type: object
      additionalProperties: false
      required: [id, version, lastMutationId, orderId, name, mime, byteCount, sha256, uploadState, createdAt]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        orderId: {type: string, format: uuid}
        name: {type: string}
        mime: {type: string}
        byteCount: {type: integer}
        sha256: {type: string}
        uploadState: {$ref: '#/components/schemas/UploadState'}
        createdAt: {type: string, format: date-time}

    Delivery:
      type: object
      additionalProperties: false
      required:
        [
          id,
          version,
          lastMutationId,
          orderId,
          scheduledAt,
          locationType,
          address,
          recipient,
          note,
          state,
          fittingNote,
          failReason,
          completedAt,
          proofOfDelivery,
          messages,
        ]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        lastMutationId: {type: string, format: uuid, nullable: true}
        orderId: {type: string, format: uuid}
        scheduledAt: {type: string, format: date-time}
        locationType: {$ref: 'mutations.yaml#/components/schemas/LocationType'}
        address: {type: string}
        recipient: {type: string}
        note: {type: string}
        state: {type: string, enum: [scheduled, delivered, failed, cancelled]}
        fittingNote: {type: string}
        failReason: {type: string}
        completedAt: {type: string, format: date-time, nullable: true}
        proofOfDelivery: {$ref: 'mutations.yaml#/components/schemas/ProofOfDelivery'}
        messages: {type: array, items: {$ref: '#/components/schemas/DeliveryMessage'}}

    DeliveryMessage:
      type: object
      additionalProperties: false
      required: [kind, sentAt]
      properties:
        kind: {type: string, enum: [scheduled, rescheduled, cancelled, reminder]}
        sentAt: {type: string, format: date-time}
