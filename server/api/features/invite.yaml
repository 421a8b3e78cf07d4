paths:
  /invites:
    get:
      operationId: listInvites
      tags: [invite, member]
      summary: Lists the invites that are neither used nor revoked, newest first.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of invites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createInvite
      tags: [invite]
      summary: Adds a person with the status invited, and mails their invite.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteDraft' }
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Failure' }
  /login-invites:
    post:
      operationId: createLoginInvite
      tags: [invite]
      summary: Invites a login for a membership that has none, and revokes its earlier invites.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginInviteDraft' }
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Failure' }
  /invites/{inviteId}:
    delete:
      operationId: revokeInvite
      tags: [invite]
      summary: Revokes an invite, and removes its person if they were only invited.
      parameters:
        - $ref: '#/components/parameters/InviteId'
      responses:
        '204': { description: The invite is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /invites/{inviteId}/resend:
    post:
      operationId: resendInvite
      tags: [invite]
      summary: Mails an invite again, and restarts its 14 days.
      parameters:
        - $ref: '#/components/parameters/InviteId'
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Failure' }
  /join-links:
    get:
      operationId: listJoinLinks
      tags: [invite, class]
      summary: Lists the join links that are not revoked, newest first.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of join links.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JoinLinkPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createJoinLink
      tags: [invite]
      summary: Creates a link with which anyone can ask for an enrolment.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinLinkDraft' }
      responses:
        '200':
          description: The join link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JoinLink' }
        default: { $ref: '#/components/responses/Failure' }
  /join-links/{joinLinkId}:
    delete:
      operationId: revokeJoinLink
      tags: [invite]
      summary: Revokes a join link. Enrolments that it made stay.
      parameters:
        - name: joinLinkId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: The join link is revoked. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    InviteId:
      name: inviteId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    InviteDraft:
      type: object
      required: [id, role, displayName, email]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/EmailAddress' }
        classId:
          type: string
          format: uuid
          description: The class that the person teaches or is enrolled in once they accept.
    LoginInviteDraft:
      type: object
      required: [id, membershipId, email]
      properties:
        id: { type: string, format: uuid }
        membershipId: { type: string, format: uuid }
        email: { $ref: '#/components/schemas/EmailAddress' }
    InvitePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Invite' }
        nextCursor: { type: string }
    Invite:
      type: object
      required:
        [id, role, displayName, email, expiresAt, isExpired, isUndeliverable]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        email: { type: string }
        expiresAt: { type: string, format: date-time }
        isExpired: { type: boolean }
        isUndeliverable:
          type: boolean
          description: Whether the mail server rejected the last mail permanently.
    JoinLinkDraft:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        classId:
          type: string
          format: uuid
          description: The only class that the link offers. Without it the link offers every class.
    JoinLinkPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/JoinLink' }
        nextCursor: { type: string }
    JoinLink:
      type: object
      required: [id, code, url, createdAt]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        url: { type: string }
        classId: { type: string, format: uuid }
        className: { type: string }
        createdAt: { type: string, format: date-time }
