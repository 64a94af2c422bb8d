openapi: 3.0.3
info:
  title: Onglai API
  version: 1.0.0
  description: Winning numbers, deals, news, places, accounts and backups.
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Delete the backup, revoke every device and schedule the account's
        removal. Idempotent.
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - en
          - zh-Hant
          - zh-Hans
          - vi
          - th
          - id
          - fil
          - km
          - hi
          - ja
          - ko
          - ms
          type: string
          x-spec-enum-id: b377d5b4aedff3b7
          default: en
          minLength: 1
        description: The language of the confirmation mail.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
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
        '503':
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/providers:
    get:
      operationId: listIdentityProviders
      description: List the identity providers that this deployment offers.
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/IdentityProvider'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/session:
    post:
      operationId: createSession
      description: Exchange an OAuth access token for the tokens of a new device session.
      tags:
      - auth
      security:
      - oauthToken: []
      responses:
        '201':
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
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/session/refresh:
    post:
      operationId: refreshSession
      description: Renew both tokens of a device session.
      tags:
      - auth
      security:
      - refreshToken: []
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
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/session/revoke:
    post:
      operationId: revokeSession
      description: Revoke every token of a device session. Idempotent.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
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
        '503':
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cloud-prizes/lookup:
    post:
      operationId: lookUpCloudPrizes
      description: |-
        List the winning cloud invoice numbers under the given prefixes.

        The method is POST so that no access log records the prefixes. The status is 404 while the
        period's `cloudPrizeVersion` is null.
      tags:
      - cloud-prizes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CloudPrizeLookupRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CloudPrizeLookupResult'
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
        '503':
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /periods:
    get:
      operationId: listPeriods
      description: List the published winning numbers, newest period first.
      tags:
      - periods
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WinningPeriod'
          description: ''
        '503':
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /places:
    get:
      operationId: listPlaces
      description: The places of a category inside a box, nearest to its center first.
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          minLength: 1
          maxLength: 120
        description: minLng,minLat,maxLng,maxLat; at most 3 degrees a side.
        required: true
      - in: query
        name: category
        schema:
          enum:
          - restaurant
          - store
          - mosque
          - halalFood
          - other
          type: string
          x-spec-enum-id: 37b63970a80647f9
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 200
      tags:
      - places
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Place'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /places/{id}:
    get:
      operationId: getPlace
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this place.
        required: true
      tags:
      - places
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    CloudPrize:
      type: object
      properties:
        amountTwd:
          type: integer
          minimum: 1
        numbers:
          type: array
          items:
            type: string
      required:
      - amountTwd
      - numbers
    CloudPrizeLookupRequest:
      type: object
      properties:
        periodId:
          type: string
          minLength: 1
          pattern: ^20[0-9]{2}-(01|03|05|07|09|11)$
        prefixes:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[A-Z]{2}[0-9]{3}$
          description: The 2 letters and the first 3 digits of each invoice number.
          maxItems: 100
          minItems: 1
      required:
      - periodId
      - prefixes
    CloudPrizeLookupResult:
      type: object
      properties:
        cloudPrizeVersion:
          type: string
        prizes:
          type: array
          items:
            $ref: '#/components/schemas/CloudPrize'
      required:
      - cloudPrizeVersion
      - prizes
    Error:
      type: object
      properties:
        code:
          type: string
          description: A stable identifier, such as `not_found`.
        detail:
          type: string
          description: The cause, in English.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Validation messages by parameter name or field path.
      required:
      - code
      - detail
      - fields
    IdentityProvider:
      type: object
      properties:
        id:
          type: string
          description: The `provider` parameter of `GET /oauth/authorize`.
        name:
          type: string
      required:
      - id
      - name
    Place:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        chineseName:
          type: string
          readOnly: true
        category:
          type: string
          x-extensible-enum:
          - restaurant
          - store
          - mosque
          - halalFood
          - other
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          title: Latitude
          description: WGS 84 degrees, such as 25.027937.
        lng:
          type: number
          format: double
          readOnly: true
          title: Longitude
          description: WGS 84 degrees, such as 121.534212.
        address:
          type: string
          readOnly: true
        chineseAddress:
          type: string
          readOnly: true
          description: Users show it to a taxi driver.
        halalCertification:
          type: string
          x-extensible-enum:
          - none
          - muslimRestaurant
          - muslimFriendly
          readOnly: true
        source:
          type: string
          readOnly: true
          title: Data source
          description: The credit that the app shows with the place.
      required:
      - address
      - category
      - chineseAddress
      - chineseName
      - halalCertification
      - id
      - lat
      - lng
      - name
      - source
    Session:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        email:
          type: string
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - email
      - refreshToken
      - userId
    WinningPeriod:
      type: object
      properties:
        periodId:
          type: string
          pattern: ^20[0-9]{2}-(01|03|05|07|09|11)$
        drawDate:
          type: string
          format: date
        claimStart:
          type: string
          format: date
          title: First day to claim
        claimEnd:
          type: string
          format: date
          title: Last day to claim
        special:
          type: string
          pattern: ^[0-9]{8}$
        grand:
          type: string
          pattern: ^[0-9]{8}$
        first:
          type: array
          items:
            type: string
            pattern: ^[0-9]{8}$
          maxItems: 3
          minItems: 3
        extraSixth:
          type: array
          items:
            type: string
            pattern: ^[0-9]{3}$
        cloudPrizeVersion:
          type: string
          nullable: true
          description: Null unless the cloud prize lists are complete. Changes when
            a list is replaced.
          readOnly: true
      required:
      - claimEnd
      - claimStart
      - cloudPrizeVersion
      - drawDate
      - extraSixth
      - first
      - grand
      - periodId
      - special
  securitySchemes:
    oauthToken:
      type: http
      scheme: bearer
      description: The single-use access token from `POST /oauth/token`.
    refreshToken:
      type: http
      scheme: bearer
      description: The refresh token of a device session.
    sessionToken:
      type: http
      scheme: bearer
      description: Either token of a device session, also after revocation, so that
        a request can repeat.
