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
    post:
      operationId: createClass
      tags:
        - class
      summary: Creates a class. A repeated id changes nothing.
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
      summary: Creates a learner with no login, enrolled in classId from today. A repeated id changes nothing.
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
      summary: Lists the place requests that await a decision, oldest first.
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
