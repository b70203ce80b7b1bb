openapi: 3.0.3
info:
  title: Trimline API
  version: 1.0.0
  description: >-
    The clinic comes from the session. Another clinic's id gives the same 404 as an unknown id.
    Synced records are defined in records.yaml, and mutations in mutations.yaml.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Failure'}
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report that PostgreSQL answers, or 503
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/register:
    post:
      operationId: register
      tags: [auth]
      summary: Create a user and sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RegisterRequest'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/login:
    post:
      operationId: login
      tags: [auth]
      summary: Sign in with an email address and a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Rotate the refresh token and issue an access token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshTokenRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TokenPair'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/logout:
    post:
      operationId: logout
      tags: [auth]
      summary: End the session of a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshTokenRequest'}
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/apple/nonce:
    post:
      operationId: createAppleNonce
      tags: [auth]
      summary: Issue a single-use nonce for Apple sign-in
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AppleNonce'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/apple:
    post:
      operationId: loginWithApple
      tags: [auth]
      summary: Sign in with an Apple identity token, creating the user at first use
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AppleLoginRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Mail a reset code. The answer is the same for an unknown address
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmailRequest'}
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [auth]
      summary: Set a password with a reset code, and end all sessions
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequest'}
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /me:
    get:
      operationId: getAccount
      tags: [account]
      summary: Get the user and their membership, in any state
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateAccount
      tags: [account]
      summary: Change the display name or the notification setting
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountUpdateRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Failure'}
  /me/password:
    post:
      operationId: changePassword
      tags: [account]
      summary: Change the password, and end the other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordChangeRequest'}
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /me/deletion:
    post:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the user, keeping the clinic's records
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountDeletionRequest'}
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /me/sessions:
    get:
      operationId: listSessions
      tags: [account]
      summary: List the signed-in devices
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SessionList'}
        default: {$ref: '#/components/responses/Failure'}
  /me/sessions/{id}:
    delete:
      operationId: revokeSession
      tags: [account]
      summary: Sign one device out
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /membership:
    post:
      operationId: requestMembership
      tags: [account]
      summary: Ask to join the clinic of an invite code
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MembershipRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: endMembership
      tags: [account]
      summary: Withdraw a request, leave the clinic, or acknowledge a removal
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Failure'}
  /clinics:
    post:
      operationId: createClinic
      tags: [clinic]
      summary: Create a clinic, with the caller as its admin
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ClinicCreationRequest'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Failure'}
  /clinic:
    get:
      operationId: getClinic
      tags: [clinic]
      summary: Get the caller's clinic
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ClinicDetails'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateClinic
      tags: [clinic]
      summary: Change the clinic's details (admin)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ClinicUpdateRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ClinicDetails'}
        default: {$ref: '#/components/responses/Failure'}
  /clinic/invite-code:
    post:
      operationId: replaceInviteCode
      tags: [clinic]
      summary: Replace the invite code (admin)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ClinicDetails'}
        default: {$ref: '#/components/responses/Failure'}
  /clinic/invitations:
    post:
      operationId: inviteMember
      tags: [clinic]
      summary: Mail the invite code (admin)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmailRequest'}
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /members:
    get:
      operationId: listMembers
      tags: [clinic]
      summary: List the pending and active members (admin)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MemberList'}
        default: {$ref: '#/components/responses/Failure'}
  /members/{id}:
    patch:
      operationId: changeRole
      tags: [clinic]
      summary: Change a member's role (admin)
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RoleRequest'}
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: removeMember
      tags: [clinic]
      summary: Decline a request or remove a member (admin)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /members/{id}/approve:
    post:
      operationId: approveMember
      tags: [clinic]
      summary: Approve a pending member (admin)
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RoleRequest'}
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /lab-links:
    post:
      operationId: linkLab
      tags: [clinic]
      summary: Link the lab of a lab code (practice)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LabLinkRequest'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: 'records.yaml#/components/schemas/LabLink'}
        default: {$ref: '#/components/responses/Failure'}
  /lab-links/{id}:
    delete:
      operationId: unlinkLab
      tags: [clinic]
      summary: Stop new orders to a lab, keeping the open ones (practice admin)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /audit-events:
    get:
      operationId: listAuditEvents
      tags: [clinic]
      summary: List the clinic's audit log, newest first, 50 a page (admin)
      parameters:
        - name: recordId
          in: query
          description: Only the events of these records. Up to 100 ids, separated by commas.
          schema: {type: string}
        - name: memberId
          in: query
          description: Only the events that these members caused. Up to 100 ids, separated by commas.
          schema: {type: string}
        - name: action
          in: query
          description: Only these actions, separated by commas.
          schema: {type: string}
        - name: before
          in: query
          description: The `nextCursor` of the previous page.
          schema: {type: string}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuditEventList'}
        default: {$ref: '#/components/responses/Failure'}
  /diagnosis-codes:
    get:
      operationId: getDiagnosisCodes
      tags: [terminology]
      summary: Get the imported ICD-10-CM codes
      parameters:
        - name: If-None-Match
          in: header
          description: The ETag of the copy that the device holds, which is its `version` in quotes.
          schema: {type: string}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DiagnosisCodeSet'}
        '204': {description: No code set was imported}
        '304': {description: The code set is unchanged}
        default: {$ref: '#/components/responses/Failure'}
  /sync:
    get:
      operationId: pullChanges
      tags: [records]
      summary: Get a page of the clinic's change feed
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page.
          schema: {type: string}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: 'records.yaml#/components/schemas/PullResponse'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: pushMutations
      tags: [records]
      summary: Apply mutations in order, up to the first rejection
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: 'mutations.yaml#/components/schemas/PushRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: 'mutations.yaml#/components/schemas/PushResponse'}
        4XX:
          description: A rejected mutation, or an error about the whole request
          content:
            application/json:
              schema:
                anyOf:
                  - {$ref: 'mutations.yaml#/components/schemas/PushResponse'}
                  - {$ref: '#/components/schemas/Error'}
        default: {$ref: '#/components/responses/Failure'}
  /events:
    get:
      operationId: streamEvents
      tags: [records]
      summary: Stream `feed` and `push` server-sent events
      parameters:
        - name: Last-Event-ID
          in: header
          description: The id of the last `push` event received.
          schema: {type: string}
      responses:
        '200':
          description: The data of `feed` is `{}`. The data of `push` is `{orderNumber, status}`
          content:
            text/event-stream:
              schema: {type: string}
        default: {$ref: '#/components/responses/Failure'}
  /patients/{id}:
    get:
      operationId: getPatient
      tags: [records]
      summary: Get a patient as the caller's feed holds it
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: 'records.yaml#/components/schemas/Patient'}
        default: {$ref: '#/components/responses/Failure'}
  /orders/{id}:
    get:
      operationId: getOrder
      tags: [records]
      summary: Get an order as the caller's feed holds it
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: 'records.yaml#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Failure'}
  /scans:
    post:
      operationId: uploadScan
      tags: [records]
      summary: Upload the file of a saved scan
      requestBody: {$ref: '#/components/requestBodies/FileUpload'}
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /scans/{id}/file:
    get:
      operationId: downloadScan
      tags: [records]
      summary: Download the file of a scan
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': {$ref: '#/components/responses/File'}
        default: {$ref: '#/components/responses/Failure'}
  /attachments:
    post:
      operationId: uploadAttachment
      tags: [records]
      summary: Upload the file of a saved attachment
      requestBody: {$ref: '#/components/requestBodies/FileUpload'}
      responses:
        '204': {$ref: '#/components/responses/NoContent'}
        default: {$ref: '#/components/responses/Failure'}
  /attachments/{id}/file:
    get:
      operationId: downloadAttachment
      tags: [records]
      summary: Download the file of an attachment
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': {$ref: '#/components/responses/File'}
        default: {$ref: '#/components/responses/Failure'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {type: string, format: uuid}
  requestBodies:
    FileUpload:
      required: true
      description: The `id` part comes before the `file` part.
      content:
        multipart/form-data:
          schema:
            type: object
            required: [id, file]
            properties:
              id: {type: string, format: uuid}
              file: {type: string, format: binary}
  responses:
    NoContent:
      description: Done
    File:
      description: The file's bytes
      content:
        '*/*': {}
    Failure:
      description: A refusal or a failure
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          type: string
          x-go-type: string
          enum:
            - unauthorized # 401
            - invalid_credentials # 401
            - forbidden # 403
            - membership_required # 403
            - membership_removed # 403
            - not_found # 404
            - version_conflict # 409
            - status_conflict # 409
            - email_taken # 409
            - last_admin # 409
            - clinic_closure_required # 409
            - too_large # 413
            - invalid_request # 422
            - invalid_code # 422
            - patient_has_orders # 422
            - evaluation_incomplete # 422
            - measurements_missing # 422
            - scan_pending # 422
            - lab_not_linked # 422
            - delivery_in_past # 422
            - delivery_too_far # 422
            - rate_limited # 429
            - internal # 500
            - unavailable # 503
        message:
          type: string
          description: Technical English for developers. The app shows its own text for `code`.
        fields:
          type: object
          description: A code for each invalid field, by dotted path.
          x-go-type-skip-optional-pointer: true
          additionalProperties:
            type: string
            x-go-type: string
            enum: [required, invalid, too_long, too_short, out_of_range, unknown, taken, too_common]
    Timestamp:
      description: RFC 3339 in UTC with milliseconds.
      type: string
      format: date-time
      x-go-type: Instant
    Role: {type: string, enum: [admin, clinician, technician]}
    ClinicKind: {type: string, enum: [practice, lab]}
    MemberState: {type: string, enum: [pending, active, removed]}
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: {type: string}
    RegisterRequest:
      type: object
      additionalProperties: false
      required: [email, password, displayName]
      properties:
        email: {type: string, minLength: 1, maxLength: 254}
        password: {type: string, minLength: 10, maxLength: 128}
        displayName: {type: string, minLength: 1, maxLength: 100}
        deviceName: {type: string, maxLength: 100, x-go-type-skip-optional-pointer: true}
    LoginRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: {type: string, minLength: 1, maxLength: 254}
        password: {type: string, minLength: 1, maxLength: 128}
        deviceName: {type: string, maxLength: 100, x-go-type-skip-optional-pointer: true}
    RefreshTokenRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: {type: string, minLength: 1, maxLength: 200}
    AppleNonce:
      description: The identity token's `nonce` claim must be the SHA-256 of this value, in hex.
      type: object
      additionalProperties: false
      required: [nonce]
      properties:
        nonce: {type: string}
    AppleLoginRequest:
      type: object
      additionalProperties: false
      required: [identityToken, authorizationCode, nonce]
      properties:
        identityToken: {type: string, minLength: 1, maxLength: 8000}
        authorizationCode: {type: string, minLength: 1, maxLength: 1000}
        nonce: {type: string, minLength: 1, maxLength: 200}
        displayName: {type: string, maxLength: 100, x-go-type-skip-optional-pointer: true}
        deviceName: {type: string, maxLength: 100, x-go-type-skip-optional-pointer: true}
    EmailRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: {type: string, minLength: 1, maxLength: 254}
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: {type: string, minLength: 1, maxLength: 254}
        code: {type: string, minLength: 1, maxLength: 20}
        password: {type: string, minLength: 10, maxLength: 128}
    PasswordChangeRequest:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: {type: string, minLength: 1, maxLength: 128}
        newPassword: {type: string, minLength: 10, maxLength: 128}
    AccountUpdateRequest:
      type: object
      additionalProperties: false
      properties:
        displayName: {type: string, minLength: 1, maxLength: 100, x-go-type-skip-optional-pointer: true}
        pushOptIn: {type: boolean}
    AccountDeletionRequest:
      description: The `password` is required of a user who has one. `closeClinic` must be true for a clinic's only member.
      type: object
      additionalProperties: false
      required: [closeClinic]
      properties:
        password: {type: string, maxLength: 128, x-go-type-skip-optional-pointer: true}
        closeClinic: {type: boolean}
    TokenPair:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
    Session:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken, account]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
        account: {$ref: '#/components/schemas/Account'}
    Account:
      type: object
      additionalProperties: false
      required: [user, membership]
      properties:
        user: {$ref: '#/components/schemas/User'}
        membership: {nullable: true, allOf: [{$ref: '#/components/schemas/Membership'}]}
    User:
      type: object
      additionalProperties: false
      required: [id, email, displayName, hasPassword]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        hasPassword: {type: boolean}
    Membership:
      type: object
      additionalProperties: false
      required: [id, state, role, pushOptIn, clinic]
      properties:
        id: {type: string, format: uuid}
        state: {$ref: '#/components/schemas/MemberState'}
        role: {nullable: true, allOf: [{$ref: '#/components/schemas/Role'}]}
        pushOptIn: {type: boolean}
        clinic: {$ref: '#/components/schemas/ClinicSummary'}
    ClinicSummary:
      type: object
      additionalProperties: false
      required: [id, name, kind]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        kind: {$ref: '#/components/schemas/ClinicKind'}
    SessionList:
      type: object
      additionalProperties: false
      required: [sessions]
      properties:
        sessions: {type: array, items: {$ref: '#/components/schemas/SessionSummary'}}
    SessionSummary:
      type: object
      additionalProperties: false
      required: [id, deviceName, createdAt, lastUsedAt, isCurrent]
      properties:
        id: {type: string, format: uuid}
        deviceName: {type: string}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        lastUsedAt: {$ref: '#/components/schemas/Timestamp'}
        isCurrent: {type: boolean}
    MembershipRequest:
      type: object
      additionalProperties: false
      required: [inviteCode]
      properties:
        inviteCode: {type: string, minLength: 1, maxLength: 20}
    ClinicCreationRequest:
      type: object
      additionalProperties: false
      required: [name, kind, timeZone]
      properties:
        name: {type: string, minLength: 1, maxLength: 100}
        kind: {$ref: '#/components/schemas/ClinicKind'}
        timeZone: {type: string, minLength: 1, maxLength: 64}
        address: {type: string, maxLength: 300, x-go-type-skip-optional-pointer: true}
        phone: {type: string, maxLength: 40, x-go-type-skip-optional-pointer: true}
    ClinicUpdateRequest:
      type: object
      additionalProperties: false
      required: [name, timeZone, address, phone]
      properties:
        name: {type: string, minLength: 1, maxLength: 100}
        timeZone: {type: string, minLength: 1, maxLength: 64}
        address: {type: string, maxLength: 300}
        phone: {type: string, maxLength: 40}
    ClinicDetails:
      description: The `labCode` is null for a practice. `inviteCode` is null unless the caller is an admin.
      type: object
      additionalProperties: false
      required: [id, name, kind, orderPrefix, timeZone, address, phone, labCode, inviteCode]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        kind: {$ref: '#/components/schemas/ClinicKind'}
        orderPrefix: {type: string}
        timeZone: {type: string}
        address: {type: string}
        phone: {type: string}
        labCode: {type: string, nullable: true}
        inviteCode: {type: string, nullable: true}
    MemberList:
      type: object
      additionalProperties: false
      required: [members]
      properties:
        members: {type: array, items: {$ref: '#/components/schemas/MemberSummary'}}
    MemberSummary:
      type: object
      additionalProperties: false
      required: [id, displayName, email, role, state, lastSyncAt, createdAt]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
        role: {nullable: true, allOf: [{$ref: '#/components/schemas/Role'}]}
        state: {$ref: '#/components/schemas/MemberState'}
        lastSyncAt: {nullable: true, allOf: [{$ref: '#/components/schemas/Timestamp'}]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
    RoleRequest:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: {$ref: '#/components/schemas/Role'}
    LabLinkRequest:
      type: object
      additionalProperties: false
      required: [labCode]
      properties:
        labCode: {type: string, minLength: 1, maxLength: 20}
    AuditEventList:
      type: object
      additionalProperties: false
      required: [events, nextCursor]
      properties:
        events: {type: array, items: {$ref: '#/components/schemas/AuditEvent'}}
        nextCursor: {type: string, nullable: true}
    AuditEvent:
      description: The `action` is a mutation type, or an account or access action such as `signIn`, `pull` or `download`.
      type: object
      additionalProperties: false
      required: [id, at, action, actorName, recordType, recordId]
      properties:
        id: {type: string}
        at: {$ref: '#/components/schemas/Timestamp'}
        action: {type: string}
        actorName: {type: string}
        recordType: {type: string}
        recordId: {type: string, format: uuid, nullable: true}
    DiagnosisCodeSet:
      description: Each item of `codes` is a billable code, with its dot, and its label.
      type: object
      additionalProperties: false
      required: [version, codes]
      properties:
        version: {type: string}
        codes: {type: array, items: {type: array, minItems: 2, maxItems: 2, items: {type: string}}}
