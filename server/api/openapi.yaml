# Generated from base.yaml and features/ by generate.sh. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Hudur
  version: 1.0.0
  description: Dates and class times are in the masjid's time zone. A record outside the caller's scope is a 404, a forbidden action on a visible record is a 403, and invalid input is a 422. A person's name is empty once their data is erased.
security:
  - sessionToken: []
    membership: []
paths:
  /auth/login:
    post:
      operationId: signIn
      tags:
        - account
      summary: Exchanges an email and password for a session token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
      responses:
        "200":
          description: The new session token and its account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Authentication'
        default:
          $ref: '#/components/responses/Failure'
  /auth/logout:
    post:
      operationId: signOut
      tags:
        - account
      summary: Revokes the request's session token.
      security:
        - sessionToken: []
      responses:
        "204":
          description: The token is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /me:
    get:
      operationId: getAccount
      tags:
        - account
      summary: Returns the user and their active memberships.
      security:
        - sessionToken: []
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Failure'
  /classes:
    get:
      operationId: listClasses
      tags:
        - class
      summary: Lists the caller's classes by name, archived ones included.
      responses:
        "200":
          description: The classes.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClassList'
        default:
          $ref: '#/components/responses/Failure'
  /sessions:
    get:
      operationId: listSessions
      tags:
        - class
        - register
      summary: Lists the sessions of the caller's classes by start time, over at most 366 days.
      parameters:
        - name: from
          in: query
          description: Defaults to 30 days before today.
          schema:
            type: string
            format: date
        - name: to
          in: query
          description: Inclusive. Defaults to 60 days after today.
          schema:
            type: string
            format: date
      responses:
        "200":
          description: The sessions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionList'
        default:
          $ref: '#/components/responses/Failure'
  /notices:
    get:
      operationId: listNotices
      tags:
        - notice
        - class
      summary: Lists the notices that the caller may see, newest first.
      parameters:
        - name: classId
          in: query
          description: Selects one class's notices, without the masjid-wide ones.
          schema:
            type: string
            format: uuid
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          description: A page of notices.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoticePage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createNotice
      tags:
        - notice
      summary: Posts a notice to a class that the caller teaches or, for an admin, to the whole masjid.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewNotice'
      responses:
        "201":
          description: The notice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notice'
        default:
          $ref: '#/components/responses/Failure'
  /notices/{noticeId}:
    parameters:
      - name: noticeId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getNotice
      tags:
        - notice
        - class
      summary: Returns a notice with its whole text.
      responses:
        "200":
          description: The notice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notice'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateNotice
      tags:
        - notice
      summary: Replaces a notice's text, for its author or an admin. It sends no notification.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoticeText'
      responses:
        "200":
          description: The notice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notice'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteNotice
      tags:
        - notice
      summary: Deletes a notice, for its author or an admin.
      responses:
        "204":
          description: The notice is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /notifications/availability:
    get:
      operationId: getNotificationAvailability
      tags:
        - notification
      summary: Reports whether the operator has configured a push relay.
      security:
        - sessionToken: []
      responses:
        "200":
          description: The availability.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationAvailability'
        default:
          $ref: '#/components/responses/Failure'
  /notifications/device:
    put:
      operationId: registerDevice
      tags:
        - notification
      summary: Replaces the device of the request's session token, and takes the device token from any other user.
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRegistration'
      responses:
        "204":
          description: The device is registered until the session token is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}/sessions/{date}:
    parameters:
      - $ref: '#/components/parameters/ClassId'
      - $ref: '#/components/parameters/SessionDate'
    get:
      operationId: getRegister
      tags:
        - register
      summary: Returns the register of any date, taken or not.
      responses:
        "200":
          description: The register.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Register'
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}/sessions/{date}/marks:
    parameters:
      - $ref: '#/components/parameters/ClassId'
      - $ref: '#/components/parameters/SessionDate'
    put:
      operationId: saveMarks
      tags:
        - register
      summary: Merges marks into the register of today or a past date. Idempotent.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkUpload'
      responses:
        "200":
          description: The register after the merge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MergedRegister'
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}/sessions/{date}/history:
    parameters:
      - $ref: '#/components/parameters/ClassId'
      - $ref: '#/components/parameters/SessionDate'
    get:
      operationId: listMarkEvents
      tags:
        - register
      summary: Lists every explicit mark that the register received, newest first.
      responses:
        "200":
          description: The history.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/MarkEvent'
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}/snapshot:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    get:
      operationId: getClassSnapshot
      tags:
        - register
      summary: Returns what a phone needs to build the class's registers offline.
      responses:
        "200":
          description: The snapshot.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClassSnapshot'
        default:
          $ref: '#/components/responses/Failure'
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
    membership:
      type: apiKey
      in: header
      name: X-Membership-Id
      description: The membership that the request acts as. Optional when the user has exactly one.
  parameters:
    ClassId:
      name: classId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    PageCursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema:
        type: string
        maxLength: 200
    SessionDate:
      name: date
      in: path
      required: true
      schema:
        type: string
        format: date
  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
  schemas:
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A stable identifier that the app translates.
        message:
          type: string
          description: Technical English for developers.
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
          x-go-type-skip-optional-pointer: true
    FieldError:
      type: object
      required:
        - field
        - code
      properties:
        field:
          type: string
          description: A dotted path, such as marks.0.status.
        code:
          type: string
        limit:
          type: integer
          description: The bound that the value violates.
    Name:
      description: A name or title in a request.
      type: string
      maxLength: 200
      pattern: \S
    LongText:
      description: Instructions, a notice, an answer or feedback in a request.
      type: string
      maxLength: 20000
    Role:
      type: string
      enum:
        - admin
        - teacher
        - learner
    Language:
      type: string
      enum:
        - en
        - ar
        - ur
        - da
        - tr
        - fr
        - de
        - nl
        - sv
        - so
        - bs
    TimeOfDay:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
    MarkStatus:
      type: string
      enum:
        - present
        - absent
        - late
        - excused
    ReportStatus:
      type: string
      enum:
        - pending
        - approved
        - rejected
    Credentials:
      type: object
      required:
        - email
        - password
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 320
        password:
          type: string
          minLength: 1
          maxLength: 1000
    Authentication:
      type: object
      required:
        - token
        - account
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
    Account:
      type: object
      required:
        - id
        - email
        - displayName
        - uiLanguage
        - memberships
        - readAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        uiLanguage:
          $ref: '#/components/schemas/Language'
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        readAt:
          type: string
          format: date-time
          description: The server's time.
    Membership:
      type: object
      required:
        - id
        - role
        - displayName
        - masjidId
        - masjidName
        - timezone
        - isSuspended
      properties:
        id:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        displayName:
          type: string
        masjidId:
          type: string
          format: uuid
        masjidName:
          type: string
        timezone:
          type: string
          description: The masjid's IANA time zone.
        isSuspended:
          type: boolean
          description: Whether the provider has suspended the masjid.
    ClassList:
      type: object
      required:
        - items
        - readAt
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/SchoolClass'
        readAt:
          type: string
          format: date-time
    SchoolClass:
      type: object
      required:
        - id
        - name
        - room
        - weekdays
        - startTime
        - durationMin
        - learnerCount
        - teacherNames
        - isArchived
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        room:
          type: string
        weekdays:
          type: array
          description: ISO weekdays, from 1 for Monday.
          items:
            type: integer
        startTime:
          $ref: '#/components/schemas/TimeOfDay'
        durationMin:
          type: integer
        learnerCount:
          type: integer
        teacherNames:
          type: array
          items:
            type: string
        isArchived:
          type: boolean
    SessionList:
      type: object
      required:
        - items
        - readAt
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        readAt:
          type: string
          format: date-time
    Session:
      type: object
      required:
        - classId
        - className
        - room
        - date
        - startsAt
        - endsAt
      properties:
        classId:
          type: string
          format: uuid
        className:
          type: string
        room:
          type: string
        date:
          type: string
          format: date
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        cancellationReason:
          type: string
          description: Present when the session is cancelled. A session with a register is never cancelled.
        register:
          $ref: '#/components/schemas/RegisterSummary'
    RegisterSummary:
      type: object
      description: Present once the register is taken, for staff only.
      required:
        - takenAt
        - takenBy
        - counts
      properties:
        takenAt:
          type: string
          format: date-time
        takenBy:
          type: string
        counts:
          $ref: '#/components/schemas/StatusCounts'
    StatusCounts:
      type: object
      required:
        - present
        - absent
        - late
        - excused
      properties:
        present:
          type: integer
        absent:
          type: integer
        late:
          type: integer
        excused:
          type: integer
    LiveCredentials:
      type: object
      description: The app's first and only message on the websocket at /live.
      required:
        - token
        - membershipId
      properties:
        token:
          type: string
        membershipId:
          type: string
          format: uuid
    LiveMessage:
      type: object
      description: A message from the server on the websocket at /live.
      required:
        - changes
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/LiveChange'
    LiveChange:
      type: object
      required:
        - tag
      properties:
        tag:
          type: string
          description: The tag of the operations to refetch, or * for all of them.
        classId:
          type: string
          format: uuid
          x-go-type-skip-optional-pointer: true
          x-omitzero: true
    NoticeText:
      type: object
      required:
        - title
        - body
      properties:
        title:
          $ref: '#/components/schemas/Name'
        body:
          $ref: '#/components/schemas/LongText'
    NewNotice:
      type: object
      required:
        - id
        - title
        - body
      properties:
        id:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
          description: Absent for a notice to the whole masjid.
        title:
          $ref: '#/components/schemas/Name'
        body:
          $ref: '#/components/schemas/LongText'
    Notice:
      type: object
      required:
        - id
        - title
        - body
        - authorName
        - postedAt
        - canEdit
      properties:
        id:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
        className:
          type: string
          description: Absent for a notice to the whole masjid.
        title:
          type: string
        body:
          type: string
        authorName:
          type: string
        postedAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
        canEdit:
          type: boolean
          description: Whether the caller may update and delete it.
    NoticeSummary:
      type: object
      required:
        - id
        - title
        - excerpt
        - authorName
        - postedAt
      properties:
        id:
          type: string
          format: uuid
        className:
          type: string
          description: Absent for a notice to the whole masjid.
        title:
          type: string
        excerpt:
          type: string
          description: The first 300 characters of the body.
        authorName:
          type: string
        postedAt:
          type: string
          format: date-time
    NoticePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/NoticeSummary'
        nextCursor:
          type: string
    NotificationAvailability:
      type: object
      required:
        - isAvailable
      properties:
        isAvailable:
          type: boolean
    NotificationCategory:
      type: string
      enum:
        - reminders
        - homework
        - notices
        - quizzes
    DevicePlatform:
      type: string
      enum:
        - ios
        - android
    DeviceRegistration:
      type: object
      required:
        - token
        - platform
        - categories
      properties:
        token:
          type: string
          description: The operating system's device token.
          maxLength: 1000
          pattern: ^[!-~]+$
        platform:
          $ref: '#/components/schemas/DevicePlatform'
        categories:
          type: array
          maxItems: 4
          items:
            $ref: '#/components/schemas/NotificationCategory'
    NotificationData:
      type: object
      description: What the app receives when a notification is tapped.
      required:
        - category
        - membershipId
        - recordId
        - date
      properties:
        category:
          $ref: '#/components/schemas/NotificationCategory'
        membershipId:
          type: string
          format: uuid
        recordId:
          type: string
          format: uuid
          description: The class, homework, notice or quiz.
        date:
          type: string
          format: date
          description: The date of sending, which for a reminder is the session's.
    Register:
      type: object
      required:
        - registerTakenAt
        - takenBy
        - entries
        - readAt
      properties:
        registerTakenAt:
          type: string
          format: date-time
          nullable: true
        takenBy:
          type: string
          nullable: true
          description: The name of whoever saved it first.
        entries:
          type: array
          items:
            $ref: '#/components/schemas/RegisterEntry'
        readAt:
          type: string
          format: date-time
          description: The server's time, by which the phone orders responses that arrive out of order.
    RegisterEntry:
      type: object
      required:
        - learnerId
        - displayName
        - status
        - clientUpdatedAt
      properties:
        learnerId:
          type: string
          format: uuid
        displayName:
          type: string
        status:
          description: The default until the register is taken. Afterwards null for a learner with no mark.
          nullable: true
          allOf:
            - $ref: '#/components/schemas/MarkStatus'
        clientUpdatedAt:
          type: string
          format: date-time
          nullable: true
        reportStatus:
          $ref: '#/components/schemas/ReportStatus'
        flaggedAbsenceCount:
          $ref: '#/components/schemas/FlaggedAbsenceCount'
    FlaggedAbsenceCount:
      type: integer
      description: The learner's absences from this class in the last 30 days. Present only from 3 up.
    MergedRegister:
      allOf:
        - $ref: '#/components/schemas/Register'
        - type: object
          required:
            - skippedLearnerIds
            - supersededLearnerIds
          properties:
            skippedLearnerIds:
              type: array
              description: Learners of the upload who are not on the date's roster.
              items:
                type: string
                format: uuid
            supersededLearnerIds:
              type: array
              description: Learners whose explicit mark lost to a later one with another status.
              items:
                type: string
                format: uuid
    MarkUpload:
      type: object
      required:
        - deviceId
        - marks
      properties:
        deviceId:
          type: string
          minLength: 1
          maxLength: 200
        marks:
          type: array
          maxItems: 500
          items:
            $ref: '#/components/schemas/Mark'
    Mark:
      type: object
      required:
        - learnerId
        - status
        - clientUpdatedAt
      properties:
        learnerId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/MarkStatus'
        clientUpdatedAt:
          type: string
          format: date-time
          nullable: true
          description: The time of the last tap for an explicit mark, and null for a default mark.
    MarkEvent:
      type: object
      required:
        - learnerId
        - displayName
        - status
        - markedAt
        - markedBy
      properties:
        learnerId:
          type: string
          format: uuid
        displayName:
          type: string
        status:
          $ref: '#/components/schemas/MarkStatus'
        markedAt:
          type: string
          format: date-time
        markedBy:
          type: string
    ClassSnapshot:
      type: object
      required:
        - fromDate
        - learners
        - enrolments
        - reports
        - registers
        - readAt
      properties:
        fromDate:
          type: string
          format: date
          description: The first date that the snapshot covers.
        learners:
          type: array
          description: In register order.
          items:
            $ref: '#/components/schemas/SnapshotLearner'
        enrolments:
          type: array
          items:
            $ref: '#/components/schemas/SnapshotEnrolment'
        reports:
          type: array
          description: Where several cover a learner's date, the first applies.
          items:
            $ref: '#/components/schemas/SnapshotReport'
        registers:
          type: array
          items:
            $ref: '#/components/schemas/SnapshotRegister'
        readAt:
          type: string
          format: date-time
    SnapshotLearner:
      type: object
      required:
        - learnerId
        - displayName
      properties:
        learnerId:
          type: string
          format: uuid
        displayName:
          type: string
        flaggedAbsenceCount:
          $ref: '#/components/schemas/FlaggedAbsenceCount'
    SnapshotEnrolment:
      type: object
      required:
        - learnerId
        - startsOn
      properties:
        learnerId:
          type: string
          format: uuid
        startsOn:
          type: string
          format: date
        endsOn:
          type: string
          format: date
    SnapshotReport:
      type: object
      required:
        - learnerId
        - fromDate
        - toDate
        - status
      properties:
        learnerId:
          type: string
          format: uuid
        fromDate:
          type: string
          format: date
        toDate:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/ReportStatus'
    SnapshotRegister:
      type: object
      required:
        - date
        - registerTakenAt
        - takenBy
        - marks
      properties:
        date:
          type: string
          format: date
        registerTakenAt:
          type: string
          format: date-time
        takenBy:
          type: string
        marks:
          type: array
          items:
            $ref: '#/components/schemas/Mark'
