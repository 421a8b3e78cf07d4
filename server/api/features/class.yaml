paths:
  /classes:
    get:
      operationId: listClasses
      tags: [class]
      summary: Lists the caller's classes by name, archived ones included.
      responses:
        '200':
          description: The classes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassList' }
        default: { $ref: '#/components/responses/Failure' }
  /sessions:
    get:
      operationId: listSessions
      tags: [class, register]
      summary: Lists the sessions of the caller's classes by start time, over at most 366 days.
      parameters:
        - name: from
          in: query
          description: Defaults to 30 days before today.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: Inclusive. Defaults to 60 days after today.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ClassList:
      type: object
      required: [items, readAt]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SchoolClass' }
        readAt: { type: string, format: date-time }
    SchoolClass:
      type: object
      required:
        [
          id,
          name,
          room,
          weekdays,
          startTime,
          durationMin,
          learnerCount,
          teacherNames,
          isArchived,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        room: { type: string }
        weekdays:
          type: array
          description: ISO weekdays, from 1 for Monday.
          items: { type: integer }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        durationMin: { type: integer }
        learnerCount: { type: integer }
        teacherNames: { type: array, items: { type: string } }
        isArchived: { type: boolean }
    SessionList:
      type: object
      required: [items, readAt]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Session' }
        readAt: { type: string, format: date-time }
    Session:
      type: object
      required: [classId, className, room, date, startsAt, endsAt]
      properties:
        classId: { type: string, format: uuid }
        className: { type: string }
        room: { type: string }
        date: { type: string, format: date }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        cancellationReason:
          type: string
          description: Present when the session is cancelled. A session with a register is never cancelled.
        register: { $ref: '#/components/schemas/RegisterSummary' }
    RegisterSummary:
      type: object
      description: Present once the register is taken, for staff only.
      required: [takenAt, takenBy, counts]
      properties:
        takenAt: { type: string, format: date-time }
        takenBy: { type: string }
        counts: { $ref: '#/components/schemas/StatusCounts' }
    StatusCounts:
      type: object
      required: [present, absent, late, excused]
      properties:
        present: { type: integer }
        absent: { type: integer }
        late: { type: integer }
        excused: { type: integer }
