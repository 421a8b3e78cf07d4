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
    patch:
      operationId: updateAccount
      tags:
        - account
      summary: Changes the user's name or language. The name also replaces that of their staff memberships.
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountChange'
      responses:
        "200":
          description: The changed account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Failure'
  /me/password:
    put:
      operationId: changePassword
      tags:
        - account
      summary: Changes the password and revokes the user's other session tokens.
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
      responses:
        "204":
          description: The password is changed.
        default:
          $ref: '#/components/responses/Failure'
  /me/password-check:
    post:
      operationId: verifyPassword
      tags:
        - account
      summary: Checks the user's password, on a phone that has no device authentication.
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmation'
      responses:
        "204":
          description: The password is correct.
        default:
          $ref: '#/components/responses/Failure'
  /me/deletion:
    post:
      operationId: deleteAccount
      tags:
        - account
      summary: Deletes the user and erases each of their memberships.
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmation'
      responses:
        "204":
          description: The account is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /me/join:
    post:
      operationId: joinWithSession
      tags:
        - account
      summary: Redeems an invite or a join link for the signed-in user.
      security:
        - sessionToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinRequest'
      responses:
        "200":
          description: The account with the joined membership.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinResult'
        default:
          $ref: '#/components/responses/Failure'
  /auth/join:
    post:
      operationId: joinWithCredentials
      tags:
        - account
      summary: Redeems an invite or a join link, and signs in. A new email gets a login, and a known one needs its password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinCredentials'
      responses:
        "200":
          description: A new session token and the joined membership.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinAuthentication'
        default:
          $ref: '#/components/responses/Failure'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags:
        - account
      summary: Mails a reset link if the email has a login. The response is the same if it has none.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
      responses:
        "204":
          description: The request is accepted.
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: resetPassword
      tags:
        - account
      summary: Redeems a reset link, revokes every session token of its user, and signs in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordReset'
      responses:
        "200":
          description: The new session token and its account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Authentication'
        default:
          $ref: '#/components/responses/Failure'
  /auth/links/{code}:
    get:
      operationId: getAppLink
      tags:
        - link
      summary: Describes an invite, join link or reset link without redeeming it. One that is expired, used or revoked is a 410.
      security: []
      parameters:
        - name: code
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/AppLinkCode'
      responses:
        "200":
          description: What the link is for.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppLink'
        default:
          $ref: '#/components/responses/Failure'
  /join-enrolments:
    get:
      operationId: listJoinEnrolments
      tags:
        - account
        - class
      summary: Lists the enrolments that the caller asked for, until their answers are dismissed.
      responses:
        "200":
          description: The enrolments, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinEnrolmentList'
        default:
          $ref: '#/components/responses/Failure'
  /join-enrolments/{enrolmentId}:
    delete:
      operationId: dismissJoinEnrolment
      tags:
        - account
      summary: Removes an approved or declined enrolment from listJoinEnrolments.
      parameters:
        - name: enrolmentId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The answer is dismissed.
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
        - quiz
      summary: Returns the caller's sessions, homework due dates, quiz closing times and events, over at most 366 days.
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
    post:
      operationId: createClass
      tags:
        - class
      summary: Creates a class. A repeated id replaces its settings.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClassCreation'
      responses:
        "204":
          description: The class exists.
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    put:
      operationId: updateClass
      tags:
        - class
      summary: Replaces a class's name, room and teachers, and sets its schedule from a date.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClassInput'
      responses:
        "204":
          description: The class is updated.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteClass
      tags:
        - class
      summary: Deletes a class that has no learners and no records.
      responses:
        "204":
          description: The class is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}/settings:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    get:
      operationId: getClassSettings
      tags:
        - class
      summary: Returns what an admin can edit in a class.
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClassSettings'
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}/archive:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    put:
      operationId: archiveClass
      tags:
        - class
      summary: Ends a class's sessions from today, and keeps its records and enrolments.
      responses:
        "204":
          description: The class is archived.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: restoreClass
      tags:
        - class
      summary: Resumes an archived class's sessions from today.
      responses:
        "204":
          description: The class is active.
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}/schedules/{validFrom}:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    delete:
      operationId: deleteClassSchedule
      tags:
        - class
      summary: Deletes a schedule that starts after today, unless it is the class's only one.
      parameters:
        - name: validFrom
          in: path
          required: true
          schema:
            type: string
            format: date
      responses:
        "204":
          description: The schedule is deleted.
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
  /invites:
    get:
      operationId: listInvites
      tags:
        - invite
        - member
      summary: Lists the invites that are neither used nor revoked, newest first.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          description: One page of invites.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createInvite
      tags:
        - invite
      summary: Adds a person with the status invited, and mails their invite.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteDraft'
      responses:
        "204":
          description: The mail is queued.
        default:
          $ref: '#/components/responses/Failure'
  /login-invites:
    post:
      operationId: createLoginInvite
      tags:
        - invite
      summary: Invites a login for a membership that has none, and revokes its earlier invites.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginInviteDraft'
      responses:
        "204":
          description: The mail is queued.
        default:
          $ref: '#/components/responses/Failure'
  /invites/{inviteId}:
    delete:
      operationId: revokeInvite
      tags:
        - invite
      summary: Revokes an invite, and removes its person if they were only invited.
      parameters:
        - $ref: '#/components/parameters/InviteId'
      responses:
        "204":
          description: The invite is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /invites/{inviteId}/resend:
    post:
      operationId: resendInvite
      tags:
        - invite
      summary: Mails an invite again, and restarts its 14 days.
      parameters:
        - $ref: '#/components/parameters/InviteId'
      responses:
        "204":
          description: The mail is queued.
        default:
          $ref: '#/components/responses/Failure'
  /join-links:
    get:
      operationId: listJoinLinks
      tags:
        - invite
        - class
      summary: Lists the join links that are not revoked, newest first.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          description: One page of join links.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinLinkPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createJoinLink
      tags:
        - invite
      summary: Creates a link with which anyone can ask for an enrolment.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinLinkDraft'
      responses:
        "200":
          description: The join link.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinLink'
        default:
          $ref: '#/components/responses/Failure'
  /join-links/{joinLinkId}:
    delete:
      operationId: revokeJoinLink
      tags:
        - invite
      summary: Revokes a join link. Enrolments that it made stay.
      parameters:
        - name: joinLinkId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The join link is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /members:
    get:
      operationId: listMembers
      tags:
        - member
        - class
        - invite
      summary: Lists one group of the masjid's members by name. Erased members are in no group.
      parameters:
        - name: group
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/MemberGroup'
        - name: search
          in: query
          description: Words that the name must contain, regardless of case and diacritics.
          schema:
            type: string
            maxLength: 200
        - $ref: '#/components/parameters/PageCursor'
      responses:
        "200":
          description: A page of members.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createLearner
      tags:
        - member
      summary: Creates a learner with no login, enrolled in classId from today. A repeated id replaces their details and class.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LearnerCreation'
      responses:
        "204":
          description: The learner exists.
        default:
          $ref: '#/components/responses/Failure'
  /members/{memberId}:
    parameters:
      - $ref: '#/components/parameters/MemberId'
    get:
      operationId: getMember
      tags:
        - member
        - class
        - invite
      summary: Returns a member with their login and enrolments.
      responses:
        "200":
          description: The member.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberDetails'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateMember
      tags:
        - member
      summary: Sets a member's name and guardian contact.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberInput'
      responses:
        "204":
          description: The member is updated.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: eraseMember
      tags:
        - member
      summary: Removes a learner and deletes their personal data. Their marks stay, with no name.
      responses:
        "204":
          description: The learner is erased.
        default:
          $ref: '#/components/responses/Failure'
  /members/{memberId}/role:
    parameters:
      - $ref: '#/components/parameters/MemberId'
    put:
      operationId: changeMemberRole
      tags:
        - member
      summary: Makes a staff member an admin or a teacher.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRoleChange'
      responses:
        "204":
          description: The role is set.
        default:
          $ref: '#/components/responses/Failure'
  /members/{memberId}/removal:
    parameters:
      - $ref: '#/components/parameters/MemberId'
    put:
      operationId: removeMember
      tags:
        - member
      summary: Ends a member's access, enrolments and teaching, and keeps their records.
      responses:
        "204":
          description: The member is removed.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: restoreMember
      tags:
        - member
      summary: Makes a removed learner active again, in no class.
      responses:
        "204":
          description: The learner is active.
        default:
          $ref: '#/components/responses/Failure'
  /members/{memberId}/login:
    parameters:
      - $ref: '#/components/parameters/MemberId'
    delete:
      operationId: detachMemberLogin
      tags:
        - member
      summary: Detaches the login from a learner, and keeps both.
      responses:
        "204":
          description: The learner has no login.
        default:
          $ref: '#/components/responses/Failure'
  /staff:
    get:
      operationId: listStaff
      tags:
        - member
        - invite
      summary: Lists by name the active and invited staff, who can be assigned to a class.
      responses:
        "200":
          description: The staff.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffList'
        default:
          $ref: '#/components/responses/Failure'
  /classes/{classId}/members:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    get:
      operationId: listClassMembers
      tags:
        - member
        - class
        - register
      summary: Lists a class's teachers and its current and future learners, for its staff.
      responses:
        "200":
          description: The members by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClassMembers'
        default:
          $ref: '#/components/responses/Failure'
  /enrolments/changes:
    post:
      operationId: changeEnrolments
      tags:
        - member
      summary: Adds learners to a class, ends their enrolment, or both, which is a move. All or nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnrolmentChange'
      responses:
        "204":
          description: The enrolments are changed.
        default:
          $ref: '#/components/responses/Failure'
  /enrolments/pending:
    get:
      operationId: listPendingEnrolments
      tags:
        - member
        - class
        - invite
      summary: Lists the pending enrolments, oldest first.
      responses:
        "200":
          description: The pending enrolments.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingEnrolmentList'
        default:
          $ref: '#/components/responses/Failure'
  /enrolments/{enrolmentId}/approval:
    parameters:
      - $ref: '#/components/parameters/PendingEnrolmentId'
    put:
      operationId: approveEnrolment
      tags:
        - member
      summary: Approves a pending enrolment from today.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnrolmentApproval'
      responses:
        "204":
          description: The enrolment is approved.
        default:
          $ref: '#/components/responses/Failure'
  /enrolments/{enrolmentId}/refusal:
    parameters:
      - $ref: '#/components/parameters/PendingEnrolmentId'
    put:
      operationId: declineEnrolment
      tags:
        - member
      summary: Declines a pending enrolment.
      responses:
        "204":
          description: The enrolment is declined.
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
  /office/summary:
    get:
      operationId: getOfficeSummary
      tags:
        - member
        - class
        - register
        - absence
        - invite
      summary: Counts the masjid's records and the work that awaits an admin.
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfficeSummary'
        default:
          $ref: '#/components/responses/Failure'
  /office/masjid:
    put:
      operationId: updateMasjid
      tags:
        - account
      summary: Sets the masjid's name and time zone. Classes keep their local times.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MasjidSettings'
      responses:
        "204":
          description: The masjid is updated.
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
      description: A retry with the same id and answers succeeds, also after the quiz closes. Other answers are refused with quiz_already_taken.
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
  /verse/today:
    get:
      operationId: getDailyVerse
      tags:
        - verse
      summary: Returns the verse of today's date in the caller's masjid.
      responses:
        "200":
          description: The verse, without the parts that the operator has not imported.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyVerse'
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
    HomeworkId:
      name: homeworkId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    InviteId:
      name: inviteId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    MemberId:
      name: memberId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    PendingEnrolmentId:
      name: enrolmentId
      in: path
      required: true
      schema:
        type: string
        format: uuid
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
          description: The bound that the value violates, or the line number of a syntax error.
    Name:
      description: A name or title in a request.
      type: string
      maxLength: 200
      # At least one visible character. Go's \S would match a non-ASCII space.
      pattern: '[^\p{Z}\p{Cc}\p{Cf}]'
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
          description: Every learner with an enrolment, by absences and then by name.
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
          description: The caller's classes in which the learner has an enrolment.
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
          pattern: '[^\p{Z}\p{Cc}\p{Cf}]'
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
    EmailAddress:
      description: An email address in a request. Letter case and surrounding spaces are ignored.
      type: string
      maxLength: 320
      pattern: \S@\S+\.\S
    NewPassword:
      description: At most 72 bytes of UTF-8.
      type: string
      minLength: 8
    CurrentPassword:
      type: string
      minLength: 1
    AccountChange:
      type: object
      properties:
        displayName:
          $ref: '#/components/schemas/Name'
        uiLanguage:
          $ref: '#/components/schemas/Language'
    PasswordChange:
      type: object
      required:
        - password
        - newPassword
      properties:
        password:
          $ref: '#/components/schemas/CurrentPassword'
        newPassword:
          $ref: '#/components/schemas/NewPassword'
    PasswordConfirmation:
      type: object
      required:
        - password
      properties:
        password:
          $ref: '#/components/schemas/CurrentPassword'
    PasswordResetRequest:
      type: object
      required:
        - email
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
    PasswordReset:
      type: object
      required:
        - code
        - newPassword
      properties:
        code:
          $ref: '#/components/schemas/AppLinkCode'
        newPassword:
          $ref: '#/components/schemas/NewPassword'
    AppLinkCode:
      type: string
      minLength: 1
      maxLength: 100
    AppLink:
      type: object
      description: Exactly one property is present.
      properties:
        invite:
          $ref: '#/components/schemas/InvitePreview'
        join:
          $ref: '#/components/schemas/JoinLinkPreview'
        reset:
          $ref: '#/components/schemas/PasswordResetPreview'
    InvitePreview:
      type: object
      required:
        - masjidName
        - role
        - displayName
        - email
        - hasLogin
      properties:
        masjidName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        displayName:
          type: string
        email:
          type: string
        hasLogin:
          type: boolean
    PasswordResetPreview:
      type: object
      required:
        - email
      properties:
        email:
          type: string
    JoinLinkPreview:
      type: object
      required:
        - masjidId
        - masjidName
        - timezone
        - today
        - classes
      properties:
        masjidId:
          type: string
          format: uuid
        masjidName:
          type: string
        timezone:
          type: string
        today:
          type: string
          format: date
        classes:
          type: array
          items:
            $ref: '#/components/schemas/JoinLinkClass'
    JoinLinkClass:
      type: object
      required:
        - id
        - name
        - weekdays
        - startTime
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        weekdays:
          type: array
          items:
            type: integer
        startTime:
          $ref: '#/components/schemas/TimeOfDay'
    JoinRequest:
      type: object
      required:
        - code
      properties:
        code:
          $ref: '#/components/schemas/AppLinkCode'
        enrolment:
          $ref: '#/components/schemas/JoinEnrolmentDraft'
    JoinCredentials:
      type: object
      required:
        - code
        - email
        - password
        - uiLanguage
      properties:
        code:
          $ref: '#/components/schemas/AppLinkCode'
        enrolment:
          $ref: '#/components/schemas/JoinEnrolmentDraft'
        email:
          $ref: '#/components/schemas/EmailAddress'
        password:
          $ref: '#/components/schemas/NewPassword'
        uiLanguage:
          $ref: '#/components/schemas/Language'
    JoinEnrolmentDraft:
      type: object
      description: Required with a join link, and ignored with an invite.
      required:
        - id
        - learnerId
        - displayName
        - guardianContact
        - classId
      properties:
        id:
          type: string
          format: uuid
        learnerId:
          type: string
          format: uuid
          description: One of the user's learner memberships, or the id for a new one.
        displayName:
          $ref: '#/components/schemas/Name'
        guardianContact:
          type: string
          maxLength: 200
        classId:
          type: string
          format: uuid
    JoinResult:
      type: object
      required:
        - account
        - membershipId
      properties:
        account:
          $ref: '#/components/schemas/Account'
        membershipId:
          type: string
          format: uuid
    JoinAuthentication:
      type: object
      required:
        - token
        - account
        - membershipId
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
        membershipId:
          type: string
          format: uuid
    JoinEnrolmentList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/JoinEnrolment'
    JoinEnrolment:
      type: object
      required:
        - id
        - className
        - status
      properties:
        id:
          type: string
          format: uuid
        className:
          type: string
        status:
          type: string
          enum:
            - pending
            - approved
            - declined
    Calendar:
      type: object
      required:
        - sessions
        - homework
        - quizzes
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
        quizzes:
          type: array
          items:
            $ref: '#/components/schemas/CalendarQuiz'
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
    CalendarQuiz:
      type: object
      required:
        - id
        - title
        - className
        - closesAt
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        className:
          type: string
        closesAt:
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
    ClassSchedule:
      type: object
      description: Applies from validFrom until the class's next schedule.
      required:
        - validFrom
        - weekdays
        - startTime
        - durationMin
      properties:
        validFrom:
          type: string
          format: date
        weekdays:
          type: array
          description: ISO weekdays, from 1 for Monday.
          minItems: 1
          maxItems: 7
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
    ClassInput:
      type: object
      required:
        - name
        - room
        - teacherIds
        - schedule
      properties:
        name:
          $ref: '#/components/schemas/Name'
        room:
          type: string
          maxLength: 200
        teacherIds:
          type: array
          maxItems: 50
          uniqueItems: true
          items:
            type: string
            format: uuid
        schedule:
          $ref: '#/components/schemas/ClassSchedule'
    ClassCreation:
      type: object
      required:
        - id
        - settings
      properties:
        id:
          type: string
          format: uuid
        settings:
          $ref: '#/components/schemas/ClassInput'
    ClassSettings:
      type: object
      required:
        - name
        - room
        - teacherIds
        - schedules
      properties:
        name:
          type: string
        room:
          type: string
        teacherIds:
          type: array
          items:
            type: string
            format: uuid
        schedules:
          type: array
          description: The schedule in force today and the later ones, by date. Never empty.
          items:
            $ref: '#/components/schemas/ClassSchedule'
    ExportKind:
      type: string
      enum:
        - attendance
        - learners
        - enrolments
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
    InviteDraft:
      type: object
      required:
        - id
        - role
        - displayName
        - email
      properties:
        id:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        displayName:
          $ref: '#/components/schemas/Name'
        email:
          $ref: '#/components/schemas/EmailAddress'
        classId:
          type: string
          format: uuid
          description: The class that the person teaches or is enrolled in once they accept.
    LoginInviteDraft:
      type: object
      required:
        - id
        - membershipId
        - email
      properties:
        id:
          type: string
          format: uuid
        membershipId:
          type: string
          format: uuid
        email:
          $ref: '#/components/schemas/EmailAddress'
    InvitePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        nextCursor:
          type: string
    Invite:
      type: object
      required:
        - id
        - role
        - displayName
        - email
        - expiresAt
        - isExpired
        - isUndeliverable
      properties:
        id:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        displayName:
          type: string
        email:
          type: string
        expiresAt:
          type: string
          format: date-time
        isExpired:
          type: boolean
        isUndeliverable:
          type: boolean
          description: Whether the mail server rejected the last mail permanently.
    JoinLinkDraft:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
          description: The only class that the link offers. Without it the link offers every class.
    JoinLinkPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/JoinLink'
        nextCursor:
          type: string
    JoinLink:
      type: object
      required:
        - id
        - code
        - url
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        url:
          type: string
        classId:
          type: string
          format: uuid
        className:
          type: string
        createdAt:
          type: string
          format: date-time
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
    MemberGroup:
      type: string
      enum:
        - learners
        - staff
        - removed
    MemberStatus:
      type: string
      enum:
        - invited
        - active
        - removed
    MemberPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/MemberSummary'
        nextCursor:
          type: string
    MemberSummary:
      type: object
      required:
        - id
        - displayName
        - role
        - status
        - classNames
        - hasPendingEnrolment
        - isDeclined
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        status:
          $ref: '#/components/schemas/MemberStatus'
        classNames:
          type: array
          description: The active classes that the member teaches, attends or will attend.
          items:
            type: string
        hasPendingEnrolment:
          type: boolean
        isDeclined:
          type: boolean
          description: The member has enrolments, and all were declined.
    MemberDetails:
      type: object
      required:
        - id
        - displayName
        - role
        - status
        - guardianContact
        - hasOpenInvite
        - enrolments
        - taughtClassIds
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        status:
          $ref: '#/components/schemas/MemberStatus'
        guardianContact:
          type: string
        loginEmail:
          type: string
          description: Absent when the member has no login.
        hasOpenInvite:
          type: boolean
          description: Whether an invite is neither used nor revoked.
        enrolments:
          type: array
          description: The pending and approved enrolments, latest end first.
          items:
            $ref: '#/components/schemas/MemberEnrolment'
        taughtClassIds:
          type: array
          items:
            type: string
            format: uuid
    MemberEnrolment:
      type: object
      required:
        - id
        - classId
        - className
        - isPending
        - startsOn
      properties:
        id:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
        className:
          type: string
        isPending:
          type: boolean
        startsOn:
          type: string
          format: date
        endsOn:
          type: string
          format: date
          description: Inclusive.
    MemberInput:
      type: object
      required:
        - displayName
        - guardianContact
      properties:
        displayName:
          $ref: '#/components/schemas/Name'
        guardianContact:
          type: string
          maxLength: 200
    LearnerCreation:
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
          $ref: '#/components/schemas/Name'
        guardianContact:
          type: string
          maxLength: 200
        classId:
          type: string
          format: uuid
    MemberRoleChange:
      type: object
      required:
        - role
      properties:
        role:
          type: string
          enum:
            - admin
            - teacher
    StaffList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/StaffMember'
    StaffMember:
      type: object
      required:
        - id
        - displayName
        - role
        - status
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        status:
          $ref: '#/components/schemas/MemberStatus'
    ClassMembers:
      type: object
      required:
        - teachers
        - learners
      properties:
        teachers:
          type: array
          items:
            $ref: '#/components/schemas/StaffMember'
        learners:
          type: array
          items:
            $ref: '#/components/schemas/EnrolledLearner'
    EnrolledLearner:
      type: object
      required:
        - id
        - displayName
        - guardianContact
        - startsOn
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        guardianContact:
          type: string
        startsOn:
          type: string
          format: date
        endsOn:
          type: string
          format: date
          description: Inclusive.
    EnrolmentChange:
      type: object
      description: Needs fromClassId, toClassId or both.
      required:
        - learnerIds
        - effectiveOn
      properties:
        learnerIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items:
            type: string
            format: uuid
        fromClassId:
          type: string
          format: uuid
        toClassId:
          type: string
          format: uuid
        effectiveOn:
          type: string
          format: date
          description: The first date out of fromClassId and in toClassId.
    PendingEnrolmentList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PendingEnrolment'
    PendingEnrolment:
      type: object
      required:
        - id
        - learnerId
        - displayName
        - guardianContact
        - classId
        - className
        - requestedAt
        - isNewLearner
        - hasDuplicateName
      properties:
        id:
          type: string
          format: uuid
        learnerId:
          type: string
          format: uuid
        displayName:
          type: string
        guardianContact:
          type: string
        loginEmail:
          type: string
        classId:
          type: string
          format: uuid
        className:
          type: string
        requestedAt:
          type: string
          format: date-time
        isNewLearner:
          type: boolean
          description: Whether the learner has never been on a roster.
        hasDuplicateName:
          type: boolean
          description: Whether another learner has this name, regardless of case and diacritics.
    EnrolmentApproval:
      type: object
      properties:
        existingLearnerId:
          type: string
          format: uuid
          description: The learner who takes over the login and the requests. The requester's membership is deleted.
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
    OfficeSummary:
      type: object
      required:
        - classCount
        - staffCount
        - learnerCount
        - hasRegisters
        - pendingEnrolmentCount
        - pendingReportCount
        - pendingReportCountToday
      properties:
        classCount:
          type: integer
          description: Excludes archived classes.
        staffCount:
          type: integer
          description: Includes invited staff.
        learnerCount:
          type: integer
          description: Excludes those with only pending or declined enrolments.
        hasRegisters:
          type: boolean
        pendingEnrolmentCount:
          type: integer
        oldestRequestedAt:
          type: string
          format: date-time
          description: When the oldest pending enrolment was requested.
        pendingReportCount:
          type: integer
        pendingReportCountToday:
          type: integer
          description: The pending absence reports that cover today.
    MasjidSettings:
      type: object
      required:
        - name
        - timezone
      properties:
        name:
          $ref: '#/components/schemas/Name'
        timezone:
          type: string
          maxLength: 100
          description: An IANA time zone.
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
    DailyVerse:
      type: object
      required:
        - date
        - surah
        - ayah
        - surahName
        - surahArabicName
        - translations
        - readAt
      properties:
        date:
          type: string
          format: date
        surah:
          type: integer
        ayah:
          type: integer
        surahName:
          type: string
          description: In Latin letters.
        surahArabicName:
          type: string
        arabic:
          $ref: '#/components/schemas/VerseText'
        translations:
          type: array
          description: Every language, so that the app can change language offline.
          items:
            $ref: '#/components/schemas/VerseTranslation'
        recitation:
          $ref: '#/components/schemas/VerseRecitation'
        readAt:
          type: string
          format: date-time
    VerseText:
      type: object
      required:
        - text
        - credit
      properties:
        basmala:
          type: string
          description: Present when the source writes it before a surah's first verse. The source's line is basmala, a space and text.
        text:
          type: string
        credit:
          $ref: '#/components/schemas/VerseCredit'
    VerseTranslation:
      type: object
      required:
        - language
        - text
        - footnotes
        - credit
      properties:
        language:
          type: string
          description: An ISO 639-1 code.
        text:
          type: string
        footnotes:
          type: string
        credit:
          $ref: '#/components/schemas/VerseCredit'
    VerseRecitation:
      type: object
      required:
        - url
        - credit
      properties:
        url:
          type: string
          description: A signed URL that outlasts the verse's date.
        credit:
          $ref: '#/components/schemas/VerseCredit'
    VerseCredit:
      type: object
      description: The publisher, translator or reciter. version and url may be empty.
      required:
        - name
        - version
        - url
      properties:
        name:
          type: string
        version:
          type: string
        url:
          type: string
