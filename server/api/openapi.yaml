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
    InviteId:
      name: inviteId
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
        className:
          type: string
        createdAt:
          type: string
          format: date-time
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
