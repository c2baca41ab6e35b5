openapi: 3.1.0
info:
  title: Wayword API
  version: 1.0.0
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
  schemas:
    UserSummaryInput:
      type: object
      properties:
        id:
          type: string
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type:
            - string
            - "null"
      required:
        - id
        - handle
        - displayName
        - avatarUrl
    PersonInput:
      type: object
      properties:
        id:
          type: string
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type:
            - string
            - "null"
        isFollowing:
          type: boolean
        reason:
          type:
            - string
            - "null"
      required:
        - id
        - handle
        - displayName
        - avatarUrl
        - isFollowing
        - reason
    ProfileInput:
      type: object
      properties:
        id:
          type: string
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type:
            - string
            - "null"
        bio:
          type: string
        homeCity:
          type:
            - string
            - "null"
        points:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        followerCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        followingCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
        isFollowing:
          type: boolean
      required:
        - id
        - handle
        - displayName
        - avatarUrl
        - bio
        - homeCity
        - points
        - followerCount
        - followingCount
        - createdAt
        - isFollowing
    AccountInput:
      type: object
      properties:
        id:
          type: string
        handle:
          type:
            - string
            - "null"
        displayName:
          type:
            - string
            - "null"
        avatarUrl:
          type:
            - string
            - "null"
        bio:
          type: string
        homeCity:
          type:
            - string
            - "null"
        points:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        followerCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        followingCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
        email:
          type:
            - string
            - "null"
        profileComplete:
          type: boolean
        emailOnAnswers:
          type: boolean
      required:
        - id
        - handle
        - displayName
        - avatarUrl
        - bio
        - homeCity
        - points
        - followerCount
        - followingCount
        - createdAt
        - email
        - profileComplete
        - emailOnAnswers
    NotificationInput:
      type: object
      properties:
        id:
          type: string
        type:
          type: string
          enum:
            - answer.created
            - follower.added
            - trip.invited
            - trip.item.changed
        actor:
          anyOf:
            - $ref: "#/components/schemas/UserSummaryInput"
            - type: "null"
          description: Null for an answer by link.
        actorName:
          type: string
        postId:
          type:
            - string
            - "null"
        tripId:
          type:
            - string
            - "null"
        subjectName:
          description: The ask’s destination or the trip’s title.
          type:
            - string
            - "null"
        invitationPending:
          type: boolean
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - type
        - actor
        - actorName
        - postId
        - tripId
        - subjectName
        - invitationPending
        - read
        - createdAt
    PointEntryInput:
      type: object
      properties:
        id:
          type: string
        reason:
          type: string
          enum:
            - tip_published
            - answer_given
            - guide_published
            - tip_saved_by_other
            - follower_gained
        amount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        refId:
          type: string
        subject:
          anyOf:
            - type: object
              properties:
                kind:
                  type: string
                  enum:
                    - post
                    - user
                id:
                  type: string
                name:
                  type: string
              required:
                - kind
                - id
                - name
            - type: "null"
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - reason
        - amount
        - refId
        - subject
        - createdAt
    TokensInput:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
        - accessToken
        - refreshToken
    SignInResultInput:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/AccountInput"
      required:
        - accessToken
        - refreshToken
        - user
    PhotoInput:
      type: object
      properties:
        id:
          type: string
        storageKey:
          type: string
        url:
          type: string
        cardUrl:
          type: string
        width:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        height:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
      required:
        - id
        - storageKey
        - url
        - cardUrl
        - width
        - height
    PostInput:
      type: object
      properties:
        id:
          type: string
        authorId:
          type: string
        author:
          $ref: "#/components/schemas/UserSummaryInput"
        type:
          type: string
          enum:
            - tip
            - ask
            - guide
        title:
          type:
            - string
            - "null"
        body:
          type: string
        placeName:
          type:
            - string
            - "null"
        city:
          type: string
        country:
          description: Null only in a draft guide.
          type:
            - string
            - "null"
        lat:
          type:
            - number
            - "null"
        lng:
          type:
            - number
            - "null"
        category:
          type: string
          enum:
            - food
            - drink
            - stay
            - sight
            - activity
            - shopping
            - other
        budgetBand:
          anyOf:
            - type: number
              enum:
                - 1
                - 2
                - 3
                - 4
            - type: "null"
        visibility:
          type: string
          enum:
            - public
            - private
        status:
          type: string
          enum:
            - draft
            - published
        photos:
          type: array
          items:
            $ref: "#/components/schemas/PhotoInput"
          description: A guide’s only photo is its cover.
        saveCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        categories:
          type: array
          items:
            type: string
            enum:
              - food
              - drink
              - stay
              - sight
              - activity
              - shopping
              - other
        answerCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        closed:
          type: boolean
        travelMonth:
          description: For example "2027-05".
          type:
            - string
            - "null"
        travelFrom:
          type:
            - string
            - "null"
        travelTo:
          type:
            - string
            - "null"
        answerUrl:
          type: string
        sectionCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
      required:
        - id
        - authorId
        - author
        - type
        - title
        - body
        - placeName
        - city
        - country
        - lat
        - lng
        - category
        - budgetBand
        - visibility
        - status
        - photos
        - saveCount
        - createdAt
        - updatedAt
    GuideSectionInput:
      type: object
      properties:
        id:
          type: string
        position:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        heading:
          type: string
        body:
          type: string
        photos:
          type: array
          items:
            $ref: "#/components/schemas/PhotoInput"
        photoUrls:
          type: array
          items:
            type: string
        tipId:
          type:
            - string
            - "null"
        tip:
          anyOf:
            - $ref: "#/components/schemas/PostInput"
            - type: "null"
      required:
        - id
        - position
        - heading
        - body
        - photos
        - photoUrls
        - tipId
        - tip
    PostDetailInput:
      type: object
      properties:
        id:
          type: string
        authorId:
          type: string
        author:
          $ref: "#/components/schemas/UserSummaryInput"
        type:
          type: string
          enum:
            - tip
            - ask
            - guide
        title:
          type:
            - string
            - "null"
        body:
          type: string
        placeName:
          type:
            - string
            - "null"
        city:
          type: string
        country:
          description: Null only in a draft guide.
          type:
            - string
            - "null"
        lat:
          type:
            - number
            - "null"
        lng:
          type:
            - number
            - "null"
        category:
          type: string
          enum:
            - food
            - drink
            - stay
            - sight
            - activity
            - shopping
            - other
        budgetBand:
          anyOf:
            - type: number
              enum:
                - 1
                - 2
                - 3
                - 4
            - type: "null"
        visibility:
          type: string
          enum:
            - public
            - private
        status:
          type: string
          enum:
            - draft
            - published
        photos:
          type: array
          items:
            $ref: "#/components/schemas/PhotoInput"
          description: A guide’s only photo is its cover.
        saveCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        categories:
          type: array
          items:
            type: string
            enum:
              - food
              - drink
              - stay
              - sight
              - activity
              - shopping
              - other
        answerCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        closed:
          type: boolean
        travelMonth:
          description: For example "2027-05".
          type:
            - string
            - "null"
        travelFrom:
          type:
            - string
            - "null"
        travelTo:
          type:
            - string
            - "null"
        answerUrl:
          type: string
        sectionCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        sections:
          type: array
          items:
            $ref: "#/components/schemas/GuideSectionInput"
        revisionId:
          type: string
          description: The post’s id until its first edit.
      required:
        - id
        - authorId
        - author
        - type
        - title
        - body
        - placeName
        - city
        - country
        - lat
        - lng
        - category
        - budgetBand
        - visibility
        - status
        - photos
        - saveCount
        - createdAt
        - updatedAt
        - sections
        - revisionId
    CityInput:
      type: object
      properties:
        city:
          type: string
        country:
          type: string
        postCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
      required:
        - city
        - country
        - postCount
    AnswerTipInput:
      type: object
      properties:
        id:
          type: string
        answerId:
          type: string
        placeName:
          type: string
        note:
          type: string
        url:
          type:
            - string
            - "null"
      required:
        - id
        - answerId
        - placeName
        - note
        - url
    AnswerInput:
      type: object
      properties:
        id:
          type: string
        askId:
          type: string
        authorId:
          type:
            - string
            - "null"
        author:
          anyOf:
            - $ref: "#/components/schemas/UserSummaryInput"
            - type: "null"
        guestName:
          type:
            - string
            - "null"
        body:
          type: string
        source:
          type: string
          enum:
            - app
            - link
        tips:
          type: array
          items:
            $ref: "#/components/schemas/AnswerTipInput"
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - askId
        - authorId
        - author
        - guestName
        - body
        - source
        - tips
        - createdAt
    ServerConfigInput:
      type: object
      properties:
        publicUrl:
          type: string
        providers:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
              name:
                type: string
              issuer:
                type: string
              clientId:
                type: string
            required:
              - id
              - name
              - issuer
              - clientId
        mapTileUrl:
          type:
            - string
            - "null"
        mapAttribution:
          type:
            - string
            - "null"
        contactEmail:
          type: string
      required:
        - publicUrl
        - providers
        - mapTileUrl
        - mapAttribution
        - contactEmail
    ItemSourceInput:
      type: object
      properties:
        postId:
          description: Null when the viewer cannot open it.
          type:
            - string
            - "null"
        postType:
          type: string
          enum:
            - tip
            - ask
            - guide
        budgetBand:
          anyOf:
            - type: number
              enum:
                - 1
                - 2
                - 3
                - 4
            - type: "null"
        recommendations:
          type: array
          items:
            type: object
            properties:
              name:
                type: string
              userId:
                type:
                  - string
                  - "null"
              text:
                type: string
            required:
              - name
              - userId
              - text
      required:
        - postId
        - postType
        - budgetBand
        - recommendations
    TripItemInput:
      type: object
      properties:
        id:
          type: string
        tripId:
          type: string
        addedBy:
          type:
            - string
            - "null"
        sourceType:
          type: string
          enum:
            - post
            - answerTip
            - web
            - note
        sourceId:
          type:
            - string
            - "null"
        source:
          anyOf:
            - $ref: "#/components/schemas/ItemSourceInput"
            - type: "null"
        recommendedBy:
          description: The friend whose chat message the item was pasted from.
          type:
            - string
            - "null"
        url:
          type:
            - string
            - "null"
        imageUrl:
          type:
            - string
            - "null"
        title:
          type: string
        note:
          type: string
        category:
          anyOf:
            - type: string
              enum:
                - food
                - drink
                - stay
                - sight
                - activity
                - shopping
                - other
            - type: "null"
        lat:
          type:
            - number
            - "null"
        lng:
          type:
            - number
            - "null"
        day:
          anyOf:
            - type: integer
              minimum: -9007199254740991
              maximum: 9007199254740991
            - type: "null"
        position:
          type: number
        visited:
          type: boolean
        replacedTitle:
          type:
            - string
            - "null"
        replacedNote:
          type:
            - string
            - "null"
        updatedAt:
          type: string
          format: date-time
      required:
        - id
        - tripId
        - addedBy
        - sourceType
        - sourceId
        - source
        - recommendedBy
        - url
        - imageUrl
        - title
        - note
        - category
        - lat
        - lng
        - day
        - position
        - visited
        - replacedTitle
        - replacedNote
        - updatedAt
    ItemEditResultInput:
      type: object
      properties:
        item:
          $ref: "#/components/schemas/TripItemInput"
        applied:
          type: boolean
        conflictingFields:
          type: array
          items:
            type: string
            enum:
              - title
              - note
              - category
              - lat
              - lng
              - day
              - position
              - visited
          description: The sent fields that a later edit set to another value.
      required:
        - item
        - applied
        - conflictingFields
    TripMemberInput:
      type: object
      properties:
        userId:
          type: string
        role:
          type: string
          enum:
            - owner
            - editor
        user:
          anyOf:
            - $ref: "#/components/schemas/UserSummaryInput"
            - type: "null"
      required:
        - userId
        - role
        - user
    TripSummaryInput:
      type: object
      properties:
        id:
          type: string
        ownerId:
          type: string
        title:
          type: string
        destination:
          type: string
        country:
          type:
            - string
            - "null"
        startDate:
          type:
            - string
            - "null"
        endDate:
          type:
            - string
            - "null"
        bucketList:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - ownerId
        - title
        - destination
        - country
        - startDate
        - endDate
        - bucketList
        - createdAt
    TripInput:
      type: object
      properties:
        id:
          type: string
        ownerId:
          type: string
        title:
          type: string
        destination:
          type: string
        country:
          type:
            - string
            - "null"
        startDate:
          type:
            - string
            - "null"
        endDate:
          type:
            - string
            - "null"
        bucketList:
          type: boolean
        createdAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: "#/components/schemas/TripItemInput"
        members:
          type: array
          items:
            $ref: "#/components/schemas/TripMemberInput"
        invitedUserIds:
          type: array
          items:
            type: string
        inviteToken:
          type: string
        inviteUrl:
          type: string
      required:
        - id
        - ownerId
        - title
        - destination
        - country
        - startDate
        - endDate
        - bucketList
        - createdAt
        - items
        - members
        - invitedUserIds
        - inviteToken
        - inviteUrl
    InvitePreviewInput:
      type: object
      properties:
        title:
          type: string
        destination:
          type: string
        country:
          type:
            - string
            - "null"
        startDate:
          type:
            - string
            - "null"
        endDate:
          type:
            - string
            - "null"
        ownerName:
          type: string
        memberCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        tripId:
          type:
            - string
            - "null"
      required:
        - title
        - destination
        - country
        - startDate
        - endDate
        - ownerName
        - memberCount
        - tripId
    LinkPreviewInput:
      type: object
      properties:
        title:
          type:
            - string
            - "null"
        imageUrl:
          type:
            - string
            - "null"
        photoId:
          type:
            - string
            - "null"
        lat:
          type:
            - number
            - "null"
        lng:
          type:
            - number
            - "null"
      required:
        - title
        - imageUrl
        - photoId
        - lat
        - lng
    ImportResultInput:
      type: object
      properties:
        items:
          type: array
          items:
            type: object
            properties:
              title:
                type: string
              note:
                type: string
              url:
                type: string
              lat:
                type: number
              lng:
                type: number
            required:
              - title
        skipped:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        skippedReasons:
          type: array
          items:
            type: object
            properties:
              reason:
                type: string
              count:
                type: integer
                minimum: -9007199254740991
                maximum: 9007199254740991
            required:
              - reason
              - count
      required:
        - items
        - skipped
        - skippedReasons
    ErrorInput:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          propertyNames:
            type: string
          additionalProperties:
            type: string
      required:
        - code
        - message
    UserSummary:
      type: object
      properties:
        id:
          type: string
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type:
            - string
            - "null"
      required:
        - id
        - handle
        - displayName
        - avatarUrl
      additionalProperties: false
    Person:
      type: object
      properties:
        id:
          type: string
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type:
            - string
            - "null"
        isFollowing:
          type: boolean
        reason:
          type:
            - string
            - "null"
      required:
        - id
        - handle
        - displayName
        - avatarUrl
        - isFollowing
        - reason
      additionalProperties: false
    Profile:
      type: object
      properties:
        id:
          type: string
        handle:
          type: string
        displayName:
          type: string
        avatarUrl:
          type:
            - string
            - "null"
        bio:
          type: string
        homeCity:
          type:
            - string
            - "null"
        points:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        followerCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        followingCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
        isFollowing:
          type: boolean
      required:
        - id
        - handle
        - displayName
        - avatarUrl
        - bio
        - homeCity
        - points
        - followerCount
        - followingCount
        - createdAt
        - isFollowing
      additionalProperties: false
    Account:
      type: object
      properties:
        id:
          type: string
        handle:
          type:
            - string
            - "null"
        displayName:
          type:
            - string
            - "null"
        avatarUrl:
          type:
            - string
            - "null"
        bio:
          type: string
        homeCity:
          type:
            - string
            - "null"
        points:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        followerCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        followingCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
        email:
          type:
            - string
            - "null"
        profileComplete:
          type: boolean
        emailOnAnswers:
          type: boolean
      required:
        - id
        - handle
        - displayName
        - avatarUrl
        - bio
        - homeCity
        - points
        - followerCount
        - followingCount
        - createdAt
        - email
        - profileComplete
        - emailOnAnswers
      additionalProperties: false
    Notification:
      type: object
      properties:
        id:
          type: string
        type:
          type: string
          enum:
            - answer.created
            - follower.added
            - trip.invited
            - trip.item.changed
        actor:
          anyOf:
            - $ref: "#/components/schemas/UserSummary"
            - type: "null"
          description: Null for an answer by link.
        actorName:
          type: string
        postId:
          type:
            - string
            - "null"
        tripId:
          type:
            - string
            - "null"
        subjectName:
          description: The ask’s destination or the trip’s title.
          type:
            - string
            - "null"
        invitationPending:
          type: boolean
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - type
        - actor
        - actorName
        - postId
        - tripId
        - subjectName
        - invitationPending
        - read
        - createdAt
      additionalProperties: false
    PointEntry:
      type: object
      properties:
        id:
          type: string
        reason:
          type: string
          enum:
            - tip_published
            - answer_given
            - guide_published
            - tip_saved_by_other
            - follower_gained
        amount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        refId:
          type: string
        subject:
          anyOf:
            - type: object
              properties:
                kind:
                  type: string
                  enum:
                    - post
                    - user
                id:
                  type: string
                name:
                  type: string
              required:
                - kind
                - id
                - name
              additionalProperties: false
            - type: "null"
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - reason
        - amount
        - refId
        - subject
        - createdAt
      additionalProperties: false
    Tokens:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
        - accessToken
        - refreshToken
      additionalProperties: false
    SignInResult:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/Account"
      required:
        - accessToken
        - refreshToken
        - user
      additionalProperties: false
    Photo:
      type: object
      properties:
        id:
          type: string
        storageKey:
          type: string
        url:
          type: string
        cardUrl:
          type: string
        width:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        height:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
      required:
        - id
        - storageKey
        - url
        - cardUrl
        - width
        - height
      additionalProperties: false
    Post:
      type: object
      properties:
        id:
          type: string
        authorId:
          type: string
        author:
          $ref: "#/components/schemas/UserSummary"
        type:
          type: string
          enum:
            - tip
            - ask
            - guide
        title:
          type:
            - string
            - "null"
        body:
          type: string
        placeName:
          type:
            - string
            - "null"
        city:
          type: string
        country:
          description: Null only in a draft guide.
          type:
            - string
            - "null"
        lat:
          type:
            - number
            - "null"
        lng:
          type:
            - number
            - "null"
        category:
          type: string
          enum:
            - food
            - drink
            - stay
            - sight
            - activity
            - shopping
            - other
        budgetBand:
          anyOf:
            - type: number
              enum:
                - 1
                - 2
                - 3
                - 4
            - type: "null"
        visibility:
          type: string
          enum:
            - public
            - private
        status:
          type: string
          enum:
            - draft
            - published
        photos:
          type: array
          items:
            $ref: "#/components/schemas/Photo"
          description: A guide’s only photo is its cover.
        saveCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        categories:
          type: array
          items:
            type: string
            enum:
              - food
              - drink
              - stay
              - sight
              - activity
              - shopping
              - other
        answerCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        closed:
          type: boolean
        travelMonth:
          description: For example "2027-05".
          type:
            - string
            - "null"
        travelFrom:
          type:
            - string
            - "null"
        travelTo:
          type:
            - string
            - "null"
        answerUrl:
          type: string
        sectionCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
      required:
        - id
        - authorId
        - author
        - type
        - title
        - body
        - placeName
        - city
        - country
        - lat
        - lng
        - category
        - budgetBand
        - visibility
        - status
        - photos
        - saveCount
        - createdAt
        - updatedAt
      additionalProperties: false
    GuideSection:
      type: object
      properties:
        id:
          type: string
        position:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        heading:
          type: string
        body:
          type: string
        photos:
          type: array
          items:
            $ref: "#/components/schemas/Photo"
        photoUrls:
          type: array
          items:
            type: string
        tipId:
          type:
            - string
            - "null"
        tip:
          anyOf:
            - $ref: "#/components/schemas/Post"
            - type: "null"
      required:
        - id
        - position
        - heading
        - body
        - photos
        - photoUrls
        - tipId
        - tip
      additionalProperties: false
    PostDetail:
      type: object
      properties:
        id:
          type: string
        authorId:
          type: string
        author:
          $ref: "#/components/schemas/UserSummary"
        type:
          type: string
          enum:
            - tip
            - ask
            - guide
        title:
          type:
            - string
            - "null"
        body:
          type: string
        placeName:
          type:
            - string
            - "null"
        city:
          type: string
        country:
          description: Null only in a draft guide.
          type:
            - string
            - "null"
        lat:
          type:
            - number
            - "null"
        lng:
          type:
            - number
            - "null"
        category:
          type: string
          enum:
            - food
            - drink
            - stay
            - sight
            - activity
            - shopping
            - other
        budgetBand:
          anyOf:
            - type: number
              enum:
                - 1
                - 2
                - 3
                - 4
            - type: "null"
        visibility:
          type: string
          enum:
            - public
            - private
        status:
          type: string
          enum:
            - draft
            - published
        photos:
          type: array
          items:
            $ref: "#/components/schemas/Photo"
          description: A guide’s only photo is its cover.
        saveCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        categories:
          type: array
          items:
            type: string
            enum:
              - food
              - drink
              - stay
              - sight
              - activity
              - shopping
              - other
        answerCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        closed:
          type: boolean
        travelMonth:
          description: For example "2027-05".
          type:
            - string
            - "null"
        travelFrom:
          type:
            - string
            - "null"
        travelTo:
          type:
            - string
            - "null"
        answerUrl:
          type: string
        sectionCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        sections:
          type: array
          items:
            $ref: "#/components/schemas/GuideSection"
        revisionId:
          type: string
          description: The post’s id until its first edit.
      required:
        - id
        - authorId
        - author
        - type
        - title
        - body
        - placeName
        - city
        - country
        - lat
        - lng
        - category
        - budgetBand
        - visibility
        - status
        - photos
        - saveCount
        - createdAt
        - updatedAt
        - sections
        - revisionId
      additionalProperties: false
    City:
      type: object
      properties:
        city:
          type: string
        country:
          type: string
        postCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
      required:
        - city
        - country
        - postCount
      additionalProperties: false
    AnswerTip:
      type: object
      properties:
        id:
          type: string
        answerId:
          type: string
        placeName:
          type: string
        note:
          type: string
        url:
          type:
            - string
            - "null"
      required:
        - id
        - answerId
        - placeName
        - note
        - url
      additionalProperties: false
    Answer:
      type: object
      properties:
        id:
          type: string
        askId:
          type: string
        authorId:
          type:
            - string
            - "null"
        author:
          anyOf:
            - $ref: "#/components/schemas/UserSummary"
            - type: "null"
        guestName:
          type:
            - string
            - "null"
        body:
          type: string
        source:
          type: string
          enum:
            - app
            - link
        tips:
          type: array
          items:
            $ref: "#/components/schemas/AnswerTip"
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - askId
        - authorId
        - author
        - guestName
        - body
        - source
        - tips
        - createdAt
      additionalProperties: false
    ServerConfig:
      type: object
      properties:
        publicUrl:
          type: string
        providers:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
              name:
                type: string
              issuer:
                type: string
              clientId:
                type: string
            required:
              - id
              - name
              - issuer
              - clientId
            additionalProperties: false
        mapTileUrl:
          type:
            - string
            - "null"
        mapAttribution:
          type:
            - string
            - "null"
        contactEmail:
          type: string
      required:
        - publicUrl
        - providers
        - mapTileUrl
        - mapAttribution
        - contactEmail
      additionalProperties: false
    ItemSource:
      type: object
      properties:
        postId:
          description: Null when the viewer cannot open it.
          type:
            - string
            - "null"
        postType:
          type: string
          enum:
            - tip
            - ask
            - guide
        budgetBand:
          anyOf:
            - type: number
              enum:
                - 1
                - 2
                - 3
                - 4
            - type: "null"
        recommendations:
          type: array
          items:
            type: object
            properties:
              name:
                type: string
              userId:
                type:
                  - string
                  - "null"
              text:
                type: string
            required:
              - name
              - userId
              - text
            additionalProperties: false
      required:
        - postId
        - postType
        - budgetBand
        - recommendations
      additionalProperties: false
    TripItem:
      type: object
      properties:
        id:
          type: string
        tripId:
          type: string
        addedBy:
          type:
            - string
            - "null"
        sourceType:
          type: string
          enum:
            - post
            - answerTip
            - web
            - note
        sourceId:
          type:
            - string
            - "null"
        source:
          anyOf:
            - $ref: "#/components/schemas/ItemSource"
            - type: "null"
        recommendedBy:
          description: The friend whose chat message the item was pasted from.
          type:
            - string
            - "null"
        url:
          type:
            - string
            - "null"
        imageUrl:
          type:
            - string
            - "null"
        title:
          type: string
        note:
          type: string
        category:
          anyOf:
            - type: string
              enum:
                - food
                - drink
                - stay
                - sight
                - activity
                - shopping
                - other
            - type: "null"
        lat:
          type:
            - number
            - "null"
        lng:
          type:
            - number
            - "null"
        day:
          anyOf:
            - type: integer
              minimum: -9007199254740991
              maximum: 9007199254740991
            - type: "null"
        position:
          type: number
        visited:
          type: boolean
        replacedTitle:
          type:
            - string
            - "null"
        replacedNote:
          type:
            - string
            - "null"
        updatedAt:
          type: string
          format: date-time
      required:
        - id
        - tripId
        - addedBy
        - sourceType
        - sourceId
        - source
        - recommendedBy
        - url
        - imageUrl
        - title
        - note
        - category
        - lat
        - lng
        - day
        - position
        - visited
        - replacedTitle
        - replacedNote
        - updatedAt
      additionalProperties: false
    ItemEditResult:
      type: object
      properties:
        item:
          $ref: "#/components/schemas/TripItem"
        applied:
          type: boolean
        conflictingFields:
          type: array
          items:
            type: string
            enum:
              - title
              - note
              - category
              - lat
              - lng
              - day
              - position
              - visited
          description: The sent fields that a later edit set to another value.
      required:
        - item
        - applied
        - conflictingFields
      additionalProperties: false
    TripMember:
      type: object
      properties:
        userId:
          type: string
        role:
          type: string
          enum:
            - owner
            - editor
        user:
          anyOf:
            - $ref: "#/components/schemas/UserSummary"
            - type: "null"
      required:
        - userId
        - role
        - user
      additionalProperties: false
    TripSummary:
      type: object
      properties:
        id:
          type: string
        ownerId:
          type: string
        title:
          type: string
        destination:
          type: string
        country:
          type:
            - string
            - "null"
        startDate:
          type:
            - string
            - "null"
        endDate:
          type:
            - string
            - "null"
        bucketList:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - ownerId
        - title
        - destination
        - country
        - startDate
        - endDate
        - bucketList
        - createdAt
      additionalProperties: false
    Trip:
      type: object
      properties:
        id:
          type: string
        ownerId:
          type: string
        title:
          type: string
        destination:
          type: string
        country:
          type:
            - string
            - "null"
        startDate:
          type:
            - string
            - "null"
        endDate:
          type:
            - string
            - "null"
        bucketList:
          type: boolean
        createdAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: "#/components/schemas/TripItem"
        members:
          type: array
          items:
            $ref: "#/components/schemas/TripMember"
        invitedUserIds:
          type: array
          items:
            type: string
        inviteToken:
          type: string
        inviteUrl:
          type: string
      required:
        - id
        - ownerId
        - title
        - destination
        - country
        - startDate
        - endDate
        - bucketList
        - createdAt
        - items
        - members
        - invitedUserIds
        - inviteToken
        - inviteUrl
      additionalProperties: false
    InvitePreview:
      type: object
      properties:
        title:
          type: string
        destination:
          type: string
        country:
          type:
            - string
            - "null"
        startDate:
          type:
            - string
            - "null"
        endDate:
          type:
            - string
            - "null"
        ownerName:
          type: string
        memberCount:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        tripId:
          type:
            - string
            - "null"
      required:
        - title
        - destination
        - country
        - startDate
        - endDate
        - ownerName
        - memberCount
        - tripId
      additionalProperties: false
    LinkPreview:
      type: object
      properties:
        title:
          type:
            - string
            - "null"
        imageUrl:
          type:
            - string
            - "null"
        photoId:
          type:
            - string
            - "null"
        lat:
          type:
            - number
            - "null"
        lng:
          type:
            - number
            - "null"
      required:
        - title
        - imageUrl
        - photoId
        - lat
        - lng
      additionalProperties: false
    ImportResult:
      type: object
      properties:
        items:
          type: array
          items:
            type: object
            properties:
              title:
                type: string
              note:
                type: string
              url:
                type: string
              lat:
                type: number
              lng:
                type: number
            required:
              - title
            additionalProperties: false
        skipped:
          type: integer
          minimum: -9007199254740991
          maximum: 9007199254740991
        skippedReasons:
          type: array
          items:
            type: object
            properties:
              reason:
                type: string
              count:
                type: integer
                minimum: -9007199254740991
                maximum: 9007199254740991
            required:
              - reason
              - count
            additionalProperties: false
      required:
        - items
        - skipped
        - skippedReasons
      additionalProperties: false
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          propertyNames:
            type: string
          additionalProperties:
            type: string
      required:
        - code
        - message
      additionalProperties: false
paths:
  /healthz:
    get:
      operationId: checkHealth
      summary: Check that the process is up
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - ok
                required:
                  - status
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /readyz:
    get:
      operationId: checkReadiness
      summary: Check that the database and photo storage answer
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - ok
                required:
                  - status
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /config:
    get:
      operationId: getConfig
      summary: Read the settings that the app needs
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ServerConfig"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/code:
    post:
      operationId: requestCode
      summary: E-mail a sign-in code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
              required:
                - email
      security: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Sign in with a code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
                  pattern: ^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$
                code:
                  type: string
                  minLength: 6
                  maxLength: 6
                  pattern: ^\d*$
              required:
                - email
                - code
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/social:
    post:
      operationId: signInWithProvider
      summary: Sign in with a provider’s ID token
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                provider:
                  type: string
                  minLength: 1
                  maxLength: 100
                token:
                  type: string
                  minLength: 1
                  maxLength: 16384
                  description: An OpenID Connect ID token.
              required:
                - provider
                - token
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                refreshToken:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - refreshToken
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End one session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                refreshToken:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - refreshToken
      security: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/sign-out-everywhere:
    post:
      operationId: signOutEverywhere
      summary: End every session of the account
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me:
    get:
      operationId: getAccount
      summary: Read the account
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      operationId: updateAccount
      summary: Change the profile or its settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                handle:
                  type: string
                  minLength: 3
                  maxLength: 20
                  pattern: ^\w*$
                displayName:
                  type: string
                  minLength: 1
                  maxLength: 60
                bio:
                  type: string
                  minLength: 0
                  maxLength: 160
                homeCity:
                  anyOf:
                    - type: string
                      minLength: 0
                      maxLength: 80
                    - type: "null"
                avatarPhotoId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    - type: "null"
                emailOnAnswers:
                  type: boolean
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      operationId: deleteAccount
      summary: Delete the account
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/export:
    get:
      operationId: exportAccount
      summary: Download everything stored about the account
      security:
        - accessToken: []
      responses:
        "200":
          description: A file
          content:
            application/json:
              schema:
                type: string
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/points:
    get:
      operationId: listPoints
      summary: List point entries, with the balance
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/PointEntry"
                  nextCursor:
                    type:
                      - string
                      - "null"
                  balance:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - items
                  - nextCursor
                  - balance
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /notifications:
    get:
      operationId: listNotifications
      summary: List notifications, with the unread count
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Notification"
                  nextCursor:
                    type:
                      - string
                      - "null"
                  unreadCount:
                    type: integer
                    minimum: -9007199254740991
                    maximum: 9007199254740991
                required:
                  - items
                  - nextCursor
                  - unreadCount
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark as read the notifications that match every given field
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                upTo:
                  type: string
                  format: date-time
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                postId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                tripId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /reports:
    post:
      operationId: createReport
      summary: Report a post, an answer or a person
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                subjectType:
                  type: string
                  enum:
                    - post
                    - answer
                    - user
                subjectId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                reason:
                  type: string
                  enum:
                    - spam
                    - abuse
                    - misleading
                    - illegal
                    - other
                details:
                  type: string
                  minLength: 0
                  maxLength: 1000
              required:
                - id
                - subjectType
                - subjectId
                - reason
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                required:
                  - id
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}:
    get:
      operationId: getUser
      summary: Read a profile
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/posts:
    get:
      operationId: listUserPosts
      summary: List a user’s posts; one’s own include drafts and private posts
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            enum:
              - tip
              - ask
              - guide
          in: query
          name: type
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Post"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/followers:
    get:
      operationId: listFollowers
      summary: List a user’s followers
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Person"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/following:
    get:
      operationId: listFollowing
      summary: List the people a user follows
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Person"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/follow:
    put:
      operationId: followUser
      summary: Follow a user
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      operationId: unfollowUser
      summary: Stop following a user
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/block:
    put:
      operationId: blockUser
      summary: Block a user
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      operationId: unblockUser
      summary: Unblock a user
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/blocks:
    get:
      operationId: listBlockedUsers
      summary: List the people one has blocked
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/UserSummary"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/suggestions:
    get:
      operationId: listSuggestedPeople
      summary: Suggest travellers to follow, each with a reason
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Person"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /feed:
    get:
      operationId: getFeed
      summary: Read the Following or Discover feed
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            default: discover
            type: string
            enum:
              - following
              - discover
          in: query
          name: tab
          required: false
        - schema:
            type: string
            enum:
              - food
              - drink
              - stay
              - sight
              - activity
              - shopping
              - other
          in: query
          name: category
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Post"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /feed/city-tips:
    get:
      operationId: listFollowedCityTips
      summary: List the newest tips that followed people posted for a destination
      parameters:
        - schema:
            type: string
            minLength: 0
            maxLength: 200
          in: query
          name: city
          required: true
        - schema:
            type: string
          in: query
          name: country
          required: false
          description: ISO 3166-1 alpha-2 code, or XK.
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Post"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /search:
    get:
      operationId: search
      summary: Search posts and people
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            minLength: 0
            maxLength: 200
          in: query
          name: q
          required: false
        - schema:
            type: string
            minLength: 0
            maxLength: 200
          in: query
          name: place
          required: false
        - schema:
            type: string
            enum:
              - tip
              - ask
              - guide
          in: query
          name: type
          required: false
        - schema:
            type: string
            maxLength: 20
          in: query
          name: budget
          required: false
        - schema:
            type: string
            enum:
              - food
              - drink
              - stay
              - sight
              - activity
              - shopping
              - other
          in: query
          name: category
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Post"
                  nextCursor:
                    type:
                      - string
                      - "null"
                  people:
                    type: array
                    items:
                      $ref: "#/components/schemas/Person"
                  correctedQuery:
                    description: Set when a typo was corrected.
                    type:
                      - string
                      - "null"
                  correctedPlace:
                    description: The place that was searched, when `place` was unfinished or
                      misspelled.
                    type: string
                required:
                  - items
                  - nextCursor
                  - people
                  - correctedQuery
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /cities:
    get:
      operationId: listCities
      summary: Suggest cities by prefix, the most used first
      parameters:
        - schema:
            type: string
            minLength: 0
            maxLength: 200
          in: query
          name: q
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/City"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /posts:
    post:
      operationId: createPost
      summary: Create a tip, an ask or a guide
      requestBody:
        required: true
        content:
          application/json:
            schema:
              oneOf:
                - type: object
                  properties:
                    title:
                      anyOf:
                        - type: string
                          minLength: 0
                          maxLength: 120
                        - type: "null"
                    placeName:
                      anyOf:
                        - type: string
                          minLength: 0
                          maxLength: 120
                        - type: "null"
                    lat:
                      anyOf:
                        - type: number
                          minimum: -90
                          maximum: 90
                        - type: "null"
                    lng:
                      anyOf:
                        - type: number
                          minimum: -180
                          maximum: 180
                        - type: "null"
                    category:
                      type: string
                      enum:
                        - food
                        - drink
                        - stay
                        - sight
                        - activity
                        - shopping
                        - other
                    budgetBand:
                      anyOf:
                        - type: number
                          enum:
                            - 1
                            - 2
                            - 3
                            - 4
                        - type: "null"
                    visibility:
                      type: string
                      enum:
                        - public
                        - private
                    status:
                      type: string
                      enum:
                        - draft
                        - published
                    photoIds:
                      maxItems: 6
                      type: array
                      items:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    id:
                      type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    type:
                      type: string
                      enum:
                        - tip
                    body:
                      type: string
                      minLength: 1
                      maxLength: 2000
                    city:
                      type: string
                      minLength: 1
                      maxLength: 80
                    country:
                      type: string
                      description: ISO 3166-1 alpha-2 code, or XK.
                  required:
                    - visibility
                    - id
                    - type
                    - body
                    - city
                    - country
                - type: object
                  properties:
                    title:
                      anyOf:
                        - type: string
                          minLength: 0
                          maxLength: 120
                        - type: "null"
                    placeName:
                      anyOf:
                        - type: string
                          minLength: 0
                          maxLength: 120
                        - type: "null"
                    lat:
                      anyOf:
                        - type: number
                          minimum: -90
                          maximum: 90
                        - type: "null"
                    lng:
                      anyOf:
                        - type: number
                          minimum: -180
                          maximum: 180
                        - type: "null"
                    category:
                      type: string
                      enum:
                        - food
                        - drink
                        - stay
                        - sight
                        - activity
                        - shopping
                        - other
                    budgetBand:
                      anyOf:
                        - type: number
                          enum:
                            - 1
                            - 2
                            - 3
                            - 4
                        - type: "null"
                    visibility:
                      type: string
                      enum:
                        - public
                        - private
                    status:
                      type: string
                      enum:
                        - draft
                        - published
                    photoIds:
                      maxItems: 6
                      type: array
                      items:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    travelFrom:
                      anyOf:
                        - type: string
                          format: date
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                        - type: "null"
                    travelTo:
                      anyOf:
                        - type: string
                          format: date
                          pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                        - type: "null"
                    categories:
                      maxItems: 7
                      type: array
                      items:
                        type: string
                        enum:
                          - food
                          - drink
                          - stay
                          - sight
                          - activity
                          - shopping
                          - other
                    id:
                      type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    type:
                      type: string
                      enum:
                        - ask
                    body:
                      type: string
                      minLength: 10
                      maxLength: 500
                    city:
                      type: string
                      minLength: 1
                      maxLength: 120
                    country:
                      type: string
                      description: ISO 3166-1 alpha-2 code, or XK.
                  required:
                    - visibility
                    - id
                    - type
                    - body
                    - city
                    - country
                - type: object
                  properties:
                    title:
                      anyOf:
                        - type: string
                          minLength: 0
                          maxLength: 120
                        - type: "null"
                    placeName:
                      anyOf:
                        - type: string
                          minLength: 0
                          maxLength: 120
                        - type: "null"
                    lat:
                      anyOf:
                        - type: number
                          minimum: -90
                          maximum: 90
                        - type: "null"
                    lng:
                      anyOf:
                        - type: number
                          minimum: -180
                          maximum: 180
                        - type: "null"
                    category:
                      type: string
                      enum:
                        - food
                        - drink
                        - stay
                        - sight
                        - activity
                        - shopping
                        - other
                    budgetBand:
                      anyOf:
                        - type: number
                          enum:
                            - 1
                            - 2
                            - 3
                            - 4
                        - type: "null"
                    visibility:
                      type: string
                      enum:
                        - public
                        - private
                    status:
                      type: string
                      enum:
                        - draft
                        - published
                    photoIds:
                      maxItems: 1
                      type: array
                      items:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    id:
                      type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    type:
                      type: string
                      enum:
                        - guide
                    body:
                      default: ""
                      type: string
                      minLength: 0
                      maxLength: 2000
                    city:
                      type: string
                      minLength: 0
                      maxLength: 120
                    country:
                      anyOf:
                        - type: string
                          description: ISO 3166-1 alpha-2 code, or XK.
                        - type: "null"
                    sections:
                      maxItems: 50
                      type: array
                      items:
                        type: object
                        properties:
                          id:
                            type: string
                            format: uuid
                            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                          heading:
                            type: string
                            minLength: 0
                            maxLength: 120
                          body:
                            type: string
                            minLength: 0
                            maxLength: 2000
                          photoIds:
                            maxItems: 6
                            type: array
                            items:
                              type: string
                              format: uuid
                              pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                          tipId:
                            anyOf:
                              - type: string
                                format: uuid
                                pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                              - type: "null"
                        required:
                          - id
                          - heading
                          - body
                  required:
                    - visibility
                    - id
                    - type
                    - city
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PostDetail"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /posts/{id}:
    get:
      operationId: getPost
      summary: Read a post
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PostDetail"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      operationId: updatePost
      summary: Edit, publish or hide a post; close or reopen an ask
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                title:
                  anyOf:
                    - type: string
                      minLength: 0
                      maxLength: 120
                    - type: "null"
                placeName:
                  anyOf:
                    - type: string
                      minLength: 0
                      maxLength: 120
                    - type: "null"
                lat:
                  anyOf:
                    - type: number
                      minimum: -90
                      maximum: 90
                    - type: "null"
                lng:
                  anyOf:
                    - type: number
                      minimum: -180
                      maximum: 180
                    - type: "null"
                category:
                  type: string
                  enum:
                    - food
                    - drink
                    - stay
                    - sight
                    - activity
                    - shopping
                    - other
                budgetBand:
                  anyOf:
                    - type: number
                      enum:
                        - 1
                        - 2
                        - 3
                        - 4
                    - type: "null"
                visibility:
                  type: string
                  enum:
                    - public
                    - private
                status:
                  type: string
                  enum:
                    - draft
                    - published
                photoIds:
                  maxItems: 6
                  type: array
                  items:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                travelFrom:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                travelTo:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                categories:
                  maxItems: 7
                  type: array
                  items:
                    type: string
                    enum:
                      - food
                      - drink
                      - stay
                      - sight
                      - activity
                      - shopping
                      - other
                body:
                  type: string
                  minLength: 0
                  maxLength: 2000
                city:
                  type: string
                  minLength: 0
                  maxLength: 120
                country:
                  anyOf:
                    - type: string
                      description: ISO 3166-1 alpha-2 code, or XK.
                    - type: "null"
                closed:
                  type: boolean
                sections:
                  maxItems: 50
                  type: array
                  items:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                      heading:
                        type: string
                        minLength: 0
                        maxLength: 120
                      body:
                        type: string
                        minLength: 0
                        maxLength: 2000
                      photoIds:
                        maxItems: 6
                        type: array
                        items:
                          type: string
                          format: uuid
                          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                      tipId:
                        anyOf:
                          - type: string
                            format: uuid
                            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                          - type: "null"
                    required:
                      - id
                      - heading
                      - body
                revisionId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  description: Names this edit, so that a replay is harmless.
                baseRevisionId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                  description: A guide is refused with guide_conflict unless this is its current
                    revision.
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PostDetail"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      operationId: deletePost
      summary: Delete a post
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /answer-links/{token}:
    get:
      operationId: resolveAnswerLink
      summary: Find the ask behind an answer link, if one may see it in the app
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          in: path
          name: token
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  postId:
                    type: string
                required:
                  - postId
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /posts/{id}/answers:
    get:
      operationId: listAnswers
      summary: List an ask’s answers, newest first
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Answer"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: createAnswer
      summary: Answer an ask
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                body:
                  default: ""
                  type: string
                  minLength: 0
                  maxLength: 1000
                tips:
                  maxItems: 5
                  type: array
                  items:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                      placeName:
                        type: string
                        minLength: 1
                        maxLength: 120
                      note:
                        default: ""
                        type: string
                        minLength: 0
                        maxLength: 1000
                      url:
                        anyOf:
                          - type: string
                            minLength: 0
                            maxLength: 2048
                          - type: "null"
                    required:
                      - id
                      - placeName
              required:
                - id
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Answer"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /posts/{id}/answers/{answerId}:
    delete:
      operationId: removeAnswer
      summary: Remove an answer, as the asker or its author
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: answerId
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /photos:
    post:
      operationId: uploadPhoto
      summary: Upload a photo
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                id:
                  type: string
                file:
                  type: string
                  format: binary
              required:
                - file
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Photo"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips:
    get:
      operationId: listTrips
      summary: List own and shared trips
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/TripSummary"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: createTrip
      summary: Create a trip
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                title:
                  type: string
                  minLength: 1
                  maxLength: 120
                destination:
                  type: string
                  minLength: 1
                  maxLength: 120
                country:
                  anyOf:
                    - type: string
                      description: ISO 3166-1 alpha-2 code, or XK.
                    - type: "null"
                startDate:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                endDate:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                bucketList:
                  type: boolean
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
              required:
                - title
                - destination
                - id
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/{id}:
    get:
      operationId: getTrip
      summary: Read a trip with its items and members
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      operationId: updateTrip
      summary: Edit a trip
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                title:
                  type: string
                  minLength: 1
                  maxLength: 120
                destination:
                  type: string
                  minLength: 1
                  maxLength: 120
                country:
                  anyOf:
                    - type: string
                      description: ISO 3166-1 alpha-2 code, or XK.
                    - type: "null"
                startDate:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                endDate:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                bucketList:
                  type: boolean
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      operationId: deleteTrip
      summary: Delete a trip, as its owner
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/{id}/posts:
    get:
      operationId: listTripPosts
      summary: List the posts that a trip’s items open
      parameters:
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/PostDetail"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/{id}/items:
    post:
      operationId: addItem
      summary: Add an item
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                title:
                  type: string
                  minLength: 1
                  maxLength: 120
                note:
                  type: string
                  minLength: 0
                  maxLength: 2000
                category:
                  anyOf:
                    - type: string
                      enum:
                        - food
                        - drink
                        - stay
                        - sight
                        - activity
                        - shopping
                        - other
                    - type: "null"
                lat:
                  anyOf:
                    - type: number
                      minimum: -90
                      maximum: 90
                    - type: "null"
                lng:
                  anyOf:
                    - type: number
                      minimum: -180
                      maximum: 180
                    - type: "null"
                day:
                  anyOf:
                    - type: integer
                      minimum: 1
                      maximum: 730
                    - type: "null"
                position:
                  type: number
                  minimum: -1000000000000000
                  maximum: 1000000000000000
                visited:
                  type: boolean
                id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                sourceType:
                  type: string
                  enum:
                    - post
                    - answerTip
                    - web
                    - note
                sourceId:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    - type: "null"
                url:
                  anyOf:
                    - type: string
                      minLength: 0
                      maxLength: 2048
                    - type: "null"
                fallbackTitle:
                  type: string
                  minLength: 0
                  maxLength: 120
                recommendedBy:
                  anyOf:
                    - type: string
                      minLength: 0
                      maxLength: 60
                    - type: "null"
                photoId:
                  description: The photoId of a link preview.
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                    - type: "null"
                restoresItemId:
                  description: A removed item of this trip whose source and picture are reused.
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                updatedAt:
                  type: string
                  format: date-time
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
              required:
                - id
                - sourceType
                - updatedAt
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TripItem"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/{id}/items/batch:
    post:
      operationId: addItems
      summary: Add several items in one transaction
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                items:
                  minItems: 1
                  maxItems: 2000
                  type: array
                  items:
                    type: object
                    properties:
                      title:
                        type: string
                        minLength: 1
                        maxLength: 120
                      note:
                        type: string
                        minLength: 0
                        maxLength: 2000
                      category:
                        anyOf:
                          - type: string
                            enum:
                              - food
                              - drink
                              - stay
                              - sight
                              - activity
                              - shopping
                              - other
                          - type: "null"
                      lat:
                        anyOf:
                          - type: number
                            minimum: -90
                            maximum: 90
                          - type: "null"
                      lng:
                        anyOf:
                          - type: number
                            minimum: -180
                            maximum: 180
                          - type: "null"
                      day:
                        anyOf:
                          - type: integer
                            minimum: 1
                            maximum: 730
                          - type: "null"
                      position:
                        type: number
                        minimum: -1000000000000000
                        maximum: 1000000000000000
                      visited:
                        type: boolean
                      id:
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                      sourceType:
                        type: string
                        enum:
                          - post
                          - answerTip
                          - web
                          - note
                      sourceId:
                        anyOf:
                          - type: string
                            format: uuid
                            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                          - type: "null"
                      url:
                        anyOf:
                          - type: string
                            minLength: 0
                            maxLength: 2048
                          - type: "null"
                      fallbackTitle:
                        type: string
                        minLength: 0
                        maxLength: 120
                      recommendedBy:
                        anyOf:
                          - type: string
                            minLength: 0
                            maxLength: 60
                          - type: "null"
                      photoId:
                        description: The photoId of a link preview.
                        anyOf:
                          - type: string
                            format: uuid
                            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                          - type: "null"
                      restoresItemId:
                        description: A removed item of this trip whose source and picture are reused.
                        type: string
                        format: uuid
                        pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
                      updatedAt:
                        type: string
                        format: date-time
                        pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                    required:
                      - id
                      - sourceType
                      - updatedAt
              required:
                - items
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/TripItem"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/{id}/items/{itemId}:
    patch:
      operationId: editItem
      summary: Edit an item, unless a later edit stands
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                title:
                  type: string
                  minLength: 1
                  maxLength: 120
                note:
                  type: string
                  minLength: 0
                  maxLength: 2000
                category:
                  anyOf:
                    - type: string
                      enum:
                        - food
                        - drink
                        - stay
                        - sight
                        - activity
                        - shopping
                        - other
                    - type: "null"
                lat:
                  anyOf:
                    - type: number
                      minimum: -90
                      maximum: 90
                    - type: "null"
                lng:
                  anyOf:
                    - type: number
                      minimum: -180
                      maximum: 180
                    - type: "null"
                day:
                  anyOf:
                    - type: integer
                      minimum: 1
                      maximum: 730
                    - type: "null"
                position:
                  type: number
                  minimum: -1000000000000000
                  maximum: 1000000000000000
                visited:
                  type: boolean
                updatedAt:
                  type: string
                  format: date-time
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
                editedAt:
                  description: The first updatedAt of an edit that is restamped and sent again.
                  type: string
                  format: date-time
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
              required:
                - updatedAt
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: itemId
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemEditResult"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      operationId: removeItem
      summary: Remove an item for good
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: itemId
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  item:
                    type: "null"
                  applied:
                    type: boolean
                    enum:
                      - true
                required:
                  - item
                  - applied
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /unfurl:
    post:
      operationId: unfurlLink
      summary: Fetch a page’s title and picture
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                url:
                  type: string
                  minLength: 0
                  maxLength: 2048
              required:
                - url
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LinkPreview"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /imports:
    post:
      operationId: importPlaces
      summary: Read the places in a file, storing nothing
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  type: string
                  format: binary
              required:
                - file
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportResult"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/{id}/export:
    get:
      operationId: exportTrip
      summary: Download a trip for a map app or a calendar
      parameters:
        - schema:
            type: string
            enum:
              - gpx
              - kml
              - ics
          in: query
          name: format
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: A file
          content:
            application/gpx+xml:
              schema:
                type: string
            application/vnd.google-earth.kml+xml:
              schema:
                type: string
            text/calendar:
              schema:
                type: string
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/join/{inviteToken}:
    get:
      operationId: previewInvite
      summary: Read whose trip an invite link opens
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          in: path
          name: inviteToken
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitePreview"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: joinTrip
      summary: Join a trip as an editor
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{1,100}$
          in: path
          name: inviteToken
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/{id}/invite-token:
    post:
      operationId: resetInviteToken
      summary: Replace the invite link, as the owner
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/{id}/members/{userId}:
    delete:
      operationId: removeMember
      summary: Leave a trip, or remove a member as its owner
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: userId
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/{id}/invitations/{userId}:
    put:
      operationId: inviteFollower
      summary: Invite one of one’s followers
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: userId
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /trips/{id}/invitation:
    post:
      operationId: acceptInvitation
      summary: Accept an invitation
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trip"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      operationId: declineInvitation
      summary: Decline an invitation
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No content
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
