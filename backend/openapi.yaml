openapi: 3.0.3
info:
  title: Rillbook API
  version: 1.0.0
  description: Accounts, record sync and meter photos for the Rillbook app.
paths:
  /auth/delete-account:
    post:
      operationId: deleteAccount
      description: Delete the account with its records, revisions and photos.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeleteAccountRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/password-change:
    post:
      operationId: changePassword
      description: Set a new password, and revoke all earlier tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Mail a reset code. The response is the same whether or not the
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      description: Set a new password with a mailed code, and revoke all earlier tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      description: Issue an access token. The refresh token is not rotated.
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
                $ref: '#/components/schemas/AccessToken'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/signin:
    post:
      operationId: signIn
      description: Exchange an email and a password for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/signout:
    post:
      operationId: signOut
      description: Revoke one refresh token.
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
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/signup:
    post:
      operationId: signUp
      description: Create an account and fix the id of its farm.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Check PostgreSQL. Redis is not checked, because sync and sign-in
        work without it.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /photos/{id}:
    get:
      operationId: getPhoto
      description: Return the photo.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - jwtAuth: []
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
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    put:
      operationId: uploadPhoto
      description: Store a JPEG, PNG or WebP image. The Content-Type header is ignored.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /photos/{id}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      description: Return the thumbnail, or the photo until the worker has made one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - jwtAuth: []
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
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /sync/pull:
    get:
      operationId: pullChanges
      description: Return up to 1,000 rows that the server wrote after `since`, deleted
        ones included.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: The last `pulledAt`.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /sync/push:
    post:
      operationId: pushChanges
      description: Store a device's changes. An invalid record fails only its own
        change.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /sync/revisions:
    get:
      operationId: listRevisions
      description: Return every pushed version of one record, the last received first.
      parameters:
      - in: query
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: table
        schema:
          enum:
          - farm
          - waterSource
          - zone
          - pump
          - zonePump
          - activeRun
          - irrigationEvent
          type: string
          minLength: 1
        required: true
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RevisionsResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
components:
  schemas:
    AccessToken:
      type: object
      properties:
        accessToken:
          type: string
      required:
      - accessToken
    ActiveRun:
      type: object
      properties:
        id:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        zoneId:
          type: string
          format: uuid
        pumpId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        startMeterReading:
          type: number
          format: double
          minimum: 0
          nullable: true
        recordedBy:
          type: string
          nullable: true
          maxLength: 60
      required:
      - createdBy
      - farmId
      - id
      - pumpId
      - start
      - updatedAt
      - zoneId
    ActiveRunRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        zoneId:
          type: string
          format: uuid
        pumpId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        startMeterReading:
          type: number
          format: double
          minimum: 0
          nullable: true
        recordedBy:
          type: string
          nullable: true
          maxLength: 60
      required:
      - id
      - pumpId
      - start
      - updatedAt
      - zoneId
    Allocation:
      type: object
      properties:
        seasonStartYear:
          type: integer
          maximum: 9999
          minimum: 1
        volumeM3:
          type: number
          format: double
          minimum: 0
      required:
      - seasonStartYear
      - volumeM3
    AllocationRequest:
      type: object
      properties:
        seasonStartYear:
          type: integer
          maximum: 9999
          minimum: 1
        volumeM3:
          type: number
          format: double
          minimum: 0
      required:
      - seasonStartYear
      - volumeM3
    ArchiveStatus:
      enum:
      - active
      - archived
      type: string
    ChangeOperation:
      enum:
      - upsert
      - delete
      type: string
    ChangeOutcome:
      enum:
      - applied
      - superseded
      - corrected
      type: string
    ChangeRequest:
      type: object
      properties:
        changeId:
          type: string
          format: uuid
        table:
          $ref: '#/components/schemas/TableName'
        id:
          type: string
          format: uuid
        op:
          $ref: '#/components/schemas/ChangeOperation'
        record:
          anyOf:
          - $ref: '#/components/schemas/FarmRequest'
          - $ref: '#/components/schemas/WaterSourceRequest'
          - $ref: '#/components/schemas/ZoneRequest'
          - $ref: '#/components/schemas/PumpRequest'
          - $ref: '#/components/schemas/ZonePumpRequest'
          - $ref: '#/components/schemas/ActiveRunRequest'
          - $ref: '#/components/schemas/IrrigationEventRequest'
        changedBy:
          type: string
          maxLength: 60
          nullable: true
      required:
      - changeId
      - id
      - op
      - record
      - table
    ChangeResult:
      type: object
      properties:
        changeId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ChangeStatus'
        outcome:
          $ref: '#/components/schemas/ChangeOutcome'
        record:
          anyOf:
          - $ref: '#/components/schemas/Farm'
          - $ref: '#/components/schemas/WaterSource'
          - $ref: '#/components/schemas/Zone'
          - $ref: '#/components/schemas/Pump'
          - $ref: '#/components/schemas/ZonePump'
          - $ref: '#/components/schemas/ActiveRun'
          - $ref: '#/components/schemas/IrrigationEvent'
          description: The server's row, if it differs or the change is a replay.
        errors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - changeId
      - status
    ChangeStatus:
      enum:
      - 200
      - 422
      type: integer
    CostSource:
      enum:
      - pump
      - default
      - manual
      - none
      type: string
    DeleteAccountRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - password
    ErrorResponse:
      type: object
      properties:
        errors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - errors
    Farm:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        currency:
          type: string
          description: ISO 4217 code.
          pattern: ^[A-Z]{3}$
        defaultCostPerM3:
          type: number
          format: double
          minimum: 0
          nullable: true
        timeZone:
          type: string
          default: UTC
        seasonStartMonth:
          type: integer
          maximum: 12
          minimum: 1
          default: 1
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - currency
      - id
      - name
      - ownerId
      - updatedAt
    FarmRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
        currency:
          type: string
          minLength: 1
          description: ISO 4217 code.
          pattern: ^[A-Z]{3}$
        defaultCostPerM3:
          type: number
          format: double
          minimum: 0
          nullable: true
        timeZone:
          type: string
          minLength: 1
          default: UTC
        seasonStartMonth:
          type: integer
          maximum: 12
          minimum: 1
          default: 1
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - currency
      - id
      - name
      - updatedAt
    FieldError:
      type: object
      properties:
        field:
          type: string
          nullable: true
        code:
          type: string
        message:
          type: string
      required:
      - code
      - field
      - message
    FlowUnit:
      enum:
      - cubicMetersPerHour
      - litersPerSecond
      - megalitersPerDay
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    IrrigationEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        zoneId:
          type: string
          format: uuid
        pumpId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        durationH:
          type: number
          format: double
          maximum: 240
        volumeM3:
          type: number
          format: double
          minimum: 0
        volumeSource:
          $ref: '#/components/schemas/VolumeSource'
        cost:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        costSource:
          $ref: '#/components/schemas/CostSource'
        crop:
          type: string
          nullable: true
          maxLength: 60
        notes:
          type: string
          default: ''
          maxLength: 2000
        recordedBy:
          type: string
          nullable: true
          maxLength: 60
        photoId:
          type: string
          format: uuid
          nullable: true
        startMeterReading:
          type: number
          format: double
          minimum: 0
          nullable: true
        endMeterReading:
          type: number
          format: double
          minimum: 0
          nullable: true
        flowRateM3h:
          type: number
          format: double
          maximum: 10000
          nullable: true
        costPerHour:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        defaultCostPerM3:
          type: number
          format: double
          minimum: 0
          nullable: true
        meterFactorM3:
          type: number
          format: double
          nullable: true
        waterSourceId:
          type: string
          format: uuid
          nullable: true
      required:
      - costSource
      - createdBy
      - durationH
      - end
      - farmId
      - id
      - pumpId
      - start
      - updatedAt
      - volumeM3
      - volumeSource
      - zoneId
    IrrigationEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        zoneId:
          type: string
          format: uuid
        pumpId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        durationH:
          type: number
          format: double
          maximum: 240
        volumeM3:
          type: number
          format: double
          minimum: 0
        volumeSource:
          $ref: '#/components/schemas/VolumeSource'
        cost:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        costSource:
          $ref: '#/components/schemas/CostSource'
        crop:
          type: string
          nullable: true
          maxLength: 60
        notes:
          type: string
          default: ''
          maxLength: 2000
        recordedBy:
          type: string
          nullable: true
          maxLength: 60
        photoId:
          type: string
          format: uuid
          nullable: true
        startMeterReading:
          type: number
          format: double
          minimum: 0
          nullable: true
        endMeterReading:
          type: number
          format: double
          minimum: 0
          nullable: true
        flowRateM3h:
          type: number
          format: double
          maximum: 10000
          nullable: true
        costPerHour:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        defaultCostPerM3:
          type: number
          format: double
          minimum: 0
          nullable: true
        meterFactorM3:
          type: number
          format: double
          nullable: true
        waterSourceId:
          type: string
          format: uuid
          nullable: true
      required:
      - costSource
      - durationH
      - end
      - id
      - pumpId
      - start
      - updatedAt
      - volumeM3
      - volumeSource
      - zoneId
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 1024
        newPassword:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - currentPassword
      - newPassword
    PasswordResetConfirmRequest:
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
        newPassword:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - code
      - email
      - newPassword
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          type: string
          minLength: 1
          description: 'Language tag of the mail: `en` or `es`.'
          maxLength: 35
      required:
      - email
    PullResponse:
      type: object
      properties:
        changes:
          $ref: '#/components/schemas/PulledRecords'
        pulledAt:
          type: string
          format: date-time
          nullable: true
          description: The `since` of the next pull.
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
      required:
      - changes
      - hasMore
      - pulledAt
      - serverTime
    PulledRecords:
      type: object
      properties:
        farm:
          type: array
          items:
            $ref: '#/components/schemas/Farm'
        waterSource:
          type: array
          items:
            $ref: '#/components/schemas/WaterSource'
        zone:
          type: array
          items:
            $ref: '#/components/schemas/Zone'
        pump:
          type: array
          items:
            $ref: '#/components/schemas/Pump'
        zonePump:
          type: array
          items:
            $ref: '#/components/schemas/ZonePump'
        activeRun:
          type: array
          items:
            $ref: '#/components/schemas/ActiveRun'
        irrigationEvent:
          type: array
          items:
            $ref: '#/components/schemas/IrrigationEvent'
      required:
      - activeRun
      - farm
      - irrigationEvent
      - pump
      - waterSource
      - zone
      - zonePump
    Pump:
      type: object
      properties:
        id:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        name:
          type: string
          maxLength: 60
        flowRateM3h:
          type: number
          format: double
          maximum: 10000
        flowUnit:
          allOf:
          - $ref: '#/components/schemas/FlowUnit'
          default: cubicMetersPerHour
        costPerHour:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        meterFactorM3:
          type: number
          format: double
          default: 1.0
        waterSourceId:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
          default: ''
          maxLength: 2000
        status:
          allOf:
          - $ref: '#/components/schemas/ArchiveStatus'
          default: active
      required:
      - createdBy
      - farmId
      - flowRateM3h
      - id
      - name
      - updatedAt
    PumpRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        name:
          type: string
          minLength: 1
          maxLength: 60
        flowRateM3h:
          type: number
          format: double
          maximum: 10000
        flowUnit:
          allOf:
          - $ref: '#/components/schemas/FlowUnit'
          default: cubicMetersPerHour
        costPerHour:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          nullable: true
        meterFactorM3:
          type: number
          format: double
          default: 1.0
        waterSourceId:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
          default: ''
          maxLength: 2000
        status:
          allOf:
          - $ref: '#/components/schemas/ArchiveStatus'
          default: active
      required:
      - flowRateM3h
      - id
      - name
      - updatedAt
    PushRequest:
      type: object
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ChangeRequest'
      required:
      - changes
    PushResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeResult'
        serverTime:
          type: string
          format: date-time
      required:
      - results
      - serverTime
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Revision:
      type: object
      properties:
        changeId:
          type: string
          format: uuid
        op:
          $ref: '#/components/schemas/ChangeOperation'
        outcome:
          $ref: '#/components/schemas/ChangeOutcome'
        changedBy:
          type: string
          nullable: true
        receivedAt:
          type: string
          format: date-time
        record:
          anyOf:
          - $ref: '#/components/schemas/Farm'
          - $ref: '#/components/schemas/WaterSource'
          - $ref: '#/components/schemas/Zone'
          - $ref: '#/components/schemas/Pump'
          - $ref: '#/components/schemas/ZonePump'
          - $ref: '#/components/schemas/ActiveRun'
          - $ref: '#/components/schemas/IrrigationEvent'
      required:
      - changeId
      - changedBy
      - op
      - outcome
      - receivedAt
      - record
    RevisionsResponse:
      type: object
      properties:
        revisions:
          type: array
          items:
            $ref: '#/components/schemas/Revision'
      required:
      - revisions
    Session:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
        farmId:
          type: string
          format: uuid
      required:
      - accessToken
      - farmId
      - refreshToken
      - user
    SignInRequest:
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
          maxLength: 1024
      required:
      - email
      - password
    SignUpRequest:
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
          maxLength: 1024
        displayName:
          type: string
          maxLength: 60
      required:
      - email
      - password
    TableName:
      enum:
      - farm
      - waterSource
      - zone
      - pump
      - zonePump
      - activeRun
      - irrigationEvent
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - email
      - id
    Vertex:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    VertexRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    VolumeSource:
      enum:
      - calculated
      - meter
      type: string
    WaterSource:
      type: object
      properties:
        id:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        name:
          type: string
          maxLength: 60
        licenseNumber:
          type: string
          nullable: true
          maxLength: 60
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/Allocation'
      required:
      - createdBy
      - farmId
      - id
      - name
      - updatedAt
    WaterSourceRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        name:
          type: string
          minLength: 1
          maxLength: 60
        licenseNumber:
          type: string
          nullable: true
          maxLength: 60
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/AllocationRequest'
      required:
      - id
      - name
      - updatedAt
    Zone:
      type: object
      properties:
        id:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        name:
          type: string
          maxLength: 60
        boundary:
          type: array
          items:
            $ref: '#/components/schemas/Vertex'
          maxItems: 500
          minItems: 3
        holes:
          type: array
          items:
            type: array
            items:
              $ref: '#/components/schemas/Vertex'
          maxItems: 50
        areaHa:
          type: number
          format: double
          minimum: 0.01
        crop:
          type: string
          nullable: true
          maxLength: 60
        fieldLabels:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 20
        notes:
          type: string
          default: ''
          maxLength: 2000
        status:
          allOf:
          - $ref: '#/components/schemas/ArchiveStatus'
          default: active
      required:
      - areaHa
      - boundary
      - createdBy
      - farmId
      - id
      - name
      - updatedAt
    ZonePump:
      type: object
      properties:
        id:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        zoneId:
          type: string
          format: uuid
        pumpId:
          type: string
          format: uuid
      required:
      - createdBy
      - farmId
      - id
      - pumpId
      - updatedAt
      - zoneId
    ZonePumpRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        zoneId:
          type: string
          format: uuid
        pumpId:
          type: string
          format: uuid
      required:
      - id
      - pumpId
      - updatedAt
      - zoneId
    ZoneRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
        name:
          type: string
          minLength: 1
          maxLength: 60
        boundary:
          type: array
          items:
            $ref: '#/components/schemas/VertexRequest'
          maxItems: 500
          minItems: 3
        holes:
          type: array
          items:
            type: array
            items:
              $ref: '#/components/schemas/VertexRequest'
          maxItems: 50
        areaHa:
          type: number
          format: double
          minimum: 0.01
        crop:
          type: string
          nullable: true
          maxLength: 60
        fieldLabels:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 20
        notes:
          type: string
          default: ''
          maxLength: 2000
        status:
          allOf:
          - $ref: '#/components/schemas/ArchiveStatus'
          default: active
      required:
      - areaHa
      - boundary
      - id
      - name
      - updatedAt
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
