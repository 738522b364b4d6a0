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
    Mood:
      enum:
      - healing
      - food
      - activity
      - city
      - nature
      - romantic
      type: string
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
