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
