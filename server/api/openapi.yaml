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
  /classes/{classId}/quizzes:
    get:
      operationId: listClassQuizzes
      tags:
        - quiz
        - class
      summary: Lists a class's quizzes, newest first. A learner receives no draft.
      parameters:
        - $ref: '#/components/parameters/ClassId'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          description: One page of quizzes.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuizList'
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}/quizzes/{quizId}:
    put:
      operationId: saveQuiz
      tags:
        - quiz
      summary: Creates or replaces a quiz that is not released.
      description: After the first attempt, only the title, instructions, correctOptions and closesAt may change.
      parameters:
        - $ref: '#/components/parameters/ClassId'
        - $ref: '#/components/parameters/QuizId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuizInput'
      responses:
        "204":
          description: The quiz is saved.
        default:
          $ref: '#/components/responses/Failure'
  /quizzes:
    get:
      operationId: listCurrentQuizzes
      tags:
        - quiz
        - class
      summary: Lists the caller's quizzes that are scheduled or open, have attempts that await release, or were released in the last 7 days.
      responses:
        "200":
          description: The quizzes, newest first, in one page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuizList'
        default:
          $ref: '#/components/responses/Failure'
  /quizzes/{quizId}:
    parameters:
      - $ref: '#/components/parameters/QuizId'
    get:
      operationId: getQuiz
      tags:
        - quiz
        - class
      summary: Returns a quiz. A learner receives no question until it opens, and no correct option until release.
      responses:
        "200":
          description: The quiz.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quiz'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteQuiz
      tags:
        - quiz
      summary: Deletes a quiz with its attempts.
      responses:
        "204":
          description: The quiz is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /quizzes/{quizId}/close:
    post:
      operationId: closeQuiz
      tags:
        - quiz
      summary: Closes an open quiz now. A closed quiz keeps its closing time.
      parameters:
        - $ref: '#/components/parameters/QuizId'
      responses:
        "204":
          description: The quiz is closed.
        default:
          $ref: '#/components/responses/Failure'
  /quizzes/{quizId}/release:
    post:
      operationId: releaseQuiz
      tags:
        - quiz
      summary: Shows every learner their result, once no answer is unmarked. A retry changes nothing.
      parameters:
        - $ref: '#/components/parameters/QuizId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuizReleaseInput'
      responses:
        "204":
          description: The results are released.
        default:
          $ref: '#/components/responses/Failure'
  /quizzes/{quizId}/results:
    get:
      operationId: getQuizResults
      tags:
        - quiz
        - class
      summary: Returns the results so far by learner and by question, to staff.
      parameters:
        - $ref: '#/components/parameters/QuizId'
      responses:
        "200":
          description: The results.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuizResults'
        default:
          $ref: '#/components/responses/Failure'
  /quizzes/{quizId}/attempts:
    post:
      operationId: submitQuizAttempt
      tags:
        - quiz
      summary: Submits the learner's one attempt at an open quiz.
      description: A retry with the same id succeeds, also after the quiz closes, and keeps the first answers.
      parameters:
        - $ref: '#/components/parameters/QuizId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuizAttemptInput'
      responses:
        "204":
          description: The attempt is stored.
        default:
          $ref: '#/components/responses/Failure'
  /quizzes/{quizId}/attempts/{attemptId}:
    get:
      operationId: getQuizAttempt
      tags:
        - quiz
      summary: Returns an attempt to staff or to its learner, who receives no score until release.
      parameters:
        - $ref: '#/components/parameters/QuizId'
        - $ref: '#/components/parameters/QuizAttemptId'
      responses:
        "200":
          description: The attempt.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuizAttempt'
        default:
          $ref: '#/components/responses/Failure'
  /quizzes/{quizId}/questions/{questionId}/answers:
    get:
      operationId: listQuizTextAnswers
      tags:
        - quiz
      summary: Lists the answers to a free-text question that are not blank, oldest first, to staff.
      parameters:
        - $ref: '#/components/parameters/QuizId'
        - $ref: '#/components/parameters/QuizQuestionId'
      responses:
        "200":
          description: The answers.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuizTextAnswerList'
        default:
          $ref: '#/components/responses/Failure'
  /quizzes/{quizId}/questions/{questionId}/answers/{attemptId}/score:
    put:
      operationId: markQuizAnswer
      tags:
        - quiz
      summary: Sets the score of a free-text answer, until release.
      parameters:
        - $ref: '#/components/parameters/QuizId'
        - $ref: '#/components/parameters/QuizQuestionId'
        - $ref: '#/components/parameters/QuizAttemptId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuizScoreInput'
      responses:
        "204":
          description: The score is saved.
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
    QuizId:
      name: quizId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    QuizQuestionId:
      name: questionId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    QuizAttemptId:
      name: attemptId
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
    QuizStatus:
      type: string
      enum:
        - draft
        - scheduled
        - open
        - closed
        - released
    QuizQuestionType:
      type: string
      enum:
        - single
        - multi
        - free
    QuizOptionIndexes:
      description: A set of indexes into a question's options.
      type: array
      maxItems: 10
      uniqueItems: true
      items:
        type: integer
        minimum: 0
    QuizSchedule:
      description: A quiz is open from opensAt, inclusive, until closesAt, exclusive. A draft has no schedule.
      type: object
      required:
        - opensAt
        - closesAt
      properties:
        opensAt:
          type: string
          format: date-time
        closesAt:
          type: string
          format: date-time
    QuizInput:
      type: object
      required:
        - title
        - instructions
        - questions
      properties:
        title:
          $ref: '#/components/schemas/Name'
        instructions:
          $ref: '#/components/schemas/LongText'
        schedule:
          $ref: '#/components/schemas/QuizSchedule'
        questions:
          type: array
          minItems: 1
          maxItems: 100
          items:
            $ref: '#/components/schemas/QuizQuestionInput'
    QuizQuestionInput:
      description: Only a draft's question may be incomplete. A free-text question has no options.
      type: object
      required:
        - type
        - prompt
        - options
        - correctOptions
        - points
      properties:
        type:
          $ref: '#/components/schemas/QuizQuestionType'
        prompt:
          type: string
          maxLength: 2000
        options:
          type: array
          maxItems: 10
          items:
            type: string
            maxLength: 200
        correctOptions:
          $ref: '#/components/schemas/QuizOptionIndexes'
        points:
          type: integer
          minimum: 1
          maximum: 100
    QuizList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/QuizSummary'
        nextCursor:
          type: string
    QuizSummary:
      type: object
      required:
        - id
        - classId
        - className
        - title
        - status
        - questionCount
        - totalPoints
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
        status:
          $ref: '#/components/schemas/QuizStatus'
        schedule:
          $ref: '#/components/schemas/QuizSchedule'
        questionCount:
          type: integer
        totalPoints:
          type: integer
        progress:
          $ref: '#/components/schemas/QuizProgress'
        ownAttempt:
          $ref: '#/components/schemas/QuizOwnAttempt'
    QuizProgress:
      description: Present for staff only.
      type: object
      required:
        - attemptCount
        - missingCount
        - unmarkedCount
      properties:
        attemptCount:
          type: integer
        missingCount:
          type: integer
          description: The learners who are enrolled on the closing date and have no attempt.
        unmarkedCount:
          type: integer
    QuizOwnAttempt:
      description: Present for a learner who has submitted.
      type: object
      required:
        - id
        - submittedAt
      properties:
        id:
          type: string
          format: uuid
        submittedAt:
          type: string
          format: date-time
        score:
          type: integer
          description: Present after release.
    Quiz:
      type: object
      required:
        - summary
        - instructions
        - questions
      properties:
        summary:
          $ref: '#/components/schemas/QuizSummary'
        instructions:
          type: string
        questions:
          type: array
          items:
            $ref: '#/components/schemas/QuizQuestion'
    QuizQuestion:
      type: object
      required:
        - id
        - type
        - prompt
        - options
        - points
      properties:
        id:
          type: string
          format: uuid
          description: Changes when the type, prompt or options change.
        type:
          $ref: '#/components/schemas/QuizQuestionType'
        prompt:
          type: string
        options:
          type: array
          items:
            type: string
        correctOptions:
          $ref: '#/components/schemas/QuizOptionIndexes'
        points:
          type: integer
    QuizAttemptInput:
      type: object
      required:
        - id
        - answers
      properties:
        id:
          type: string
          format: uuid
        answers:
          description: One for each question, blank ones included.
          type: array
          maxItems: 100
          items:
            $ref: '#/components/schemas/QuizAnswerInput'
    QuizAnswerInput:
      type: object
      required:
        - questionId
        - selectedOptions
        - text
      properties:
        questionId:
          type: string
          format: uuid
        selectedOptions:
          $ref: '#/components/schemas/QuizOptionIndexes'
        text:
          $ref: '#/components/schemas/LongText'
    QuizAttempt:
      type: object
      required:
        - displayName
        - submittedAt
        - answers
      properties:
        displayName:
          type: string
        submittedAt:
          type: string
          format: date-time
        scores:
          $ref: '#/components/schemas/QuizAttemptScores'
        answers:
          type: array
          items:
            $ref: '#/components/schemas/QuizAnswer'
    QuizAttemptScores:
      description: The attempt's total is their sum.
      type: object
      required:
        - autoScore
        - manualScore
      properties:
        autoScore:
          type: integer
        manualScore:
          type: integer
    QuizAnswer:
      type: object
      required:
        - questionId
        - selectedOptions
        - text
      properties:
        questionId:
          type: string
          format: uuid
        selectedOptions:
          $ref: '#/components/schemas/QuizOptionIndexes'
        text:
          type: string
        score:
          type: integer
          description: Absent while unmarked or hidden.
    QuizTextAnswerList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/QuizTextAnswer'
    QuizTextAnswer:
      type: object
      required:
        - attemptId
        - displayName
        - text
      properties:
        attemptId:
          type: string
          format: uuid
        displayName:
          type: string
        text:
          type: string
        score:
          type: integer
          description: Absent while unmarked.
    QuizScoreInput:
      type: object
      required:
        - score
      properties:
        score:
          type: integer
          minimum: 0
    QuizReleaseInput:
      type: object
      required:
        - closeIfOpen
      properties:
        closeIfOpen:
          type: boolean
          description: If false, the release of an open quiz is refused.
    QuizResults:
      type: object
      required:
        - attempts
        - missingLearners
        - questions
      properties:
        attempts:
          type: array
          items:
            $ref: '#/components/schemas/QuizAttemptResult'
        missingLearners:
          type: array
          items:
            $ref: '#/components/schemas/QuizMissingLearner'
        questions:
          type: array
          items:
            $ref: '#/components/schemas/QuizQuestionResult'
    QuizAttemptResult:
      type: object
      required:
        - id
        - displayName
        - submittedAt
        - score
        - unmarkedCount
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        submittedAt:
          type: string
          format: date-time
        score:
          type: integer
        unmarkedCount:
          type: integer
    QuizMissingLearner:
      type: object
      required:
        - id
        - displayName
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
    QuizQuestionResult:
      type: object
      required:
        - questionId
        - scoreSum
        - scoredCount
        - unmarkedCount
        - optionCounts
      properties:
        questionId:
          type: string
          format: uuid
        scoreSum:
          type: integer
        scoredCount:
          type: integer
        unmarkedCount:
          type: integer
        optionCounts:
          description: How many learners selected each option.
          type: array
          items:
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
