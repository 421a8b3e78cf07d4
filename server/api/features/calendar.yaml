paths:
  /calendar:
    get:
      operationId: getCalendar
      tags: [calendar, class, register, homework, quiz]
      summary: Returns the caller's sessions, homework due dates, quiz closing times and events, over at most 366 days.
      parameters:
        - $ref: '#/components/parameters/CalendarFromDate'
        - $ref: '#/components/parameters/CalendarToDate'
      responses:
        '200':
          description: The calendar.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Calendar' }
        default: { $ref: '#/components/responses/Failure' }
  /events:
    post:
      operationId: createCalendarEvent
      tags: [calendar]
      summary: Adds a masjid event. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCalendarEvent' }
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarEvent' }
        default: { $ref: '#/components/responses/Failure' }
  /events/{eventId}:
    parameters:
      - name: eventId
        in: path
        required: true
        schema: { type: string, format: uuid }
    get:
      operationId: getCalendarEvent
      tags: [calendar]
      summary: Returns a masjid event.
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarEvent' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateCalendarEvent
      tags: [calendar]
      summary: Replaces an event. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CalendarEventInput' }
      responses:
        '204': { description: The event is stored. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCalendarEvent
      tags: [calendar]
      summary: Deletes an event. Admins only.
      responses:
        '204': { description: The event is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /cancellations:
    get:
      operationId: listCancellations
      tags: [calendar, class]
      summary: Lists the masjid's cancellations by last date, latest first. Admins only.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: A page of cancellations.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Cancellation' }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCancellation
      tags: [calendar]
      summary: Cancels one class or every class for at most 366 days. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCancellation' }
      responses:
        '201':
          description: The cancellation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Cancellation' }
        default: { $ref: '#/components/responses/Failure' }
  /cancellations/{cancellationId}:
    parameters:
      - name: cancellationId
        in: path
        required: true
        schema: { type: string, format: uuid }
    delete:
      operationId: deleteCancellation
      tags: [calendar]
      summary: Deletes a cancellation, which restores its sessions. Admins only.
      responses:
        '204': { description: The cancellation is deleted. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    CalendarFromDate:
      name: from
      in: query
      required: true
      schema: { type: string, format: date }
    CalendarToDate:
      name: to
      in: query
      required: true
      description: Inclusive.
      schema: { type: string, format: date }
  schemas:
    Calendar:
      type: object
      required: [sessions, homework, quizzes, events]
      properties:
        sessions:
          type: array
          items: { $ref: '#/components/schemas/Session' }
        homework:
          type: array
          items: { $ref: '#/components/schemas/CalendarHomework' }
        quizzes:
          type: array
          items: { $ref: '#/components/schemas/CalendarQuiz' }
        events:
          type: array
          items: { $ref: '#/components/schemas/CalendarEvent' }
    CalendarHomework:
      type: object
      required: [id, title, className, dueAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        className: { type: string }
        dueAt: { type: string, format: date-time }
    CalendarQuiz:
      type: object
      required: [id, title, className, closesAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        className: { type: string }
        closesAt: { type: string, format: date-time }
    CalendarEvent:
      type: object
      required: [id, title, details, startsAt, endsAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        details: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
    CalendarEventInput:
      type: object
      required: [title, details, startsAt, endsAt]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        details: { $ref: '#/components/schemas/LongText' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
    NewCalendarEvent:
      allOf:
        - $ref: '#/components/schemas/CalendarEventInput'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    Cancellation:
      type: object
      required: [id, fromDate, toDate, reason]
      properties:
        id: { type: string, format: uuid }
        classId: { type: string, format: uuid }
        className: { type: string }
        fromDate: { type: string, format: date }
        toDate: { type: string, format: date }
        reason: { type: string }
    NewCancellation:
      type: object
      required: [id, fromDate, toDate, reason]
      properties:
        id: { type: string, format: uuid }
        classId:
          type: string
          format: uuid
          description: Left out to cancel every class.
        fromDate: { type: string, format: date }
        toDate: { type: string, format: date }
        reason: { $ref: '#/components/schemas/Name' }
