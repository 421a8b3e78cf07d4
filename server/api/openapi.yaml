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
  /photos:
    post:
      operationId: uploadPhoto
      tags:
        - file
      summary: Stores a JPEG or PNG of at most 2 MB and 2000 px, as an upright JPEG with no metadata.
      x-max-body-bytes: 2105344 # 2 MB, and 8 KB for the multipart headers
      x-timeout-seconds: 600
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUpload'
      responses:
        "201":
          description: The file. It is deleted after a day unless its uploader attaches it to a record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredFile'
        default:
          $ref: '#/components/responses/Failure'
  /files:
    post:
      operationId: uploadFile
      tags:
        - file
      summary: Stores a staff member's file of at most 25 MB. An image follows the rules of uploadPhoto.
      x-max-body-bytes: 26222592 # 25 MB, and 8 KB for the multipart headers
      x-timeout-seconds: 600
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUpload'
      responses:
        "201":
          description: The file. It is deleted after a day unless its uploader attaches it to a record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredFile'
        default:
          $ref: '#/components/responses/Failure'
  /files/{key}:
    parameters:
      - name: key
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getFileUrl
      tags:
        - file
      summary: Signs a URL for a caller who may see the submission or resource that holds the file.
      responses:
        "200":
          description: A URL that works for 15 minutes with no session token.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignedFileUrl'
        default:
          $ref: '#/components/responses/Failure'
  /homework:
    get:
      operationId: listHomework
      tags:
        - homework
        - class
      summary: Lists all open homework, soonest first, and then pages of past homework, latest first.
      parameters:
        - name: classId
          in: query
          description: Defaults to every class in the caller's scope.
          schema:
            type: string
            format: uuid
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeworkList'
        default:
          $ref: '#/components/responses/Failure'
  /due-homework:
    get:
      operationId: listDueHomework
      tags:
        - homework
        - class
      summary: Lists the few items that most need the caller's attention.
      responses:
        "200":
          description: For staff, what is open or has work to mark. For a learner, what is open, recently missed or recently returned.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeworkList'
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}/homework:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    post:
      operationId: createHomework
      tags:
        - homework
      summary: Sets homework. Idempotent by id.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewHomework'
      responses:
        "201":
          description: The homework.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Homework'
        default:
          $ref: '#/components/responses/Failure'
  /homework/{homeworkId}:
    parameters:
      - $ref: '#/components/parameters/HomeworkId'
    get:
      operationId: getHomework
      tags:
        - homework
        - class
      summary: Returns homework, with the caller's own submission.
      responses:
        "200":
          description: The homework.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Homework'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateHomework
      tags:
        - homework
      summary: Edits homework. Late flags follow the new due time.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HomeworkUpdate'
      responses:
        "204":
          description: Saved.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteHomework
      tags:
        - homework
      summary: Deletes homework with its submissions.
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Failure'
  /homework/{homeworkId}/submission:
    parameters:
      - $ref: '#/components/parameters/HomeworkId'
    put:
      operationId: submitHomework
      tags:
        - homework
      summary: Creates or replaces the calling learner's submission, until it is returned. The same content again changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmissionContent'
      responses:
        "200":
          description: The submission.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Submission'
        default:
          $ref: '#/components/responses/Failure'
  /homework/{homeworkId}/learners:
    parameters:
      - $ref: '#/components/parameters/HomeworkId'
    get:
      operationId: listHomeworkEntries
      tags:
        - homework
        - class
      summary: Lists the whole class by name, with the state of each learner's work.
      responses:
        "200":
          description: The entries.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeworkEntryList'
        default:
          $ref: '#/components/responses/Failure'
  /homework/{homeworkId}/learners/{learnerId}/result:
    parameters:
      - $ref: '#/components/parameters/HomeworkId'
      - name: learnerId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    put:
      operationId: returnSubmission
      tags:
        - homework
      summary: Returns a submission, corrects a returned one, or marks work that was done outside the app.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmissionResult'
      responses:
        "200":
          description: The submission.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Submission'
        default:
          $ref: '#/components/responses/Failure'
  /submissions/{submissionId}:
    parameters:
      - name: submissionId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getSubmission
      tags:
        - homework
      summary: Returns a submission to its learner or to the class's staff.
      responses:
        "200":
          description: The submission.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Submission'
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
  /classes/{classId}/resources:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    get:
      operationId: listResources
      tags:
        - resource
      summary: Lists a class's resources by topic and title. A class holds at most 500.
      responses:
        "200":
          description: The resources.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResourceList'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createResource
      tags:
        - resource
      summary: Adds a file or a link. Idempotent by id.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewResource'
      responses:
        "201":
          description: The resource.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResourceHistory'
        default:
          $ref: '#/components/responses/Failure'
  /resources/{resourceId}:
    parameters:
      - $ref: '#/components/parameters/ResourceId'
    get:
      operationId: getResource
      tags:
        - resource
      summary: Returns a resource with its earlier versions.
      responses:
        "200":
          description: The resource.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResourceHistory'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateResource
      tags:
        - resource
      summary: Renames a resource or moves it to another topic.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResourceUpdate'
      responses:
        "204":
          description: Saved.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteResource
      tags:
        - resource
      summary: Deletes a resource with all its versions.
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Failure'
  /resources/{resourceId}/versions:
    parameters:
      - $ref: '#/components/parameters/ResourceId'
    post:
      operationId: createResourceVersion
      tags:
        - resource
      summary: Adds the next version. Idempotent by id.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewResourceVersion'
      responses:
        "201":
          description: The resource.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResourceHistory'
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
    HomeworkId:
      name: homeworkId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    SessionDate:
      name: date
      in: path
      required: true
      schema:
        type: string
        format: date
    ResourceId:
      name: resourceId
      in: path
      required: true
      schema:
        type: string
        format: uuid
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
    MediaUpload:
      type: object
      required:
        - file
      properties:
        file:
          type: string
          format: binary
    StoredFile:
      type: object
      required:
        - key
        - name
        - mime
        - sizeBytes
      properties:
        key:
          type: string
          format: uuid
        name:
          type: string
        mime:
          type: string
          description: Detected from the file's bytes.
        sizeBytes:
          type: integer
    SignedFileUrl:
      type: object
      required:
        - url
      properties:
        url:
          type: string
    NewHomework:
      type: object
      required:
        - id
        - title
        - instructions
        - dueAt
        - allowPhoto
      properties:
        id:
          type: string
          format: uuid
        title:
          $ref: '#/components/schemas/Name'
        instructions:
          $ref: '#/components/schemas/LongText'
        dueAt:
          type: string
          format: date-time
        allowPhoto:
          type: boolean
    HomeworkUpdate:
      type: object
      required:
        - title
        - instructions
        - dueAt
        - allowPhoto
      properties:
        title:
          $ref: '#/components/schemas/Name'
        instructions:
          $ref: '#/components/schemas/LongText'
        dueAt:
          type: string
          format: date-time
        allowPhoto:
          type: boolean
    Homework:
      type: object
      description: Staff receive progress. A learner receives their own entry, unless they joined after it was due, and from getHomework also their own submission.
      required:
        - id
        - classId
        - className
        - title
        - instructions
        - dueAt
        - allowPhoto
      properties:
        id:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
        className:
          type: string
        title:
          type: string
        instructions:
          type: string
        dueAt:
          type: string
          format: date-time
        allowPhoto:
          type: boolean
        progress:
          $ref: '#/components/schemas/HomeworkProgress'
        entry:
          $ref: '#/components/schemas/HomeworkEntry'
        submission:
          $ref: '#/components/schemas/Submission'
    HomeworkList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Homework'
        nextCursor:
          type: string
    HomeworkProgress:
      type: object
      required:
        - learnerCount
        - submissionCount
        - unmarkedCount
        - lateCount
      properties:
        learnerCount:
          type: integer
        submissionCount:
          type: integer
        unmarkedCount:
          type: integer
        lateCount:
          type: integer
    SubmissionStatus:
      type: string
      enum:
        - submitted
        - returned
    HomeworkEntry:
      type: object
      description: The state of one learner's work. With no submission it has no submissionId or status.
      required:
        - learnerId
        - displayName
        - late
        - hasFeedback
      properties:
        learnerId:
          type: string
          format: uuid
        displayName:
          type: string
        submissionId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/SubmissionStatus'
        submittedAt:
          type: string
          format: date-time
        late:
          type: boolean
        mark:
          type: integer
        hasFeedback:
          type: boolean
    HomeworkEntryList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/HomeworkEntry'
    Submission:
      type: object
      required:
        - id
        - status
        - revision
        - text
        - photoKeys
        - late
        - feedback
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/SubmissionStatus'
        revision:
          type: integer
          description: Increases with each change by the learner.
        text:
          type: string
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
        submittedAt:
          type: string
          format: date-time
          description: Absent for work that was done outside the app.
        late:
          type: boolean
        mark:
          type: integer
        feedback:
          type: string
    SubmissionContent:
      type: object
      description: It needs text or a photo.
      required:
        - text
        - photoKeys
      properties:
        text:
          $ref: '#/components/schemas/LongText'
        photoKeys:
          type: array
          maxItems: 5
          uniqueItems: true
          items:
            type: string
            format: uuid
    SubmissionResult:
      type: object
      description: It needs a mark or feedback.
      required:
        - revision
        - feedback
      properties:
        revision:
          type: integer
          minimum: 0
          maximum: 2147483647
          description: The revision that the teacher read, or 0 if there was no submission.
        mark:
          type: integer
          minimum: 0
          maximum: 100
        feedback:
          $ref: '#/components/schemas/LongText'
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
    ResourceKind:
      type: string
      enum:
        - file
        - link
    ResourceTopic:
      description: A topic in a request. Empty for none.
      type: string
      maxLength: 200
    ResourceUrl:
      description: A link in a request.
      type: string
      maxLength: 2000
      pattern: ^https?://\S+$
    NewResource:
      type: object
      description: It has either fileKey or url.
      required:
        - id
        - title
        - topic
      properties:
        id:
          type: string
          format: uuid
        title:
          $ref: '#/components/schemas/Name'
        topic:
          $ref: '#/components/schemas/ResourceTopic'
        fileKey:
          type: string
          format: uuid
        url:
          $ref: '#/components/schemas/ResourceUrl'
    NewResourceVersion:
      type: object
      description: It has fileKey for a file, and url for a link.
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
        fileKey:
          type: string
          format: uuid
        url:
          $ref: '#/components/schemas/ResourceUrl'
    ResourceUpdate:
      type: object
      required:
        - title
        - topic
      properties:
        title:
          $ref: '#/components/schemas/Name'
        topic:
          $ref: '#/components/schemas/ResourceTopic'
    Resource:
      type: object
      required:
        - id
        - classId
        - topic
        - title
        - kind
        - current
      properties:
        id:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
        topic:
          type: string
        title:
          type: string
        kind:
          $ref: '#/components/schemas/ResourceKind'
        current:
          $ref: '#/components/schemas/ResourceVersion'
    ResourceVersion:
      type: object
      description: It has either file or url.
      required:
        - version
        - uploadedAt
      properties:
        version:
          type: integer
        uploadedAt:
          type: string
          format: date-time
        file:
          $ref: '#/components/schemas/StoredFile'
        url:
          type: string
    ResourceList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Resource'
    ResourceHistory:
      type: object
      required:
        - resource
        - earlierVersions
      properties:
        resource:
          $ref: '#/components/schemas/Resource'
        earlierVersions:
          type: array
          description: Newest first.
          items:
            $ref: '#/components/schemas/ResourceVersion'
