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
  /backup:
    get:
      operationId: getBackup
      description: Return the user's backup.
      tags:
      - backup
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Backup'
          description: ''
        '404':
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
    put:
      operationId: saveBackup
      description: Replace the user's backup, unless `baseRevision` is stale. The
        limit is 10 MB.
      tags:
      - backup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BackupUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupRevision'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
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
  /deals:
    get:
      operationId: listDeals
      description: Published deals, newest first. The list omits expired deals; the
        lookup returns them.
      parameters:
      - in: query
        name: category
        schema:
          type: string
          x-spec-enum-id: b003665b376dfe05
          enum:
          - convenienceStore
          - drink
          - other
          - restaurant
      - name: cursor
        in: query
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: query
        name: language
        schema:
          type: string
          enum:
          - en
          - fil
          - hi
          - id
          - ja
          - km
          - ko
          - ms
          - th
          - vi
          - zh-Hans
          - zh-Hant
        description: Reduces each translation map to this language, else English,
          else the original.
      - in: query
        name: search
        schema:
          type: string
        description: Words that must all occur; at most 100 characters.
      tags:
      - deals
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDealList'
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
  /deals/{id}:
    get:
      operationId: getDeal
      description: Published deals, newest first. The list omits expired deals; the
        lookup returns them.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this deal.
        required: true
      - in: query
        name: language
        schema:
          type: string
          enum:
          - en
          - fil
          - hi
          - id
          - ja
          - km
          - ko
          - ms
          - th
          - vi
          - zh-Hans
          - zh-Hant
        description: Reduces each translation map to this language, else English,
          else the original.
      tags:
      - deals
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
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
        '503':
          description: The database is unreachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /news:
    get:
      operationId: listNews
      description: Published articles, newest first.
      parameters:
      - in: query
        name: category
        schema:
          type: string
          x-spec-enum-id: 1e83eac12b6ec998
          enum:
          - events
          - general
          - labor
      - name: cursor
        in: query
        description: The `next` value of the previous page.
        schema:
          type: string
      - in: query
        name: language
        schema:
          type: string
          enum:
          - en
          - fil
          - hi
          - id
          - ja
          - km
          - ko
          - ms
          - th
          - vi
          - zh-Hans
          - zh-Hant
        description: Reduces each translation map to this language, else English,
          else the original.
      - in: query
        name: search
        schema:
          type: string
        description: Words that must all occur; at most 100 characters.
      tags:
      - news
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNewsItemList'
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
  /news/{id}:
    get:
      operationId: getNewsItem
      description: Published articles, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this article.
        required: true
      - in: query
        name: language
        schema:
          type: string
          enum:
          - en
          - fil
          - hi
          - id
          - ja
          - km
          - ko
          - ms
          - th
          - vi
          - zh-Hans
          - zh-Hant
        description: Reduces each translation map to this language, else English,
          else the original.
      tags:
      - news
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsItem'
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
        description: minLng,minLat,maxLng,maxLat; at most 4 degrees a side.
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
    Backup:
      type: object
      properties:
        revision:
          type: integer
        savedAt:
          type: string
          format: date-time
        uploadId:
          type: string
          format: uuid
          nullable: true
        document:
          $ref: '#/components/schemas/BackupDocument'
      required:
      - document
      - revision
      - savedAt
      - uploadId
    BackupDocument:
      type: object
      properties:
        formatVersion:
          type: integer
          enum:
          - 1
        carriers:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              label:
                type: string
                minLength: 1
                maxLength: 20
              code:
                type: string
                pattern: ^/[0-9A-Z.+-]{7}$
              isDefault:
                type: boolean
              createdAt:
                type: string
                format: date-time
              updatedAt:
                type: string
                format: date-time
            required:
            - id
            - label
            - code
            - isDefault
            - createdAt
            - updatedAt
            additionalProperties: false
          maxItems: 10
        invoices:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              carrierId:
                type: string
                format: uuid
                nullable: true
              number:
                type: string
                pattern: ^[A-Z]{2}[0-9]{8}$
              periodId:
                type: string
                pattern: ^[0-9]{4}-(01|03|05|07|09|11)$
              date:
                type: string
                format: date
                nullable: true
              store:
                type: string
                maxLength: 100
                nullable: true
              totalTwd:
                type: integer
                minimum: 0
                maximum: 9007199254740991
                nullable: true
              isPrizeEligible:
                type: boolean
              ineligibleReason:
                type: string
                enum:
                - buyerTaxId
                - zeroTotal
                - voided
                - donated
                - null
                nullable: true
              isCloudInvoice:
                type: boolean
              claimedAt:
                type: string
                format: date-time
                nullable: true
              updatedAt:
                type: string
                format: date-time
            required:
            - id
            - carrierId
            - number
            - periodId
            - date
            - store
            - totalTwd
            - isPrizeEligible
            - ineligibleReason
            - isCloudInvoice
            - claimedAt
            - updatedAt
            additionalProperties: false
        favorites:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              kind:
                type: string
                enum:
                - deal
                - news
                - place
              refId:
                type: string
                minLength: 1
              snapshotTitle:
                type: string
              savedAt:
                type: string
                format: date-time
              updatedAt:
                type: string
                format: date-time
            required:
            - id
            - kind
            - refId
            - snapshotTitle
            - savedAt
            - updatedAt
            additionalProperties: false
        tombstones:
          type: array
          items:
            type: object
            properties:
              kind:
                type: string
                enum:
                - carrier
                - invoice
                - favorite
              id:
                type: string
                format: uuid
              naturalKey:
                type: string
                minLength: 1
              deletedAt:
                type: string
                format: date-time
            required:
            - kind
            - id
            - naturalKey
            - deletedAt
            additionalProperties: false
      required:
      - formatVersion
      - carriers
      - invoices
      - favorites
      - tombstones
      additionalProperties: false
    BackupRevision:
      type: object
      properties:
        revision:
          type: integer
        savedAt:
          type: string
          format: date-time
      required:
      - revision
      - savedAt
    BackupUploadRequest:
      type: object
      properties:
        baseRevision:
          type: integer
          minimum: 0
          description: The revision that this document replaces; 0 for an account
            without a backup.
        uploadId:
          type: string
          format: uuid
          description: Lets a client recognize its own upload after a lost response.
        document:
          $ref: '#/components/schemas/BackupDocument'
      required:
      - baseRevision
      - document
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
    Deal:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: object
          additionalProperties:
            type: string
          description: Texts by language code; at most one entry when `language` is
            given.
          readOnly: true
        terms:
          type: object
          additionalProperties:
            type: string
          description: Texts by language code; at most one entry when `language` is
            given.
          readOnly: true
        originalLanguage:
          type: string
          x-extensible-enum:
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
          readOnly: true
        merchant:
          type: string
          readOnly: true
        merchantChineseName:
          type: string
          readOnly: true
          title: Chinese name
          description: As on the shop's sign.
        category:
          type: string
          x-extensible-enum:
          - convenienceStore
          - restaurant
          - drink
          - other
          readOnly: true
        kind:
          type: string
          x-extensible-enum:
          - bogo
          - discount
          - other
          readOnly: true
        offer:
          allOf:
          - $ref: '#/components/schemas/DealOffer'
          readOnly: true
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          readOnly: true
          description: ISO weekdays in ascending order, Monday being 1. Empty means
            every day.
        imageUrl:
          type: string
          description: An absolute URL, or empty.
          readOnly: true
        thumbnailUrl:
          type: string
          description: An absolute URL, or empty.
          readOnly: true
        validFrom:
          type: string
          format: date
          readOnly: true
        validTo:
          type: string
          format: date
          readOnly: true
          description: The deal holds through the whole of this day.
        publishedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - category
      - id
      - imageUrl
      - kind
      - merchant
      - merchantChineseName
      - offer
      - originalLanguage
      - publishedAt
      - terms
      - thumbnailUrl
      - title
      - validFrom
      - validTo
      - weekdays
    DealOffer:
      type: object
      properties:
        type:
          type: string
          x-extensible-enum:
          - buyGet
          - percentOff
          - secondItemPercentOff
          readOnly: true
        buyQuantity:
          type: integer
          nullable: true
          description: Set for `buyGet`.
        freeQuantity:
          type: integer
          nullable: true
          description: Set for `buyGet`.
        percentOff:
          type: integer
          nullable: true
          description: Set for the other types.
      required:
      - buyQuantity
      - freeQuantity
      - percentOff
      - type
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
    NewsItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        category:
          type: string
          x-extensible-enum:
          - labor
          - events
          - general
          readOnly: true
        title:
          type: object
          additionalProperties:
            type: string
          description: Texts by language code; at most one entry when `language` is
            given.
          readOnly: true
        body:
          type: object
          additionalProperties:
            type: string
          description: Texts by language code; at most one entry when `language` is
            given.
          readOnly: true
        originalLanguage:
          type: string
          x-extensible-enum:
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
          readOnly: true
        publishedAt:
          type: string
          format: date-time
          readOnly: true
        sourceName:
          type: string
          readOnly: true
        sourceUrl:
          type: string
          readOnly: true
          description: An http(s) URL, or empty.
      required:
      - body
      - category
      - id
      - originalLanguage
      - publishedAt
      - sourceName
      - sourceUrl
      - title
    PaginatedDealList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Deal'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page; null on the last page.
    PaginatedNewsItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NewsItem'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page; null on the last page.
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
    accessToken:
      type: http
      scheme: bearer
      description: The access token of a device session that is not revoked.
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
