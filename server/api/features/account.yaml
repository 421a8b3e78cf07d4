paths:
  /auth/login:
    post:
      operationId: signIn
      tags: [account]
      summary: Exchanges an email and password for a session token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The new session token and its account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: signOut
      tags: [account]
      summary: Revokes the request's session token.
      security: [{ sessionToken: [] }]
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getAccount
      tags: [account]
      summary: Returns the user and their active memberships.
      security: [{ sessionToken: [] }]
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      tags: [account]
      summary: Changes the user's name or language. The name also replaces that of their staff memberships.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountChange' }
      responses:
        '200':
          description: The changed account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
  /me/password:
    put:
      operationId: changePassword
      tags: [account]
      summary: Changes the password and revokes the user's other session tokens.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Failure' }
  /me/password-check:
    post:
      operationId: verifyPassword
      tags: [account]
      summary: Checks the user's password, on a phone that has no device authentication.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordConfirmation' }
      responses:
        '204': { description: The password is correct. }
        default: { $ref: '#/components/responses/Failure' }
  /me/deletion:
    post:
      operationId: deleteAccount
      tags: [account]
      summary: Deletes the user and erases each of their memberships.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordConfirmation' }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /me/join:
    post:
      operationId: joinWithSession
      tags: [account]
      summary: Redeems an invite or a join link for the signed-in user.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinRequest' }
      responses:
        '200':
          description: The account with the joined membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JoinResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/join:
    post:
      operationId: joinWithCredentials
      tags: [account]
      summary: Redeems an invite or a join link, and signs in. A new email gets a login, and a known one needs its password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinCredentials' }
      responses:
        '200':
          description: A new session token and the joined membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JoinAuthentication' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [account]
      summary: Mails a reset link if the email has a login. The response is the same if it has none.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: The request is accepted. }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: resetPassword
      tags: [account]
      summary: Redeems a reset link, revokes every session token of its user, and signs in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordReset' }
      responses:
        '200':
          description: The new session token and its account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/links/{code}:
    get:
      operationId: getAppLink
      tags: [link]
      summary: Describes an invite, join link or reset link without redeeming it. One that is expired, used or revoked is a 410.
      security: []
      parameters:
        - name: code
          in: path
          required: true
          schema: { $ref: '#/components/schemas/AppLinkCode' }
      responses:
        '200':
          description: What the link is for.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppLink' }
        default: { $ref: '#/components/responses/Failure' }
  /join-enrolments:
    get:
      operationId: listJoinEnrolments
      tags: [account, class]
      summary: Lists the enrolments that the caller asked for, until their answers are dismissed.
      responses:
        '200':
          description: The enrolments, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JoinEnrolmentList' }
        default: { $ref: '#/components/responses/Failure' }
  /join-enrolments/{enrolmentId}:
    delete:
      operationId: dismissJoinEnrolment
      tags: [account]
      summary: Removes an approved or declined enrolment from listJoinEnrolments.
      parameters:
        - name: enrolmentId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: The answer is dismissed. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        password: { type: string, minLength: 1, maxLength: 1000 }
    Authentication:
      type: object
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: '#/components/schemas/Account' }
    Account:
      type: object
      required: [id, email, displayName, uiLanguage, memberships, readAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        uiLanguage: { $ref: '#/components/schemas/Language' }
        memberships:
          type: array
          items: { $ref: '#/components/schemas/Membership' }
        readAt:
          { type: string, format: date-time, description: The server's time. }
    Membership:
      type: object
      required:
        [id, role, displayName, masjidId, masjidName, timezone, isSuspended]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        masjidId: { type: string, format: uuid }
        masjidName: { type: string }
        timezone: { type: string, description: The masjid's IANA time zone. }
        isSuspended:
          {
            type: boolean,
            description: Whether the provider has suspended the masjid.,
          }
    EmailAddress:
      description: An email address in a request. Letter case and surrounding spaces are ignored.
      type: string
      maxLength: 320
      pattern: '\S@\S+\.\S'
    NewPassword:
      description: At most 72 bytes of UTF-8.
      type: string
      minLength: 8
    CurrentPassword: { type: string, minLength: 1 }
    AccountChange:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        uiLanguage: { $ref: '#/components/schemas/Language' }
    PasswordChange:
      type: object
      required: [password, newPassword]
      properties:
        password: { $ref: '#/components/schemas/CurrentPassword' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordConfirmation:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/CurrentPassword' }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    PasswordReset:
      type: object
      required: [code, newPassword]
      properties:
        code: { $ref: '#/components/schemas/AppLinkCode' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    AppLinkCode: { type: string, minLength: 1, maxLength: 100 }
    AppLink:
      type: object
      description: Exactly one property is present.
      properties:
        invite: { $ref: '#/components/schemas/InvitePreview' }
        join: { $ref: '#/components/schemas/JoinLinkPreview' }
        reset: { $ref: '#/components/schemas/PasswordResetPreview' }
    InvitePreview:
      type: object
      required: [masjidName, role, displayName, email, hasLogin]
      properties:
        masjidName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        email: { type: string }
        hasLogin: { type: boolean }
    PasswordResetPreview:
      type: object
      required: [email]
      properties:
        email: { type: string }
    JoinLinkPreview:
      type: object
      required: [masjidId, masjidName, timezone, today, classes]
      properties:
        masjidId: { type: string, format: uuid }
        masjidName: { type: string }
        timezone: { type: string }
        today: { type: string, format: date }
        classes:
          type: array
          items: { $ref: '#/components/schemas/JoinLinkClass' }
    JoinLinkClass:
      type: object
      required: [id, name, weekdays, startTime]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        weekdays: { type: array, items: { type: integer } }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
    JoinRequest:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/AppLinkCode' }
        enrolment: { $ref: '#/components/schemas/JoinEnrolmentDraft' }
    JoinCredentials:
      type: object
      required: [code, email, password, uiLanguage]
      properties:
        code: { $ref: '#/components/schemas/AppLinkCode' }
        enrolment: { $ref: '#/components/schemas/JoinEnrolmentDraft' }
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { $ref: '#/components/schemas/NewPassword' }
        uiLanguage: { $ref: '#/components/schemas/Language' }
    JoinEnrolmentDraft:
      type: object
      description: Required with a join link, and ignored with an invite.
      required: [id, learnerId, displayName, guardianContact, classId]
      properties:
        id: { type: string, format: uuid }
        learnerId:
          type: string
          format: uuid
          description: One of the user's learner memberships, or the id for a new one.
        displayName: { $ref: '#/components/schemas/Name' }
        guardianContact: { type: string, maxLength: 200 }
        classId: { type: string, format: uuid }
    JoinResult:
      type: object
      required: [account, membershipId]
      properties:
        account: { $ref: '#/components/schemas/Account' }
        membershipId: { type: string, format: uuid }
    JoinAuthentication:
      type: object
      required: [token, account, membershipId]
      properties:
        token: { type: string }
        account: { $ref: '#/components/schemas/Account' }
        membershipId: { type: string, format: uuid }
    JoinEnrolmentList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/JoinEnrolment' }
    JoinEnrolment:
      type: object
      required: [id, className, status]
      properties:
        id: { type: string, format: uuid }
        className: { type: string }
        status: { type: string, enum: [pending, approved, declined] }
