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
  /absences/overview:
    get:
      operationId: getAbsenceOverview
      tags:
        - absence
        - register
        - class
      summary: Summarises the last 30 days of the caller's classes. Staff only.
      parameters:
        - name: classId
          in: query
          description: Counts only this class's marks.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The overview.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenceOverview'
        default:
          $ref: '#/components/responses/Failure'
  /absences/follow-ups:
    get:
      operationId: listAbsenceFollowUps
      tags:
        - absence
        - register
        - class
      summary: Lists the first three flagged learners of the overview. Staff only.
      responses:
        "200":
          description: The learners.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenceFollowUpList'
        default:
          $ref: '#/components/responses/Failure'
  /daily-registers/{date}:
    parameters:
      - $ref: '#/components/parameters/SessionDate'
    get:
      operationId: getDailyRegisters
      tags:
        - absence
        - register
        - class
      summary: Returns every session of a date, and its absences that no report covers. Admins only.
      responses:
        "200":
          description: The date's sessions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyRegisters'
        default:
          $ref: '#/components/responses/Failure'
  /attendance/{learnerId}:
    parameters:
      - $ref: '#/components/parameters/AttendanceLearnerId'
    get:
      operationId: getLearnerAttendance
      tags:
        - absence
        - register
        - class
      summary: Returns a learner's totals. A teacher's count only the classes that they teach.
      responses:
        "200":
          description: The totals.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LearnerAttendance'
        default:
          $ref: '#/components/responses/Failure'
  /attendance/{learnerId}/marks:
    parameters:
      - $ref: '#/components/parameters/AttendanceLearnerId'
    get:
      operationId: listAttendanceMarks
      tags:
        - absence
        - register
      summary: Lists a learner's marks, newest first, over at most 366 days.
      parameters:
        - $ref: '#/components/parameters/CalendarFromDate'
        - $ref: '#/components/parameters/CalendarToDate'
      responses:
        "200":
          description: The marks.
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
                      $ref: '#/components/schemas/AttendanceMark'
        default:
          $ref: '#/components/responses/Failure'
  /absence-reports:
    get:
      operationId: listAbsenceReports
      tags:
        - absence
      summary: Lists the reports in the caller's scope, newest first.
      parameters:
        - name: learnerId
          in: query
          schema:
            type: string
            format: uuid
        - name: isPending
          in: query
          schema:
            type: boolean
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          description: A page of reports.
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
                      $ref: '#/components/schemas/AbsenceReport'
                  nextCursor:
                    type: string
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createAbsenceReport
      tags:
        - absence
      summary: Files a report. A learner's is pending, and one that an admin records is approved.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAbsenceReport'
      responses:
        "201":
          description: The report.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenceReport'
        default:
          $ref: '#/components/responses/Failure'
  /absence-reports/{reportId}:
    parameters:
      - $ref: '#/components/parameters/AbsenceReportId'
    get:
      operationId: getAbsenceReport
      tags:
        - absence
        - register
        - class
      summary: Returns a report with the sessions that it covers.
      responses:
        "200":
          description: The report.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenceReportDetail'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: withdrawAbsenceReport
      tags:
        - absence
      summary: Deletes the caller's own pending report.
      responses:
        "204":
          description: The report is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /absence-reports/{reportId}/decision:
    parameters:
      - $ref: '#/components/parameters/AbsenceReportId'
    put:
      operationId: reviewAbsenceReport
      tags:
        - absence
      summary: Approves or rejects a report, replacing any earlier decision. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AbsenceDecision'
      responses:
        "204":
          description: The decision is stored.
        default:
          $ref: '#/components/responses/Failure'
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
  /calendar:
    get:
      operationId: getCalendar
      tags:
        - calendar
        - class
        - register
        - homework
      summary: Returns the caller's sessions, homework due dates and events, over at most 366 days.
      parameters:
        - $ref: '#/components/parameters/CalendarFromDate'
        - $ref: '#/components/parameters/CalendarToDate'
      responses:
        "200":
          description: The calendar.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Calendar'
        default:
          $ref: '#/components/responses/Failure'
  /events:
    post:
      operationId: createCalendarEvent
      tags:
        - calendar
      summary: Adds a masjid event. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCalendarEvent'
      responses:
        "201":
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarEvent'
        default:
          $ref: '#/components/responses/Failure'
  /events/{eventId}:
    parameters:
      - name: eventId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getCalendarEvent
      tags:
        - calendar
      summary: Returns a masjid event.
      responses:
        "200":
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarEvent'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateCalendarEvent
      tags:
        - calendar
      summary: Replaces an event. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CalendarEventInput'
      responses:
        "204":
          description: The event is stored.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteCalendarEvent
      tags:
        - calendar
      summary: Deletes an event. Admins only.
      responses:
        "204":
          description: The event is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /cancellations:
    get:
      operationId: listCancellations
      tags:
        - calendar
        - class
      summary: Lists the masjid's cancellations by last date, latest first. Admins only.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          description: A page of cancellations.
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
                      $ref: '#/components/schemas/Cancellation'
                  nextCursor:
                    type: string
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createCancellation
      tags:
        - calendar
      summary: Cancels one class or every class for at most 366 days. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCancellation'
      responses:
        "201":
          description: The cancellation.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Cancellation'
        default:
          $ref: '#/components/responses/Failure'
  /cancellations/{cancellationId}:
    parameters:
      - name: cancellationId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    delete:
      operationId: deleteCancellation
      tags:
        - calendar
      summary: Deletes a cancellation, which restores its sessions. Admins only.
      responses:
        "204":
          description: The cancellation is deleted.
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
    delete:
      operationId: deleteRegister
      tags:
        - register
      summary: Deletes a register with its marks and history. Admins only. Idempotent.
      responses:
        "204":
          description: The register is no longer taken.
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
    AttendanceLearnerId:
      name: learnerId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    AbsenceReportId:
      name: reportId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    CalendarFromDate:
      name: from
      in: query
      required: true
      schema:
        type: string
        format: date
    CalendarToDate:
      name: to
      in: query
      required: true
      description: Inclusive.
      schema:
        type: string
        format: date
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
    AttendanceLearner:
      type: object
      required:
        - id
        - displayName
        - guardianContact
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        guardianContact:
          type: string
    AbsenceOverview:
      type: object
      required:
        - fromDate
        - days
        - entries
      properties:
        fromDate:
          type: string
          format: date
          description: The first of the last 30 days.
        days:
          type: array
          description: The totals of each date with marks in the last five weeks.
          items:
            $ref: '#/components/schemas/AttendanceDay'
        entries:
          type: array
          description: Every learner with a place, by absences and then by name.
          items:
            $ref: '#/components/schemas/AbsenceOverviewEntry'
    AttendanceDay:
      type: object
      required:
        - date
        - counts
      properties:
        date:
          type: string
          format: date
        counts:
          $ref: '#/components/schemas/StatusCounts'
    AbsenceOverviewEntry:
      type: object
      required:
        - learner
        - classNames
        - counts
        - isFlagged
        - consecutiveAbsenceCount
        - recentStatuses
      properties:
        learner:
          $ref: '#/components/schemas/AttendanceLearner'
        classNames:
          type: array
          items:
            type: string
        counts:
          $ref: '#/components/schemas/StatusCounts'
        isFlagged:
          type: boolean
        consecutiveAbsenceCount:
          type: integer
          description: The absences since the last date with any other mark.
        recentStatuses:
          type: array
          description: The last eight marks, oldest first.
          items:
            $ref: '#/components/schemas/MarkStatus'
    AbsenceFollowUpList:
      type: object
      required:
        - items
        - flaggedCount
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AbsenceFollowUp'
        flaggedCount:
          type: integer
    AbsenceFollowUp:
      type: object
      required:
        - learner
        - absenceCount
      properties:
        learner:
          $ref: '#/components/schemas/AttendanceLearner'
        absenceCount:
          type: integer
    DailyRegisters:
      type: object
      required:
        - sessions
        - unexplainedAbsences
      properties:
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        unexplainedAbsences:
          type: array
          items:
            $ref: '#/components/schemas/UnexplainedAbsence'
    UnexplainedAbsence:
      type: object
      required:
        - learner
        - classNames
      properties:
        learner:
          $ref: '#/components/schemas/AttendanceLearner'
        classNames:
          type: array
          items:
            type: string
    LearnerAttendance:
      type: object
      required:
        - learner
        - classes
        - counts
        - recentAbsenceCount
        - isFlagged
      properties:
        learner:
          $ref: '#/components/schemas/AttendanceLearner'
        classes:
          type: array
          description: The caller's classes in which the learner has a place.
          items:
            $ref: '#/components/schemas/AttendanceClass'
        counts:
          $ref: '#/components/schemas/StatusCounts'
        recentAbsenceCount:
          type: integer
          description: The absences of the last 30 days.
        isFlagged:
          type: boolean
    AttendanceClass:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
    AttendanceMark:
      type: object
      required:
        - classId
        - className
        - date
        - status
      properties:
        classId:
          type: string
          format: uuid
        className:
          type: string
        date:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/MarkStatus'
        reportId:
          type: string
          format: uuid
        reportStatus:
          $ref: '#/components/schemas/ReportStatus'
    AbsenceReportKind:
      type: string
      description: An explanation ends today at the latest. A notice starts today at the earliest.
      enum:
        - explanation
        - notice
    NewAbsenceReport:
      type: object
      required:
        - id
        - learnerId
        - kind
        - fromDate
        - toDate
        - reason
      properties:
        id:
          type: string
          format: uuid
        learnerId:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
          description: Left out to cover every class.
        kind:
          $ref: '#/components/schemas/AbsenceReportKind'
        fromDate:
          type: string
          format: date
        toDate:
          type: string
          format: date
        reason:
          type: string
          maxLength: 2000
          pattern: \S
    AbsenceReport:
      type: object
      description: A teacher receives neither reason nor reviewerNote.
      required:
        - id
        - learnerId
        - learnerName
        - kind
        - fromDate
        - toDate
        - status
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        learnerId:
          type: string
          format: uuid
        learnerName:
          type: string
        classId:
          type: string
          format: uuid
        className:
          type: string
        kind:
          $ref: '#/components/schemas/AbsenceReportKind'
        fromDate:
          type: string
          format: date
        toDate:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/ReportStatus'
        reason:
          type: string
        reviewerNote:
          type: string
        createdAt:
          type: string
          format: date-time
    AbsenceReportDetail:
      type: object
      required:
        - report
        - sessions
      properties:
        report:
          $ref: '#/components/schemas/AbsenceReport'
        sessions:
          type: array
          description: The learner's sessions that the report covers, without cancelled ones.
          items:
            $ref: '#/components/schemas/AbsenceReportSession'
    AbsenceReportSession:
      type: object
      description: status is present once the learner has a mark.
      required:
        - classId
        - className
        - date
      properties:
        classId:
          type: string
          format: uuid
        className:
          type: string
        date:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/MarkStatus'
    AbsenceDecision:
      type: object
      required:
        - status
        - reviewerNote
      properties:
        status:
          type: string
          enum:
            - approved
            - rejected
        reviewerNote:
          type: string
          maxLength: 2000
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
    Calendar:
      type: object
      required:
        - sessions
        - homework
        - events
      properties:
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        homework:
          type: array
          items:
            $ref: '#/components/schemas/CalendarHomework'
        events:
          type: array
          items:
            $ref: '#/components/schemas/CalendarEvent'
    CalendarHomework:
      type: object
      required:
        - id
        - title
        - className
        - dueAt
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        className:
          type: string
        dueAt:
          type: string
          format: date-time
    CalendarEvent:
      type: object
      required:
        - id
        - title
        - details
        - startsAt
        - endsAt
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        details:
          type: string
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
    CalendarEventInput:
      type: object
      required:
        - title
        - details
        - startsAt
        - endsAt
      properties:
        title:
          $ref: '#/components/schemas/Name'
        details:
          $ref: '#/components/schemas/LongText'
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
    NewCalendarEvent:
      allOf:
        - $ref: '#/components/schemas/CalendarEventInput'
        - type: object
          required:
            - id
          properties:
            id:
              type: string
              format: uuid
    Cancellation:
      type: object
      required:
        - id
        - fromDate
        - toDate
        - reason
      properties:
        id:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
        className:
          type: string
        fromDate:
          type: string
          format: date
        toDate:
          type: string
          format: date
        reason:
          type: string
    NewCancellation:
      type: object
      required:
        - id
        - fromDate
        - toDate
        - reason
      properties:
        id:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
          description: Left out to cancel every class.
        fromDate:
          type: string
          format: date
        toDate:
          type: string
          format: date
        reason:
          $ref: '#/components/schemas/Name'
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
