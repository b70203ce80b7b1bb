// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
  '/healthz': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Report that the process is running */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/readyz': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Report that PostgreSQL answers, or 503 */
    get: operations['getReadiness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/register': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create a user and sign in */
    post: operations['register'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign in with an email address and a password */
    post: operations['login'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Rotate the refresh token and issue an access token */
    post: operations['refreshTokens'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** End the session of a refresh token */
    post: operations['logout'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/apple/nonce': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Issue a single-use nonce for Apple sign-in */
    post: operations['createAppleNonce'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/apple': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign in with an Apple identity token, creating the user at first use */
    post: operations['loginWithApple'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mail a reset code. The answer is the same for an unknown address */
    post: operations['requestPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Set a password with a reset code, and end all sessions */
    post: operations['confirmPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the user and their membership, in any state */
    get: operations['getAccount'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Change the display name or the notification setting */
    patch: operations['updateAccount'];
    trace?: never;
  };
  '/me/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Change the password, and end the other sessions */
    post: operations['changePassword'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Delete the user, keeping the clinic's records */
    post: operations['deleteAccount'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the signed-in devices */
    get: operations['listSessions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/sessions/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Sign one device out */
    delete: operations['revokeSession'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/membership': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Ask to join the clinic of an invite code */
    post: operations['requestMembership'];
    /** Withdraw a request, leave the clinic, or acknowledge a removal */
    delete: operations['endMembership'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clinics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create a clinic, with the caller as its admin */
    post: operations['createClinic'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clinic': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the caller's clinic */
    get: operations['getClinic'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Change the clinic's details (admin) */
    patch: operations['updateClinic'];
    trace?: never;
  };
  '/clinic/invite-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Replace the invite code (admin) */
    post: operations['replaceInviteCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clinic/invitations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mail the invite code (admin) */
    post: operations['inviteMember'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the pending and active members (admin) */
    get: operations['listMembers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Decline a request or remove a member (admin) */
    delete: operations['removeMember'];
    options?: never;
    head?: never;
    /** Change a member's role (admin) */
    patch: operations['changeRole'];
    trace?: never;
  };
  '/members/{id}/approve': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Approve a pending member (admin) */
    post: operations['approveMember'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/lab-links': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Link the lab of a lab code (practice) */
    post: operations['linkLab'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/lab-links/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Stop new orders to a lab, keeping the open ones (practice admin) */
    delete: operations['unlinkLab'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/audit-events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the clinic's audit log, newest first, 50 a page (admin) */
    get: operations['listAuditEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/diagnosis-codes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the imported ICD-10-CM codes */
    get: operations['getDiagnosisCodes'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a page of the clinic's change feed */
    get: operations['pullChanges'];
    put?: never;
    /** Apply mutations in order, up to the first rejection */
    post: operations['pushMutations'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Stream `feed` and `push` server-sent events */
    get: operations['streamEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/patients/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a patient as the caller's feed holds it */
    get: operations['getPatient'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/orders/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get an order as the caller's feed holds it */
    get: operations['getOrder'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/scans': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Upload the file of a saved scan */
    post: operations['uploadScan'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/scans/{id}/file': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download the file of a scan */
    get: operations['downloadScan'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/attachments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Upload the file of a saved attachment */
    post: operations['uploadAttachment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/attachments/{id}/file': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download the file of an attachment */
    get: operations['downloadAttachment'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Error: {
      /** @enum {string} */
      code:
        | 'unauthorized'
        | 'invalid_credentials'
        | 'forbidden'
        | 'membership_required'
        | 'membership_removed'
        | 'not_found'
        | 'version_conflict'
        | 'status_conflict'
        | 'email_taken'
        | 'last_admin'
        | 'clinic_closure_required'
        | 'too_large'
        | 'invalid_request'
        | 'invalid_code'
        | 'patient_has_orders'
        | 'evaluation_incomplete'
        | 'measurements_missing'
        | 'scan_pending'
        | 'lab_not_linked'
        | 'delivery_in_past'
        | 'delivery_too_far'
        | 'rate_limited'
        | 'internal'
        | 'unavailable';
      /** @description Technical English for developers. The app shows its own text for `code`. */
      message: string;
      /** @description A code for each invalid field, by dotted path. */
      fields?: {
        [key: string]:
          'required' | 'invalid' | 'too_long' | 'too_short' | 'out_of_range' | 'unknown' | 'taken' | 'too_common';
      };
    };
    /**
     * Format: date-time
     * @description RFC 3339 in UTC with milliseconds.
     */
    Timestamp: string;
    /** @enum {string} */
    Role: 'admin' | 'clinician' | 'technician';
    /** @enum {string} */
    ClinicKind: 'practice' | 'lab';
    /** @enum {string} */
    MemberState: 'pending' | 'active' | 'removed';
    Health: {
      status: string;
    };
    RegisterRequest: {
      email: string;
      password: string;
      displayName: string;
      deviceName?: string;
    };
    LoginRequest: {
      email: string;
      password: string;
      deviceName?: string;
    };
    RefreshTokenRequest: {
      refreshToken: string;
    };
    /** @description The identity token's `nonce` claim must be the SHA-256 of this value, in hex. */
    AppleNonce: {
      nonce: string;
    };
    AppleLoginRequest: {
      identityToken: string;
      authorizationCode: string;
      nonce: string;
      displayName?: string;
      deviceName?: string;
    };
    EmailRequest: {
      email: string;
    };
    PasswordResetRequest: {
      email: string;
      code: string;
      password: string;
    };
    PasswordChangeRequest: {
      currentPassword: string;
      newPassword: string;
    };
    AccountUpdateRequest: {
      displayName?: string;
      pushOptIn?: boolean;
    };
    /** @description The `password` is required of a user who has one. `closeClinic` must be true for a clinic's only member. */
    AccountDeletionRequest: {
      password?: string;
      closeClinic: boolean;
    };
    TokenPair: {
      accessToken: string;
      refreshToken: string;
    };
    Session: {
      accessToken: string;
      refreshToken: string;
      account: components['schemas']['Account'];
    };
    Account: {
      user: components['schemas']['User'];
      membership: components['schemas']['Membership'] | null;
    };
    User: {
      /** Format: uuid */
      id: string;
      email: string;
      displayName: string;
      hasPassword: boolean;
    };
    Membership: {
      /** Format: uuid */
      id: string;
      state: components['schemas']['MemberState'];
      role: components['schemas']['Role'] | null;
      pushOptIn: boolean;
      clinic: components['schemas']['ClinicSummary'];
    };
    ClinicSummary: {
      /** Format: uuid */
      id: string;
      name: string;
      kind: components['schemas']['ClinicKind'];
    };
    SessionList: {
      sessions: components['schemas']['SessionSummary'][];
    };
    SessionSummary: {
      /** Format: uuid */
      id: string;
      deviceName: string;
      createdAt: components['schemas']['Timestamp'];
      lastUsedAt: components['schemas']['Timestamp'];
      isCurrent: boolean;
    };
    MembershipRequest: {
      inviteCode: string;
    };
    ClinicCreationRequest: {
      name: string;
      kind: components['schemas']['ClinicKind'];
      timeZone: string;
      address?: string;
      phone?: string;
    };
    ClinicUpdateRequest: {
      name: string;
      timeZone: string;
      address: string;
      phone: string;
    };
    /** @description The `labCode` is null for a practice. `inviteCode` is null unless the caller is an admin. */
    ClinicDetails: {
      /** Format: uuid */
      id: string;
      name: string;
      kind: components['schemas']['ClinicKind'];
      orderPrefix: string;
      timeZone: string;
      address: string;
      phone: string;
      labCode: string | null;
      inviteCode: string | null;
    };
    MemberList: {
      members: components['schemas']['MemberSummary'][];
    };
    MemberSummary: {
      /** Format: uuid */
      id: string;
      displayName: string;
      email: string;
      role: components['schemas']['Role'] | null;
      state: components['schemas']['MemberState'];
      lastSyncAt: components['schemas']['Timestamp'] | null;
      createdAt: components['schemas']['Timestamp'];
    };
    RoleRequest: {
      role: components['schemas']['Role'];
    };
    LabLinkRequest: {
      labCode: string;
    };
    AuditEventList: {
      events: components['schemas']['AuditEvent'][];
      nextCursor: string | null;
    };
    /** @description The `action` is a mutation type, or an account or access action such as `signIn`, `pull` or `download`. */
    AuditEvent: {
      id: string;
      at: components['schemas']['Timestamp'];
      action: string;
      actorName: string;
      recordType: string;
      /** Format: uuid */
      recordId: string | null;
    };
    /** @description Each item of `codes` is a billable code, with its dot, and its label. */
    DiagnosisCodeSet: {
      version: string;
      codes: string[][];
    };
    LabLink: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      /** Format: uuid */
      labClinicId: string;
      labName: string;
      labAddress: string;
      labPhone: string;
      /** Format: date-time */
      unlinkedAt: string | null;
    };
    /** @enum {string} */
    RecordType:
      | 'clinic'
      | 'member'
      | 'labLink'
      | 'catalogItem'
      | 'preset'
      | 'fabricator'
      | 'patient'
      | 'evaluation'
      | 'scan'
      | 'order'
      | 'orderEvent'
      | 'comment'
      | 'attachment'
      | 'delivery';
    Clinic: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      name: string;
      /** @enum {string} */
      kind: 'practice' | 'lab';
      orderPrefix: string;
      timeZone: string;
      address: string;
      phone: string;
      labCode: string | null;
    };
    Member: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      displayName: string;
      /** @enum {string|null} */
      role: 'admin' | 'clinician' | 'technician' | null;
      /** @enum {string} */
      state: 'pending' | 'active' | 'removed';
    };
    /** @enum {string} */
    DeviceCategory: 'orthosis' | 'prosthesis';
    /** @enum {string} */
    BodyRegion:
      | 'foot'
      | 'lowerLeg'
      | 'wholeLeg'
      | 'knee'
      | 'hand'
      | 'torso'
      | 'head'
      | 'transtibial'
      | 'transfemoral'
      | 'transradial';
    Key: string;
    /** @enum {string} */
    MeasurementKind: 'circumference' | 'length' | 'width' | 'depth';
    MeasurementDefinition: {
      key: components['schemas']['Key'];
      label: string;
      hint?: string;
      kind: components['schemas']['MeasurementKind'];
      /** Format: double */
      minMm: number;
      /** Format: double */
      maxMm: number;
    };
    /** @enum {string} */
    OptionType: 'choice' | 'color' | 'number' | 'toggle' | 'text';
    OptionValue: (string | number | boolean) | null;
    OptionChoice: {
      value: components['schemas']['Key'];
      label: string;
      color?: string | null;
    };
    OptionDefinition: {
      key: components['schemas']['Key'];
      label: string;
      type: components['schemas']['OptionType'];
      isPerSide?: boolean;
      defaultValue?: components['schemas']['OptionValue'];
      choices?: components['schemas']['OptionChoice'][];
      /** Format: double */
      min?: number | null;
      /** Format: double */
      max?: number | null;
      unit?: string;
    };
    CatalogBillingCode: {
      code: string;
      description: string;
      isDefault?: boolean;
    };
    CatalogItem: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      category: components['schemas']['DeviceCategory'];
      name: string;
      bodyRegion: components['schemas']['BodyRegion'];
      leadTimeDays: number;
      measurementTemplate: components['schemas']['MeasurementDefinition'][];
      optionalMeasurements: components['schemas']['MeasurementDefinition'][];
      options: components['schemas']['OptionDefinition'][];
      billingCodes: components['schemas']['CatalogBillingCode'][];
      sortIndex: number;
      /** Format: date-time */
      archivedAt: string | null;
    };
    /** @description By option key. A value is {left, right} only for an isPerSide option of a bilateral order. */
    OptionValues: {
      [key: string]:
        | (
            | components['schemas']['OptionValue']
            | {
                left?: components['schemas']['OptionValue'];
                right?: components['schemas']['OptionValue'];
              }
          )
        | null;
    };
    Preset: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      /** Format: uuid */
      catalogItemId: string;
      name: string;
      options: components['schemas']['OptionValues'];
    };
    /** @enum {string} */
    FabricatorKind: 'workshop' | 'external';
    Fabricator: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      name: string;
      kind: components['schemas']['FabricatorKind'];
      phone: string;
      email: string;
      /** Format: date-time */
      archivedAt: string | null;
    };
    /** @enum {string} */
    Sex: 'f' | 'm' | 'x' | 'unknown';
    /** @description A deleted patient stays in the feed, with deletedAt, until the purge. */
    Patient: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      firstName: string;
      lastName: string;
      /** Format: date */
      dob: string;
      sex: components['schemas']['Sex'];
      mrn: string;
      phone: string;
      email: string;
      address: string;
      payer: string;
      materialAllergies: string;
      notes: string;
      emailOptIn: boolean;
      /** Format: uuid */
      createdBy: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
    };
    /** @enum {string} */
    EvaluationStatus: 'draft' | 'complete';
    Diagnosis: {
      code: string;
      /** @enum {string} */
      system: 'ICD-10-CM';
      label: string;
    };
    /** @enum {string} */
    LimbSide: 'left' | 'right' | 'na';
    /** @enum {string} */
    MeasurementUnit: 'mm' | 'cm';
    /** @enum {string} */
    MeasurementSource: 'manual' | 'scan';
    /** @description A draft may hold any value. submitOrder requires above 0 and at most 2000 mm. */
    Measurement: {
      key: components['schemas']['Key'];
      name: string;
      side: components['schemas']['LimbSide'];
      /** Format: double */
      value: number;
      unit: components['schemas']['MeasurementUnit'];
      source: components['schemas']['MeasurementSource'];
    };
    Evaluation: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      /** Format: uuid */
      patientId: string;
      /** Format: uuid */
      clinicianId: string;
      status: components['schemas']['EvaluationStatus'];
      /** @enum {string|null} */
      side: 'left' | 'right' | 'bilateral' | 'na' | null;
      level: string;
      diagnoses: components['schemas']['Diagnosis'][];
      catalogItemIds: string[];
      /** Format: double */
      weightKg: number | null;
      /** @enum {string|null} */
      activityLevel: 'K0' | 'K1' | 'K2' | 'K3' | 'K4' | null;
      notes: string;
      measurements: components['schemas']['Measurement'][];
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      completedAt: string | null;
    };
    /** @enum {string} */
    ScanSource: 'lidar' | 'import';
    /** @enum {string} */
    ScanFormat: 'obj' | 'usdz';
    Landmark: {
      name: components['schemas']['Key'];
      /** Format: double */
      x: number;
      /** Format: double */
      y: number;
      /** Format: double */
      z: number;
      normal?: number[] | null;
    };
    /** @enum {string} */
    UploadState: 'pending' | 'done';
    /** @description evaluationId is null in a lab's copy. */
    Scan: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      /** Format: uuid */
      evaluationId: string | null;
      bodySegment: components['schemas']['BodyRegion'];
      side: components['schemas']['LimbSide'];
      source: components['schemas']['ScanSource'];
      format: components['schemas']['ScanFormat'];
      vertexCount: number;
      byteCount: number;
      sha256: string;
      /** Format: date-time */
      capturedAt: string;
      landmarks: components['schemas']['Landmark'][];
      uploadState: components['schemas']['UploadState'];
    };
    /** @enum {string} */
    Side: 'left' | 'right' | 'bilateral' | 'na';
    /** @enum {string} */
    OrderStatus:
      'draft' | 'submitted' | 'in_fabrication' | 'ready' | 'delivery_scheduled' | 'delivered' | 'on_hold' | 'cancelled';
    SnapshotOption: {
      key: string;
      label: string;
      /** @enum {string|null} */
      side: 'left' | 'right' | null;
      text: string;
    };
    SnapshotMeasurement: {
      key: string;
      label: string;
      kind: components['schemas']['MeasurementKind'];
      side: components['schemas']['LimbSide'];
      /** Format: double */
      valueMm: number;
      source: components['schemas']['MeasurementSource'];
    };
    SnapshotPatient: {
      initials: string;
      ageYears: number;
      /** @description The whole age in months. */
      ageMonths: number;
      sex: components['schemas']['Sex'];
      /** Format: double */
      weightKg: number | null;
      materialAllergies: string;
    };
    /** @description What submitOrder freezes for the fabricator. Null in a draft. */
    OrderSnapshot: {
      deviceName: string;
      category: components['schemas']['DeviceCategory'];
      bodyRegion: components['schemas']['BodyRegion'];
      side: components['schemas']['Side'];
      options: components['schemas']['SnapshotOption'][];
      measurements: components['schemas']['SnapshotMeasurement'][];
      diagnoses: components['schemas']['Diagnosis'][];
      level: string;
      /** @enum {string|null} */
      activityLevel: 'K0' | 'K1' | 'K2' | 'K3' | 'K4' | null;
      scanIds: string[];
      labInstructions: string;
      clinicianName: string;
      labName: string;
      patient: components['schemas']['SnapshotPatient'];
    } | null;
    BillingLine: {
      code: string;
      description: string;
      quantity: number;
      side: components['schemas']['LimbSide'];
    };
    PracticeContact: {
      name: string;
      address: string;
      phone: string;
    };
    /** @description A lab's copy has null patientId, evaluationId, catalogItemId, createdBy and sourceOrderId, empty options and billingCodes, and adds practice. */
    Order: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      number: string | null;
      /** Format: uuid */
      clinicId: string;
      /** Format: uuid */
      patientId: string | null;
      /** Format: uuid */
      evaluationId: string | null;
      /** Format: uuid */
      catalogItemId: string | null;
      /** Format: uuid */
      labClinicId: string | null;
      /** Format: uuid */
      fabricatorId: string | null;
      side: components['schemas']['Side'];
      options: components['schemas']['OptionValues'];
      labInstructions: string;
      /** Format: date */
      dueDate: string | null;
      scanIds: string[];
      additionalScanIds: string[];
      status: components['schemas']['OrderStatus'];
      holdReason: string;
      /** @enum {string|null} */
      problem: 'rescanNeeded' | 'measurementUnclear' | 'materialUnavailable' | null;
      /** @enum {string|null} */
      statusBeforeHold: 'submitted' | 'in_fabrication' | 'ready' | 'delivery_scheduled' | null;
      /** Format: uuid */
      submissionId: string | null;
      snapshot: components['schemas']['OrderSnapshot'];
      isRush: boolean;
      /** Format: date */
      promisedDate: string | null;
      carrier: string;
      trackingNumber: string;
      billingCodes: components['schemas']['BillingLine'][];
      /** Format: uuid */
      sourceOrderId: string | null;
      /** @enum {string|null} */
      sourceKind: 'reorder' | 'remake' | null;
      remakeReason: string;
      areMeasurementsConfirmed: boolean;
      /** Format: uuid */
      createdBy: string | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      updatedAt: string;
      practice?: components['schemas']['PracticeContact'];
    };
    /** @enum {string} */
    MutationType:
      | 'savePatient'
      | 'deletePatient'
      | 'restorePatient'
      | 'saveEvaluation'
      | 'deleteEvaluation'
      | 'saveScan'
      | 'deleteScan'
      | 'saveCatalogItem'
      | 'savePreset'
      | 'deletePreset'
      | 'saveFabricator'
      | 'saveOrder'
      | 'deleteOrder'
      | 'submitOrder'
      | 'withdrawOrder'
      | 'advanceOrder'
      | 'holdOrder'
      | 'resumeOrder'
      | 'cancelOrder'
      | 'returnOrder'
      | 'updateFabrication'
      | 'addOrderScan'
      | 'scheduleDelivery'
      | 'saveDelivery'
      | 'completeDelivery'
      | 'failDelivery'
      | 'cancelDelivery'
      | 'deliverOrder'
      | 'addComment'
      | 'addAttachment'
      | 'deleteAttachment'
      | 'recordAccess';
    /** @description id is the id of the mutation that made the event, and action is its type. */
    OrderEvent: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      /** Format: uuid */
      orderId: string;
      action: components['schemas']['MutationType'];
      fromStatus: components['schemas']['OrderStatus'];
      toStatus: components['schemas']['OrderStatus'];
      /** Format: uuid */
      actorId: string;
      actorName: string;
      /** @enum {string} */
      actorClinicKind: 'practice' | 'lab';
      note: string;
      /** @enum {string|null} */
      problem: 'rescanNeeded' | 'measurementUnclear' | 'materialUnavailable' | null;
      /** Format: date-time */
      at: string;
    };
    Comment: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      /** Format: uuid */
      orderId: string;
      /** Format: uuid */
      authorId: string;
      authorName: string;
      /** @enum {string} */
      authorClinicKind: 'practice' | 'lab';
      body: string;
      /** Format: date-time */
      at: string;
    };
    Attachment: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      /** Format: uuid */
      orderId: string;
      name: string;
      mime: string;
      byteCount: number;
      sha256: string;
      uploadState: components['schemas']['UploadState'];
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    LocationType: 'clinic' | 'home' | 'facility';
    ProofOfDelivery: {
      signerName: string;
      /** @description Empty when the patient signs. */
      signerRelationship?: string;
      /** @description SVG path data in a 600 by 240 box. */
      signaturePath: string;
      patientName: string;
      address: string;
      deviceName: string;
      items: components['schemas']['BillingLine'][];
      /** Format: date-time */
      signedAt: string;
    } | null;
    DeliveryMessage: {
      /** @enum {string} */
      kind: 'scheduled' | 'rescheduled' | 'cancelled' | 'reminder';
      /** Format: date-time */
      sentAt: string;
    };
    Delivery: {
      /** Format: uuid */
      id: string;
      version: number;
      /** Format: uuid */
      lastMutationId: string | null;
      /** Format: uuid */
      orderId: string;
      /** Format: date-time */
      scheduledAt: string;
      locationType: components['schemas']['LocationType'];
      address: string;
      recipient: string;
      note: string;
      /** @enum {string} */
      state: 'scheduled' | 'delivered' | 'failed' | 'cancelled';
      fittingNote: string;
      failReason: string;
      /** Format: date-time */
      completedAt: string | null;
      proofOfDelivery: components['schemas']['ProofOfDelivery'];
      messages: components['schemas']['DeliveryMessage'][];
    };
    FeedChange: {
      type: components['schemas']['RecordType'];
      /** Format: uuid */
      id: string;
      /** @description Null is a tombstone. */
      record:
        | (
            | components['schemas']['Clinic']
            | components['schemas']['Member']
            | components['schemas']['LabLink']
            | components['schemas']['CatalogItem']
            | components['schemas']['Preset']
            | components['schemas']['Fabricator']
            | components['schemas']['Patient']
            | components['schemas']['Evaluation']
            | components['schemas']['Scan']
            | components['schemas']['Order']
            | components['schemas']['OrderEvent']
            | components['schemas']['Comment']
            | components['schemas']['Attachment']
            | components['schemas']['Delivery']
          )
        | null;
    };
    PullResponse: {
      changes: components['schemas']['FeedChange'][];
      cursor: string;
      hasMore: boolean;
      /** @description Feed rows after this page. */
      remainingCount: number;
      /** @description The cursor has another clinic or epoch. This page starts from zero. */
      isReset: boolean;
    };
    Mutation: {
      /** Format: uuid */
      id: string;
      type: components['schemas']['MutationType'];
      /** Format: uuid */
      recordId: string;
      /** Format: date-time */
      createdAt: string;
      payload: {
        [key: string]: unknown;
      };
      /** @description Version of the copy that the user saw. Absent on a create. */
      version?: number | null;
      /**
       * Format: uuid
       * @description lastMutationId of that copy.
       */
      baseMutationId?: string | null;
      /** @description submitOrder only. */
      evaluationVersion?: number | null;
      /**
       * Format: uuid
       * @description submitOrder only.
       */
      evaluationBaseMutationId?: string | null;
      /** @description Commands only. The order status that the user saw. */
      expectedStatus?: string | null;
      /**
       * Format: uuid
       * @description Commands only.
       */
      submissionId?: string | null;
    };
    /** @description At most 2 MiB. Each item is validated on its own, so a malformed one is a rejection. */
    PushRequest: {
      mutations: components['schemas']['Mutation'][];
    };
    Rejection: {
      /** Format: uuid */
      mutationId: string;
      code: string;
      message: string;
      fields?: {
        [key: string]: string;
      };
    } | null;
    PushResponse: {
      appliedIds: string[];
      rejection: components['schemas']['Rejection'];
    };
  };
  responses: {
    /** @description Done */
    NoContent: {
      headers: {
        [name: string]: unknown;
      };
      content?: never;
    };
    /** @description The file's bytes */
    File: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        '*/*': unknown;
      };
    };
    /** @description A refusal or a failure */
    Failure: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
  };
  parameters: {
    Id: string;
  };
  requestBodies: {
    /** @description The `id` part comes before the `file` part. */
    FileUpload: {
      content: {
        'multipart/form-data': {
          /** Format: uuid */
          id: string;
          /** Format: binary */
          file: string;
        };
      };
    };
  };
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  getReadiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  register: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RegisterRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  login: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LoginRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  refreshTokens: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshTokenRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TokenPair'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  logout: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshTokenRequest'];
      };
    };
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  createAppleNonce: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AppleNonce'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  loginWithApple: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AppleLoginRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  requestPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailRequest'];
      };
    };
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  confirmPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetRequest'];
      };
    };
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  updateAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  changePassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordChangeRequest'];
      };
    };
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountDeletionRequest'];
      };
    };
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  listSessions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionList'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  revokeSession: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  requestMembership: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MembershipRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  endMembership: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  createClinic: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClinicCreationRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  getClinic: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClinicDetails'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  updateClinic: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClinicUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClinicDetails'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  replaceInviteCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClinicDetails'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  inviteMember: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailRequest'];
      };
    };
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  listMembers: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberList'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  removeMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  changeRole: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RoleRequest'];
      };
    };
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  approveMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RoleRequest'];
      };
    };
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  linkLab: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LabLinkRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LabLink'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  unlinkLab: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  listAuditEvents: {
    parameters: {
      query?: {
        /** @description Only the events of these records. Up to 100 ids, separated by commas. */
        recordId?: string;
        /** @description Only the events that these members caused. Up to 100 ids, separated by commas. */
        memberId?: string;
        /** @description Only these actions, separated by commas. */
        action?: string;
        /** @description The `nextCursor` of the previous page. */
        before?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuditEventList'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  getDiagnosisCodes: {
    parameters: {
      query?: never;
      header?: {
        /** @description The ETag of the copy that the device holds, which is its `version` in quotes. */
        'If-None-Match'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DiagnosisCodeSet'];
        };
      };
      /** @description No code set was imported */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The code set is unchanged */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Failure'];
    };
  };
  pullChanges: {
    parameters: {
      query?: {
        /** @description The `cursor` of the previous page. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PullResponse'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  pushMutations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PushRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PushResponse'];
        };
      };
      /** @description A rejected mutation, or an error about the whole request */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PushResponse'] | components['schemas']['Error'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  streamEvents: {
    parameters: {
      query?: never;
      header?: {
        /** @description The id of the last `push` event received. */
        'Last-Event-ID'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The data of `feed` is `{}`. The data of `push` is `{orderNumber, status}` */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/event-stream': string;
        };
      };
      default: components['responses']['Failure'];
    };
  };
  getPatient: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Patient'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  getOrder: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Order'];
        };
      };
      default: components['responses']['Failure'];
    };
  };
  uploadScan: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: components['requestBodies']['FileUpload'];
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  downloadScan: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: components['responses']['File'];
      default: components['responses']['Failure'];
    };
  };
  uploadAttachment: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: components['requestBodies']['FileUpload'];
    responses: {
      204: components['responses']['NoContent'];
      default: components['responses']['Failure'];
    };
  };
  downloadAttachment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: components['responses']['File'];
      default: components['responses']['Failure'];
    };
  };
}
