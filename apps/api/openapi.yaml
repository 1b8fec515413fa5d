openapi: 3.0.3
info:
  title: RowRose API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Takes the JSON body `{password}`, which OpenAPI 3.0 cannot declare
        on DELETE.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
  /account/deletion-preview:
    get:
      operationId: previewAccountDeletion
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountDeletionPreview'
          description: ''
  /account/password:
    post:
      operationId: changePassword
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
  /assistant:
    post:
      operationId: assistantCreate
      description: Stream `chunk` events ({text}), then `done` (the answer's ChatMessage)
        or `error` (an Error).
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/event-stream:
              schema:
                type: string
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/forgot-password:
    post:
      operationId: startPasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '202':
          description: No response body
  /auth/login:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
  /auth/resend-code:
    post:
      operationId: resendCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '202':
          description: No response body
  /auth/reset-password:
    post:
      operationId: completePasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeConfirmationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
  /auth/signup:
    post:
      operationId: startSignUp
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '202':
          description: No response body
  /auth/verify:
    post:
      operationId: completeSignUp
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeConfirmationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
  /farms/{farmId}/chat-messages:
    delete:
      operationId: farmsChatMessagesDestroy
      description: Delete the user's own questions and answers about the farm and
        its units.
      parameters:
      - in: path
        name: farmId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - farms
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /farms/{farmId}/deletion-counts:
    get:
      operationId: getFarmDeletionCounts
      parameters:
      - in: path
        name: farmId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - farms
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionCounts'
          description: ''
  /health:
    get:
      operationId: healthRetrieve
      description: Report whether the database and the broker answer and the hourly
        job runs.
      tags:
      - health
      security:
      - {}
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
                $ref: '#/components/schemas/Health'
          description: ''
  /invitations/{invitationId}/accept:
    post:
      operationId: acceptInvitation
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
  /invitations/{invitationId}/decline:
    post:
      operationId: declineInvitation
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
  /memberships/{membershipId}/resend:
    post:
      operationId: resendInvitation
      parameters:
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - tokenAuth: []
      responses:
        '202':
          description: No response body
  /photos:
    post:
      operationId: uploadPhoto
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
  /photos/{photoId}:
    get:
      operationId: getPhoto
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
  /push-tokens:
    post:
      operationId: pushTokensCreate
      description: Send this user's pushes to the calling device.
      tags:
      - push-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
    delete:
      operationId: pushTokensDestroy
      description: Stop sending pushes to the calling device.
      tags:
      - push-tokens
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
  /stations:
    post:
      operationId: stationsCreate
      description: Devices read stations through the change feed.
      tags:
      - stations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StationCreationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KeyedStation'
          description: ''
  /stations/{externalId}/readings:
    post:
      operationId: stationsReadingsCreate
      description: 'Stores a station''s readings. The header `Authorization: Bearer
        KEY` carries the station''s key.'
      parameters:
      - in: path
        name: externalId
        schema:
          type: string
        required: true
      tags:
      - stations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadingBatchRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
  /stations/{stationId}:
    patch:
      operationId: stationsPartialUpdate
      description: Devices read stations through the change feed.
      parameters:
      - in: path
        name: stationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStationUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Station'
          description: ''
    delete:
      operationId: stationsDestroy
      description: Devices read stations through the change feed.
      parameters:
      - in: path
        name: stationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
  /stations/{stationId}/imports:
    post:
      operationId: stationsImportsCreate
      parameters:
      - in: path
        name: stationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stations
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/StationFileRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationImport'
          description: ''
  /stations/{stationId}/imports/{importId}:
    get:
      operationId: stationsImportsRetrieve
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: stationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationImport'
          description: ''
  /stations/{stationId}/key:
    post:
      operationId: stationsKeyCreate
      description: Devices read stations through the change feed.
      parameters:
      - in: path
        name: stationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KeyedStation'
          description: ''
  /sync:
    get:
      operationId: pullChanges
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: The cursor of the previous page.
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
    post:
      operationId: pushMutations
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MutationBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MutationResults'
          description: ''
  /units/{unitId}/deletion-counts:
    get:
      operationId: getUnitDeletionCounts
      parameters:
      - in: path
        name: unitId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionCounts'
          description: ''
  /units/{unitId}/forecast:
    get:
      operationId: unitsForecastRetrieve
      parameters:
      - in: path
        name: unitId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitForecast'
          description: ''
  /units/{unitId}/readings:
    get:
      operationId: unitsReadingsRetrieve
      parameters:
      - in: query
        name: since
        schema:
          type: string
      - in: path
        name: unitId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitReadings'
          description: ''
  /units/{unitId}/risk:
    get:
      operationId: unitsRiskRetrieve
      description: Return the unit's latest assessments and advice, with this season's
        infection events.
      parameters:
      - in: path
        name: unitId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitRiskResponse'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AccountDeletionPreview:
      type: object
      properties:
        farms:
          type: array
          items:
            $ref: '#/components/schemas/FarmReference'
          description: The farms that are deleted with the account.
      required:
      - farms
    ActiveIngredient:
      type: object
      properties:
        name:
          type: string
        aliases:
          type: array
          items:
            type: string
        fracCode:
          type: string
        mobility:
          enum:
          - contact
          - penetrant
          - systemic
          type: string
          x-spec-enum-id: e55e4ae547efe844
        depositLimits:
          $ref: '#/components/schemas/DepositLimits'
        targets:
          type: array
          items:
            enum:
            - downy_mildew
            - powdery_mildew
            - botrytis
            - black_rot
            type: string
            x-spec-enum-id: 414a0f3978576bed
        partialTargets:
          type: array
          items:
            enum:
            - downy_mildew
            - powdery_mildew
            - botrytis
            - black_rot
            type: string
            x-spec-enum-id: 414a0f3978576bed
        typicalProtectionDays:
          type: integer
        curativeActions:
          type: array
          items:
            $ref: '#/components/schemas/CurativeAction'
        containsCopper:
          type: boolean
        withdrawnInEu:
          type: boolean
      required:
      - aliases
      - containsCopper
      - curativeActions
      - depositLimits
      - fracCode
      - mobility
      - name
      - partialTargets
      - targets
      - typicalProtectionDays
      - withdrawnInEu
    AdviceReason:
      type: object
      properties:
        code:
          enum:
          - infection_forecast
          - infection_covered
          - infection_minor
          - infection_in_progress
          - infection_curable
          - infection_incubating
          - symptoms_due
          - curative_fallback
          - wetness_estimated
          - rain_substituted
          - not_treated
          - protection_ended
          - protection_ending
          - protection_holds
          - powdery_index_high
          - powdery_at_flowering
          - score_elevated
          - no_spray_window
          - symptom_forecast_elevated
          - symptoms_found
          - not_scouted
          - re_entry_running
          - past_weather_missing
          - forecast_missing
          - no_infection_forecast
          - no_susceptible_tissue
          type: string
          x-spec-enum-id: 5d1ead5db257143c
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          - null
          type: string
          x-spec-enum-id: 414a0f3978576bed
          nullable: true
        eventId:
          type: string
          format: uuid
          nullable: true
        time:
          type: string
          format: date-time
          nullable: true
        endTime:
          type: string
          format: date-time
          nullable: true
        rainMm:
          type: number
          format: double
          nullable: true
        wetHours:
          type: integer
          nullable: true
        meanTempC:
          type: number
          format: double
          nullable: true
        percent:
          type: integer
          nullable: true
        score:
          type: integer
          nullable: true
        limit:
          enum:
          - time
          - rain
          - growth
          - area
          - null
          type: string
          x-spec-enum-id: 24d0b204f7bf96ff
          nullable: true
        newLeaves:
          type: number
          format: double
          nullable: true
        bbchStage:
          type: integer
          nullable: true
      required:
      - bbchStage
      - code
      - disease
      - endTime
      - eventId
      - limit
      - meanTempC
      - newLeaves
      - percent
      - rainMm
      - score
      - time
      - wetHours
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        unitId:
          type: string
          format: uuid
          readOnly: true
        farmId:
          type: string
          format: uuid
          readOnly: true
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          type: string
          x-spec-enum-id: b2cc40764f7fcc13
          readOnly: true
        level:
          enum:
          - low
          - medium
          - high
          type: string
          x-spec-enum-id: afed52fc21ec10d3
          readOnly: true
        status:
          enum:
          - open
          - acknowledged
          - resolved
          type: string
          x-spec-enum-id: fb836839b14ebf94
        cause:
          allOf:
          - $ref: '#/components/schemas/AlertCause'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        riskAssessmentId:
          type: string
          format: uuid
          readOnly: true
        causeChangedAt:
          type: string
          format: date-time
          readOnly: true
        resolvedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - cause
      - causeChangedAt
      - createdAt
      - disease
      - farmId
      - id
      - level
      - resolvedAt
      - riskAssessmentId
      - status
      - unitId
      - updatedAt
    AlertCause:
      type: object
      properties:
        code:
          enum:
          - infection_forecast
          - infection_in_progress
          - infection_incubating
          - symptoms_due
          - score_unprotected
          - score_protected
          - infection_covered
          - infection_cancelled
          - risk_eased
          type: string
          x-spec-enum-id: 72b534906a628716
        score:
          type: integer
        scoreLevel:
          enum:
          - low
          - medium
          - high
          type: string
          x-spec-enum-id: 776c5357dd8d578e
        drivers:
          type: array
          items:
            $ref: '#/components/schemas/RiskDriver'
        event:
          allOf:
          - $ref: '#/components/schemas/InfectionEvent'
          nullable: true
        protection:
          $ref: '#/components/schemas/ProtectionStatus'
      required:
      - code
      - drivers
      - event
      - protection
      - score
      - scoreLevel
    AlertChange:
      type: object
      properties:
        entity:
          enum:
          - alert
          type: string
          x-spec-enum-id: f63f8a7bd44008e0
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/Alert'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    Article:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        topic:
          type: string
        body:
          type: string
          description: Markdown.
      required:
      - body
      - id
      - title
      - topic
    ArticleLibrary:
      type: object
      properties:
        id:
          type: string
        articles:
          type: array
          items:
            $ref: '#/components/schemas/Article'
      required:
      - articles
      - id
    ArticleLibraryChange:
      type: object
      properties:
        entity:
          enum:
          - articleLibrary
          type: string
          x-spec-enum-id: 587c3be3283ed31e
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/ArticleLibrary'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    Change:
      oneOf:
      - $ref: '#/components/schemas/UserChange'
      - $ref: '#/components/schemas/AlertChange'
      - $ref: '#/components/schemas/ChatMessageChange'
      - $ref: '#/components/schemas/ArticleLibraryChange'
      - $ref: '#/components/schemas/FarmChange'
      - $ref: '#/components/schemas/MembershipChange'
      - $ref: '#/components/schemas/UnitChange'
      - $ref: '#/components/schemas/InvitationChange'
      - $ref: '#/components/schemas/TreatmentChange'
      - $ref: '#/components/schemas/ScoutingChange'
      - $ref: '#/components/schemas/ScanChange'
      - $ref: '#/components/schemas/RiskSnapshotChange'
      - $ref: '#/components/schemas/InfectionEventChange'
      - $ref: '#/components/schemas/RiskSummaryChange'
      - $ref: '#/components/schemas/IngredientCatalogueChange'
      - $ref: '#/components/schemas/StationChange'
      discriminator:
        propertyName: entity
        mapping:
          user: '#/components/schemas/UserChange'
          alert: '#/components/schemas/AlertChange'
          chatMessage: '#/components/schemas/ChatMessageChange'
          articleLibrary: '#/components/schemas/ArticleLibraryChange'
          farm: '#/components/schemas/FarmChange'
          membership: '#/components/schemas/MembershipChange'
          unit: '#/components/schemas/UnitChange'
          invitation: '#/components/schemas/InvitationChange'
          treatment: '#/components/schemas/TreatmentChange'
          scouting: '#/components/schemas/ScoutingChange'
          scan: '#/components/schemas/ScanChange'
          riskSnapshot: '#/components/schemas/RiskSnapshotChange'
          infectionEvent: '#/components/schemas/InfectionEventChange'
          riskSummary: '#/components/schemas/RiskSummaryChange'
          ingredientCatalogue: '#/components/schemas/IngredientCatalogueChange'
          station: '#/components/schemas/StationChange'
    ChangePage:
      type: object
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
        cursor:
          type: string
        hasMore:
          type: boolean
        isReset:
          type: boolean
          description: 'The server does not know the cursor, as after a restore: this
            is the feed''s first page.'
      required:
      - changes
      - cursor
      - hasMore
      - isReset
    ChatMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
          nullable: true
        unitId:
          type: string
          format: uuid
          nullable: true
        clientMessageId:
          type: string
          format: uuid
        role:
          enum:
          - user
          - assistant
          type: string
          x-spec-enum-id: 2e2e12641bb6632e
        text:
          type: string
        sourceArticleIds:
          type: array
          items:
            type: string
            maxLength: 64
        isTruncated:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - clientMessageId
      - createdAt
      - farmId
      - id
      - isTruncated
      - role
      - sourceArticleIds
      - text
      - unitId
      - userId
    ChatMessageChange:
      type: object
      properties:
        entity:
          enum:
          - chatMessage
          type: string
          x-spec-enum-id: 4972028d78906197
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/ChatMessage'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    CodeConfirmationRequest:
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
        password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - code
      - email
      - password
    CurativeAction:
      type: object
      properties:
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          type: string
          x-spec-enum-id: 414a0f3978576bed
        windowHours:
          type: integer
      required:
      - disease
      - windowHours
    CurrentConditions:
      type: object
      properties:
        airTempC:
          type: number
          format: double
          nullable: true
        relHumidityPct:
          type: number
          format: double
          nullable: true
        rainMm:
          type: number
          format: double
          nullable: true
        windSpeedKmh:
          type: number
          format: double
          nullable: true
        leavesWet:
          type: boolean
          nullable: true
        daylight:
          type: boolean
      required:
      - airTempC
      - daylight
      - leavesWet
      - rainMm
      - relHumidityPct
      - windSpeedKmh
    DailyDiseaseRisk:
      type: object
      properties:
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          type: string
          x-spec-enum-id: 414a0f3978576bed
        maxScore:
          type: integer
        level:
          enum:
          - low
          - medium
          - high
          - null
          type: string
          x-spec-enum-id: 776c5357dd8d578e
          nullable: true
      required:
      - disease
      - level
      - maxScore
    DailySummary:
      type: object
      properties:
        date:
          type: string
          format: date
        rainMm:
          type: number
          format: double
          nullable: true
        diseases:
          type: array
          items:
            $ref: '#/components/schemas/DailyDiseaseRisk'
      required:
      - date
      - diseases
      - rainMm
    DeletionCounts:
      type: object
      properties:
        unitCount:
          type: integer
        readingCount:
          type: integer
        scanCount:
          type: integer
        assessmentCount:
          type: integer
        alertCount:
          type: integer
        treatmentCount:
          type: integer
        scoutingCount:
          type: integer
        photoCount:
          type: integer
      required:
      - alertCount
      - assessmentCount
      - photoCount
      - readingCount
      - scanCount
      - scoutingCount
      - treatmentCount
      - unitCount
    DepositLimits:
      type: object
      properties:
        rainLimitMm:
          type: number
          format: double
          nullable: true
        newLeafLimit:
          type: number
          format: double
          nullable: true
      required:
      - newLeafLimit
      - rainLimitMm
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    Farm:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        region:
          type: string
          default: ''
          maxLength: 120
        monitoredDiseases:
          type: array
          items:
            enum:
            - downy_mildew
            - powdery_mildew
            - botrytis
            - black_rot
            type: string
            x-spec-enum-id: b2cc40764f7fcc13
          minItems: 1
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        name:
          type: string
          maxLength: 120
      required:
      - createdAt
      - id
      - monitoredDiseases
      - name
      - ownerId
      - region
      - updatedAt
    FarmChange:
      type: object
      properties:
        entity:
          enum:
          - farm
          type: string
          x-spec-enum-id: 69b62fe049ef5a39
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/Farm'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    FarmReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    GrowthStage:
      type: object
      properties:
        bbchStage:
          type: integer
        estimated:
          type: boolean
        observedAt:
          type: string
          format: date-time
          nullable: true
        shootLengthCm:
          type: number
          format: double
          nullable: true
        susceptible:
          type: boolean
      required:
      - bbchStage
      - estimated
      - observedAt
      - shootLengthCm
      - susceptible
    Health:
      type: object
      properties:
        database:
          type: boolean
        broker:
          type: boolean
        hourlyJob:
          type: boolean
        queues:
          type: boolean
      required:
      - broker
      - database
      - hourlyJob
      - queues
    InfectionEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          type: string
          x-spec-enum-id: 414a0f3978576bed
        stage:
          enum:
          - forecast
          - in_progress
          - incubating
          - symptoms_due
          - sporulating
          type: string
          x-spec-enum-id: 0e356ca36d94c054
        outcome:
          enum:
          - cancelled
          - blocked
          - cured
          - confirmed
          - symptoms_absent
          - expired
          - null
          type: string
          x-spec-enum-id: 84d73cdf0b1c9632
          nullable: true
        strength:
          enum:
          - weak
          - moderate
          - strong
          type: string
          x-spec-enum-id: da4ff7f2900fbeb5
        paths:
          type: array
          items:
            enum:
            - rain_splash
            - oospore_cohort
            - secondary
            - ascospore
            - wetness
            type: string
            x-spec-enum-id: 348fa17094661b74
        actionable:
          type: boolean
        actionability:
          enum:
          - actionable
          - too_weak
          - too_little_rain
          - growth_stage
          - low_index
          type: string
          x-spec-enum-id: 2c24d8d92506684d
        protected:
          type: boolean
        predatesUnit:
          type: boolean
        firstWarnedAt:
          type: string
          format: date-time
          nullable: true
        startedAt:
          type: string
          format: date-time
        infectedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        wetnessProgressPct:
          type: integer
        rainMm:
          type: number
          format: double
        wetHours:
          type: integer
        meanTempC:
          type: number
          format: double
        degreeHours:
          type: integer
        bbchStage:
          type: integer
        incubationPct:
          type: integer
          nullable: true
        symptomsFrom:
          type: string
          format: date-time
          nullable: true
        symptomsTo:
          type: string
          format: date-time
          nullable: true
        sporulationAt:
          type: string
          format: date-time
          nullable: true
        curativeDeadline:
          type: string
          format: date-time
          nullable: true
        outcomeAt:
          type: string
          format: date-time
          nullable: true
        wetnessEstimated:
          type: boolean
        rainSubstituted:
          type: boolean
      required:
      - actionability
      - actionable
      - bbchStage
      - curativeDeadline
      - degreeHours
      - disease
      - endedAt
      - firstWarnedAt
      - id
      - incubationPct
      - infectedAt
      - meanTempC
      - outcome
      - outcomeAt
      - paths
      - predatesUnit
      - protected
      - rainMm
      - rainSubstituted
      - sporulationAt
      - stage
      - startedAt
      - strength
      - symptomsFrom
      - symptomsTo
      - wetHours
      - wetnessEstimated
      - wetnessProgressPct
    InfectionEventChange:
      type: object
      properties:
        entity:
          enum:
          - infectionEvent
          type: string
          x-spec-enum-id: b1c6387bae54503e
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/InfectionEventRecord'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    InfectionEventRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          type: string
          x-spec-enum-id: 414a0f3978576bed
        stage:
          enum:
          - forecast
          - in_progress
          - incubating
          - symptoms_due
          - sporulating
          type: string
          x-spec-enum-id: 0e356ca36d94c054
        outcome:
          enum:
          - cancelled
          - blocked
          - cured
          - confirmed
          - symptoms_absent
          - expired
          - null
          type: string
          x-spec-enum-id: 84d73cdf0b1c9632
          nullable: true
        strength:
          enum:
          - weak
          - moderate
          - strong
          type: string
          x-spec-enum-id: da4ff7f2900fbeb5
        paths:
          type: array
          items:
            enum:
            - rain_splash
            - oospore_cohort
            - secondary
            - ascospore
            - wetness
            type: string
            x-spec-enum-id: 348fa17094661b74
        actionable:
          type: boolean
        actionability:
          enum:
          - actionable
          - too_weak
          - too_little_rain
          - growth_stage
          - low_index
          type: string
          x-spec-enum-id: 2c24d8d92506684d
        protected:
          type: boolean
        predatesUnit:
          type: boolean
        firstWarnedAt:
          type: string
          format: date-time
          nullable: true
        startedAt:
          type: string
          format: date-time
        infectedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        wetnessProgressPct:
          type: integer
        rainMm:
          type: number
          format: double
        wetHours:
          type: integer
        meanTempC:
          type: number
          format: double
        degreeHours:
          type: integer
        bbchStage:
          type: integer
        incubationPct:
          type: integer
          nullable: true
        symptomsFrom:
          type: string
          format: date-time
          nullable: true
        symptomsTo:
          type: string
          format: date-time
          nullable: true
        sporulationAt:
          type: string
          format: date-time
          nullable: true
        curativeDeadline:
          type: string
          format: date-time
          nullable: true
        outcomeAt:
          type: string
          format: date-time
          nullable: true
        wetnessEstimated:
          type: boolean
        rainSubstituted:
          type: boolean
      required:
      - actionability
      - actionable
      - bbchStage
      - curativeDeadline
      - degreeHours
      - disease
      - endedAt
      - farmId
      - firstWarnedAt
      - id
      - incubationPct
      - infectedAt
      - meanTempC
      - outcome
      - outcomeAt
      - paths
      - predatesUnit
      - protected
      - rainMm
      - rainSubstituted
      - sporulationAt
      - stage
      - startedAt
      - strength
      - symptomsFrom
      - symptomsTo
      - unitId
      - wetHours
      - wetnessEstimated
      - wetnessProgressPct
    IngestResult:
      type: object
      properties:
        acceptedCount:
          type: integer
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/ReadingRejection'
      required:
      - acceptedCount
      - rejections
    IngredientCatalogue:
      type: object
      properties:
        id:
          type: string
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/ActiveIngredient'
        resistanceGroups:
          type: array
          items:
            $ref: '#/components/schemas/ResistanceGroup'
        unknownDepositLimits:
          $ref: '#/components/schemas/DepositLimits'
        minCoveredAreaPct:
          type: number
          format: double
        copperAnnualLimitKgHa:
          type: number
          format: double
        copperPeriodLimitKgHa:
          type: number
          format: double
        copperPeriodYears:
          type: integer
      required:
      - copperAnnualLimitKgHa
      - copperPeriodLimitKgHa
      - copperPeriodYears
      - id
      - ingredients
      - minCoveredAreaPct
      - resistanceGroups
      - unknownDepositLimits
    IngredientCatalogueChange:
      type: object
      properties:
        entity:
          enum:
          - ingredientCatalogue
          type: string
          x-spec-enum-id: 07bb1a9923dc09ec
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/IngredientCatalogue'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    Invitation:
      type: object
      description: A pending membership, as its invitee sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        farmName:
          type: string
        role:
          enum:
          - owner
          - agronomist
          - technician
          type: string
          x-spec-enum-id: e77d5d4a5c363fa3
        invitedByName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - farmName
      - id
      - invitedByName
      - role
    InvitationChange:
      type: object
      properties:
        entity:
          enum:
          - invitation
          type: string
          x-spec-enum-id: 00f32a4432834e8e
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/Invitation'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    KeyedStation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        farmId:
          type: string
          format: uuid
        externalId:
          type: string
          maxLength: 64
        name:
          type: string
          maxLength: 120
        unitId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: The first of unitIds.
        unitIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastReadingAt:
          type: string
          format: date-time
          nullable: true
        status:
          enum:
          - online
          - stale
          - offline
          type: string
          x-spec-enum-id: bf992f9c51924c34
        readingCount:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
        latestValues:
          allOf:
          - $ref: '#/components/schemas/StationLatestValues'
          nullable: true
        warnings:
          type: array
          items:
            enum:
            - outdoor_sensor_lost
            - wrong_clock
            - gauge_blocked
            - rain_missing
            - impossible_temperature
            - impossible_humidity
            - impossible_rain
            - impossible_leaf_wetness
            type: string
            x-spec-enum-id: 263b32a10e35f9e9
        calibrations:
          type: array
          items:
            $ref: '#/components/schemas/UnitCalibration'
        preferredRainGauge:
          enum:
          - bucket
          - piezo
          type: string
          x-spec-enum-id: 630a62c0e3fe2be9
        leafWetnessScale:
          enum:
          - percent
          - davis
          type: string
          x-spec-enum-id: d3840a1296a78697
        leafWetThresholdPct:
          type: integer
          maximum: 32767
          minimum: 0
        key:
          type: string
          description: Returned once; the server keeps only its digest.
      required:
      - calibrations
      - createdAt
      - externalId
      - farmId
      - id
      - key
      - lastReadingAt
      - latestValues
      - leafWetThresholdPct
      - leafWetnessScale
      - name
      - preferredRainGauge
      - readingCount
      - status
      - unitId
      - unitIds
      - warnings
    LineProblem:
      type: object
      properties:
        lineNumber:
          type: integer
          nullable: true
        message:
          type: string
      required:
      - lineNumber
      - message
    LoginRequest:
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
          maxLength: 200
      required:
      - email
      - password
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        farmId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        inviteEmail:
          type: string
          format: email
          maxLength: 254
        displayName:
          type: string
          readOnly: true
          nullable: true
        permissions:
          type: array
          items:
            enum:
            - read_farm
            - write_own_log_entries
            - edit_any_treatment
            - edit_any_scouting
            - manage_data_sources
            - manage_farm
            type: string
            x-spec-enum-id: aca72d940a35ad53
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        role:
          enum:
          - owner
          - agronomist
          - technician
          type: string
          x-spec-enum-id: e77d5d4a5c363fa3
        status:
          enum:
          - pending
          - active
          type: string
          x-spec-enum-id: 7c91d5e9e3993200
          readOnly: true
      required:
      - createdAt
      - displayName
      - farmId
      - id
      - inviteEmail
      - permissions
      - role
      - status
      - updatedAt
      - userId
    MembershipChange:
      type: object
      properties:
        entity:
          enum:
          - membership
          type: string
          x-spec-enum-id: 04c86aaf6530fdf8
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/Membership'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    MutationBatchRequest:
      type: object
      properties:
        mutations:
          type: array
          items:
            $ref: '#/components/schemas/MutationRequest'
      required:
      - mutations
    MutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          minLength: 1
          maxLength: 100
        entity:
          type: string
          minLength: 1
          maxLength: 32
        operation:
          enum:
          - upsert
          - delete
          type: string
          x-spec-enum-id: 3fe8f10cd5e5cd70
        record:
          type: object
          additionalProperties: {}
      required:
      - entity
      - mutationId
      - operation
      - record
    MutationResult:
      type: object
      properties:
        mutationId:
          type: string
        status:
          type: integer
        error:
          allOf:
          - $ref: '#/components/schemas/Error'
          nullable: true
        record:
          type: object
          additionalProperties: {}
          nullable: true
          description: The stored record, if the user may read it.
      required:
      - error
      - mutationId
      - record
      - status
    MutationResults:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MutationResult'
      required:
      - results
    OosporeMaturity:
      type: object
      properties:
        degreeDays:
          type: integer
        maturityPct:
          type: integer
        maturedOn:
          type: string
          format: date
          nullable: true
        pastDormancyPct:
          type: integer
      required:
      - degreeDays
      - maturedOn
      - maturityPct
      - pastDormancyPct
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 200
        newPassword:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - currentPassword
      - newPassword
    PatchedStationUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        unitIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        preferredRainGauge:
          enum:
          - bucket
          - piezo
          type: string
          x-spec-enum-id: 630a62c0e3fe2be9
        leafWetnessScale:
          enum:
          - percent
          - davis
          type: string
          x-spec-enum-id: d3840a1296a78697
        leafWetThresholdPct:
          type: integer
          maximum: 100
          minimum: 1
    Photo:
      type: object
      properties:
        url:
          type: string
      required:
      - url
    PhotoUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - id
      - unitId
    ProtectionStatus:
      type: object
      properties:
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          type: string
          x-spec-enum-id: 414a0f3978576bed
        state:
          enum:
          - untreated
          - effective
          - compromised
          - expired
          type: string
          x-spec-enum-id: be6ebbaba36696fe
        window:
          allOf:
          - $ref: '#/components/schemas/ProtectionWindow'
          nullable: true
        daysLeft:
          type: number
          format: double
          nullable: true
        rainSinceMm:
          type: number
          format: double
          nullable: true
        rainLimitMm:
          type: number
          format: double
          nullable: true
        rainLeftMm:
          type: number
          format: double
          nullable: true
        newLeaves:
          type: number
          format: double
          nullable: true
        newLeafLimit:
          type: number
          format: double
          nullable: true
        newLeavesLeft:
          type: number
          format: double
          nullable: true
        coveredAreaPct:
          type: integer
          nullable: true
      required:
      - coveredAreaPct
      - daysLeft
      - disease
      - newLeafLimit
      - newLeaves
      - newLeavesLeft
      - rainLeftMm
      - rainLimitMm
      - rainSinceMm
      - state
      - window
    ProtectionWindow:
      type: object
      properties:
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          type: string
          x-spec-enum-id: 414a0f3978576bed
        treatmentId:
          type: string
          format: uuid
          nullable: true
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        nominalEndsAt:
          type: string
          format: date-time
        limit:
          enum:
          - time
          - rain
          - growth
          - area
          type: string
          x-spec-enum-id: 24d0b204f7bf96ff
      required:
      - disease
      - endsAt
      - limit
      - nominalEndsAt
      - startsAt
      - treatmentId
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
          pattern: ^Expo(nent)?PushToken\[[!-~]+\]$
      required:
      - token
    QuestionRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
        unitId:
          type: string
          format: uuid
          nullable: true
        farmId:
          type: string
          format: uuid
          nullable: true
          description: The farm to summarise when there is no unitId.
        clientMessageId:
          type: string
          format: uuid
          description: 'Repeat it in a retry: a stored answer is replayed, not duplicated.'
      required:
      - text
    Reading:
      type: object
      description: One hour of a unit's weather.
      properties:
        id:
          type: string
        stationId:
          type: string
          description: The id of the station, or "forecast".
        unitId:
          type: string
          format: uuid
        time:
          type: string
          format: date-time
          description: End of the hour.
        airTempC:
          type: number
          format: double
          nullable: true
        relHumidityPct:
          type: number
          format: double
          nullable: true
        rainMm:
          type: number
          format: double
          nullable: true
        leafWetnessMin:
          type: number
          format: double
          nullable: true
        windSpeedKmh:
          type: number
          format: double
          nullable: true
        isWet:
          type: boolean
          description: Whether the infection models count the hour as wet.
        source:
          enum:
          - station
          - forecast
          type: string
          x-spec-enum-id: 2b2fb5e9bd7ebb56
        rainSource:
          enum:
          - station
          - forecast
          type: string
          x-spec-enum-id: 2b2fb5e9bd7ebb56
      required:
      - airTempC
      - id
      - isWet
      - leafWetnessMin
      - rainMm
      - rainSource
      - relHumidityPct
      - source
      - stationId
      - time
      - unitId
      - windSpeedKmh
    ReadingBatchRequest:
      type: object
      properties:
        readings:
          type: array
          items:
            $ref: '#/components/schemas/StationReadingRequest'
          maxItems: 5000
      required:
      - readings
    ReadingRejection:
      type: object
      properties:
        index:
          type: integer
        field:
          enum:
          - time
          - airTempC
          - relHumidityPct
          - rainMm
          - leafWetnessMin
          type: string
          x-spec-enum-id: 3b2f54b234aa6bf9
          description: '"time" rejects the whole reading.'
        message:
          type: string
      required:
      - field
      - index
      - message
    ResistanceGroup:
      type: object
      properties:
        name:
          type: string
        fracCodes:
          type: array
          items:
            type: string
        seasonLimit:
          type: integer
      required:
      - fracCodes
      - name
      - seasonLimit
    RiskAssessment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          type: string
          x-spec-enum-id: 414a0f3978576bed
        computedAt:
          type: string
          format: date-time
        score:
          type: integer
        level:
          enum:
          - low
          - medium
          - high
          type: string
          x-spec-enum-id: 776c5357dd8d578e
        primaryInfection:
          type: boolean
        drivers:
          type: array
          items:
            enum:
            - primary_infection
            - wet_hours
            - mild_temperature
            - canopy_stress
            - symptoms_seen
            - favourable_days
            - flower_wetness
            - bunch_wetness
            - leaf_wetness
            type: string
            x-spec-enum-id: e55ceed09604369b
        protected:
          type: boolean
        driverDetails:
          type: array
          items:
            $ref: '#/components/schemas/RiskDriver'
        enoughData:
          type: boolean
        susceptible:
          type: boolean
        monitored:
          type: boolean
        mediumFromScore:
          type: integer
        highFromScore:
          type: integer
      required:
      - computedAt
      - disease
      - driverDetails
      - drivers
      - enoughData
      - highFromScore
      - id
      - level
      - mediumFromScore
      - monitored
      - primaryInfection
      - protected
      - score
      - susceptible
      - unitId
    RiskDriver:
      type: object
      properties:
        code:
          enum:
          - primary_infection
          - wet_hours
          - mild_temperature
          - canopy_stress
          - symptoms_seen
          - favourable_days
          - flower_wetness
          - bunch_wetness
          - leaf_wetness
          type: string
          x-spec-enum-id: e55ceed09604369b
        points:
          type: integer
        value:
          type: number
          format: double
        meanTempC:
          type: number
          format: double
          nullable: true
      required:
      - code
      - meanTempC
      - points
      - value
    RiskSnapshotChange:
      type: object
      properties:
        entity:
          enum:
          - riskSnapshot
          type: string
          x-spec-enum-id: 5488024aa0b5e8c9
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/UnitRiskSnapshot'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    RiskSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
        month:
          type: string
          description: YYYY-MM, in the unit's time zone.
        days:
          type: array
          items:
            $ref: '#/components/schemas/DailySummary'
      required:
      - days
      - farmId
      - id
      - month
      - unitId
    RiskSummaryChange:
      type: object
      properties:
        entity:
          enum:
          - riskSummary
          type: string
          x-spec-enum-id: 5e87e622ccab437f
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/RiskSummary'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    Scan:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        unitId:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
          readOnly: true
        authorId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        takenAt:
          type: string
          format: date-time
        sampleCount:
          type: integer
          maximum: 10000000
          minimum: 1
        ndvi:
          type: number
          format: double
          maximum: 1
          minimum: -1
        pri:
          type: number
          format: double
          maximum: 1
          minimum: -1
          nullable: true
        fileName:
          type: string
          default: ''
          maxLength: 255
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        baselineNdvi:
          type: number
          format: double
          readOnly: true
          nullable: true
        stressFlag:
          type: boolean
          readOnly: true
      required:
      - authorId
      - baselineNdvi
      - createdAt
      - farmId
      - fileName
      - id
      - ndvi
      - pri
      - sampleCount
      - stressFlag
      - takenAt
      - unitId
      - updatedAt
    ScanChange:
      type: object
      properties:
        entity:
          enum:
          - scan
          type: string
          x-spec-enum-id: f210c02ea5037baf
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/Scan'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    ScoreSeries:
      type: object
      properties:
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          type: string
          x-spec-enum-id: 414a0f3978576bed
        firstTime:
          type: string
          format: date-time
        currentIndex:
          type: integer
        scores:
          type: array
          items:
            type: integer
            nullable: true
      required:
      - currentIndex
      - disease
      - firstTime
      - scores
    Scouting:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        unitId:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
          readOnly: true
        authorId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        date:
          type: string
          format: date
        disease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          - other
          type: string
          x-spec-enum-id: adcaa129abf013a0
        incidencePct:
          type: number
          format: double
          maximum: 100
          minimum: 0
          default: 0.0
        severityPct:
          type: number
          format: double
          maximum: 100
          minimum: 0
          default: 0.0
        bbchStage:
          type: integer
          maximum: 97
          minimum: 0
          nullable: true
        photoUrls:
          type: array
          items:
            type: string
            pattern: ^/photos/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          maxItems: 3
        notes:
          type: string
          default: ''
          maxLength: 4000
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        symptoms:
          type: boolean
      required:
      - authorId
      - bbchStage
      - createdAt
      - date
      - disease
      - farmId
      - id
      - incidencePct
      - notes
      - photoUrls
      - severityPct
      - symptoms
      - unitId
      - updatedAt
    ScoutingChange:
      type: object
      properties:
        entity:
          enum:
          - scouting
          type: string
          x-spec-enum-id: b7cd770abc4ed3c0
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/Scouting'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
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
          description: Checked for strength, not stored.
          maxLength: 200
        displayName:
          type: string
          default: ''
          maxLength: 80
      required:
      - email
      - password
    SprayAdvice:
      type: object
      properties:
        state:
          enum:
          - dormant
          - spray_preventive
          - spray_curative
          - scouting_due
          - insufficient_data
          - protected
          - monitor
          - no_action
          type: string
          x-spec-enum-id: 946bd4d46ee17469
        diseases:
          type: array
          items:
            enum:
            - downy_mildew
            - powdery_mildew
            - botrytis
            - black_rot
            type: string
            x-spec-enum-id: 414a0f3978576bed
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/AdviceReason'
        eventId:
          type: string
          format: uuid
          nullable: true
        deadline:
          type: string
          format: date-time
          nullable: true
        bestWindow:
          allOf:
          - $ref: '#/components/schemas/SprayWindow'
          nullable: true
        hourStrip:
          allOf:
          - $ref: '#/components/schemas/SprayHourStrip'
          nullable: true
        productClass:
          enum:
          - protectant
          - rainfast
          - curative
          - null
          type: string
          x-spec-enum-id: e7eb38d388c68280
          nullable: true
        protectedUntil:
          type: string
          format: date-time
          nullable: true
        protectionLimit:
          enum:
          - time
          - rain
          - growth
          - area
          - null
          type: string
          x-spec-enum-id: 24d0b204f7bf96ff
          nullable: true
        lookAgainAt:
          type: string
          format: date-time
          nullable: true
        missingData:
          type: array
          items:
            enum:
            - past_weather
            - forecast
            type: string
            x-spec-enum-id: bded1ab46af8e13c
        reEntryUntil:
          type: string
          format: date-time
          nullable: true
      required:
      - bestWindow
      - deadline
      - diseases
      - eventId
      - hourStrip
      - lookAgainAt
      - missingData
      - productClass
      - protectedUntil
      - protectionLimit
      - reEntryUntil
      - reasons
      - state
    SprayHourStrip:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        conditions:
          type: array
          items:
            enum:
            - good
            - unknown
            - rain
            - dark
            - rain_soon
            - windy
            - hot
            type: string
            x-spec-enum-id: 9c133fa1430af434
      required:
      - conditions
      - startsAt
    SprayWindow:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        maxWindSpeedKmh:
          type: number
          format: double
          nullable: true
        maxTempC:
          type: number
          format: double
      required:
      - endsAt
      - maxTempC
      - maxWindSpeedKmh
      - startsAt
    Station:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        farmId:
          type: string
          format: uuid
        externalId:
          type: string
          maxLength: 64
        name:
          type: string
          maxLength: 120
        unitId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: The first of unitIds.
        unitIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastReadingAt:
          type: string
          format: date-time
          nullable: true
        status:
          enum:
          - online
          - stale
          - offline
          type: string
          x-spec-enum-id: bf992f9c51924c34
        readingCount:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
        latestValues:
          allOf:
          - $ref: '#/components/schemas/StationLatestValues'
          nullable: true
        warnings:
          type: array
          items:
            enum:
            - outdoor_sensor_lost
            - wrong_clock
            - gauge_blocked
            - rain_missing
            - impossible_temperature
            - impossible_humidity
            - impossible_rain
            - impossible_leaf_wetness
            type: string
            x-spec-enum-id: 263b32a10e35f9e9
        calibrations:
          type: array
          items:
            $ref: '#/components/schemas/UnitCalibration'
        preferredRainGauge:
          enum:
          - bucket
          - piezo
          type: string
          x-spec-enum-id: 630a62c0e3fe2be9
        leafWetnessScale:
          enum:
          - percent
          - davis
          type: string
          x-spec-enum-id: d3840a1296a78697
        leafWetThresholdPct:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - calibrations
      - createdAt
      - externalId
      - farmId
      - id
      - lastReadingAt
      - latestValues
      - leafWetThresholdPct
      - leafWetnessScale
      - name
      - preferredRainGauge
      - readingCount
      - status
      - unitId
      - unitIds
      - warnings
    StationChange:
      type: object
      properties:
        entity:
          enum:
          - station
          type: string
          x-spec-enum-id: 36fa4464b8936767
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/Station'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    StationCreationRequest:
      type: object
      properties:
        externalId:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[A-Za-z0-9][A-Za-z0-9_.:-]*$
        name:
          type: string
          description: Defaults to externalId.
          maxLength: 120
        unitId:
          type: string
          format: uuid
        unitIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
      required:
      - externalId
    StationFileRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 9ea3c6229542c1c6
        units:
          enum:
          - metric
          - imperial
          type: string
          x-spec-enum-id: 69db27ae37d2c8e4
        clock:
          enum:
          - local
          - standard
          - utc
          type: string
          x-spec-enum-id: 5ccf8d016770a4cd
      required:
      - file
    StationImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - pending
          - succeeded
          - failed
          type: string
          x-spec-enum-id: 469489865b979fb7
        progress:
          type: number
          format: double
        summary:
          allOf:
          - $ref: '#/components/schemas/StationImportSummary'
          nullable: true
        errorCode:
          enum:
          - malformed
          - ambiguous_date_order
          - ambiguous_units
          - ambiguous_clock
          - ''
          type: string
          x-spec-enum-id: b2b914459ad7f7c6
        problems:
          type: array
          items:
            $ref: '#/components/schemas/LineProblem'
          description: The first 100 errors of a failed import, or dropped values
            of a successful one.
      required:
      - errorCode
      - id
      - problems
      - progress
      - status
      - summary
    StationImportSummary:
      type: object
      properties:
        readingCount:
          type: integer
        droppedCount:
          type: integer
        firstReadingAt:
          type: string
          format: date-time
        lastReadingAt:
          type: string
          format: date-time
        variables:
          type: array
          items:
            enum:
            - time
            - airTempC
            - relHumidityPct
            - rainMm
            - leafWetnessMin
            type: string
            x-spec-enum-id: 3b2f54b234aa6bf9
        rainMm:
          type: number
          format: double
          nullable: true
      required:
      - droppedCount
      - firstReadingAt
      - lastReadingAt
      - rainMm
      - readingCount
      - variables
    StationLatestValues:
      type: object
      properties:
        time:
          type: string
          format: date-time
          description: It can lag lastReadingAt by a minute.
        airTempC:
          type: number
          format: double
          nullable: true
        relHumidityPct:
          type: number
          format: double
          nullable: true
        dayRainMm:
          type: number
          format: double
          nullable: true
          description: Of the 24 h before `time`.
        dayLeafWetnessMin:
          type: number
          format: double
          nullable: true
          description: Of the 24 h before `time`.
      required:
      - airTempC
      - dayLeafWetnessMin
      - dayRainMm
      - relHumidityPct
      - time
    StationReadingRequest:
      type: object
      properties:
        time:
          type: string
          format: date-time
          description: End of the interval, with a UTC offset.
        airTempC:
          type: number
          format: double
          nullable: true
        relHumidityPct:
          type: number
          format: double
          nullable: true
        rainMm:
          type: number
          format: double
          nullable: true
        leafWetnessMin:
          type: number
          format: double
          nullable: true
      required:
      - time
    SymptomForecast:
      type: object
      properties:
        probability:
          type: number
          format: double
        level:
          enum:
          - unlikely
          - possible
          - elevated
          type: string
          x-spec-enum-id: 340245f701148a5d
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/SymptomReason'
        model:
          enum:
          - weather_only
          - weather_and_scouting
          type: string
          x-spec-enum-id: 3c35fbd851139196
      required:
      - level
      - model
      - probability
      - reasons
    SymptomReason:
      type: object
      properties:
        code:
          enum:
          - rainy_weather
          - dry_weather
          - infection_days
          - mild_temperature
          - low_temperature
          - high_temperature
          - symptoms_on_farm
          - clean_scoutings
          type: string
          x-spec-enum-id: 8e64d3981af462f9
        value:
          type: number
          format: double
        windowDays:
          type: integer
      required:
      - code
      - value
      - windowDays
    Treatment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        unitId:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
          readOnly: true
        authorId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        appliedAt:
          type: string
          format: date-time
        activeIngredient:
          type: string
          default: ''
          maxLength: 200
        dose:
          type: number
          format: double
          maximum: 10000
        areaHa:
          type: number
          format: double
        targetDisease:
          enum:
          - downy_mildew
          - powdery_mildew
          - botrytis
          - black_rot
          - other
          type: string
          x-spec-enum-id: adcaa129abf013a0
        operator:
          type: string
          default: ''
          maxLength: 120
        notes:
          type: string
          default: ''
          maxLength: 4000
        protectionDays:
          type: integer
          maximum: 60
          minimum: 0
        bbchStage:
          type: integer
          maximum: 97
          minimum: 0
          nullable: true
        authorisationNumber:
          type: string
          default: ''
          maxLength: 60
        copperContentPct:
          type: number
          format: double
          maximum: 100
          minimum: 0
          nullable: true
        reEntryHours:
          type: integer
          maximum: 1000
          minimum: 0
          nullable: true
        preHarvestDays:
          type: integer
          maximum: 365
          minimum: 0
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        applicationId:
          type: string
          format: uuid
        product:
          type: string
          maxLength: 120
        doseUnit:
          enum:
          - kg/ha
          - L/ha
          type: string
          x-spec-enum-id: 708ee7e6c99e58c0
      required:
      - activeIngredient
      - applicationId
      - appliedAt
      - areaHa
      - authorId
      - authorisationNumber
      - bbchStage
      - copperContentPct
      - createdAt
      - dose
      - doseUnit
      - farmId
      - id
      - notes
      - operator
      - preHarvestDays
      - product
      - protectionDays
      - reEntryHours
      - targetDisease
      - unitId
      - updatedAt
    TreatmentChange:
      type: object
      properties:
        entity:
          enum:
          - treatment
          type: string
          x-spec-enum-id: d263bb73a205923a
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/Treatment'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    UnitCalibration:
      type: object
      properties:
        unitId:
          type: string
          format: uuid
        humidityBiasPct:
          type: number
          format: double
          nullable: true
          description: Null below 72 paired hours.
        pairedHourCount:
          type: integer
      required:
      - humidityBiasPct
      - pairedHourCount
      - unitId
    UnitChange:
      type: object
      properties:
        entity:
          enum:
          - unit
          type: string
          x-spec-enum-id: d08f1b65cdf0e5f6
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/VineyardUnit'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    UnitForecast:
      type: object
      properties:
        fetchedAt:
          type: string
          format: date-time
          nullable: true
        ageMinutes:
          type: integer
          nullable: true
        readings:
          type: array
          items:
            $ref: '#/components/schemas/Reading'
      required:
      - ageMinutes
      - fetchedAt
      - readings
    UnitReadings:
      type: object
      properties:
        sourceKey:
          type: string
          description: Equal for units that share a station and a grid cell.
        cursor:
          type: string
          description: Pass as `since` to receive only the hours that changed.
        historyFrom:
          type: string
          format: date-time
          description: Earlier hours are no longer served.
        changedFrom:
          type: string
          format: date-time
          description: '`readings` replaces every hour from this one on.'
        readings:
          type: array
          items:
            $ref: '#/components/schemas/Reading'
      required:
      - changedFrom
      - cursor
      - historyFrom
      - readings
      - sourceKey
    UnitRiskResponse:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
        assessments:
          type: array
          items:
            $ref: '#/components/schemas/RiskAssessment'
        weatherSourceKey:
          type: string
        weather:
          $ref: '#/components/schemas/WeatherSource'
        infectionEvents:
          type: array
          items:
            $ref: '#/components/schemas/InfectionEventRecord'
        computedAt:
          type: string
          format: date-time
        scoreSeries:
          type: array
          items:
            $ref: '#/components/schemas/ScoreSeries'
        protection:
          type: array
          items:
            $ref: '#/components/schemas/ProtectionStatus'
        protectionWindows:
          type: array
          items:
            $ref: '#/components/schemas/ProtectionWindow'
        advice:
          $ref: '#/components/schemas/SprayAdvice'
        growthStage:
          $ref: '#/components/schemas/GrowthStage'
        oosporeMaturity:
          allOf:
          - $ref: '#/components/schemas/OosporeMaturity'
          nullable: true
        symptomForecast:
          allOf:
          - $ref: '#/components/schemas/SymptomForecast'
          nullable: true
        currentConditions:
          $ref: '#/components/schemas/CurrentConditions'
        seasonStartsOn:
          type: string
          format: date
      required:
      - advice
      - assessments
      - computedAt
      - currentConditions
      - farmId
      - growthStage
      - id
      - infectionEvents
      - oosporeMaturity
      - protection
      - protectionWindows
      - scoreSeries
      - seasonStartsOn
      - symptomForecast
      - unitId
      - weather
      - weatherSourceKey
    UnitRiskSnapshot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        farmId:
          type: string
          format: uuid
        assessments:
          type: array
          items:
            $ref: '#/components/schemas/RiskAssessment'
        weatherSourceKey:
          type: string
        weather:
          $ref: '#/components/schemas/WeatherSource'
        computedAt:
          type: string
          format: date-time
        scoreSeries:
          type: array
          items:
            $ref: '#/components/schemas/ScoreSeries'
        protection:
          type: array
          items:
            $ref: '#/components/schemas/ProtectionStatus'
        protectionWindows:
          type: array
          items:
            $ref: '#/components/schemas/ProtectionWindow'
        advice:
          $ref: '#/components/schemas/SprayAdvice'
        growthStage:
          $ref: '#/components/schemas/GrowthStage'
        oosporeMaturity:
          allOf:
          - $ref: '#/components/schemas/OosporeMaturity'
          nullable: true
        symptomForecast:
          allOf:
          - $ref: '#/components/schemas/SymptomForecast'
          nullable: true
        currentConditions:
          $ref: '#/components/schemas/CurrentConditions'
        seasonStartsOn:
          type: string
          format: date
      required:
      - advice
      - assessments
      - computedAt
      - currentConditions
      - farmId
      - growthStage
      - id
      - oosporeMaturity
      - protection
      - protectionWindows
      - scoreSeries
      - seasonStartsOn
      - symptomForecast
      - unitId
      - weather
      - weatherSourceKey
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        displayName:
          type: string
          maxLength: 80
        alertThreshold:
          enum:
          - medium
          - high
          type: string
          x-spec-enum-id: a1e15073ec3a280e
        unitSystem:
          enum:
          - metric
          - us
          type: string
          x-spec-enum-id: 3d2599b14e216c52
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - alertThreshold
      - createdAt
      - displayName
      - email
      - id
      - unitSystem
      - updatedAt
    UserChange:
      type: object
      properties:
        entity:
          enum:
          - user
          type: string
          x-spec-enum-id: 886ffc6a3d48a3db
        id:
          type: string
        deleted:
          type: boolean
        record:
          allOf:
          - $ref: '#/components/schemas/User'
          nullable: true
      required:
      - deleted
      - entity
      - id
      - record
    VineyardUnit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        farmId:
          type: string
          format: uuid
        stationId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        areaHa:
          type: number
          format: double
          maximum: 1000
        variety:
          type: string
          default: ''
          maxLength: 120
        rowSpacingM:
          type: number
          format: double
          maximum: 5
          minimum: 0.3
        vineSpacingM:
          type: number
          format: double
          maximum: 5
          minimum: 0.3
        trainingSystem:
          type: string
          default: ''
          maxLength: 120
        soilTexture:
          type: string
          default: ''
          maxLength: 120
        soilPh:
          type: number
          format: double
          maximum: 14
          minimum: 0
          nullable: true
        organicMatterPct:
          type: number
          format: double
          maximum: 100
          minimum: 0
          nullable: true
        bbchStage:
          type: integer
          maximum: 97
          minimum: 0
        shootLengthCm:
          type: number
          format: double
          maximum: 1000
          minimum: 0
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        name:
          type: string
          maxLength: 120
        timeZone:
          type: string
          readOnly: true
        stageObservedAt:
          type: string
          format: date-time
      required:
      - areaHa
      - bbchStage
      - createdAt
      - farmId
      - id
      - lat
      - lon
      - name
      - organicMatterPct
      - rowSpacingM
      - shootLengthCm
      - soilPh
      - soilTexture
      - stageObservedAt
      - stationId
      - timeZone
      - trainingSystem
      - updatedAt
      - variety
      - vineSpacingM
    WeatherSource:
      type: object
      properties:
        source:
          enum:
          - station
          - forecast
          type: string
          x-spec-enum-id: 0c97d35f4eb9ea9b
          description: What feeds the unit now.
        stationId:
          type: string
          format: uuid
          nullable: true
        lastReadingAt:
          type: string
          format: date-time
          nullable: true
        forecastFetchedAt:
          type: string
          format: date-time
          nullable: true
        humidityBiasPct:
          type: number
          format: double
          nullable: true
          description: Null until calibrated.
        pairedHourCount:
          type: integer
        isGaugeBlocked:
          type: boolean
      required:
      - forecastFetchedAt
      - humidityBiasPct
      - isGaugeBlocked
      - lastReadingAt
      - pairedHourCount
      - source
      - stationId
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
