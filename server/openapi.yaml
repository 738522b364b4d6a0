openapi: 3.0.3
info:
  title: SeenThere API
  version: 1.0.0
  description: Travel videos, the places in them, and shared trip plans.
paths:
  /articles:
    get:
      operationId: articlesList
      description: List the magazine's articles and card news, newest first.
      parameters:
      - name: cursor
        in: query
        description: The cursor in the previous page's `next` URL.
        schema:
          type: string
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - article
          - cardnews
      tags:
      - articles
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedArticleList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /articles/{id}:
    get:
      operationId: articlesRetrieve
      description: Get an article or a card news item.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - articles
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/request-code:
    post:
      operationId: authRequestCodeCreate
      description: Email a sign-in code, which replaces any earlier one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      description: Revoke the request's bearer token.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      description: Exchange a sign-in code for a bearer token. A new email gets a
        new account.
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
        default:
          $ref: '#/components/responses/Error'
  /bookmarks:
    get:
      operationId: bookmarksList
      description: List the user's bookmarks with their targets, newest first.
      parameters:
      - name: cursor
        in: query
        description: The cursor in the previous page's `next` URL.
        schema:
          type: string
      tags:
      - bookmarks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookmarkList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /bookmarks/{targetType}/{targetId}:
    put:
      operationId: bookmarksUpdate
      description: Bookmark a video or an article. Repeating the request changes nothing.
      parameters:
      - in: path
        name: targetId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: targetType
        schema:
          type: string
          enum:
          - article
          - video
        required: true
      tags:
      - bookmarks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bookmark'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: bookmarksDestroy
      description: Remove a bookmark. Removing a missing bookmark succeeds.
      parameters:
      - in: path
        name: targetId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: targetType
        schema:
          type: string
          enum:
          - article
          - video
        required: true
      tags:
      - bookmarks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /geocode:
    get:
      operationId: geocodeRetrieve
      description: Find up to five places by name or address.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With lng, prefers nearby addresses.
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - geocode
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeocodeResponse'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /invites/{code}:
    get:
      operationId: invitesRetrieve
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /invites/{code}/join:
    post:
      operationId: invitesJoinCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: meDestroy
      description: Delete the account with its bookmarks, slot results and owned plans.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /places:
    post:
      operationId: placesCreate
      description: Create a traveller's place from an address search result or a dropped
        pin.
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceCreateRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /places/{id}:
    get:
      operationId: placesRetrieve
      description: Get a place with the videos that show it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /plans:
    get:
      operationId: plansList
      parameters:
      - name: cursor
        in: query
        description: The cursor in the previous page's `next` URL.
        schema:
          type: string
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPlanSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: plansCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /plans/{id}:
    get:
      operationId: plansRetrieve
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
        description: The revision that the client has, in double quotes.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        '304':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: plansPartialUpdate
      description: The owner may change any field, and a member `dayCount`. Both dates
        override it.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: plansDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /plans/{id}/invite/reset:
    post:
      operationId: plansInviteResetCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /plans/{id}/items:
    post:
      operationId: plansItemsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewItemRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /plans/{id}/items/{placeId}:
    patch:
      operationId: plansItemsPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: placeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: plansItemsDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: placeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /plans/{id}/items/batch:
    post:
      operationId: plansItemsBatchCreate
      description: Add several places, skipping those that the plan already has.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewItemsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: plansItemsBatchPartialUpdate
      description: Assign items to days, and move them to the end of the order in
        the listed sequence.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DayAssignmentsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /plans/{id}/items/order:
    put:
      operationId: plansItemsOrderUpdate
      description: Reorder the items. Unknown ids are ignored, and unlisted items
        go to the end.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemOrderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /plans/{id}/members/{userId}:
    delete:
      operationId: plansMembersDestroy
      description: Leave the plan (204) or, as its owner, remove a member and reset
        the invite (200).
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /plans/{id}/owner:
    put:
      operationId: plansOwnerUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A request that repeats a key changes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OwnerRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /popular-spots:
    get:
      operationId: popularSpotsList
      description: List the popular spots in a viewport, highest score first.
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
      - in: query
        name: category
        schema:
          type: string
          enum:
          - cafe
          - food
          - nature
          - other
          - shop
          - sight
          - stay
      - name: cursor
        in: query
        description: The cursor in the previous page's `next` URL.
        schema:
          type: string
      tags:
      - popular-spots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPopularSpotList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /regions:
    get:
      operationId: regionsList
      description: List the regions, most popular first.
      parameters:
      - name: cursor
        in: query
        description: The cursor in the previous page's `next` URL.
        schema:
          type: string
      tags:
      - regions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRegionList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /regions/{id}:
    get:
      operationId: regionsRetrieve
      description: Get a region with its most popular videos and attractions.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - regions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegionBriefing'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /slot-results:
    get:
      operationId: slotResultsList
      description: List the user's past tickets, newest first.
      parameters:
      - name: cursor
        in: query
        description: The cursor in the previous page's `next` URL.
        schema:
          type: string
      tags:
      - slot-results
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSlotResultList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: slotResultsCreate
      description: Spin the slot and store the ticket.
      tags:
      - slot-results
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /suggestions:
    get:
      operationId: suggestionsRetrieve
      description: Suggest regions, places and creators for partly typed text.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - suggestions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Suggestions'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /videos:
    get:
      operationId: videosList
      description: Search the playable videos, most popular first. Filters combine
        with AND.
      parameters:
      - in: query
        name: creator
        schema:
          type: string
        description: A creator's exact name.
      - name: cursor
        in: query
        description: The cursor in the previous page's `next` URL.
        schema:
          type: string
      - in: query
        name: length
        schema:
          type: string
          enum:
          - day
          - n1_2
          - n3_4
          - n5plus
      - in: query
        name: moods
        schema:
          type: string
      - in: query
        name: providerVideoId
        schema:
          type: string
      - in: query
        name: region
        schema:
          type: string
        description: Part of a region's name or alias.
      - in: query
        name: regionId
        schema:
          type: string
          format: uuid
      tags:
      - videos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVideoList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /videos/{id}:
    get:
      operationId: videosRetrieve
      description: Get a video with its timeline.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - videos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VideoDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Article:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          $ref: '#/components/schemas/ArticleKind'
        title:
          type: string
          maxLength: 200
        summary:
          type: string
          maxLength: 300
        coverUrl:
          type: string
        bodyUrl:
          type: string
          nullable: true
          description: A page that needs no token. Null for card news.
        cardImageUrls:
          type: array
          items:
            type: string
          readOnly: true
        cards:
          type: array
          items:
            $ref: '#/components/schemas/ArticleCard'
        regionId:
          type: string
          format: uuid
          nullable: true
        regionName:
          type: string
          nullable: true
        publishedAt:
          type: string
          format: date-time
      required:
      - bodyUrl
      - cardImageUrls
      - cards
      - coverUrl
      - id
      - kind
      - publishedAt
      - regionId
      - regionName
      - summary
      - title
    ArticleCard:
      type: object
      properties:
        imageUrl:
          type: string
        altText:
          type: string
          description: What the image shows, for people who use a screen reader.
          maxLength: 300
        overline:
          type: string
          maxLength: 60
        caption:
          type: string
          maxLength: 300
      required:
      - altText
      - caption
      - imageUrl
      - overline
    ArticleKind:
      enum:
      - article
      - cardnews
      type: string
    Attraction:
      type: object
      properties:
        place:
          $ref: '#/components/schemas/Place'
        score:
          type: integer
          nullable: true
        videoCount:
          type: integer
      required:
      - place
      - score
      - videoCount
    Bookmark:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/BookmarkTargetType'
        targetId:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        video:
          allOf:
          - $ref: '#/components/schemas/VideoDetail'
          nullable: true
        article:
          allOf:
          - $ref: '#/components/schemas/Article'
          nullable: true
      required:
      - article
      - createdAt
      - id
      - targetId
      - targetType
      - video
    BookmarkTargetType:
      enum:
      - video
      - article
      type: string
    Category:
      enum:
      - food
      - cafe
      - sight
      - stay
      - shop
      - nature
      - other
      type: string
    DayAssignmentRequest:
      type: object
      properties:
        placeId:
          type: string
          format: uuid
        day:
          type: integer
          minimum: 1
          nullable: true
      required:
      - placeId
    DayAssignmentsRequest:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/DayAssignmentRequest'
          maxItems: 400
        dayCount:
          type: integer
          maximum: 366
          minimum: 0
      required:
      - items
    GeocodeResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GeocodeResult'
        attribution:
          type: string
      required:
      - attribution
      - results
    GeocodeResult:
      type: object
      properties:
        name:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        category:
          $ref: '#/components/schemas/Category'
        place:
          allOf:
          - $ref: '#/components/schemas/Place'
          nullable: true
        token:
          type: string
          nullable: true
          description: When place is null, send this to POST /places.
      required:
      - address
      - category
      - lat
      - lng
      - name
      - place
      - token
    InvitePreview:
      type: object
      properties:
        planId:
          type: string
          format: uuid
        title:
          type: string
        ownerName:
          type: string
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        itemCount:
          type: integer
        memberCount:
          type: integer
        coverUrl:
          type: string
          nullable: true
        isMember:
          type: boolean
        isFull:
          type: boolean
      required:
      - coverUrl
      - endDate
      - isFull
      - isMember
      - itemCount
      - memberCount
      - ownerName
      - planId
      - startDate
      - title
    ItemOrderRequest:
      type: object
      properties:
        placeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 400
      required:
      - placeIds
    ItemUpdateRequest:
      type: object
      properties:
        day:
          type: integer
          minimum: 1
          nullable: true
        note:
          type: string
          maxLength: 500
        visited:
          type: boolean
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - id
    Mood:
      enum:
      - healing
      - food
      - activity
      - city
      - nature
      - romantic
      type: string
    NewItemRequest:
      type: object
      properties:
        placeId:
          type: string
          format: uuid
        sourceVideoId:
          type: string
          format: uuid
          nullable: true
        sourceStartSec:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
      required:
      - placeId
    NewItemsRequest:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/NewItemRequest'
          maxItems: 400
      required:
      - items
    OwnerRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    PaginatedArticleList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Article'
      required:
      - next
      - results
    PaginatedBookmarkList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Bookmark'
      required:
      - next
      - results
    PaginatedPlanSummaryList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlanSummary'
      required:
      - next
      - results
    PaginatedPopularSpotList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PopularSpot'
      required:
      - next
      - results
    PaginatedRegionList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Region'
      required:
      - next
      - results
    PaginatedSlotResultList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/SlotResult'
      required:
      - next
      - results
    PaginatedVideoList:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Video'
      required:
      - next
      - results
    Place:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 200
        localName:
          type: string
          description: The name on the sign, sent to local map apps.
          maxLength: 200
        category:
          $ref: '#/components/schemas/Category'
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          title: Latitude
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          title: Longitude
        address:
          type: string
          maxLength: 300
        regionId:
          type: string
          format: uuid
          nullable: true
        source:
          allOf:
          - $ref: '#/components/schemas/PlaceSource'
          readOnly: true
      required:
      - address
      - category
      - id
      - lat
      - lng
      - localName
      - name
      - regionId
      - source
    PlaceAppearance:
      type: object
      properties:
        startSec:
          type: integer
          maximum: 2147483647
          minimum: 0
          title: Start time
        video:
          $ref: '#/components/schemas/Video'
      required:
      - startSec
      - video
    PlaceCreateRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
        name:
          type: string
          minLength: 1
          maxLength: 200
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
    PlaceDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 200
        localName:
          type: string
          description: The name on the sign, sent to local map apps.
          maxLength: 200
        category:
          $ref: '#/components/schemas/Category'
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          title: Latitude
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          title: Longitude
        address:
          type: string
          maxLength: 300
        regionId:
          type: string
          format: uuid
          nullable: true
        source:
          allOf:
          - $ref: '#/components/schemas/PlaceSource'
          readOnly: true
        regionName:
          type: string
          nullable: true
        score:
          type: integer
          nullable: true
        regionRank:
          type: integer
          nullable: true
          readOnly: true
        videos:
          type: array
          items:
            $ref: '#/components/schemas/PlaceAppearance'
          readOnly: true
        videoCount:
          type: integer
          readOnly: true
      required:
      - address
      - category
      - id
      - lat
      - lng
      - localName
      - name
      - regionId
      - regionName
      - regionRank
      - score
      - source
      - videoCount
      - videos
    PlaceSource:
      enum:
      - editor
      - geocoder
      - pin
      type: string
    PlaceSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 200
        localName:
          type: string
          description: The name on the sign, sent to local map apps.
          maxLength: 200
        category:
          $ref: '#/components/schemas/Category'
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          title: Latitude
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          title: Longitude
        address:
          type: string
          maxLength: 300
      required:
      - address
      - category
      - id
      - lat
      - lng
      - localName
      - name
    Plan:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        dayCount:
          type: integer
        ownerId:
          type: string
          format: uuid
        memberIds:
          type: array
          items:
            type: string
            format: uuid
        inviteCode:
          type: string
        inviteActive:
          type: boolean
          default: true
        revision:
          type: integer
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        items:
          type: array
          items:
            $ref: '#/components/schemas/PlanItem'
        videos:
          type: array
          items:
            $ref: '#/components/schemas/PlanVideo'
      required:
      - createdAt
      - dayCount
      - endDate
      - id
      - inviteActive
      - inviteCode
      - items
      - memberIds
      - members
      - ownerId
      - revision
      - startDate
      - title
      - updatedAt
      - videos
    PlanCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 40
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        inviteCode:
          type: string
          minLength: 1
          pattern: ^[ABCDEFGHJKMNPQRSTUVWXYZ23456789]{10}$
      required:
      - title
    PlanItem:
      type: object
      properties:
        placeId:
          type: string
          format: uuid
        place:
          $ref: '#/components/schemas/PlaceSummary'
        sourceVideoId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        sourceStartSec:
          type: integer
          nullable: true
          readOnly: true
        addedBy:
          type: string
          format: uuid
          nullable: true
        order:
          type: integer
        day:
          type: integer
          nullable: true
        note:
          type: string
        visited:
          type: boolean
      required:
      - addedBy
      - day
      - note
      - order
      - place
      - placeId
      - sourceStartSec
      - sourceVideoId
      - visited
    PlanSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        dayCount:
          type: integer
        ownerId:
          type: string
          format: uuid
        memberIds:
          type: array
          items:
            type: string
            format: uuid
        inviteCode:
          type: string
        inviteActive:
          type: boolean
          default: true
        revision:
          type: integer
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        itemCount:
          type: integer
      required:
      - createdAt
      - dayCount
      - endDate
      - id
      - inviteActive
      - inviteCode
      - itemCount
      - memberIds
      - members
      - ownerId
      - revision
      - startDate
      - title
      - updatedAt
    PlanUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 40
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        dayCount:
          type: integer
          maximum: 366
          minimum: 0
    PlanVideo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        thumbnailUrl:
          type: string
      required:
      - id
      - thumbnailUrl
      - title
    PopularSpot:
      type: object
      properties:
        placeId:
          type: string
          format: uuid
        score:
          type: integer
        updatedAt:
          type: string
          format: date-time
        place:
          $ref: '#/components/schemas/PlaceSummary'
      required:
      - place
      - placeId
      - score
      - updatedAt
    Region:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          title: Latitude
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          title: Longitude
        bbox:
          type: array
          items:
            type: number
            format: double
          description: West, south, east and north, in degrees.
          maxItems: 4
          minItems: 4
        popularityRank:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: 1 is the most popular region.
        coverUrl:
          type: string
          nullable: true
        videoCount:
          type: integer
          readOnly: true
      required:
      - bbox
      - coverUrl
      - id
      - lat
      - lng
      - name
      - popularityRank
      - videoCount
    RegionBriefing:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          title: Latitude
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          title: Longitude
        bbox:
          type: array
          items:
            type: number
            format: double
          description: West, south, east and north, in degrees.
          maxItems: 4
          minItems: 4
        popularityRank:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: 1 is the most popular region.
        coverUrl:
          type: string
          nullable: true
        videoCount:
          type: integer
          readOnly: true
        placeCount:
          type: integer
          readOnly: true
        videos:
          type: array
          items:
            $ref: '#/components/schemas/Video'
          readOnly: true
        attractions:
          type: array
          items:
            $ref: '#/components/schemas/Attraction'
          readOnly: true
      required:
      - attractions
      - bbox
      - coverUrl
      - id
      - lat
      - lng
      - name
      - placeCount
      - popularityRank
      - videoCount
      - videos
    Session:
      type: object
      properties:
        token:
          type: string
          readOnly: true
        user:
          allOf:
          - $ref: '#/components/schemas/User'
          readOnly: true
      required:
      - token
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignInRequest:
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
      required:
      - code
      - email
    SlotResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        regionId:
          type: string
          format: uuid
        mood:
          $ref: '#/components/schemas/Mood'
        tripLength:
          $ref: '#/components/schemas/TripLength'
        videoId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        region:
          $ref: '#/components/schemas/Region'
        video:
          $ref: '#/components/schemas/Video'
      required:
      - createdAt
      - id
      - mood
      - region
      - regionId
      - tripLength
      - video
      - videoId
    Suggestions:
      type: object
      properties:
        regions:
          type: array
          items:
            $ref: '#/components/schemas/Region'
        places:
          type: array
          items:
            $ref: '#/components/schemas/PlaceSummary'
        creators:
          type: array
          items:
            type: string
      required:
      - creators
      - places
      - regions
    TripLength:
      enum:
      - day
      - n1_2
      - n3_4
      - n5plus
      type: string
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
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - displayName
      - email
      - id
    UserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 20
      required:
      - displayName
    Video:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        providerVideoId:
          type: string
          title: YouTube id
          maxLength: 64
        title:
          type: string
          maxLength: 200
        creatorName:
          type: string
          maxLength: 100
        thumbnailUrl:
          type: string
        regionId:
          type: string
          format: uuid
        regionName:
          type: string
        tripLength:
          $ref: '#/components/schemas/TripLength'
        moods:
          type: array
          items:
            $ref: '#/components/schemas/Mood'
        publishedAt:
          type: string
          format: date-time
        popularity:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: Videos with a higher number are listed first.
        placeCount:
          type: integer
          readOnly: true
        isAvailable:
          type: boolean
          title: Available
          description: A video that YouTube removed is left out of search and the
            slot.
      required:
      - creatorName
      - id
      - isAvailable
      - moods
      - placeCount
      - popularity
      - providerVideoId
      - publishedAt
      - regionId
      - regionName
      - thumbnailUrl
      - title
      - tripLength
    VideoDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        providerVideoId:
          type: string
          title: YouTube id
          maxLength: 64
        title:
          type: string
          maxLength: 200
        creatorName:
          type: string
          maxLength: 100
        thumbnailUrl:
          type: string
        regionId:
          type: string
          format: uuid
        regionName:
          type: string
        tripLength:
          $ref: '#/components/schemas/TripLength'
        moods:
          type: array
          items:
            $ref: '#/components/schemas/Mood'
        publishedAt:
          type: string
          format: date-time
        popularity:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: Videos with a higher number are listed first.
        placeCount:
          type: integer
          readOnly: true
        isAvailable:
          type: boolean
          title: Available
          description: A video that YouTube removed is left out of search and the
            slot.
        places:
          type: array
          items:
            $ref: '#/components/schemas/VideoPlace'
      required:
      - creatorName
      - id
      - isAvailable
      - moods
      - placeCount
      - places
      - popularity
      - providerVideoId
      - publishedAt
      - regionId
      - regionName
      - thumbnailUrl
      - title
      - tripLength
    VideoPlace:
      type: object
      properties:
        startSec:
          type: integer
          maximum: 2147483647
          minimum: 0
          title: Start time
        note:
          type: string
          maxLength: 300
        place:
          $ref: '#/components/schemas/Place'
      required:
      - note
      - place
      - startSec
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
    ErrorCode:
      type: string
      enum:
      - invalid
      - code_incorrect
      - code_expired
      - code_locked
      - not_authenticated
      - owner_only
      - not_found
      - item_not_found
      - place_not_found
      - duplicate_item
      - owner_cannot_leave
      - conflict
      - invite_expired
      - too_large
      - item_limit
      - member_limit
      - plan_limit
      - day_out_of_range
      - empty_catalog
      - throttled
      - mail_unavailable
      - geocoder_unavailable
      - unavailable
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request failed; `code` gives the reason.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
