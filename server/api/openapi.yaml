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
  /exports/{kind}:
    get:
      operationId: exportRecords
      tags:
        - export
      summary: Returns the masjid's records as UTF-8 CSV with a BOM, for admins.
      x-allows-suspended: true
      parameters:
        - name: kind
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/ExportKind'
        - name: from
          in: query
          description: The first date of attendance. Defaults to the earliest.
          schema:
            type: string
            format: date
        - name: to
          in: query
          description: The last date of attendance. Defaults to the latest.
          schema:
            type: string
            format: date
        - name: language
          in: query
          description: The language of the name that replaces an erased learner's. Defaults to English.
          schema:
            $ref: '#/components/schemas/Language'
      responses:
        "200":
          description: The complete file, with a Content-Length.
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /imports/file:
    post:
      operationId: readImportFile
      tags:
        - importer
      summary: Reads a CSV or .xlsx file of at most 5 MB into sheets. It stores nothing.
      x-max-body-bytes: 5300000
      x-timeout-seconds: 300
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "200":
          $ref: '#/components/responses/ImportSheets'
        default:
          $ref: '#/components/responses/Failure'
  /imports/text:
    post:
      operationId: readImportText
      tags:
        - importer
      summary: Reads pasted rows into one sheet. It stores nothing.
      x-max-body-bytes: 5300000
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - text
              properties:
                text:
                  type: string
      responses:
        "200":
          $ref: '#/components/responses/ImportSheets'
        default:
          $ref: '#/components/responses/Failure'
  /imports/preview:
    post:
      operationId: previewImport
      tags:
        - importer
      summary: Returns what confirming a draft would do. It stores nothing.
      x-max-body-bytes: 5300000
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportDraft'
      responses:
        "200":
          description: The preview.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
        default:
          $ref: '#/components/responses/Failure'
  /imports:
    post:
      operationId: confirmImport
      tags:
        - importer
      summary: Stores a draft's classes, learners and enrolments in one transaction. A retry adds nothing.
      x-max-body-bytes: 5300000
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportDraft'
      responses:
        "200":
          description: What the import stored.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportSummary'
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
    ImportSheets:
      description: The visible sheets that have rows, each with its detected layout.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ImportSheetList'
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
    ExportKind:
      type: string
      enum:
        - attendance
        - learners
        - enrolments
    ImportSheetList:
      type: object
      required:
        - sheets
      properties:
        sheets:
          type: array
          items:
            $ref: '#/components/schemas/ImportSheet'
    ImportSheet:
      type: object
      description: A table without its empty rows and columns.
      required:
        - name
        - isSkipped
        - rowNumbers
        - hiddenRowNumbers
        - columns
        - firstRowIndex
        - className
        - fillsClassDown
      properties:
        name:
          type: string
          description: Empty unless the source is a workbook.
        isSkipped:
          type: boolean
        rowNumbers:
          type: array
          description: The number of each row in the source, ascending.
          items:
            type: integer
        hiddenRowNumbers:
          type: array
          description: Ascending.
          items:
            type: integer
        columns:
          type: array
          description: A draft may omit the ignored ones.
          maxItems: 100
          items:
            $ref: '#/components/schemas/ImportColumn'
        firstRowIndex:
          type: integer
          minimum: 0
          description: The index of the first learner. Earlier rows are titles and headings.
        className:
          type: string
          description: The class of every row if no column is a class.
        fillsClassDown:
          type: boolean
          description: Whether an empty class cell repeats the one above.
    ImportColumn:
      type: object
      required:
        - field
        - cells
      properties:
        field:
          $ref: '#/components/schemas/ImportField'
        cells:
          type: array
          description: One for each of rowNumbers.
          items:
            type: string
    ImportField:
      type: string
      enum:
        - name
        - firstName
        - lastName
        - class
        - contact
        - ignored
    ImportDraft:
      type: object
      required:
        - id
        - sheets
      properties:
        id:
          type: string
          format: uuid
          description: The ids of the new records derive from it.
        sheets:
          type: array
          maxItems: 100
          items:
            $ref: '#/components/schemas/ImportSheet'
        classDecisions:
          type: object
          description: By the key of an ImportClass.
          additionalProperties:
            $ref: '#/components/schemas/ImportClassDecision'
          x-go-type-skip-optional-pointer: true
        rowDecisions:
          type: object
          description: By the key of an ImportRow.
          additionalProperties:
            $ref: '#/components/schemas/ImportRowDecision'
          x-go-type-skip-optional-pointer: true
        duplicatePolicy:
          $ref: '#/components/schemas/ImportDuplicatePolicy'
        schedule:
          $ref: '#/components/schemas/ImportSchedule'
    ImportDuplicatePolicy:
      type: string
      description: Decides the likely duplicates that have no decision of their own, and defaults to ask. Under merge, a row whose contact differs is still a new learner.
      enum:
        - ask
        - merge
        - add
      x-go-type-skip-optional-pointer: true
    ImportClassDecision:
      type: object
      required:
        - action
      properties:
        action:
          type: string
          enum:
            - create
            - map
            - none
            - skip
        classId:
          type: string
          format: uuid
          description: Required by map.
    ImportRowDecision:
      type: object
      required:
        - action
      properties:
        action:
          type: string
          enum:
            - add
            - merge
            - skip
        learnerId:
          type: string
          format: uuid
          description: A merge leaves the row undecided unless this is one of its candidates.
    ImportSchedule:
      type: object
      description: The schedule of every new class. Confirming requires it if there is one.
      required:
        - weekdays
        - startTime
        - durationMin
      properties:
        weekdays:
          type: array
          minItems: 1
          uniqueItems: true
          items:
            type: integer
            minimum: 1
            maximum: 7
        startTime:
          $ref: '#/components/schemas/TimeOfDay'
        durationMin:
          type: integer
          minimum: 1
          maximum: 1440
    ImportPreview:
      type: object
      required:
        - classes
        - rows
        - summary
      properties:
        classes:
          type: array
          items:
            $ref: '#/components/schemas/ImportClass'
        rows:
          type: array
          description: Without the rows of a skipped sheet or class.
          items:
            $ref: '#/components/schemas/ImportRow'
        summary:
          $ref: '#/components/schemas/ImportSummary'
    ImportClass:
      type: object
      description: All spellings of one class in the source. The rows with no class have an empty name.
      required:
        - key
        - name
        - rowCount
        - canCreate
        - decision
      properties:
        key:
          type: string
        name:
          type: string
        rowCount:
          type: integer
        canCreate:
          type: boolean
        decision:
          $ref: '#/components/schemas/ImportClassDecision'
    ImportRow:
      type: object
      required:
        - key
        - position
        - name
        - classNames
        - guardianContact
        - outcome
      properties:
        key:
          type: string
        position:
          $ref: '#/components/schemas/ImportPosition'
        name:
          type: string
          description: Empty if the row cannot be imported.
        classNames:
          type: array
          items:
            type: string
        guardianContact:
          type: string
        outcome:
          $ref: '#/components/schemas/ImportOutcome'
        problems:
          type: array
          items:
            $ref: '#/components/schemas/ImportProblem'
          x-go-type-skip-optional-pointer: true
        candidates:
          type: array
          description: Up to five learners of the same name.
          items:
            $ref: '#/components/schemas/ImportCandidate'
          x-go-type-skip-optional-pointer: true
        matchId:
          type: string
          format: uuid
          description: The candidate of a merged or existing row.
    ImportPosition:
      type: object
      required:
        - sheetName
        - rowNumber
      properties:
        sheetName:
          type: string
          description: Empty if the draft has one sheet.
        rowNumber:
          type: integer
    ImportOutcome:
      type: string
      enum:
        - added
        - merged
        - existing
        - skipped
        - undecided
    ImportProblem:
      type: string
      enum:
        - missingName
        - unreadableName
        - notALearner
        - unreadableClass
        - unreadableContact
        - hiddenRow
    ImportCandidate:
      type: object
      description: A learner of the masjid, or, with a position, one that an earlier row adds.
      required:
        - learnerId
        - classNames
        - guardianContact
      properties:
        learnerId:
          type: string
          format: uuid
        classNames:
          type: array
          items:
            type: string
        guardianContact:
          type: string
        position:
          $ref: '#/components/schemas/ImportPosition'
    ImportSummary:
      type: object
      required:
        - newLearnerCount
        - newEnrolmentCount
        - newClassCount
        - duplicateRowCount
        - skippedRowCount
        - undecidedRowCount
      properties:
        newLearnerCount:
          type: integer
        newEnrolmentCount:
          type: integer
        newClassCount:
          type: integer
        duplicateRowCount:
          type: integer
          description: The merged and existing rows.
        skippedRowCount:
          type: integer
        undecidedRowCount:
          type: integer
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
