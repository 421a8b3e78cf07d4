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
    post:
      operationId: createClass
      tags: [class]
      summary: Creates a class. A repeated id replaces its settings.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClassCreation' }
      responses:
        '204': { description: The class exists. }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{classId}:
    parameters: [{ $ref: '#/components/parameters/ClassId' }]
    put:
      operationId: updateClass
      tags: [class]
      summary: Replaces a class's name, room and teachers, and sets its schedule from a date.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClassInput' }
      responses:
        '204': { description: The class is updated. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteClass
      tags: [class]
      summary: Deletes a class that has no learners and no records.
      responses:
        '204': { description: The class is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{classId}/settings:
    parameters: [{ $ref: '#/components/parameters/ClassId' }]
    get:
      operationId: getClassSettings
      tags: [class]
      summary: Returns what an admin can edit in a class.
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassSettings' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{classId}/archive:
    parameters: [{ $ref: '#/components/parameters/ClassId' }]
    put:
      operationId: archiveClass
      tags: [class]
      summary: Ends a class's sessions from today, and keeps its records and enrolments.
      responses:
        '204': { description: The class is archived. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: restoreClass
      tags: [class]
      summary: Resumes an archived class's sessions from today.
      responses:
        '204': { description: The class is active. }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{classId}/schedules/{validFrom}:
    parameters: [{ $ref: '#/components/parameters/ClassId' }]
    delete:
      operationId: deleteClassSchedule
      tags: [class]
      summary: Deletes a schedule that starts after today, unless it is the class's only one.
      parameters:
        - name: validFrom
          in: path
          required: true
          schema: { type: string, format: date }
      responses:
        '204': { description: The schedule is deleted. }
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
    ClassSchedule:
      type: object
      description: Applies from validFrom until the class's next schedule.
      required: [validFrom, weekdays, startTime, durationMin]
      properties:
        validFrom: { type: string, format: date }
        weekdays:
          type: array
          description: ISO weekdays, from 1 for Monday.
          minItems: 1
          maxItems: 7
          uniqueItems: true
          items: { type: integer, minimum: 1, maximum: 7 }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        durationMin: { type: integer, minimum: 1, maximum: 1440 }
    ClassInput:
      type: object
      required: [name, room, teacherIds, schedule]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        room: { type: string, maxLength: 200 }
        teacherIds:
          type: array
          maxItems: 50
          uniqueItems: true
          items: { type: string, format: uuid }
        schedule: { $ref: '#/components/schemas/ClassSchedule' }
    ClassCreation:
      type: object
      required: [id, settings]
      properties:
        id: { type: string, format: uuid }
        settings: { $ref: '#/components/schemas/ClassInput' }
    ClassSettings:
      type: object
      required: [name, room, teacherIds, schedules]
      properties:
        name: { type: string }
        room: { type: string }
        teacherIds:
          type: array
          items: { type: string, format: uuid }
        schedules:
          type: array
          description: The schedule in force today and the later ones, by date. Never empty.
          items: { $ref: '#/components/schemas/ClassSchedule' }
