paths:
  /notices:
    get:
      operationId: listNotices
      tags: [notice, class]
      summary: Lists the notices that the caller may see, newest first.
      parameters:
        - name: classId
          in: query
          description: Selects one class's notices, without the masjid-wide ones.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: A page of notices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NoticePage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createNotice
      tags: [notice]
      summary: Posts a notice to a class that the caller teaches or, for an admin, to the whole masjid.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewNotice' }
      responses:
        '201':
          description: The notice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notice' }
        default: { $ref: '#/components/responses/Failure' }
  /notices/{noticeId}:
    parameters:
      - name: noticeId
        in: path
        required: true
        schema: { type: string, format: uuid }
    get:
      operationId: getNotice
      tags: [notice, class]
      summary: Returns a notice with its whole text.
      responses:
        '200':
          description: The notice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notice' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateNotice
      tags: [notice]
      summary: Replaces a notice's text, for its author or an admin. It sends no notification.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoticeText' }
      responses:
        '200':
          description: The notice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notice' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteNotice
      tags: [notice]
      summary: Deletes a notice, for its author or an admin.
      responses:
        '204': { description: The notice is deleted. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    NoticeText:
      type: object
      required: [title, body]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        body: { $ref: '#/components/schemas/LongText' }
    NewNotice:
      type: object
      required: [id, title, body]
      properties:
        id: { type: string, format: uuid }
        classId:
          type: string
          format: uuid
          description: Absent for a notice to the whole masjid.
        title: { $ref: '#/components/schemas/Name' }
        body: { $ref: '#/components/schemas/LongText' }
    Notice:
      type: object
      required: [id, title, body, authorName, postedAt, canEdit]
      properties:
        id: { type: string, format: uuid }
        classId: { type: string, format: uuid }
        className:
          type: string
          description: Absent for a notice to the whole masjid.
        title: { type: string }
        body: { type: string }
        authorName: { type: string }
        postedAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        canEdit:
          type: boolean
          description: Whether the caller may update and delete it.
    NoticeSummary:
      type: object
      required: [id, title, excerpt, authorName, postedAt]
      properties:
        id: { type: string, format: uuid }
        className:
          type: string
          description: Absent for a notice to the whole masjid.
        title: { type: string }
        excerpt:
          type: string
          description: The first 300 characters of the body.
        authorName: { type: string }
        postedAt: { type: string, format: date-time }
    NoticePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/NoticeSummary' }
        nextCursor: { type: string }
