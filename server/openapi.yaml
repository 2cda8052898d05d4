openapi: 3.0.3
info:
  title: Tributary API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Needs a fresh sign-in, or else is 403 `reauthentication_required`.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /account/deletion-summary:
    get:
      operationId: getDeletionSummary
      description: For routes that also serve a user who has not onboarded.
      tags:
      - deletionSummary
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionSummary'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /assistant/articles/{slug}:
    get:
      operationId: getHelpArticle
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - articles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HelpArticle'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /assistant/messages:
    get:
      operationId: listAssistantMessages
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - assistant
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatMessagePage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: sendAssistantMessage
      description: Streams `status` and `delta` events, then one `done` or `error`
        event.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A retry with the same key returns the row that the first request
          created.
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/event-stream:
              schema:
                $ref: '#/components/schemas/ReplyEvent'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: clearAssistantMessages
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      tags:
      - assistant
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /assistant/suggestions:
    get:
      operationId: getAssistantSuggestions
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      tags:
      - suggestions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantSuggestions'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/email/code:
    post:
      operationId: requestEmailCode
      description: For routes that also serve a user who has not onboarded.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '202':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/email/verify:
    post:
      operationId: verifyEmail
      description: For routes that also serve a user who has not onboarded.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailedCodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/login:
    post:
      operationId: logInUser
      description: Has no authenticator, so an expired Bearer header cannot fail the
        request.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/logout:
    post:
      operationId: endSession
      description: Has no authenticator, so an expired Bearer header cannot fail the
        request.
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
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/oauth/{provider}:
    post:
      operationId: startOauth
      description: Returns the address that the app opens in the system browser.
      parameters:
      - in: path
        name: provider
        schema:
          type: string
          enum:
          - apple
          - facebook
          - google
        required: true
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OAuthStartRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Authorization'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/oauth/{provider}/token:
    post:
      operationId: exchangeOauthCode
      description: Has no authenticator, so an expired Bearer header cannot fail the
        request.
      parameters:
      - in: path
        name: provider
        schema:
          type: string
          enum:
          - apple
          - facebook
          - google
        required: true
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OAuthCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/password:
    put:
      operationId: changePassword
      description: Ends every other session.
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
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/password/code:
    post:
      operationId: requestPasswordReset
      description: Answers 202 whether or not the address has an account.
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
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/password/reset:
    post:
      operationId: resetPassword
      description: Ends every session and starts a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/providers:
    get:
      operationId: listProviders
      description: The sign-in providers that have credentials on this server.
      tags:
      - providers
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProviderList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/reauthenticate/oauth:
    post:
      operationId: reauthenticateWithOauth
      description: Satisfies `reauthentication_required` for this session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OAuthReauthenticationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/reauthenticate/password:
    post:
      operationId: reauthenticateWithPassword
      description: Satisfies `reauthentication_required` for this session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Has no authenticator, so an expired Bearer header cannot fail the
        request.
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
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /auth/register:
    post:
      operationId: registerUser
      description: Has no authenticator, so an expired Bearer header cannot fail the
        request.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /balance:
    get:
      operationId: getBalance
      description: Every query in a subclass starts from `self.partner`.
      tags:
      - payouts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Balance'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /commissions:
    get:
      operationId: getCommissions
      description: Every query in a subclass starts from `self.partner`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: groupBy
        schema:
          allOf:
          - $ref: '#/components/schemas/GroupBy'
          default: type
      - in: query
        name: period
        schema:
          allOf:
          - $ref: '#/components/schemas/PeriodPreset'
        description: 'Used without `from` and `to`. Default: 30 days.'
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive. At most 366 days.
      tags:
      - earnings
      - links
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Breakdown'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /content:
    get:
      operationId: listContent
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      - in: query
        name: locale
        schema:
          type: string
          minLength: 1
          default: en
        description: A language tag such as `pt-BR`. English is the fallback.
      - in: query
        name: saved
        schema:
          type: boolean
          default: false
        description: List only the saved items.
      tags:
      - content
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContentPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /countries:
    get:
      operationId: listCountries
      description: For routes that also serve a user who has not onboarded.
      tags:
      - countries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CountryCollection'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /funnel:
    get:
      operationId: getFunnel
      description: Every query in a subclass starts from `self.partner`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: linkId
        schema:
          type: string
          format: uuid
      - in: query
        name: period
        schema:
          allOf:
          - $ref: '#/components/schemas/PeriodPreset'
        description: 'Used without `from` and `to`. Default: 30 days.'
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive. At most 366 days.
      tags:
      - performance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Funnel'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /kpis:
    get:
      operationId: getKpis
      description: Every query in a subclass starts from `self.partner`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: linkId
        schema:
          type: string
          format: uuid
      - in: query
        name: period
        schema:
          allOf:
          - $ref: '#/components/schemas/PeriodPreset'
        description: 'Used without `from` and `to`. Default: 30 days.'
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive. At most 366 days.
      tags:
      - performance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Kpis'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /link-comparison:
    get:
      operationId: compareLinks
      description: Every query in a subclass starts from `self.partner`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: period
        schema:
          allOf:
          - $ref: '#/components/schemas/PeriodPreset'
        description: 'Used without `from` and `to`. Default: 30 days.'
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive. At most 366 days.
      tags:
      - performance
      - links
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkComparison'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /links:
    get:
      operationId: listLinks
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      tags:
      - links
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkCollection'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createLink
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A retry with the same key returns the row that the first request
          created.
      tags:
      - links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewLinkRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Link'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /links/{linkId}:
    patch:
      operationId: updateLink
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: path
        name: linkId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLinkChangesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Link'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /me:
    get:
      operationId: getAccount
      description: For routes that also serve a user who has not onboarded.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    put:
      operationId: saveProfile
      description: The first call is onboarding. Later calls change only the fields
        sent.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileChangesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /network:
    get:
      operationId: getNetwork
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: query
        name: currency
        schema:
          type: string
          minLength: 1
          maxLength: 10
        description: 'The currency that `sort=commission` compares. Default: first
          of `commissions`.'
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: period
        schema:
          allOf:
          - $ref: '#/components/schemas/PeriodPreset'
        description: 'Used without `from` and `to`. Default: 30 days.'
      - in: query
        name: search
        schema:
          type: string
          maxLength: 60
        description: Every word must occur in the name. Ignores case and accents.
      - in: query
        name: sort
        schema:
          allOf:
          - $ref: '#/components/schemas/SubPartnerSort'
        description: 'Default: `commission`.'
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive. At most 366 days.
      tags:
      - network
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Network'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /network/{subPartnerId}:
    get:
      operationId: getSubPartner
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: period
        schema:
          allOf:
          - $ref: '#/components/schemas/PeriodPreset'
        description: 'Used without `from` and `to`. Default: 30 days.'
      - in: path
        name: subPartnerId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive. At most 366 days.
      tags:
      - network
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubPartnerDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /payouts:
    get:
      operationId: listPayouts
      description: Every query in a subclass starts from `self.partner`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - payouts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /payouts/{payoutId}:
    get:
      operationId: getPayout
      description: Every query in a subclass starts from `self.partner`.
      parameters:
      - in: path
        name: payoutId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payouts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /payouts/{payoutId}/commissions:
    get:
      operationId: listPayoutCommissions
      description: Every query in a subclass starts from `self.partner`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      - in: path
        name: payoutId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payouts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommissionPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /plan-switch:
    post:
      operationId: requestPlanSwitch
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      tags:
      - plans
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPlanSwitchRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanSwitch'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: cancelPlanSwitch
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      tags:
      - plans
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /plans:
    get:
      operationId: listPlans
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      tags:
      - plans
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanOverview'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /push-token:
    put:
      operationId: registerPushToken
      description: For routes that also serve a user who has not onboarded.
      tags:
      - push
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: unregisterPushToken
      description: For routes that also serve a user who has not onboarded.
      tags:
      - push
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /saved:
    post:
      operationId: saveContent
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      tags:
      - content
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSavedContentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /saved/{contentId}:
    delete:
      operationId: unsaveContent
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: path
        name: contentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - content
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /sponsorships:
    get:
      operationId: listSponsorshipRequests
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - sponsorships
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SponsorshipPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createSponsorshipRequest
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A retry with the same key returns the row that the first request
          created.
      tags:
      - sponsorships
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSponsorshipRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sponsorship'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /sponsorships/{requestId}:
    get:
      operationId: getSponsorshipRequest
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sponsorships
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sponsorship'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /sponsorships/limits:
    get:
      operationId: getSponsorshipLimits
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      tags:
      - sponsorships
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SponsorshipLimits'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /statement:
    get:
      operationId: exportStatement
      description: Every query in a subclass starts from `self.partner`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: period
        schema:
          allOf:
          - $ref: '#/components/schemas/PeriodPreset'
        description: 'Used without `from` and `to`. Default: 30 days.'
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive. At most 366 days.
      tags:
      - earnings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /tiers:
    get:
      operationId: listTiers
      description: Every query in a subclass starts from `self.partner`.
      tags:
      - tiers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TierOverview'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /whitelabel:
    get:
      operationId: listWhiteLabelRequests
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: The `next` value of the previous page.
      tags:
      - whiteLabel
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WhiteLabelPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: createWhiteLabelRequest
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 64
        description: A retry with the same key returns the row that the first request
          created.
      tags:
      - whiteLabel
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewWhiteLabelRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/NewWhiteLabelRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WhiteLabel'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /whitelabel/{requestId}:
    get:
      operationId: getWhiteLabelRequest
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - whiteLabel
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WhiteLabel'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /whitelabel/templates:
    get:
      operationId: getAppCatalogue
      description: Answers 403 `feature_unavailable` to every method unless `required_feature`
        is enabled.
      tags:
      - appCatalogue
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppCatalogue'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
components:
  schemas:
    Account:
      type: object
      description: The base of every input and output serializer.
      properties:
        email:
          type: string
          description: Empty when the sign-in provider supplied none.
        emailVerified:
          type: boolean
        hasPassword:
          type: boolean
        providers:
          type: array
          items:
            $ref: '#/components/schemas/Provider'
        suggestedName:
          type: string
          nullable: true
          description: From the sign-in provider.
        partner:
          allOf:
          - $ref: '#/components/schemas/Partner'
          nullable: true
        enabledFeatures:
          type: array
          items:
            $ref: '#/components/schemas/Feature'
        riskWarning:
          $ref: '#/components/schemas/RiskWarning'
        programme:
          $ref: '#/components/schemas/Programme'
      required:
      - email
      - emailVerified
      - enabledFeatures
      - hasPassword
      - partner
      - programme
      - providers
      - riskWarning
      - suggestedName
    AppCatalogue:
      type: object
      description: The base of every input and output serializer.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AppTemplate'
        maxMarkupPct:
          type: string
          format: decimal
      required:
      - maxMarkupPct
      - results
    AppLayout:
      type: string
      enum:
      - chart
      - watchlist
      - portfolio
    AppTemplate:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
        name:
          type: string
        description:
          type: string
        highlights:
          type: array
          items:
            type: string
        imageUrl:
          type: string
          format: uri
          nullable: true
        layout:
          $ref: '#/components/schemas/AppLayout'
        accentColor:
          type: string
      required:
      - accentColor
      - description
      - highlights
      - id
      - imageUrl
      - layout
      - name
    ArticleCategory:
      type: string
      enum:
      - onboarding
      - commissions
      - campaigns
      - programme
    AssistantSuggestions:
      type: object
      description: The base of every input and output serializer.
      properties:
        suggestions:
          type: array
          items:
            type: string
        topics:
          type: array
          items:
            $ref: '#/components/schemas/AssistantTopic'
      required:
      - suggestions
      - topics
    AssistantTopic:
      type: object
      description: The base of every input and output serializer.
      properties:
        category:
          $ref: '#/components/schemas/ArticleCategory'
        questions:
          type: array
          items:
            type: string
      required:
      - category
      - questions
    Audience:
      type: string
      enum:
      - ppc
      - marketer
      - creator
      - community_owner
      - educator
      - advisor
      - master_partner
    Authorization:
      type: object
      description: The base of every input and output serializer.
      properties:
        authorizationUrl:
          type: string
      required:
      - authorizationUrl
    Balance:
      type: object
      description: The base of every input and output serializer.
      properties:
        unpaid:
          type: array
          items:
            $ref: '#/components/schemas/Money'
          description: Earned, not yet in a payout.
        payoutScheduleText:
          type: string
      required:
      - payoutScheduleText
      - unpaid
    Breakdown:
      type: object
      description: The base of every input and output serializer.
      properties:
        period:
          $ref: '#/components/schemas/Period'
        previousPeriod:
          $ref: '#/components/schemas/Period'
        granularity:
          $ref: '#/components/schemas/Granularity'
        groupBy:
          $ref: '#/components/schemas/GroupBy'
        currencies:
          type: array
          items:
            $ref: '#/components/schemas/CurrencyBreakdown'
      required:
      - currencies
      - granularity
      - groupBy
      - period
      - previousPeriod
    BreakdownBucket:
      type: object
      description: The base of every input and output serializer.
      properties:
        date:
          type: string
          format: date
        total:
          type: string
          format: decimal
        segments:
          type: array
          items:
            $ref: '#/components/schemas/BreakdownSegment'
      required:
      - date
      - segments
      - total
    BreakdownGroup:
      type: object
      description: The base of every input and output serializer.
      properties:
        groupKey:
          type: string
          description: A type, a platform, a bucket's first date, a link id, or `none`
            for no link.
        name:
          type: string
        amount:
          type: string
          format: decimal
      required:
      - amount
      - groupKey
      - name
    BreakdownSegment:
      type: object
      description: The base of every input and output serializer.
      properties:
        groupKey:
          type: string
          nullable: true
          description: Null sums the smaller groups.
        amount:
          type: string
          format: decimal
      required:
      - amount
      - groupKey
    ChatMessage:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/MessageRole'
        text:
          type: string
        status:
          $ref: '#/components/schemas/MessageStatus'
        createdAt:
          type: string
          format: date-time
        idempotencyKey:
          type: string
          nullable: true
          description: The question’s key, on both the question and its reply.
        cards:
          type: array
          items:
            $ref: '#/components/schemas/ReplyCard'
        actions:
          type: array
          items:
            $ref: '#/components/schemas/ReplyAction'
        sources:
          type: array
          items:
            $ref: '#/components/schemas/ReplySource'
        suggestions:
          type: array
          items:
            type: string
      required:
      - actions
      - cards
      - createdAt
      - id
      - idempotencyKey
      - role
      - sources
      - status
      - suggestions
      - text
    ChatMessagePage:
      type: object
      description: Subclasses add `results`.
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
      required:
      - next
      - results
    Commission:
      type: object
      description: The base of every input and output serializer.
      properties:
        reference:
          type: string
        amount:
          type: string
          format: decimal
        currency:
          type: string
        type:
          $ref: '#/components/schemas/CommissionType'
        platform:
          type: string
        periodDate:
          type: string
          format: date
        note:
          type: string
          nullable: true
      required:
      - amount
      - currency
      - note
      - periodDate
      - platform
      - reference
      - type
    CommissionPage:
      type: object
      description: Subclasses add `results`.
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Commission'
      required:
      - next
      - results
    CommissionType:
      type: string
      enum:
      - revshare
      - turnover
      - cpa
      - network
    ContentItem:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        caption:
          type: string
        imageUrl:
          type: string
          format: uri
          nullable: true
        locale:
          type: string
        publishedAt:
          type: string
          format: date-time
        savedAt:
          type: string
          format: date-time
          nullable: true
        matchedStage:
          allOf:
          - $ref: '#/components/schemas/FunnelStage'
          nullable: true
          description: Set when the item helps with the partner's weakest step, which
            ends here.
        matchedAudience:
          allOf:
          - $ref: '#/components/schemas/Audience'
          nullable: true
          description: Set when the item is for the partner's audience.
      required:
      - body
      - caption
      - id
      - imageUrl
      - locale
      - matchedAudience
      - matchedStage
      - publishedAt
      - savedAt
      - title
    ContentPage:
      type: object
      description: Subclasses add `results`.
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ContentItem'
      required:
      - next
      - results
    Country:
      type: object
      description: The base of every input and output serializer.
      properties:
        code:
          type: string
        name:
          type: string
        signupOpen:
          type: boolean
      required:
      - code
      - name
      - signupOpen
    CountryCollection:
      type: object
      description: The base of every input and output serializer.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Country'
      required:
      - results
    CredentialsRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    CurrencyBreakdown:
      type: object
      description: The base of every input and output serializer.
      properties:
        currency:
          type: string
        total:
          type: string
          format: decimal
        previousTotal:
          type: string
          format: decimal
        groups:
          type: array
          items:
            $ref: '#/components/schemas/BreakdownGroup'
        segmentKeys:
          type: array
          items:
            type: string
            nullable: true
          description: The stacking order, at most 4. Commission types when grouping
            by period.
        series:
          type: array
          items:
            $ref: '#/components/schemas/BreakdownBucket'
      required:
      - currency
      - groups
      - previousTotal
      - segmentKeys
      - series
      - total
    DeletionSummary:
      type: object
      description: The base of every input and output serializer.
      properties:
        partner:
          allOf:
          - $ref: '#/components/schemas/PartnerDeletionSummary'
          nullable: true
        loginRetentionDays:
          type: integer
          nullable: true
          description: Null when the login is erased at once.
      required:
      - loginRetentionDays
      - partner
    EarningsCard:
      type: object
      description: The base of every input and output serializer.
      properties:
        type:
          type: string
          enum:
          - earnings
        period:
          $ref: '#/components/schemas/Period'
        groupBy:
          $ref: '#/components/schemas/GroupBy'
        currencies:
          type: array
          items:
            $ref: '#/components/schemas/EarningsCardCurrency'
      required:
      - currencies
      - groupBy
      - period
      - type
    EarningsCardCurrency:
      type: object
      description: The base of every input and output serializer.
      properties:
        currency:
          type: string
        total:
          type: string
          format: decimal
        groups:
          type: array
          items:
            $ref: '#/components/schemas/BreakdownGroup'
      required:
      - currency
      - groups
      - total
    EmailRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    ErrorBody:
      type: object
      description: The base of every input and output serializer.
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
    Feature:
      type: string
      enum:
      - link_sharing
      - plan_switch
      - content_feed
      - white_label
      - sponsorship
      - network
      - assistant
    Funnel:
      type: object
      description: The base of every input and output serializer.
      properties:
        period:
          $ref: '#/components/schemas/Period'
        stages:
          type: array
          items:
            $ref: '#/components/schemas/StageCount'
        biggestDropOff:
          allOf:
          - $ref: '#/components/schemas/FunnelStep'
          nullable: true
        lowestConversion:
          allOf:
          - $ref: '#/components/schemas/FunnelStep'
          nullable: true
          description: Null when it is the same step as `biggestDropOff`.
        hasEvents:
          type: boolean
      required:
      - biggestDropOff
      - hasEvents
      - lowestConversion
      - period
      - stages
    FunnelCard:
      type: object
      description: The base of every input and output serializer.
      properties:
        type:
          type: string
          enum:
          - funnel
        funnel:
          $ref: '#/components/schemas/Funnel'
        linkLabel:
          type: string
          nullable: true
          description: Null means all links.
      required:
      - funnel
      - linkLabel
      - type
    FunnelStage:
      type: string
      enum:
      - click
      - signup
      - kyc
      - deposit
      - first_trade
    FunnelStep:
      type: object
      description: The base of every input and output serializer.
      properties:
        fromStage:
          $ref: '#/components/schemas/FunnelStage'
        toStage:
          $ref: '#/components/schemas/FunnelStage'
        lostClientCount:
          type: integer
      required:
      - fromStage
      - lostClientCount
      - toStage
    Granularity:
      type: string
      enum:
      - day
      - month
    GroupBy:
      type: string
      enum:
      - type
      - platform
      - period
      - link
    HelpArticle:
      type: object
      description: The base of every input and output serializer.
      properties:
        slug:
          type: string
        title:
          type: string
        category:
          $ref: '#/components/schemas/ArticleCategory'
        body:
          type: string
          description: In the same markup as a reply.
        actions:
          type: array
          items:
            $ref: '#/components/schemas/ReplyAction'
      required:
      - actions
      - body
      - category
      - slug
      - title
    Invite:
      type: object
      description: The base of every input and output serializer.
      properties:
        code:
          type: string
        url:
          type: string
      required:
      - code
      - url
    Kpis:
      type: object
      description: The base of every input and output serializer.
      properties:
        period:
          $ref: '#/components/schemas/Period'
        firstTimeTraderCount:
          type: integer
        deposits:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        volume:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        activeClientCount:
          type: integer
          description: Always the last 30 days.
        previousPeriod:
          $ref: '#/components/schemas/PeriodKpis'
      required:
      - activeClientCount
      - deposits
      - firstTimeTraderCount
      - period
      - previousPeriod
      - volume
    Link:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        url:
          type: string
        label:
          type: string
        campaign:
          type: string
          nullable: true
        archived:
          type: boolean
        isDefault:
          type: boolean
        createdAt:
          type: string
          format: date-time
        clickCount:
          type: integer
        signupCount:
          type: integer
      required:
      - archived
      - campaign
      - clickCount
      - code
      - createdAt
      - id
      - isDefault
      - label
      - signupCount
      - url
    LinkCollection:
      type: object
      description: The base of every input and output serializer.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Link'
      required:
      - results
    LinkComparison:
      type: object
      description: The base of every input and output serializer.
      properties:
        period:
          $ref: '#/components/schemas/Period'
        currencies:
          type: array
          items:
            type: string
        results:
          type: array
          items:
            $ref: '#/components/schemas/LinkResult'
      required:
      - currencies
      - period
      - results
    LinkResult:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        campaign:
          type: string
          nullable: true
        archived:
          type: boolean
        isDefault:
          type: boolean
        clickCount:
          type: integer
        signupCount:
          type: integer
        depositorCount:
          type: integer
        firstTradeCount:
          type: integer
        earnings:
          type: array
          items:
            $ref: '#/components/schemas/Money'
      required:
      - archived
      - campaign
      - clickCount
      - depositorCount
      - earnings
      - firstTradeCount
      - id
      - isDefault
      - label
      - signupCount
    LinkSummary:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        url:
          type: string
        label:
          type: string
        campaign:
          type: string
          nullable: true
        archived:
          type: boolean
        isDefault:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - archived
      - campaign
      - code
      - createdAt
      - id
      - isDefault
      - label
      - url
    MailedCodeRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        code:
          type: string
          minLength: 1
      required:
      - code
    MessageRole:
      type: string
      enum:
      - user
      - assistant
    MessageStatus:
      type: string
      enum:
      - complete
      - partial
    Money:
      type: object
      description: The base of every input and output serializer.
      properties:
        currency:
          type: string
        amount:
          type: string
          format: decimal
      required:
      - amount
      - currency
    Network:
      type: object
      description: Subclasses add `results`.
      properties:
        next:
          type: string
          nullable: true
        period:
          $ref: '#/components/schemas/Period'
        invite:
          allOf:
          - $ref: '#/components/schemas/Invite'
          nullable: true
          description: Null while the master is suspended.
        subPartnerCount:
          type: integer
          description: Ignores `search`.
        commissions:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        unattributedCommissions:
          type: array
          items:
            $ref: '#/components/schemas/Money'
          description: The part of `commissions` that is not from a current sub-partner.
        results:
          type: array
          items:
            $ref: '#/components/schemas/SubPartner'
      required:
      - commissions
      - invite
      - next
      - period
      - results
      - subPartnerCount
      - unattributedCommissions
    NewLinkRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 40
        campaign:
          type: string
          nullable: true
          maxLength: 40
      required:
      - label
    NewMessageRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
        context:
          allOf:
          - $ref: '#/components/schemas/QuestionContextRequest'
          description: The filters or the payout of the screen that asks.
      required:
      - text
    NewPlanSwitchRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        planId:
          type: string
          minLength: 1
          maxLength: 50
        effectiveDate:
          type: string
          format: date
          description: The date that the partner confirmed. A stale date is refused.
      required:
      - planId
    NewSavedContentRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        contentId:
          type: string
          format: uuid
      required:
      - contentId
    NewSponsorshipRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        eventName:
          type: string
          minLength: 1
          maxLength: 80
        eventDate:
          type: string
          format: date
        attendees:
          type: integer
          maximum: 100000
          minimum: 1
        city:
          type: string
          minLength: 1
          maxLength: 60
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          description: In USD.
        description:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - amount
      - attendees
      - city
      - description
      - eventDate
      - eventName
    NewWhiteLabelRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        appTemplateId:
          type: string
          minLength: 1
        appName:
          type: string
          minLength: 1
          maxLength: 30
        markupPct:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        logo:
          type: string
          format: binary
          nullable: true
          description: JPEG, PNG or WebP of at most 5 MB and 25 megapixels.
      required:
      - appName
      - appTemplateId
      - markupPct
    NotificationChangesRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        payouts:
          type: boolean
        requests:
          type: boolean
    NotificationSettings:
      type: object
      description: The base of every input and output serializer.
      properties:
        payouts:
          type: boolean
        requests:
          type: boolean
      required:
      - payouts
      - requests
    OAuthCodeRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 100
        codeVerifier:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9._~-]{43,128}$
      required:
      - code
      - codeVerifier
    OAuthIntent:
      type: string
      enum:
      - sign_in
      - reauthenticate
    OAuthReauthenticationRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 100
        codeVerifier:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9._~-]{43,128}$
        provider:
          $ref: '#/components/schemas/Provider'
      required:
      - code
      - codeVerifier
      - provider
    OAuthStartRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        codeChallenge:
          type: string
          minLength: 1
          description: PKCE, S256.
          pattern: ^[A-Za-z0-9_-]{43}$
        intent:
          allOf:
          - $ref: '#/components/schemas/OAuthIntent'
          default: sign_in
      required:
      - codeChallenge
    Partner:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        country:
          type: string
        countryName:
          type: string
        audience:
          $ref: '#/components/schemas/Audience'
        role:
          $ref: '#/components/schemas/PartnerRole'
        status:
          $ref: '#/components/schemas/PartnerStatus'
        masterName:
          type: string
          nullable: true
        tier:
          $ref: '#/components/schemas/Tier'
        tierPoints:
          type: integer
        tierProgress:
          $ref: '#/components/schemas/TierProgress'
        planId:
          type: string
        plan:
          $ref: '#/components/schemas/Plan'
        pendingPlanSwitch:
          allOf:
          - $ref: '#/components/schemas/PlanSwitch'
          nullable: true
        inviteCode:
          type: string
        defaultLink:
          allOf:
          - $ref: '#/components/schemas/LinkSummary'
          nullable: true
          description: Null without `link_sharing`.
        creditAccountId:
          type: string
          nullable: true
        notificationSettings:
          $ref: '#/components/schemas/NotificationSettings'
        riskDisclosureVersion:
          type: integer
      required:
      - audience
      - country
      - countryName
      - creditAccountId
      - defaultLink
      - displayName
      - id
      - inviteCode
      - masterName
      - notificationSettings
      - pendingPlanSwitch
      - plan
      - planId
      - riskDisclosureVersion
      - role
      - status
      - tier
      - tierPoints
      - tierProgress
    PartnerDeletionSummary:
      type: object
      description: The base of every input and output serializer.
      properties:
        linkCount:
          type: integer
        subPartnerCount:
          type: integer
        pendingPayoutCount:
          type: integer
        pendingPayoutTotals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        unpaidEarnings:
          type: array
          items:
            $ref: '#/components/schemas/Money'
          description: Earned and not yet in a payout.
      required:
      - linkCount
      - pendingPayoutCount
      - pendingPayoutTotals
      - subPartnerCount
      - unpaidEarnings
    PartnerRole:
      type: string
      enum:
      - partner
      - master
    PartnerStatus:
      type: string
      enum:
      - active
      - under_review
      - suspended
    PasswordChangeRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    PasswordRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    PasswordResetRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
      required:
      - code
      - email
      - password
    PatchedLinkChangesRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 40
        campaign:
          type: string
          nullable: true
          maxLength: 40
        archived:
          type: boolean
        isDefault:
          type: boolean
    Payout:
      type: object
      description: The base of every input and output serializer.
      properties:
        reference:
          type: string
        amount:
          type: string
          format: decimal
        currency:
          type: string
        id:
          type: string
          format: uuid
        currencyName:
          type: string
        status:
          $ref: '#/components/schemas/PayoutStatus'
        accountIdLast4:
          type: string
        createdAt:
          type: string
          format: date-time
        creditedAt:
          type: string
          format: date-time
          nullable: true
        failureReason:
          type: string
          nullable: true
      required:
      - accountIdLast4
      - amount
      - createdAt
      - creditedAt
      - currency
      - currencyName
      - failureReason
      - id
      - reference
      - status
    PayoutCard:
      type: object
      description: The base of every input and output serializer.
      properties:
        type:
          type: string
          enum:
          - payout
        payout:
          $ref: '#/components/schemas/Payout'
      required:
      - payout
      - type
    PayoutDetail:
      type: object
      description: The base of every input and output serializer.
      properties:
        reference:
          type: string
        amount:
          type: string
          format: decimal
        currency:
          type: string
        id:
          type: string
          format: uuid
        currencyName:
          type: string
        status:
          $ref: '#/components/schemas/PayoutStatus'
        accountIdLast4:
          type: string
        createdAt:
          type: string
          format: date-time
        creditedAt:
          type: string
          format: date-time
          nullable: true
        failureReason:
          type: string
          nullable: true
        commissionCount:
          type: integer
        firstCommissionDate:
          type: string
          format: date
          nullable: true
        lastCommissionDate:
          type: string
          format: date
          nullable: true
      required:
      - accountIdLast4
      - amount
      - commissionCount
      - createdAt
      - creditedAt
      - currency
      - currencyName
      - failureReason
      - firstCommissionDate
      - id
      - lastCommissionDate
      - reference
      - status
    PayoutPage:
      type: object
      description: Subclasses add `results`.
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payout'
      required:
      - next
      - results
    PayoutStatus:
      type: string
      enum:
      - pending
      - credited
      - failed
    Period:
      type: object
      description: The base of every input and output serializer.
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
      required:
      - from
      - to
    PeriodKpis:
      type: object
      description: The base of every input and output serializer.
      properties:
        period:
          $ref: '#/components/schemas/Period'
        firstTimeTraderCount:
          type: integer
        deposits:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        volume:
          type: array
          items:
            $ref: '#/components/schemas/Money'
      required:
      - deposits
      - firstTimeTraderCount
      - period
      - volume
    PeriodPreset:
      type: string
      enum:
      - last_7_days
      - last_30_days
      - last_90_days
      - this_month
      - last_month
      - this_year
      - last_12_months
    Plan:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
        name:
          type: string
        type:
          $ref: '#/components/schemas/PlanType'
        rateText:
          type: string
        description:
          type: string
      required:
      - description
      - id
      - name
      - rateText
      - type
    PlanOverview:
      type: object
      description: The base of every input and output serializer.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
          description: Offered in the partner's country and role.
        currentPlan:
          allOf:
          - $ref: '#/components/schemas/Plan'
          description: Absent from `results` if it is no longer offered.
        pendingSwitch:
          allOf:
          - $ref: '#/components/schemas/PlanSwitch'
          nullable: true
        nextEffectiveDate:
          type: string
          format: date
          description: Of a switch requested today.
      required:
      - currentPlan
      - nextEffectiveDate
      - pendingSwitch
      - results
    PlanSwitch:
      type: object
      description: The base of every input and output serializer.
      properties:
        plan:
          $ref: '#/components/schemas/Plan'
        effectiveDate:
          type: string
          format: date
      required:
      - effectiveDate
      - plan
    PlanType:
      type: string
      enum:
      - revshare
      - turnover
      - cpa
      - master
    ProfileChangesRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        country:
          type: string
          minLength: 1
          maxLength: 2
        audience:
          $ref: '#/components/schemas/Audience'
        inviteCode:
          type: string
          nullable: true
          maxLength: 20
        riskDisclosureVersion:
          type: integer
          maximum: 10000
          minimum: 1
        notificationSettings:
          $ref: '#/components/schemas/NotificationChangesRequest'
        creditAccountId:
          type: string
          minLength: 1
          description: A change needs a fresh sign-in, or else is 403 `reauthentication_required`.
          maxLength: 40
    Programme:
      type: object
      description: The base of every input and output serializer.
      properties:
        timeZone:
          type: string
        currentDate:
          type: string
          format: date
        supportEmail:
          type: string
          nullable: true
      required:
      - currentDate
      - supportEmail
      - timeZone
    Provider:
      type: string
      enum:
      - google
      - apple
      - facebook
    ProviderList:
      type: object
      description: The base of every input and output serializer.
      properties:
        providers:
          type: array
          items:
            $ref: '#/components/schemas/Provider'
      required:
      - providers
    PushPlatform:
      type: string
      enum:
      - ios
      - android
    PushTokenRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        platform:
          $ref: '#/components/schemas/PushPlatform'
        token:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - platform
      - token
    QuestionContextRequest:
      type: object
      description: Leaves `period` out, in place of defaulting it, when the input
        names none.
      properties:
        period:
          allOf:
          - $ref: '#/components/schemas/PeriodPreset'
          description: 'Used without `from` and `to`. Default: 30 days.'
        linkId:
          type: string
          format: uuid
        payoutId:
          type: string
          format: uuid
        from:
          type: string
          format: date
        to:
          type: string
          format: date
          description: Inclusive. At most 366 days.
    RefreshTokenRequest:
      type: object
      description: The base of every input and output serializer.
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refreshToken
    ReplyAction:
      type: object
      description: The base of every input and output serializer.
      properties:
        screen:
          $ref: '#/components/schemas/Screen'
        label:
          type: string
        period:
          allOf:
          - $ref: '#/components/schemas/PeriodPreset'
          nullable: true
          description: The preset that covers `dates` today, if any.
        dates:
          allOf:
          - $ref: '#/components/schemas/Period'
          nullable: true
        linkId:
          type: string
          format: uuid
          nullable: true
        groupBy:
          allOf:
          - $ref: '#/components/schemas/GroupBy'
          nullable: true
        payoutId:
          type: string
          format: uuid
          nullable: true
      required:
      - dates
      - groupBy
      - label
      - linkId
      - payoutId
      - period
      - screen
    ReplyCard:
      oneOf:
      - $ref: '#/components/schemas/FunnelCard'
      - $ref: '#/components/schemas/EarningsCard'
      - $ref: '#/components/schemas/PayoutCard'
      - $ref: '#/components/schemas/TierCard'
      discriminator:
        propertyName: type
        mapping:
          funnel: '#/components/schemas/FunnelCard'
          earnings: '#/components/schemas/EarningsCard'
          payout: '#/components/schemas/PayoutCard'
          tier: '#/components/schemas/TierCard'
    ReplyDoneEvent:
      type: object
      description: The base of every input and output serializer.
      properties:
        message:
          $ref: '#/components/schemas/ChatMessage'
        question:
          $ref: '#/components/schemas/ChatMessage'
      required:
      - message
      - question
    ReplyErrorEvent:
      type: object
      description: The base of every input and output serializer.
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    ReplyEvent:
      oneOf:
      - $ref: '#/components/schemas/ReplyTextEvent'
      - $ref: '#/components/schemas/ReplyDoneEvent'
      - $ref: '#/components/schemas/ReplyErrorEvent'
    ReplySource:
      type: object
      description: The base of every input and output serializer.
      properties:
        slug:
          type: string
        title:
          type: string
      required:
      - slug
      - title
    ReplyTextEvent:
      type: object
      description: The data of a `status` or `delta` event.
      properties:
        text:
          type: string
      required:
      - text
    RiskWarning:
      type: object
      description: The base of every input and output serializer.
      properties:
        standard:
          type: string
        short:
          type: string
        reviewDate:
          type: string
          format: date
          nullable: true
        general:
          allOf:
          - $ref: '#/components/schemas/WarningText'
          description: The text to use after `reviewDate`.
      required:
      - general
      - reviewDate
      - short
      - standard
    Screen:
      type: string
      enum:
      - home
      - links
      - link
      - performance
      - link_comparison
      - earnings
      - payouts
      - payout
      - plans
      - tiers
      - network
      - content
      - white_label
      - sponsorship
      - profile
      - risk_disclosure
    Sponsorship:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
          format: uuid
        note:
          type: string
          nullable: true
          description: From the operator.
        createdAt:
          type: string
          format: date-time
        eventName:
          type: string
        eventDate:
          type: string
          format: date
        attendees:
          type: integer
        city:
          type: string
        amount:
          type: string
          format: decimal
        currency:
          type: string
        description:
          type: string
        status:
          $ref: '#/components/schemas/SponsorshipStatus'
        statusHistory:
          type: array
          items:
            $ref: '#/components/schemas/SponsorshipStatusChange'
      required:
      - amount
      - attendees
      - city
      - createdAt
      - currency
      - description
      - eventDate
      - eventName
      - id
      - note
      - status
      - statusHistory
    SponsorshipLimits:
      type: object
      description: The base of every input and output serializer.
      properties:
        tier:
          $ref: '#/components/schemas/Tier'
        cap:
          type: string
          format: decimal
        currency:
          type: string
        isLocked:
          type: boolean
        upgrade:
          allOf:
          - $ref: '#/components/schemas/TierRule'
          nullable: true
          description: The next tier with a higher cap.
        openCount:
          type: integer
        maxOpenCount:
          type: integer
        minNoticeDays:
          type: integer
        earliestEventDate:
          type: string
          format: date
      required:
      - cap
      - currency
      - earliestEventDate
      - isLocked
      - maxOpenCount
      - minNoticeDays
      - openCount
      - tier
      - upgrade
    SponsorshipPage:
      type: object
      description: Subclasses add `results`.
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Sponsorship'
      required:
      - next
      - results
    SponsorshipStatus:
      type: string
      enum:
      - submitted
      - in_review
      - approved
      - rejected
      - paid
    SponsorshipStatusChange:
      type: object
      description: The base of every input and output serializer.
      properties:
        status:
          $ref: '#/components/schemas/SponsorshipStatus'
        at:
          type: string
          format: date-time
      required:
      - at
      - status
    StageCount:
      type: object
      description: The base of every input and output serializer.
      properties:
        stage:
          $ref: '#/components/schemas/FunnelStage'
        clientCount:
          type: integer
        conversionPct:
          type: number
          format: double
          nullable: true
          description: From the previous stage; null when that stage has no clients.
      required:
      - clientCount
      - conversionPct
      - stage
    SubPartner:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        tier:
          $ref: '#/components/schemas/Tier'
        signUpDate:
          type: string
          format: date
        activeClientCount:
          type: integer
          description: Always the last 30 days.
        commissions:
          type: array
          items:
            $ref: '#/components/schemas/Money'
          description: What the master earned from them.
      required:
      - activeClientCount
      - commissions
      - displayName
      - id
      - signUpDate
      - tier
    SubPartnerDetail:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        tier:
          $ref: '#/components/schemas/Tier'
        signUpDate:
          type: string
          format: date
        activeClientCount:
          type: integer
          description: Always the last 30 days.
        commissions:
          type: array
          items:
            $ref: '#/components/schemas/Money'
          description: What the master earned from them.
        funnel:
          $ref: '#/components/schemas/Funnel'
        weakestStep:
          allOf:
          - $ref: '#/components/schemas/FunnelStep'
          nullable: true
      required:
      - activeClientCount
      - commissions
      - displayName
      - funnel
      - id
      - signUpDate
      - tier
      - weakestStep
    SubPartnerSort:
      type: string
      enum:
      - commission
      - active_clients
      - tier
      - name
      - newest
    Tier:
      type: string
      enum:
      - bronze
      - silver
      - gold
      - platinum
      - platinum_plus
    TierCard:
      type: object
      description: The base of every input and output serializer.
      properties:
        type:
          type: string
          enum:
          - tier
        progress:
          $ref: '#/components/schemas/TierProgress'
      required:
      - progress
      - type
    TierOverview:
      type: object
      description: The base of every input and output serializer.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TierRule'
          description: From the lowest tier to the highest.
        progress:
          $ref: '#/components/schemas/TierProgress'
        pointsText:
          type: string
          description: How partners earn points.
      required:
      - pointsText
      - progress
      - results
    TierProgress:
      type: object
      description: The base of every input and output serializer.
      properties:
        points:
          type: integer
        current:
          $ref: '#/components/schemas/TierRule'
        next:
          allOf:
          - $ref: '#/components/schemas/TierRule'
          nullable: true
        pointsToNext:
          type: integer
          nullable: true
      required:
      - current
      - next
      - points
      - pointsToNext
    TierRule:
      type: object
      description: The base of every input and output serializer.
      properties:
        tier:
          $ref: '#/components/schemas/Tier'
        minPoints:
          type: integer
        sponsorshipCap:
          type: string
          format: decimal
          description: In USD.
        benefits:
          type: array
          items:
            type: string
      required:
      - benefits
      - minPoints
      - sponsorshipCap
      - tier
    TokenPair:
      type: object
      description: The base of every input and output serializer.
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    WarningText:
      type: object
      description: The base of every input and output serializer.
      properties:
        standard:
          type: string
        short:
          type: string
      required:
      - short
      - standard
    WhiteLabel:
      type: object
      description: The base of every input and output serializer.
      properties:
        id:
          type: string
          format: uuid
        note:
          type: string
          nullable: true
          description: From the operator.
        createdAt:
          type: string
          format: date-time
        appTemplate:
          $ref: '#/components/schemas/AppTemplate'
        appName:
          type: string
        markupPct:
          type: string
          format: decimal
        logoUrl:
          type: string
          format: uri
          nullable: true
        status:
          $ref: '#/components/schemas/WhiteLabelStatus'
        statusHistory:
          type: array
          items:
            $ref: '#/components/schemas/WhiteLabelStatusChange'
      required:
      - appName
      - appTemplate
      - createdAt
      - id
      - logoUrl
      - markupPct
      - note
      - status
      - statusHistory
    WhiteLabelPage:
      type: object
      description: Subclasses add `results`.
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/WhiteLabel'
      required:
      - next
      - results
    WhiteLabelStatus:
      type: string
      enum:
      - submitted
      - in_review
      - approved
      - rejected
      - live
    WhiteLabelStatusChange:
      type: object
      description: The base of every input and output serializer.
      properties:
        status:
          $ref: '#/components/schemas/WhiteLabelStatus'
        at:
          type: string
          format: date-time
      required:
      - at
      - status
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
