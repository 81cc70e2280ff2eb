openapi: 3.1.0
info:
  title: Odoledger API
  version: 1.0.0
  description: Accounts, backup and photo storage for the Odoledger app.
paths:
  /account:
    get:
      operationId: getAccount
      description: Returns the signed-in user.
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    patch:
      operationId: updateAccount
      description: Changes the name and contact details.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    delete:
      operationId: deleteAccount
      description: Deletes the account with its sessions, backup and photos.
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`, `invalid_code`,
            `code_expired`, `code_attempts_exceeded`, `invalid_credentials`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`confirmation_required`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`too_many_code_failures`, `too_many_password_failures`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmationRequest'
  /account/entitlement:
    get:
      operationId: getEntitlement
      description: Returns whether the account has PRO now, and when the last grant
        ends or ended.
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /account/password:
    put:
      operationId: changePassword
      description: |-
        Sets the password and revokes the other sessions.

        Within 10 minutes of a sign-in by code, that session may omit the confirmation once.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`, `password_too_short`,
            `password_too_common`, `invalid_code`, `code_expired`, `code_attempts_exceeded`,
            `invalid_credentials`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`confirmation_required`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`too_many_code_failures`, `too_many_password_failures`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /account/sessions:
    get:
      operationId: listSessions
      description: 'Lists the signed-in devices: the current one, then the others
        by last use.'
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Session'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /account/sessions/{sessionId}:
    delete:
      operationId: revokeSession
      description: Signs out one device.
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /auth/code/request:
    post:
      operationId: requestCode
      description: Mails a six-digit code. The response is the same for known and
        unknown addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`too_many_code_requests`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`mail_unavailable`, `service_unavailable`'
  /auth/code/verify:
    post:
      operationId: signInWithCode
      description: Starts a session. The first verified code of an address creates
        its account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`, `invalid_code`,
            `code_expired`, `code_attempts_exceeded`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`too_many_code_failures`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /auth/password:
    post:
      operationId: signInWithPassword
      description: Starts a session for an account that has a password.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`, `invalid_credentials`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`too_many_password_failures`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /auth/refresh:
    post:
      operationId: refreshSession
      description: |-
        Rotates the refresh token.

        The previous token returns the same successor until that successor is used. Any older token
        revokes the session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_token`, `session_ended`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes the session of a refresh token. It also succeeds if the
        session has ended.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_token`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /health:
    get:
      operationId: getHealth
      description: Checks that PostgreSQL and Redis are reachable. A 503 names the
        one that is not.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /photos:
    post:
      operationId: uploadPhoto
      description: Stores an image as a JPEG without metadata, at most 2,560 pixels
        on its long side.
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredPhoto'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`, `photo_unsupported_format`,
            `photo_corrupt`, `photo_too_many_pixels`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`photo_quota_exceeded`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`photo_too_large`, `request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /photos/{remoteKey}:
    get:
      operationId: downloadPhoto
      description: Returns a photo of the signed-in account.
      parameters:
      - in: path
        name: remoteKey
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    delete:
      operationId: deletePhoto
      description: Deletes a photo of the signed-in account.
      parameters:
      - in: path
        name: remoteKey
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /sync:
    post:
      operationId: syncRows
      description: Applies a phone's changes in order, and returns the next page of
        the account's rows.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequestRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`, `invalid_token`, `session_ended`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '426':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_protocol_version`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
components:
  schemas:
    ChangeRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/RowType'
        id:
          type: string
          format: uuid
        revision:
          type: string
          format: uuid
        baseRevision:
          type:
          - string
          - 'null'
          format: uuid
          description: The revision that the edit started from.
        row:
          type: object
          additionalProperties: {}
          description: A row of `type`. An invalid one rejects this change, not the
            request.
      required:
      - baseRevision
      - id
      - revision
      - row
      - type
    ChangeResult:
      type: object
      properties:
        revision:
          type: string
          format: uuid
        rejection:
          oneOf:
          - $ref: '#/components/schemas/Rejection'
          - type: 'null'
          description: Null if the change was accepted.
      required:
      - rejection
      - revision
    CodeSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        deviceName:
          type: string
          maxLength: 100
      required:
      - code
      - email
    ConfirmationRequest:
      type: object
      description: The current password or a fresh code. If both are sent, the code
        is checked.
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 256
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
    Conflict:
      type: object
      properties:
        replacedRow:
          type: object
          additionalProperties: {}
          description: A row of `replacedType`.
        id:
          type: string
          format: uuid
        revision:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
        replacedType:
          $ref: '#/components/schemas/RowType'
        replacedId:
          type: string
          format: uuid
      required:
      - createdAt
      - deletedAt
      - id
      - replacedId
      - replacedRow
      - replacedType
      - revision
      - updatedAt
    DistanceUnit:
      enum:
      - mi
      - km
      type: string
    Entitlement:
      type: object
      properties:
        pro:
          type: boolean
        expiresAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - expiresAt
      - pro
    ErasedRow:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/RowType'
        id:
          type: string
          format: uuid
        revision:
          type: string
          format: uuid
        deletedAt:
          type: string
          format: date-time
      required:
      - deletedAt
      - id
      - revision
      - type
    Error:
      type: object
      description: The body of every 4xx and 5xx response.
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English, not for display.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by dotted field path.
      required:
      - code
      - message
    ErrorCode:
      enum:
      - malformed_request
      - validation_failed
      - not_found
      - method_not_allowed
      - request_too_large
      - unsupported_media_type
      - server_error
      - service_unavailable
      - not_authenticated
      - invalid_token
      - session_ended
      - invalid_credentials
      - invalid_code
      - code_expired
      - code_attempts_exceeded
      - confirmation_required
      - password_too_short
      - password_too_common
      - too_many_code_requests
      - too_many_code_failures
      - too_many_password_failures
      - mail_unavailable
      - photo_too_large
      - photo_too_many_pixels
      - photo_unsupported_format
      - photo_corrupt
      - photo_quota_exceeded
      - unsupported_protocol_version
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
          description: Always `ok`; an outage is a 503.
      required:
      - status
    HealthItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
        vehicleId:
          type: string
          format: uuid
        key:
          type: string
          maxLength: 36
        name:
          type:
          - string
          - 'null'
          maxLength: 40
        intervalDistanceMeters:
          type:
          - integer
          - 'null'
          maximum: 999999999999
          minimum: 0
          format: int64
        intervalDays:
          type:
          - integer
          - 'null'
          maximum: 36500
          minimum: 0
        source:
          $ref: '#/components/schemas/IntervalSource'
        initialDueDate:
          type:
          - string
          - 'null'
          format: date
      required:
      - createdAt
      - deletedAt
      - id
      - initialDueDate
      - intervalDays
      - intervalDistanceMeters
      - key
      - name
      - revision
      - source
      - updatedAt
      - vehicleId
    HybridFuel:
      enum:
      - petrol
      - diesel
      type: string
    IntervalSource:
      enum:
      - manufacturer
      - general
      type: string
    Language:
      enum:
      - en
      - de
      type: string
    'Null':
      type: 'null'
    OdometerReading:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
        vehicleId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        valueMeters:
          type: integer
          maximum: 999999999999
          minimum: 0
          format: int64
      required:
      - createdAt
      - date
      - deletedAt
      - id
      - revision
      - updatedAt
      - valueMeters
      - vehicleId
    PartLine:
      type: object
      properties:
        name:
          type: string
          maxLength: 120
        costMinor:
          type: integer
          minimum: 0
          maximum: 999999999999
        quantity:
          type: integer
          maximum: 9999
          minimum: 1
      required:
      - costMinor
      - name
      - quantity
    PasswordChangeRequest:
      type: object
      description: A new password, confirmed by the current password or a fresh code.
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 256
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        newPassword:
          type: string
          minLength: 1
          description: At least 8 characters, and not a common one.
          maxLength: 256
      required:
      - newPassword
    PasswordSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        deviceName:
          type: string
          maxLength: 100
      required:
      - email
      - password
    PatchedProfileRequest:
      type: object
      description: An omitted field is unchanged, and an empty string clears it.
      properties:
        displayName:
          type: string
          maxLength: 80
        phoneNumber:
          type: string
          maxLength: 32
        homeRegion:
          type: string
          maxLength: 80
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
        recordId:
          type: string
          format: uuid
        position:
          type: integer
          maximum: 2147483647
          minimum: 0
        remoteKey:
          type:
          - string
          - 'null'
          maxLength: 64
      required:
      - createdAt
      - deletedAt
      - id
      - position
      - recordId
      - remoteKey
      - revision
      - updatedAt
    PhotoUploadRequest:
      type: object
      properties:
        recordId:
          type: string
          format: uuid
          description: The record need not have been synced.
        photoId:
          type: string
          format: uuid
          description: Becomes the `remoteKey`, which makes the upload idempotent.
        file:
          type: string
          format: binary
          description: JPEG, PNG or WebP, up to 10 MB and 50 megapixels.
      required:
      - file
      - recordId
    Powertrain:
      enum:
      - petrol
      - diesel
      - hybrid
      - electric
      type: string
    Preferences:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          maxLength: 3
      required:
      - createdAt
      - currency
      - deletedAt
      - id
      - revision
      - updatedAt
    RecordCategory:
      enum:
      - maintenance
      - repair
      - part_replacement
      - inspection
      - other
      type: string
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - refreshToken
    Rejection:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/RejectionCode'
        invalidFields:
          type: array
          items:
            type: string
          description: Dotted field paths, such as `parts.0.name`.
      required:
      - code
      - invalidFields
    RejectionCode:
      enum:
      - invalid_row
      - unknown_parent
      type: string
    RowType:
      enum:
      - vehicle
      - healthItem
      - odometerReading
      - serviceRecord
      - photo
      - preferences
      - conflict
      type: string
    RowsByType:
      type: object
      properties:
        vehicle:
          type: array
          items:
            $ref: '#/components/schemas/Vehicle'
        healthItem:
          type: array
          items:
            $ref: '#/components/schemas/HealthItem'
        odometerReading:
          type: array
          items:
            $ref: '#/components/schemas/OdometerReading'
        serviceRecord:
          type: array
          items:
            $ref: '#/components/schemas/ServiceRecord'
        photo:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        preferences:
          type: array
          items:
            $ref: '#/components/schemas/Preferences'
        conflict:
          type: array
          items:
            $ref: '#/components/schemas/Conflict'
      required:
      - conflict
      - healthItem
      - odometerReading
      - photo
      - preferences
      - serviceRecord
      - vehicle
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: Language of the e-mail; `en` if omitted.
      required:
      - email
    ServiceRecord:
      type: object
      properties:
        parts:
          type: array
          items:
            $ref: '#/components/schemas/PartLine'
          maxItems: 100
        id:
          type: string
          format: uuid
        revision:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
        vehicleId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        odometerMeters:
          type:
          - integer
          - 'null'
          maximum: 999999999999
          minimum: 0
          format: int64
        category:
          $ref: '#/components/schemas/RecordCategory'
        itemKeys:
          type: array
          items:
            type: string
            title: Item keys
            maxLength: 36
        laborMinor:
          type: integer
          maximum: 999999999999
          minimum: 0
          format: int64
        totalMinor:
          type: integer
          maximum: 999999999999
          minimum: 0
          format: int64
        isTotalOverridden:
          type: boolean
        isPaidByPreviousOwner:
          type: boolean
        vendor:
          type:
          - string
          - 'null'
          maxLength: 120
        notes:
          type: string
          maxLength: 2000
      required:
      - category
      - createdAt
      - date
      - deletedAt
      - id
      - isPaidByPreviousOwner
      - isTotalOverridden
      - itemKeys
      - laborMinor
      - notes
      - odometerMeters
      - parts
      - revision
      - totalMinor
      - updatedAt
      - vehicleId
      - vendor
    Session:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        isCurrent:
          type: boolean
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastUsedAt
    SignIn:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    StoredPhoto:
      type: object
      properties:
        remoteKey:
          type: string
          format: uuid
      required:
      - remoteKey
    SyncRequestRequest:
      type: object
      description: The one field that the requests of all protocol versions share.
      properties:
        protocolVersion:
          type: integer
        epoch:
          type:
          - string
          - 'null'
          format: uuid
          description: Null until the first response.
        cursor:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        pageSize:
          type: integer
          maximum: 1000
          minimum: 1
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ChangeRequest'
          maxItems: 500
      required:
      - changes
      - cursor
      - epoch
      - pageSize
      - protocolVersion
    SyncResponse:
      type: object
      properties:
        epoch:
          type: string
          format: uuid
          description: If it differs from the request's, nothing was applied and no
            rows are returned.
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeResult'
        rows:
          $ref: '#/components/schemas/RowsByType'
        erasedRows:
          type: array
          items:
            $ref: '#/components/schemas/ErasedRow'
        cursor:
          type: integer
        lastSequenceNumber:
          type: integer
          description: The cursor of the last page.
        hasMore:
          type: boolean
      required:
      - cursor
      - epoch
      - erasedRows
      - hasMore
      - lastSequenceNumber
      - results
      - rows
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    User:
      type: object
      description: Profile fields that were never filled in are empty strings.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        phoneNumber:
          type: string
        homeRegion:
          type: string
        hasPassword:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - email
      - hasPassword
      - homeRegion
      - id
      - phoneNumber
    Vehicle:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type:
          - string
          - 'null'
          format: date-time
        name:
          type: string
          maxLength: 40
        make:
          type: string
          maxLength: 60
        model:
          type: string
          maxLength: 60
        year:
          type:
          - integer
          - 'null'
          maximum: 9999
          minimum: 1950
        plate:
          type:
          - string
          - 'null'
          maxLength: 20
        powertrain:
          $ref: '#/components/schemas/Powertrain'
        hybridFuel:
          oneOf:
          - $ref: '#/components/schemas/HybridFuel'
          - $ref: '#/components/schemas/Null'
        purchaseDate:
          type:
          - string
          - 'null'
          format: date
        purchaseOdometerMeters:
          type: integer
          maximum: 999999999999
          minimum: 0
          format: int64
        unit:
          $ref: '#/components/schemas/DistanceUnit'
        soldDate:
          type:
          - string
          - 'null'
          format: date
        replacementMonthlyCostMinor:
          type:
          - integer
          - 'null'
          maximum: 999999999999
          minimum: 0
          format: int64
      required:
      - createdAt
      - deletedAt
      - hybridFuel
      - id
      - make
      - model
      - name
      - plate
      - powertrain
      - purchaseDate
      - purchaseOdometerMeters
      - replacementMonthlyCostMinor
      - revision
      - soldDate
      - unit
      - updatedAt
      - year
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
